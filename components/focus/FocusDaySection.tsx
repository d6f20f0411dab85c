import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { openTask } from "../../hooks/navigation";
import { formatDuration } from "../../lib/focus/formatDuration";
import type { FocusDay, TaskFocusTotal } from "../../services/focus/history";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

function TaskTotalRow({ task, totalSeconds, completedCount, stoppedCount }: TaskFocusTotal) {
  const { t } = useTranslation();
  const hasCompleted = completedCount > 0;
  const countTexts = [
    hasCompleted && t("focus.sessionCount", { count: completedCount }),
    stoppedCount > 0 && t("focus.history.stoppedCount", { count: stoppedCount }),
  ];

  return (
    <ListRow
      icon={hasCompleted ? Timer : TimerOff}
      iconColor={hasCompleted ? "accent" : "hint"}
      title={task?.title ?? t("focus.history.noTask")}
      titleColor={task ? "text" : "secondary"}
      subtitle={countTexts.filter(Boolean).join(" · ")}
      trailing={
        hasCompleted && (
          <Text variant="label" color="secondary">
            {formatDuration(totalSeconds, t)}
          </Text>
        )
      }
      onPress={task ? () => openTask(task.id) : undefined}
    />
  );
}

export function FocusDaySection({ day }: { day: FocusDay }) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatDate } = useDates();

  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SectionTitle
            title={`${formatRelativeDate(day.date)} · ${formatDate(day.date, "weekday")}`}
          />
        </View>
        <Badge tone="accent" label={formatDuration(day.totalSeconds, t)} />
      </View>
      <ListCard>
        {day.taskTotals.map((total) => (
          <TaskTotalRow key={total.task?.id ?? "none"} {...total} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
