import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TONES,
  type ColorName,
  type Tone,
} from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook, useColors } from "../../contexts/ThemeContext";
import type { DayCounts } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.3;
const MAX_SHOWN_COUNT = 99;
const COUNT_DOT_SIZE = 18;

function CountDot({ count, tone }: { count: number; tone: Tone }) {
  const styles = useStyles();
  const { color, tint } = TONES[tone];
  return (
    <View style={[layout.center, styles.countDot, { backgroundColor: useColors()[tint] }]}>
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface MonthGridCellProps {
  date: CalendarDate;
  isInMonth: boolean;
  isSelected: boolean;
  hasCountSlot: boolean;
  counts: DayCounts | undefined;
  onSelectDate: (date: CalendarDate) => void;
}

export const MonthGridCell = memo(function MonthGridCell(props: MonthGridCellProps) {
  const { date, isInMonth, isSelected, hasCountSlot, counts, onSelectDate } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDate } = useDates();
  const overdueCount = counts && date < today ? counts.openCount : 0;

  const labelParts = [formatDate(date, "fullDate")];
  if (counts) labelParts.push(t("calendar.month.taskCount", { count: counts.taskCount }));
  if (overdueCount > 0) labelParts.push(t("calendar.month.overdueCount", { count: overdueCount }));

  function getDayColor(): ColorName {
    if (isSelected) return "onPrimary";
    if (date === today) return "accent";
    return isInMonth ? "text" : "hint";
  }

  function getCountTone({ openCount }: DayCounts): Tone {
    if (overdueCount > 0) return "danger";
    return openCount > 0 ? "accent" : "neutral";
  }

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.join(", ")}
      aria-checked={isSelected}
      onPress={() => onSelectDate(date)}
      style={[layout.center, styles.cell]}
    >
      <View
        style={[
          layout.center,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isInMonth ? "bodyStrong" : "body"}
          color={getDayColor()}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {hasCountSlot && (
        <View style={styles.countSlot}>
          {counts && <CountDot count={counts.taskCount} tone={getCountTone(counts)} />}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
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
  countSlot: { height: COUNT_DOT_SIZE, marginTop: 1, marginBottom: 3 },
  countDot: {
    minWidth: COUNT_DOT_SIZE,
    height: COUNT_DOT_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
}));
