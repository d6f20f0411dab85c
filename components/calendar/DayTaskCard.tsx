import { memo } from "react";
import { View } from "react-native";
import { isRepeatKind } from "../../lib/tasks/schedule";
import type { CalendarDate } from "../../types/dates";
import type { TaskSummary } from "../../types/tasks";
import { TaskCard } from "../shared/TaskCard";
import { hasEqualProps } from "../ui/hasEqualProps";
import { layout } from "../ui/layout";

interface DayTaskCardProps {
  /** The `effectiveDate` of a repeating task is that of its occurrence on the listed day. */
  task: TaskSummary;
  onToggleDone: (task: TaskSummary, occurrenceDate?: CalendarDate) => unknown;
}

/** The heading names the day, so a card's date badge stays only for a time or an overdue warning. */
function omitRedundantDate(task: TaskSummary): TaskSummary {
  return task.dueTime || task.dueState === "overdue" ? task : { ...task, effectiveDate: null };
}

export const DayTaskCard = memo(function DayTaskCard({ task, onToggleDone }: DayTaskCardProps) {
  const occurrenceDate = isRepeatKind(task.scheduleKind) ? task.effectiveDate : null;
  return (
    <View style={layout.listCard}>
      <TaskCard
        task={omitRedundantDate(task)}
        impliedDate={task.effectiveDate}
        onToggleDone={() => onToggleDone(task, occurrenceDate ?? undefined)}
      />
    </View>
  );
}, hasEqualProps);
