import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { addDays, getWeekEnd } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import { DatePicker } from "../shared/DatePicker";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";

interface DueDateSheetProps {
  subtitle: string;
  /** Receives null for "No date". */
  onSelect: (dueDate: CalendarDate | null) => unknown;
  onClose: () => void;
}

/** Picks one due date for several tasks. The sheet closes when a date is picked. */
export function DueDateSheet({ onSelect, ...sheetProps }: DueDateSheetProps) {
  const { t } = useTranslation();
  const { today } = useDates();
  const shortcuts = [
    { label: t("dates.today"), dueDate: today },
    { label: t("dates.tomorrow"), dueDate: addDays(today, 1) },
    { label: t("bulk.nextWeek"), dueDate: addDays(getWeekEnd(today), 1) },
    { label: t("tasks.sections.noDate"), dueDate: null },
  ];

  function selectDate(dueDate: CalendarDate | null) {
    sheetProps.onClose();
    return onSelect(dueDate);
  }

  return (
    <Sheet title={t("bulk.reschedule")} {...sheetProps}>
      <View style={layout.chipGroup}>
        {shortcuts.map(({ label, dueDate }) => (
          <Chip key={label} label={label} onPress={() => selectDate(dueDate)} />
        ))}
      </View>
      <DatePicker selectedDate={null} onSelectDate={selectDate} />
    </Sheet>
  );
}
