import { replaceEqualDeep } from "@tanstack/react-query";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import type { TaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskSummary } from "../../types/tasks";
import { TaskCard } from "../shared/TaskCard";
import { SwipeRow, type SwipeAction } from "../ui/SwipeRow";

interface SwipeableTaskCardProps {
  task: TaskSummary;
  actions: TaskActions;
  shouldShowUnblockCount?: boolean;
  /** Defined while the list is selecting tasks. */
  isSelected?: boolean;
  onToggleSelected?: (taskId: string) => void;
}

/** A reload returns new objects for unchanged tasks, so the props are compared by value. */
function hasEqualProps(previous: SwipeableTaskCardProps, next: SwipeableTaskCardProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const SwipeableTaskCard = memo(function SwipeableTaskCard({
  task,
  actions,
  shouldShowUnblockCount,
  isSelected,
  onToggleSelected,
}: SwipeableTaskCardProps) {
  const { t } = useTranslation();
  const pinAction: SwipeAction = {
    label: t(task.isPinned ? "tasks.actions.unpin" : "tasks.actions.pin"),
    icon: task.isPinned ? PinOff : Pin,
    color: "primary",
    onPress: () => actions.togglePinned(task),
  };
  const deleteAction: SwipeAction = {
    label: t("common.delete"),
    icon: Trash,
    color: "destructive",
    onPress: () => actions.deleteTask(task),
  };
  const toggleSelected = onToggleSelected && (() => onToggleSelected(task.id));
  const accessibilityActions = [
    { name: "pin", ...pinAction },
    { name: "delete", ...deleteAction },
    ...(toggleSelected
      ? [{ name: "select", label: t("bulk.select"), onPress: toggleSelected }]
      : []),
  ];

  return (
    <View style={styles.row}>
      <SwipeRow
        itemId={task.id}
        leftAction={pinAction}
        rightAction={deleteAction}
        isDisabled={isSelected !== undefined}
      >
        <TaskCard
          task={task}
          onToggleDone={() => actions.toggleDone(task)}
          shouldShowUnblockCount={shouldShowUnblockCount}
          isSelected={isSelected}
          onToggleSelected={toggleSelected}
          accessibilityActions={accessibilityActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            accessibilityActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
        />
      </SwipeRow>
    </View>
  );
}, hasEqualProps);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
