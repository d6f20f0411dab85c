import { memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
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
import { SwipeableTaskCard } from "./SwipeableTaskCard";
import { TaskSectionHeader } from "./TaskSectionHeader";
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
  const overdueCount = sections.find((section) => section.id === "overdue")?.taskCount ?? 0;

  // Both are memoized, so that typing a search renders no row until its result has loaded.
  const items = useMemo(() => flattenSections(sections), [sections]);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      isSection(item) ? (
        <TaskSectionHeader
          section={item}
          filter={filter}
          selection={selection}
          onToggle={() => onToggleSection(item.id)}
          onReschedule={() => setIsRescheduling(true)}
        />
      ) : (
        <SwipeableTaskCard
          task={item}
          actions={actions}
          shouldShowUnblockCount={filter.isReady}
          isSelected={selection.isSelecting ? selection.selectedIds.has(item.id) : undefined}
          onToggleSelected={selection.toggleTask}
        />
      ),
    [actions, filter, selection, onToggleSection],
  );

  return (
    <>
      <AnimatedList
        data={items}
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
