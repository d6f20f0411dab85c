import { useLocalSearchParams, useNavigation } from "expo-router";
import Zap from "lucide-react-native/icons/zap";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { normalizeTagPath } from "../../lib/tags/tagPath";
import { CATEGORIES, PRIORITIES, type TaskFilter } from "../../types/tasks";
import { TagFilterChip } from "../tags/TagFilterChip";
import { Chip, ChipScroller } from "../ui/Chip";
import { Dot } from "../ui/Dot";
import { layout } from "../ui/layout";
import { SearchField } from "../ui/SearchField";

interface TaskFiltersProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

/** Reports the route's `tagPath` and clears it, so that the same tag can be opened again. */
function useTagParameter(onTagPath: (tagPath: string) => void) {
  const { tagPath } = useLocalSearchParams<{ tagPath?: string }>();
  const navigation = useNavigation<{ setParams(params: { tagPath?: string }): void }>();
  const reportTagPath = useEffectEvent(onTagPath);
  useEffect(() => {
    if (typeof tagPath !== "string" || tagPath === "") return;
    reportTagPath(normalizeTagPath(tagPath));
    // The navigator stores the parameter after this effect, which would undo an immediate clear.
    const timeoutId = setTimeout(() => navigation.setParams({ tagPath: undefined }));
    return () => clearTimeout(timeoutId);
  }, [navigation, tagPath]);
}

export function TaskFilters({ filter, onChange }: TaskFiltersProps) {
  const { t } = useTranslation();
  const { searchText = "", ...chipFilters } = filter;
  useTagParameter((tagPath) => onChange({ tagPath }));

  function getToggleProps<Field extends keyof TaskFilter>(field: Field, value: TaskFilter[Field]) {
    const isSelected = filter[field] === value;
    const onPress = () => onChange({ ...filter, [field]: isSelected ? undefined : value });
    return { role: "checkbox", isSelected, onPress } as const;
  }

  return (
    <View style={styles.filters}>
      <View style={layout.screenMargin}>
        <SearchField
          label={t("tasks.searchPlaceholder")}
          searchText={searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      <ChipScroller>
        <Chip
          role="checkbox"
          label={t("tasks.filters.all")}
          isSelected={!Object.values(chipFilters).some(Boolean)}
          onPress={() => onChange({ searchText })}
        />
        <Chip icon={Zap} label={t("tasks.filters.ready")} {...getToggleProps("isReady", true)} />
        <TagFilterChip
          tagPath={filter.tagPath}
          onChange={(tagPath) => onChange({ ...filter, tagPath })}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`tasks.categories.${category}`)}
            {...getToggleProps("category", category)}
          />
        ))}
        {PRIORITIES.map((priority) => (
          <Chip
            key={priority}
            leading={<Dot color={priority} />}
            label={t(`tasks.priorities.${priority}`)}
            {...getToggleProps("priority", priority)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACING.xs, marginBottom: SPACING.xs } });
