import { memo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { getRangeFrame } from "../../lib/calendar/ganttGeometry";
import { getCenterDay, listPeriods, MINOR_PERIODS } from "../../lib/calendar/timeline";
import { GanttAxisCaption, GanttAxisCell } from "./GanttAxisCell";
import { TimelineLayer, useScrollStyle } from "./TimelineLayer";

interface GanttAxisProps {
  timeline: Timeline;
  /** Receives the center of the tapped period. */
  onSelectDay: (centerDay: number) => void;
}

export const GanttAxis = memo(function GanttAxis({ timeline, onSelectDay }: GanttAxisProps) {
  const { viewport, renderedRange, zoom } = timeline;
  const styles = useStyles();
  const scrollStyle = useScrollStyle(viewport);
  // The track spans its cells, because Android delivers no touch outside a parent.
  const trackFrame = getRangeFrame(renderedRange, viewport);

  return (
    <View style={styles.axis}>
      <TimelineLayer viewport={viewport}>
        {listPeriods(renderedRange, MINOR_PERIODS[zoom]).map((period) => (
          <GanttAxisCaption key={period.firstDay} {...period} zoom={zoom} viewport={viewport} />
        ))}
      </TimelineLayer>
      <Animated.View style={[styles.track, trackFrame, scrollStyle]}>
        {listPeriods(renderedRange, zoom).map((period) => (
          <GanttAxisCell
            key={period.firstDay}
            {...period}
            zoom={zoom}
            viewport={viewport}
            parentLeft={trackFrame.left}
            onPress={() => onSelectDay(getCenterDay(period))}
          />
        ))}
      </Animated.View>
    </View>
  );
});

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
}));
