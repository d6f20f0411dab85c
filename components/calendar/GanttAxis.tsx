import { useMemo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { getRangeFrame } from "../../lib/calendar/ganttGeometry";
import { getPeriodLabels } from "../../lib/calendar/ganttLabels";
import { getCenterDay, listPeriods, type ZoomLevel } from "../../lib/calendar/timeline";
import { toDayNumber } from "../../lib/dates/calendarDate";
import type { DayRange } from "../../types/calendar";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useScrollStyle } from "./TimelineLayer";

/** The largest scale at which a week's label fits its cell. */
const MAX_AXIS_FONT_SCALE = 1.1;

interface AxisCellProps extends DayRange {
  zoom: ZoomLevel;
  left: number;
  width: number;
  onPress: () => void;
}

function AxisCell({ firstDay, lastDay, zoom, left, width, onPress }: AxisCellProps) {
  const styles = useStyles();
  const dates = useDates();
  const { label, captions, description } = useMemo(
    () => getPeriodLabels({ firstDay, lastDay }, zoom, dates),
    [firstDay, lastDay, zoom, dates],
  );
  const todayDay = toDayNumber(dates.today);
  const isCurrent = firstDay <= todayDay && todayDay <= lastDay;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_AXIS_FONT_SCALE };

  return (
    <Touchable
      aria-label={description ?? label}
      onPress={onPress}
      style={[layout.center, styles.cell, zoom !== "day" && styles.dividedCell, { left, width }]}
    >
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <Text
            key={index}
            variant="badge"
            color="hint"
            style={[layout.fill, layout.centerText]}
            {...textProps}
          >
            {caption}
          </Text>
        ))}
      </View>
      <View
        style={[
          layout.center,
          styles.label,
          zoom !== "day" && styles.wideLabel,
          isCurrent && styles.currentLabel,
        ]}
      >
        <Text variant="label" color={isCurrent ? "onPrimary" : "text"} {...textProps}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface GanttAxisProps {
  timeline: Timeline;
  /** Receives the center of the tapped period. */
  onSelectDay: (centerDay: number) => void;
}

export function GanttAxis({
  timeline: { viewport, renderedRange, zoom },
  onSelectDay,
}: GanttAxisProps) {
  const styles = useStyles();
  const scrollStyle = useScrollStyle(viewport);
  // The track spans its cells, because Android delivers no touch outside a parent.
  const trackFrame = getRangeFrame(renderedRange, viewport);

  return (
    <View style={styles.axis}>
      <Animated.View style={[styles.track, trackFrame, scrollStyle]}>
        {listPeriods(renderedRange, zoom).map((period) => {
          const { left, width } = getRangeFrame(period, viewport);
          return (
            <AxisCell
              key={period.firstDay}
              {...period}
              zoom={zoom}
              left={left - trackFrame.left}
              width={width}
              onPress={() => onSelectDay(getCenterDay(period))}
            />
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  axis: {
    height: 60,
    overflow: "hidden",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  track: { position: "absolute", top: 0, bottom: 0 },
  cell: { position: "absolute", top: 0, bottom: 0, gap: 2 },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
  captions: { alignSelf: "stretch", flexDirection: "row" },
  label: { minWidth: 27, height: 27, borderRadius: RADIUS.pill },
  wideLabel: { maxWidth: "100%", paddingHorizontal: SPACING.sm },
  currentLabel: { backgroundColor: colors.primary },
}));
