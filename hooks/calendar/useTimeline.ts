import { useCallback, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDates } from "../../contexts/DateContext";
import type { TimeScale } from "../../lib/calendar/ganttGeometry";
import { DAY_WIDTHS, getRangeAround, type ZoomLevel } from "../../lib/calendar/timeline";
import { toDayNumber } from "../../lib/dates/calendarDate";

/** The chart renders again each time that it has scrolled this many points. */
const RENDER_STEP_WIDTH = 80;
/** Points that are drawn beyond each side of the viewport. */
const OVERSCAN_WIDTH = 160;
const PAN_THRESHOLD = 10;

/** What a layer needs to follow the horizontal scroll on the UI thread. */
export interface TimelineViewport extends TimeScale {
  /** The fractional day number at the middle of the viewport. */
  centerDay: SharedValue<number>;
  width: number;
}

/** The Gantt chart's horizontal position and zoom. A zoom change keeps the centered date. */
export function useTimeline() {
  const { today } = useDates();
  const [originDay] = useState(toDayNumber(today));
  const [zoom, setZoom] = useState<ZoomLevel>("day");
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [renderedCenterDay, setRenderedCenterDay] = useState(originDay + 0.5);
  const centerDay = useSharedValue(renderedCenterDay);
  const dayWidth = DAY_WIDTHS[zoom];

  useAnimatedReaction(
    () => Math.round((centerDay.get() * dayWidth) / RENDER_STEP_WIDTH),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(setRenderedCenterDay, centerDay.get());
    },
  );

  const scrollToDay = useCallback(
    (day: number) =>
      centerDay.set(
        withTiming(day, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setRenderedCenterDay, day);
        }),
      ),
    [centerDay],
  );

  /** `onSettle` receives the center day at which a swipe came to rest. */
  function createScrollGesture(onSettle: (centerDay: number) => void) {
    return Gesture.Pan()
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onBegin(() => cancelAnimation(centerDay))
      .onChange((event) => centerDay.set(centerDay.get() - event.changeX / dayWidth))
      .onEnd((event) => {
        // `velocity` stays in points, because the decay stops below a fixed value of it.
        const config = {
          velocity: -event.velocityX,
          velocityFactor: 1 / dayWidth,
          reduceMotion: ReduceMotion.Never,
        };
        centerDay.set(
          withDecay(config, (isFinished) => {
            scheduleOnRN(setRenderedCenterDay, centerDay.get());
            if (isFinished) scheduleOnRN(onSettle, centerDay.get());
          }),
        );
      });
  }

  const viewport = useMemo(
    (): TimelineViewport => ({ originDay, dayWidth, centerDay, width }),
    [originDay, dayWidth, centerDay, width],
  );

  return {
    zoom,
    viewport,
    visibleRange: getRangeAround(renderedCenterDay, width, zoom),
    renderedRange: getRangeAround(renderedCenterDay, width + 2 * OVERSCAN_WIDTH, zoom),
    setZoom,
    setWidth,
    scrollToDay,
    createScrollGesture,
  };
}

export type Timeline = ReturnType<typeof useTimeline>;
