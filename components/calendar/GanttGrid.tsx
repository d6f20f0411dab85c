import { memo } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { getRangeFrame } from "../../lib/calendar/ganttGeometry";
import { listPeriods, MINOR_PERIODS, type ZoomLevel } from "../../lib/calendar/timeline";
import { toDayNumber } from "../../lib/dates/calendarDate";
import { TimelineLayer } from "./TimelineLayer";

const TODAY_LINE_WIDTH = 2;

/** The weekends, the period lines and the marker for today, behind the rows. */
export const GanttGrid = memo(function GanttGrid({
  timeline: { viewport, renderedRange, zoom },
}: {
  timeline: Timeline;
}) {
  const styles = useStyles();
  const todayDay = toDayNumber(useDates().today);
  const todayFrame = getRangeFrame({ firstDay: todayDay, lastDay: todayDay }, viewport);
  const minorPeriod = MINOR_PERIODS[zoom];
  const shadedWeeks = minorPeriod === "day" ? listPeriods(renderedRange, "week") : [];

  function renderLines(periodZoom: ZoomLevel) {
    return listPeriods(renderedRange, periodZoom).map((period) => (
      <View
        key={period.firstDay}
        style={[
          styles.column,
          styles.line,
          periodZoom !== zoom && styles.minorLine,
          { left: getRangeFrame(period, viewport).left },
        ]}
      />
    ));
  }

  return (
    <TimelineLayer viewport={viewport}>
      {shadedWeeks.map(({ lastDay }) => (
        <View
          key={lastDay}
          style={[
            styles.column,
            styles.weekend,
            getRangeFrame({ firstDay: lastDay - 1, lastDay }, viewport),
          ]}
        />
      ))}
      <View style={[styles.column, styles.today, todayFrame]} />
      {minorPeriod !== "day" && renderLines(minorPeriod)}
      {renderLines(zoom)}
      {zoom !== "day" && (
        <View
          style={[
            styles.column,
            styles.todayLine,
            { left: todayFrame.left + todayFrame.width / 2 },
          ]}
        />
      )}
    </TimelineLayer>
  );
});

const useStyles = createStyleHook((colors) => ({
  column: { position: "absolute", top: 0, bottom: 0 },
  line: { width: 1, backgroundColor: colors.border },
  minorLine: { opacity: 0.4 },
  weekend: { backgroundColor: colors.muted, opacity: 0.55 },
  today: { backgroundColor: colors.accent, opacity: 0.09 },
  todayLine: {
    width: TODAY_LINE_WIDTH,
    marginLeft: -TODAY_LINE_WIDTH / 2,
    backgroundColor: colors.accent,
    opacity: 0.35,
  },
}));
