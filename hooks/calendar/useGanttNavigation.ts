import { useEffect, useMemo, useRef, type RefObject } from "react";
import type { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useAccount } from "../../contexts/AccountContext";
import { useDates } from "../../contexts/DateContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { toDayRange } from "../../lib/calendar/taskDates";
import { compareRanges, getRangeAround } from "../../lib/calendar/timeline";
import { fromDayNumber, toDayNumber } from "../../lib/dates/calendarDate";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { findRowIndexNearDate } from "../../services/calendar/ganttRows";
import type { RowId, TaskDates } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import type { RowWindow } from "./useRowWindow";
import type { Timeline } from "./useTimeline";

/** Scrolls the Gantt chart's two axes together, so that a jump never ends on an empty area. */
export function useGanttNavigation(
  { viewport, zoom, scrollToDay }: Timeline,
  { rowIds, findRowIndex, visibleBars }: RowWindow,
  scrollViewRef: RefObject<ScrollView | null>,
) {
  const { serviceContext } = useAccount();
  const { today } = useDates();
  const { showToast } = useFeedback();
  const isMotionReduced = useReducedMotion();
  // A ref keeps the returned functions stable while the rows scroll.
  const visibleBarsRef = useRef(visibleBars);
  useEffect(() => {
    visibleBarsRef.current = visibleBars;
  });

  return useMemo(() => {
    function scrollToRow(rowIndex: number) {
      scrollViewRef.current?.scrollTo({ y: rowIndex * ROW_HEIGHT, animated: !isMotionReduced });
    }

    function scrollToRowsNear(date: CalendarDate) {
      findRowIndexNearDate(serviceContext, rowIds, date).then(scrollToRow, (error: unknown) =>
        showToast({ message: getErrorMessage(error, "common.errors.loadFailed"), isError: true }),
      );
    }

    /** Scrolls to the rows of `centerDay`, unless a visible row has a bar around it. */
    function followDay(centerDay: number) {
      const range = getRangeAround(centerDay, viewport.width, zoom);
      const positions = visibleBarsRef.current.map((bar) => compareRanges(toDayRange(bar), range));
      if (positions.includes("overlapping")) return;
      scrollToRowsNear(fromDayNumber(Math.floor(centerDay)));
    }

    function revealDay(centerDay: number) {
      scrollToDay(centerDay);
      followDay(centerDay);
    }

    function revealToday() {
      scrollToDay(toDayNumber(today) + 0.5);
      scrollToRowsNear(today);
    }

    /** Puts the bar's start a sixth of the way across the viewport. */
    function revealBar(dates: TaskDates) {
      scrollToDay(toDayRange(dates).firstDay + viewport.width / 3 / viewport.dayWidth);
    }

    function revealTask(task: TaskDates & { rowId: RowId }) {
      revealBar(task);
      scrollToRow(Math.max(0, findRowIndex(task.rowId)));
    }

    return { followDay, revealDay, revealToday, revealBar, revealTask };
  }, [
    viewport,
    zoom,
    scrollToDay,
    rowIds,
    findRowIndex,
    scrollViewRef,
    serviceContext,
    today,
    showToast,
    isMotionReduced,
  ]);
}
