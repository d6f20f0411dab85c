import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { TimelineViewport } from "../../hooks/calendar/useTimeline";
import { getRangeFrame } from "../../lib/calendar/ganttGeometry";
import { getPeriodCaption, getPeriodLabel } from "../../lib/calendar/ganttLabels";
import type { ZoomLevel } from "../../lib/calendar/timeline";
import { fromDayNumber, toDayNumber } from "../../lib/dates/calendarDate";
import type { DayRange } from "../../types/calendar";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { toViewportX } from "./TimelineLayer";

/** At a larger scale, a week's label does not fit its cell. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

interface PeriodProps extends DayRange {
  zoom: ZoomLevel;
  viewport: TimelineViewport;
}

export const GanttAxisCaption = memo(function GanttAxisCaption({
  zoom,
  viewport,
  ...period
}: PeriodProps) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <Text
      variant="badge"
      color="hint"
      style={[styles.caption, getRangeFrame(period, viewport)]}
      {...TEXT_PROPS}
    >
      {getPeriodCaption(period, zoom, dates)}
    </Text>
  );
});

interface StickyLabelProps {
  /** The period's frame in chart coordinates. */
  left: number;
  width: number;
  viewport: TimelineViewport;
  children: ReactNode;
}

/** Stays in view for as long as the visible part of its period has room. */
function StickyLabel({ left, width, viewport, children }: StickyLabelProps) {
  const styles = useStyles();
  const labelWidth = useSharedValue(width);
  const stickyStyle = useAnimatedStyle(() => {
    const freeWidth = Math.max(0, width - labelWidth.get()) / 2;
    const labelX = toViewportX(left + freeWidth, viewport);
    const offset = clamp(labelX, 0, viewport.width - labelWidth.get()) - labelX;
    return { transform: [{ translateX: clamp(offset, -freeWidth, freeWidth) }] };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
      style={[styles.stickyLabel, stickyStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface GanttAxisCellProps extends PeriodProps {
  /** The chart coordinate of the parent's left edge. */
  parentLeft: number;
  onPress: () => void;
}

export function GanttAxisCell({
  zoom,
  viewport,
  parentLeft,
  onPress,
  ...period
}: GanttAxisCellProps) {
  const styles = useStyles();
  const dates = useDates();
  const text = getPeriodLabel(period, zoom, dates);
  const { left, width } = getRangeFrame(period, viewport);
  const todayDay = toDayNumber(dates.today);
  const isCurrent = period.firstDay <= todayDay && todayDay <= period.lastDay;
  const isDay = zoom === "day";

  const label = (
    <View
      style={[
        layout.center,
        styles.label,
        isCurrent && styles.currentLabel,
        !isDay && styles.wideLabel,
      ]}
    >
      <Text variant="label" color={isCurrent ? "onPrimary" : "text"} {...TEXT_PROPS}>
        {text}
      </Text>
    </View>
  );
  return (
    <Touchable
      aria-label={isDay ? dates.formatDate(fromDayNumber(period.firstDay), "fullDate") : text}
      onPress={onPress}
      style={[styles.cell, { left: left - parentLeft, width }]}
    >
      {!isDay && <View style={styles.divider} />}
      {isDay ? (
        label
      ) : (
        <StickyLabel left={left} width={width} viewport={viewport}>
          {label}
        </StickyLabel>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  caption: { position: "absolute", top: 7, textAlign: "center" },
  cell: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 6,
  },
  divider: {
    position: "absolute",
    left: 0,
    bottom: 0,
    width: 1,
    height: "55%",
    backgroundColor: colors.border,
  },
  label: { minWidth: 27, height: 27, borderRadius: RADIUS.pill },
  wideLabel: { paddingHorizontal: SPACING.sm },
  stickyLabel: { maxWidth: "100%" },
  currentLabel: { backgroundColor: colors.primary },
}));
