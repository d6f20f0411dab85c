import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import {
  addMonths,
  getMonthStart,
  listMonthWeeks,
  WEEKDAYS_FROM_MONDAY,
} from "../../lib/dates/calendarDate";
import type { DayCounts } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { MAX_GRID_FONT_SCALE, MonthGridCell } from "./MonthGridCell";

/** On a narrower screen, "September 2027" would wrap beside the header's buttons. */
const MIN_FULL_MONTH_NAME_WIDTH = 360;

interface MonthHeaderProps {
  /** The first day of the month. */
  month: CalendarDate;
  onChangeMonth: (month: CalendarDate) => void;
  children?: ReactNode;
}

export function MonthHeader({ month, onChangeMonth, children }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const { width, fontScale } = useWindowDimensions();
  const pattern = width / fontScale < MIN_FULL_MONTH_NAME_WIDTH ? "shortMonthYear" : "monthYear";
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={layout.fill}
      >
        {formatDate(month, pattern)}
      </Text>
      {children}
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t("dates.previousMonth")}
        onPress={() => onChangeMonth(addMonths(month, -1))}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t("dates.nextMonth")}
        onPress={() => onChangeMonth(addMonths(month, 1))}
      />
    </View>
  );
}

interface MonthGridProps {
  /** The first day of the month. */
  month: CalendarDate;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
  /** Adds room for a count dot below each day. */
  countsByDate?: Record<CalendarDate, DayCounts>;
}

export function MonthGrid({ month, selectedDate, onSelectDate, countsByDate }: MonthGridProps) {
  const { formatWeekday } = useDates();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text
            key={weekday}
            variant="badge"
            color="hint"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday, "weekdayNarrow")}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <MonthGridCell
              key={date}
              date={date}
              isInMonth={getMonthStart(date) === month}
              isSelected={date === selectedDate}
              hasCountSlot={countsByDate !== undefined}
              counts={countsByDate?.[date]}
              onSelectDate={onSelectDate}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  weekday: { flex: 1, paddingVertical: SPACING.xs, textAlign: "center" },
});
