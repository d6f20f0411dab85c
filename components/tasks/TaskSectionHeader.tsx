import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TaskSelection } from "../../hooks/bulk/useTaskSelection";
import type { TaskSection } from "../../services/tasks/getTaskList";
import type { TaskFilter } from "../../types/tasks";
import { layout } from "../ui/layout";
import { SectionTitle } from "../ui/SectionTitle";

interface TaskSectionHeaderProps {
  section: TaskSection;
  /** The filter that `section` was loaded with. */
  filter: TaskFilter;
  selection: TaskSelection;
  onToggle: () => void;
  onReschedule: () => void;
}

export function TaskSectionHeader({
  section,
  filter,
  selection,
  onToggle,
  onReschedule,
}: TaskSectionHeaderProps) {
  const { t } = useTranslation();
  const { id, tasks, taskCount, isCollapsed } = section;

  function getAction() {
    if (!selection.isSelecting) {
      return id === "overdue" ? { label: t("bulk.reschedule"), onPress: onReschedule } : undefined;
    }
    if (isCollapsed) return undefined;
    const isSelected =
      tasks.length > 0 && tasks.every((task) => selection.selectedIds.has(task.id));
    return {
      label: t(isSelected ? "bulk.deselectAll" : "bulk.selectAll"),
      onPress: () => selection.setSectionSelected(id, filter, !isSelected),
    };
  }

  return (
    <View style={layout.screenMargin}>
      <SectionTitle
        title={t(`tasks.sections.${id}`)}
        count={taskCount}
        isDanger={id === "overdue"}
        action={getAction()}
        isCollapsed={isCollapsed}
        onToggle={onToggle}
      />
    </View>
  );
}
