import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DEFAULT_GRAPH_FILTER, isFilterActive } from "../../lib/graph/nodes";
import { STATUS_FILTERS, type GraphFilter } from "../../types/graph";
import { CATEGORIES } from "../../types/tasks";
import { CATEGORY_ICONS } from "../shared/taskBadges";
import { TagFilterChip } from "../tags/TagFilterChip";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Sheet } from "../ui/Sheet";

interface GraphFilterSheetProps {
  filter: GraphFilter;
  onChange: (filter: GraphFilter) => void;
  onRearrange: () => unknown;
  onClose: () => void;
}

function ChipSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionTitle title={title} />
      <View style={layout.chipGroup}>{children}</View>
    </View>
  );
}

export function GraphFilterSheet({
  filter,
  onChange,
  onRearrange,
  onClose,
}: GraphFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("graph.filter")}
      onClose={onClose}
      footer={
        <>
          {isFilterActive(filter) && (
            <Button
              variant="secondary"
              label={t("tasks.noResults.action")}
              onPress={() => onChange(DEFAULT_GRAPH_FILTER)}
              style={layout.grow}
            />
          )}
          <Button label={t("common.done")} onPress={onClose} style={layout.grow} />
        </>
      }
    >
      <ChipSection title={t("graph.status")}>
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`graph.statuses.${status}`)}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipSection>
      <ChipSection title={t("graph.categoryAndTag")}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            icon={CATEGORY_ICONS[category]}
            iconColor={category}
            label={t(`tasks.categories.${category}`)}
            isSelected={filter.category === category}
            onPress={() =>
              onChange({ ...filter, category: filter.category === category ? undefined : category })
            }
          />
        ))}
        <TagFilterChip
          tagPath={filter.tagPath}
          onChange={(tagPath) => onChange({ ...filter, tagPath })}
        />
      </ChipSection>
      <Divider />
      <ListRow
        icon={WandSparkles}
        title={t("graph.rearrange.action")}
        subtitle={t("graph.rearrange.hint")}
        onPress={() => {
          onClose();
          return onRearrange();
        }}
      />
    </Sheet>
  );
}
