import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import {
  addMonths,
  getMonthStart,
  listMonthWeeks,
  WEEKDAYS_FROM_MONDAY,
} from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Seven columns leave no room for larger text. */
const MAX_GRID_FONT_SCALE = 1.3;

interface MonthHeaderProps {
  /** The first day of the month. */
  month: CalendarDate;
  onChangeMonth: (month: CalendarDate) => void;
  children?: ReactNode;
}

export function MonthHeader({ month, onChangeMonth, children }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  return (
    <View style={useStyles().row}>
      <Text role="heading" aria-level={2} variant="heading" style={layout.fill}>
        {formatDate(month, "monthYear")}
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
}

export function MonthGrid({ month, selectedDate, onSelectDate }: MonthGridProps) {
  const styles = useStyles();
  const { today, formatDate, formatWeekday } = useDates();

  function getDayColor(date: CalendarDate): ColorName {
    if (date === selectedDate) return "onPrimary";
    if (date === today) return "accent";
    return getMonthStart(date) === month ? "text" : "hint";
  }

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
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, "fullDate")}
              aria-checked={date === selectedDate}
              onPress={() => onSelectDate(date)}
              style={[layout.center, styles.cell]}
            >
              <View
                style={[
                  layout.center,
                  styles.day,
                  date === today && styles.today,
                  date === selectedDate && styles.selected,
                ]}
              >
                <Text
                  variant={getMonthStart(date) === month ? "bodyStrong" : "body"}
                  color={getDayColor(date)}
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                >
                  {Number(date.slice(8))}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  weekday: { flex: 1, paddingVertical: SPACING.xs, textAlign: "center" },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  day: {
    width: 32,
    height: 32,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: RADIUS.pill,
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
