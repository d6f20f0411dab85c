import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { getMonthStart } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { MonthGrid, MonthHeader } from "./MonthGrid";

interface DatePickerProps {
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
}

export function DatePicker(props: DatePickerProps) {
  const { today } = useDates();
  const [month, setMonth] = useState(getMonthStart(props.selectedDate ?? today));
  return (
    <View>
      <MonthHeader month={month} onChangeMonth={setMonth} />
      <MonthGrid month={month} {...props} />
    </View>
  );
}

interface DatePickerSheetProps extends DatePickerProps {
  title: string;
  onClear?: () => void;
  onClose: () => void;
}

export function DatePickerSheet({ title, onClear, onClose, ...pickerProps }: DatePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        onClear && (
          <Button
            variant="secondary"
            label={t("common.clear")}
            onPress={onClear}
            style={layout.grow}
          />
        )
      }
    >
      <DatePicker {...pickerProps} />
    </Sheet>
  );
}
