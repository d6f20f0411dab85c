import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import type { TaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskSummary } from "../../types/tasks";
import { TaskCard } from "../shared/TaskCard";
import { hasEqualProps } from "../ui/hasEqualProps";
import { layout } from "../ui/layout";
import { SwipeRow, type SwipeAction } from "../ui/SwipeRow";

interface SwipeableTaskCardProps {
  task: TaskSummary;
  actions: TaskActions;
  shouldShowUnblockCount?: boolean;
  /** Defined while the list is selecting tasks. */
  isSelected?: boolean;
  onToggleSelected?: (taskId: string) => void;
}

export const SwipeableTaskCard = memo(function SwipeableTaskCard({
  task,
  actions,
  shouldShowUnblockCount,
  isSelected,
  onToggleSelected,
}: SwipeableTaskCardProps) {
  const { t } = useTranslation();
  const { today } = useDates();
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
    <View style={layout.listCard}>
      <SwipeRow
        itemId={task.id}
        leftAction={pinAction}
        rightAction={deleteAction}
        isDisabled={isSelected !== undefined}
      >
        <TaskCard
          task={task}
          onToggleDone={() => actions.toggleDone(task)}
          impliedDate={today}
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
