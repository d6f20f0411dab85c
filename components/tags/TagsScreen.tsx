import Ellipsis from "lucide-react-native/icons/ellipsis";
import Hash from "lucide-react-native/icons/hash";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { openTag } from "../../hooks/editor/noteNavigation";
import { useTagSummaries } from "../../hooks/editor/noteQueries";
import { goBack } from "../../hooks/navigation";
import { useRowLimit } from "../../hooks/useRowLimit";
import type { TagSummary } from "../../services/editor/tags";
import { QueryContent } from "../shared/QueryContent";
import { AnimatedList } from "../ui/AnimatedList";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { StateMessage } from "../ui/StateMessage";
import { TagActionSheets } from "./TagActionSheets";

const MAX_INDENT_LEVEL = 3;

function TagRow({
  tag: { path, taskCount },
  onManage,
}: {
  tag: TagSummary;
  onManage: (path: string) => void;
}) {
  const { t } = useTranslation();
  const indentLevel = Math.min(path.split("/").length - 1, MAX_INDENT_LEVEL);
  return (
    <Card
      isPadded={false}
      style={[styles.card, { marginLeft: SCREEN_MARGIN + indentLevel * SPACING.lg }]}
    >
      <View style={layout.fill}>
        <ListRow
          icon={Hash}
          iconColor="done"
          title={path}
          subtitle={t("tags.taskCount", { count: taskCount })}
          onPress={() => openTag(path)}
        />
      </View>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t("tags.manageTag", { path })}
        onPress={() => onManage(path)}
      />
    </Card>
  );
}

export function TagsScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const [managedPath, setManagedPath] = useState<string | null>(null);
  const { rowLimit, loadNextPage } = useRowLimit(searchText);
  const tagsQuery = useTagSummaries({ searchText, rowLimit });

  function renderTags(tags: TagSummary[]) {
    if (tags.length === 0) {
      const state = searchText ? "noResults" : "empty";
      return (
        <StateMessage
          icon={searchText ? SearchX : Hash}
          title={t(`tags.${state}.title`)}
          message={t(`tags.${state}.message`)}
        />
      );
    }
    return (
      <AnimatedList
        data={tags.map((tag) => ({ ...tag, id: tag.path }))}
        resetKey={searchText}
        renderItem={({ item }) => <TagRow tag={item} onManage={setManagedPath} />}
        onEndReached={tags.length === rowLimit ? loadNextPage : undefined}
        contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("tags.title")} onBack={goBack} />
      <View style={styles.search}>
        <SearchField
          label={t("tags.search")}
          searchText={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryContent query={tagsQuery}>{renderTags}</QueryContent>
      {managedPath !== null && (
        <TagActionSheets path={managedPath} onClose={() => setManagedPath(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
