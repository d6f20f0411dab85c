import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import Diamond from "lucide-react-native/icons/diamond";
import Lock from "lucide-react-native/icons/lock";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { openTask } from "../../hooks/navigation";
import { describeTaskDates } from "../../lib/calendar/ganttLabels";
import { getFirstDate, shiftDates, type DragMode } from "../../lib/calendar/taskDates";
import { countDaysBetween } from "../../lib/dates/calendarDate";
import type { GanttBar, TaskDates, TaskMove } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { DatePickerSheet } from "../shared/DatePicker";
import { Button } from "../ui/Button";
import { DividedList, ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const PICKER_TITLE_KEYS = {
  move: "calendar.gantt.moveTo",
  start: "tasks.schedule.startDate",
  end: "calendar.gantt.dueDate",
} as const;

function applyPickedDate(dates: TaskDates, mode: DragMode, date: CalendarDate): TaskDates {
  if (mode === "start") return { startDate: date, dueDate: dates.dueDate };
  if (mode === "end") return { startDate: dates.startDate, dueDate: date };
  return shiftDates(dates, "move", countDaysBetween(getFirstDate(dates), date));
}

interface GanttBarSheetProps {
  bar: GanttBar;
  onCommitMove: (move: TaskMove) => unknown;
  onClose: () => void;
}

/** A bar's details, and the tap equivalent of each drag. */
export function GanttBarSheet({ bar, onCommitMove, onClose }: GanttBarSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [pickerMode, setPickerMode] = useState<DragMode | null>(null);
  const dateByMode = { move: getFirstDate(bar), start: bar.startDate, end: bar.dueDate };

  function selectDate(mode: DragMode, date: CalendarDate) {
    onClose();
    if (date === dateByMode[mode]) return;
    onCommitMove({ taskId: bar.id, ...applyPickedDate(bar, mode, date) });
  }

  function openBarTask() {
    onClose();
    openTask(bar.id);
  }

  if (pickerMode) {
    return (
      <DatePickerSheet
        title={t(PICKER_TITLE_KEYS[pickerMode])}
        selectedDate={dateByMode[pickerMode] ?? bar.dueDate}
        onSelectDate={(date) => selectDate(pickerMode, date)}
        onClose={() => setPickerMode(null)}
      />
    );
  }

  return (
    <Sheet
      title={bar.title}
      subtitle={`${describeTaskDates(bar, t, dates)} · ${t(`calendar.gantt.statuses.${bar.status}`)}`}
      onClose={onClose}
      footer={
        <Button label={t("calendar.gantt.openTask")} onPress={openBarTask} style={layout.grow} />
      }
    >
      <DividedList>
        {bar.blockerTitle !== null && (
          <ListRow icon={Lock} title={t("tasks.badges.waitsFor", { title: bar.blockerTitle })} />
        )}
        {bar.milestones.map(({ id, text, date }) => (
          <ListRow
            key={id}
            icon={Diamond}
            iconColor="medium"
            title={text}
            subtitle={t("calendar.gantt.milestone", { date: dates.formatShortDate(date) })}
          />
        ))}
      </DividedList>
      {bar.status !== "done" && (
        <>
          <ListCard>
            <ListRow
              icon={MoveHorizontal}
              title={t(PICKER_TITLE_KEYS.move)}
              subtitle={t("calendar.gantt.moveToHint")}
              hasChevron
              onPress={() => setPickerMode("move")}
            />
            <ListRow
              icon={CalendarArrowUp}
              title={t(PICKER_TITLE_KEYS.start)}
              value={bar.startDate ? dates.formatShortDate(bar.startDate) : t("common.none")}
              hasChevron
              onPress={() => setPickerMode("start")}
            />
            <ListRow
              icon={CalendarArrowDown}
              title={t(PICKER_TITLE_KEYS.end)}
              value={dates.formatShortDate(bar.dueDate)}
              hasChevron
              onPress={() => setPickerMode("end")}
            />
          </ListCard>
          <Text variant="caption" color="hint">
            {t("calendar.gantt.dragHint")}
          </Text>
        </>
      )}
    </Sheet>
  );
}
