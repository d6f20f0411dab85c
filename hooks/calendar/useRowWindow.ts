import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { createIndexFinder } from "../../lib/integerIds";
import type { RowId } from "../../types/calendar";
import { useGanttWindow } from "./calendarQueries";

const OVERSCAN_ROW_COUNT = 4;
/** Bars are loaded in pages, one page ahead of the viewport in each direction. */
const PAGE_ROW_COUNT = 15;

/** Keeps the order until a task is added or removed, so that a rescheduled bar stays in its row. */
function useStableRowOrder(latestRowIds: readonly RowId[]) {
  const [rowIds, setRowIds] = useState(latestRowIds);
  const findRowIndex = useMemo(() => createIndexFinder(rowIds), [rowIds]);
  const hasNewTask = useMemo(
    () => latestRowIds.some((rowId) => findRowIndex(rowId) < 0),
    [latestRowIds, findRowIndex],
  );
  if (hasNewTask || latestRowIds.length !== rowIds.length) setRowIds(latestRowIds);
  return { rowIds, findRowIndex };
}

/** The Gantt chart's vertical position, and the bars of the rows in and near the viewport. */
export function useRowWindow(latestRowIds: readonly RowId[], initialRowIndex: number) {
  const { rowIds, findRowIndex } = useStableRowOrder(latestRowIds);
  const [topIndex, setTopIndex] = useState(initialRowIndex);
  const screenHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(screenHeight);

  // Each end index is exclusive.
  const visibleEndIndex = topIndex + Math.floor(height / ROW_HEIGHT);
  const startIndex = Math.max(0, topIndex - OVERSCAN_ROW_COUNT);
  const endIndex = visibleEndIndex + OVERSCAN_ROW_COUNT;
  const startPage = Math.max(0, Math.floor(topIndex / PAGE_ROW_COUNT) - 1);
  // `height` changes at the first layout, which would load the bars a second time.
  const pageCount = Math.round(screenHeight / ROW_HEIGHT / PAGE_ROW_COUNT) + 3;
  const windowQuery = useGanttWindow(
    rowIds.slice(startPage * PAGE_ROW_COUNT, (startPage + pageCount) * PAGE_ROW_COUNT),
  );

  const renderedRows = (windowQuery.data?.bars ?? [])
    .map((bar) => ({ bar, rowIndex: findRowIndex(bar.rowId) }))
    .filter(({ rowIndex }) => rowIndex >= startIndex && rowIndex < endIndex);

  return {
    rowIds,
    findRowIndex,
    topIndex,
    windowQuery,
    renderedRows,
    renderedBounds: { top: startIndex * ROW_HEIGHT, bottom: endIndex * ROW_HEIGHT },
    visibleBars: renderedRows
      .filter(({ rowIndex }) => rowIndex >= topIndex && rowIndex < visibleEndIndex)
      .map(({ bar }) => bar),
    setHeight,
    setScrollOffset: (offset: number) => setTopIndex(Math.round(offset / ROW_HEIGHT)),
  };
}

export type RowWindow = ReturnType<typeof useRowWindow>;
