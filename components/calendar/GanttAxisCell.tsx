import { memo, useMemo } from "react";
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

interface GanttAxisCellProps extends PeriodProps {
  /** The chart coordinate of the parent's left edge. */
  parentLeft: number;
  onPress: () => void;
}

/** A period whose label stays in view for as long as the visible part of the period has room. */
export function GanttAxisCell(props: GanttAxisCellProps) {
  const { firstDay, lastDay, zoom, viewport, parentLeft, onPress } = props;
  const styles = useStyles();
  const dates = useDates();
  const { label, fullDate } = useMemo(
    () => ({
      label: getPeriodLabel({ firstDay, lastDay }, zoom, dates),
      fullDate: dates.formatDate(fromDayNumber(firstDay), "fullDate"),
    }),
    [firstDay, lastDay, zoom, dates],
  );
  const { left, width } = getRangeFrame({ firstDay, lastDay }, viewport);
  const todayDay = toDayNumber(dates.today);
  const isCurrent = firstDay <= todayDay && todayDay <= lastDay;

  const labelWidth = useSharedValue(width);
  const stickyStyle = useAnimatedStyle(() => {
    const freeWidth = Math.max(0, width - labelWidth.get()) / 2;
    const labelX = toViewportX(left + freeWidth, viewport);
    const offset = clamp(labelX, 0, viewport.width - labelWidth.get()) - labelX;
    return { transform: [{ translateX: clamp(offset, -freeWidth, freeWidth) }] };
  });

  return (
    <Touchable
      aria-label={zoom === "day" ? fullDate : label}
      onPress={onPress}
      style={[styles.cell, { left: left - parentLeft, width }]}
    >
      {zoom !== "day" && <View style={styles.divider} />}
      <Animated.View
        onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
        style={[
          layout.center,
          styles.label,
          isCurrent && styles.currentLabel,
          zoom !== "day" && [styles.wideLabel, stickyStyle],
        ]}
      >
        <Text variant="label" color={isCurrent ? "onPrimary" : "text"} {...TEXT_PROPS}>
          {label}
        </Text>
      </Animated.View>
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
  wideLabel: { maxWidth: "100%", paddingHorizontal: SPACING.sm },
  currentLabel: { backgroundColor: colors.primary },
}));
