import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import type { ReschedulePrompt } from "../../hooks/calendar/useReschedulePrompt";
import { useRowLimit } from "../../hooks/useRowLimit";
import type { SuccessorMove } from "../../types/calendar";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { DividedList } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

function MoveRow({ move }: { move: SuccessorMove }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDates();
  const fromDate = formatShortDate(move.previousDueDate);
  const toDate = formatShortDate(move.dueDate);
  return (
    <View
      accessible
      role="group"
      aria-label={t("calendar.reschedule.move", { title: move.title, fromDate, toDate })}
      style={[layout.row, styles.move]}
    >
      <View style={[layout.row, styles.task]}>
        <Icon icon={Lock} size={18} color="hint" />
        <Text numberOfLines={2} style={layout.shrink}>
          {move.title}
        </Text>
      </View>
      <View style={layout.row}>
        <Text variant="caption" color="hint" style={layout.strikethrough}>
          {fromDate}
        </Text>
        <Badge label={toDate} tone="accent" />
      </View>
    </View>
  );
}

/** Previews the successors that a later due date would move. `useReschedulePrompt` opens it. */
export function RescheduleSheet({ changedTasks, moves, closePrompt }: ReschedulePrompt) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const { rowLimit, loadNextPage } = useRowLimit();
  const totalCount = new Set([...changedTasks, ...moves].map((task) => task.taskId)).size;

  function describeChange(): string {
    const [task] = changedTasks;
    if (changedTasks.length === 1 && task?.dueDate) {
      const date = formatDate(task.dueDate, "weekdayShortMonthDay");
      return t("calendar.reschedule.taskChanged", { title: task.title, date, count: moves.length });
    }
    return t("calendar.reschedule.tasksChanged", {
      changedCount: changedTasks.length,
      count: moves.length,
    });
  }

  return (
    <Sheet
      title={t("calendar.reschedule.title", { count: changedTasks.length })}
      onClose={() => closePrompt(null)}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("calendar.reschedule.onlyChanged", { count: changedTasks.length })}
            onPress={() => closePrompt([])}
            style={layout.grow}
          />
          <Button
            label={t("calendar.reschedule.moveAll", { count: totalCount })}
            onPress={() => closePrompt(moves)}
            style={layout.grow}
          />
        </>
      }
    >
      <Text color="secondary">{describeChange()}</Text>
      <DividedList>
        {moves.slice(0, rowLimit).map((move) => (
          <MoveRow key={move.taskId} move={move} />
        ))}
      </DividedList>
      {moves.length > rowLimit && (
        <TextButton label={t("common.showMore")} onPress={loadNextPage} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  move: { flexWrap: "wrap", justifyContent: "flex-end", paddingVertical: SPACING.md },
  task: { flexGrow: 1, maxWidth: "100%", gap: SPACING.md },
});
