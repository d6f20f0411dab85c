import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { parseDateParameter } from "../../lib/calendar/parseDateParameter";
import type { CalendarDate } from "../../types/dates";
import { Screen } from "../ui/Screen";
import { SegmentedControl } from "../ui/SegmentedControl";
import { GanttView } from "./GanttView";
import { MonthView } from "./MonthView";

const VIEW_NAMES = ["month", "gantt"] as const;

export function CalendarScreen() {
  const { t } = useTranslation();
  const { today } = useDates();
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const linkedDate = parseDateParameter(useLocalSearchParams().date);
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>("month");
  // Until a day is picked, the selection follows today across midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(linkedDate);
  const [handledLinkedDate, setHandledLinkedDate] = useState(linkedDate);

  if (linkedDate !== handledLinkedDate) {
    setHandledLinkedDate(linkedDate);
    if (linkedDate) {
      setPickedDate(linkedDate);
      setViewName("month");
    }
  }

  // Clearing the parameter once its day is left lets a second link to that day take effect.
  const hasLeftLinkedDate =
    linkedDate !== null && (pickedDate !== linkedDate || viewName !== "month");
  useEffect(() => {
    if (hasLeftLinkedDate) navigation.setParams({ date: undefined });
  }, [hasLeftLinkedDate, navigation]);

  const viewSwitch = (
    <SegmentedControl
      options={VIEW_NAMES.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      selectedValue={viewName}
      onSelect={setViewName}
      style={styles.viewSwitch}
    />
  );

  return (
    <Screen>
      {viewName === "month" ? (
        <MonthView
          viewSwitch={viewSwitch}
          selectedDate={pickedDate ?? today}
          onSelectDate={setPickedDate}
        />
      ) : (
        <GanttView viewSwitch={viewSwitch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewSwitch: { minWidth: 136, marginRight: 2 } });
