import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useBulkReschedule } from "../../hooks/bulk/useBulkReschedule";
import type { TaskSelection } from "../../hooks/bulk/useTaskSelection";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskSection } from "../../services/tasks/getTaskList";
import type { TaskOverview } from "../../services/tasks/getTaskOverview";
import type { TodayProgress } from "../../services/tasks/getTodayProgress";
import type { SectionId, TaskSummary } from "../../types/tasks";
import { BackupSuggestion } from "../backup/BackupSuggestion";
import { DueDateSheet } from "../bulk/DueDateSheet";
import { RescheduleSheet } from "../shared/RescheduleSheet";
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

const ListHeader = memo(function ListHeader(progress: TodayProgress) {
  return (
    <>
      <BackupSuggestion />
      <TodayProgressCard {...progress} />
    </>
  );
});

interface TaskSectionListProps {
  overview: TaskOverview;
  selection: TaskSelection;
  onToggleSection: (sectionId: SectionId) => void;
  onEndReached: () => void;
}

export function TaskSectionList({
  overview: { sections, filter, progress },
  selection,
  onToggleSection,
  onEndReached,
}: TaskSectionListProps) {
  const { t } = useTranslation();
  const actions = useTaskActions();
  const { rescheduleOverdueTasks, reschedulePrompt } = useBulkReschedule();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const { selectedIds, isSelecting } = selection;
  const overdueCount = sections.find((section) => section.id === "overdue")?.taskCount ?? 0;

  function getSectionAction({ id, tasks, isCollapsed }: TaskSection) {
    if (!isSelecting) {
      return id === "overdue"
        ? { label: t("bulk.reschedule"), onPress: () => setIsRescheduling(true) }
        : undefined;
    }
    if (isCollapsed) return undefined;
    const isSectionSelected = tasks.length > 0 && tasks.every((task) => selectedIds.has(task.id));
    return {
      label: t(isSectionSelected ? "bulk.deselectAll" : "bulk.selectAll"),
      onPress: () => selection.setSectionSelected(id, !isSectionSelected),
    };
  }

  function renderItem({ item }: { item: ListItem }) {
    if (!isSection(item)) {
      return (
        <SwipeableTaskCard
          task={item}
          actions={actions}
          shouldShowUnblockCount={filter.isReady}
          isSelected={isSelecting ? selectedIds.has(item.id) : undefined}
          onToggleSelected={selection.toggleTask}
        />
      );
    }
    return (
      <View style={layout.screenMargin}>
        <SectionTitle
          title={t(`tasks.sections.${item.id}`)}
          count={item.taskCount}
          isDanger={item.id === "overdue"}
          action={getSectionAction(item)}
          isCollapsed={item.isCollapsed}
          onToggle={() => onToggleSection(item.id)}
        />
      </View>
    );
  }

  return (
    <>
      <AnimatedList
        data={flattenSections(sections)}
        resetKey={JSON.stringify(filter)}
        renderItem={renderItem}
        getItemType={(item) => (isSection(item) ? "section" : "task")}
        ListHeaderComponent={progress && <ListHeader {...progress} />}
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
      />
      {isRescheduling && (
        <DueDateSheet
          subtitle={t("bulk.taskCount", { count: overdueCount })}
          onSelect={(dueDate) => rescheduleOverdueTasks(filter, dueDate)}
          onClose={() => setIsRescheduling(false)}
        />
      )}
      {reschedulePrompt && <RescheduleSheet {...reschedulePrompt} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.sm } });
