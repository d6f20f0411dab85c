import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskSection } from "../../services/tasks/getTaskList";
import type { SectionId, TaskFilter, TaskSummary } from "../../types/tasks";
import { AnimatedList } from "../ui/AnimatedList";
import { layout } from "../ui/layout";
import { SectionTitle } from "../ui/SectionTitle";
import { SwipeableTaskCard } from "./SwipeableTaskCard";
import { TodayProgressCard } from "./TodayProgressCard";

type ListItem = TaskSection | TaskSummary;

function isSection(item: ListItem): item is TaskSection {
  return "taskCount" in item;
}

/** Stops after the first section that is not fully loaded, so that paging only appends. */
function flattenSections(sections: TaskSection[]): ListItem[] {
  const items: ListItem[] = [];
  for (const section of sections) {
    items.push(section, ...section.tasks);
    if (!section.isCollapsed && section.tasks.length < section.taskCount) break;
  }
  return items;
}

interface TaskSectionListProps {
  sections: TaskSection[];
  filter: TaskFilter;
  onToggleSection: (sectionId: SectionId) => void;
  onEndReached: () => void;
}

export function TaskSectionList({
  sections,
  filter,
  onToggleSection,
  onEndReached,
}: TaskSectionListProps) {
  const { t } = useTranslation();
  const actions = useTaskActions();

  function renderItem({ item }: { item: ListItem }) {
    if (!isSection(item)) {
      return (
        <SwipeableTaskCard task={item} actions={actions} shouldShowUnblockCount={filter.isReady} />
      );
    }
    return (
      <View style={layout.screenMargin}>
        <SectionTitle
          title={t(`tasks.sections.${item.id}`)}
          count={item.taskCount}
          isDanger={item.id === "overdue"}
          isCollapsed={item.isCollapsed}
          onToggle={() => onToggleSection(item.id)}
        />
      </View>
    );
  }

  return (
    <AnimatedList
      data={flattenSections(sections)}
      resetKey={JSON.stringify(filter)}
      renderItem={renderItem}
      getItemType={(item) => (isSection(item) ? "section" : "task")}
      ListHeaderComponent={filter.searchText ? null : TodayProgressCard}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 80 } });
