import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { useGanttWindow } from "./calendarQueries";

const OVERSCAN_ROW_COUNT = 4;
/** Bars are loaded in pages, one page ahead of the viewport in each direction. */
const PAGE_ROW_COUNT = 15;

/** Keeps the order until a task is added or removed, so that a rescheduled bar stays in its row. */
function useStableRowOrder(latestRowIds: readonly string[]) {
  const [rowIds, setRowIds] = useState(latestRowIds);
  const rowIndexById = useMemo(() => new Map(rowIds.map((id, index) => [id, index])), [rowIds]);
  const hasSameTasks = useMemo(
    () =>
      latestRowIds.length === rowIndexById.size && latestRowIds.every((id) => rowIndexById.has(id)),
    [latestRowIds, rowIndexById],
  );
  if (!hasSameTasks) setRowIds(latestRowIds);
  return { rowIds, rowIndexById };
}

/** The Gantt chart's vertical position, and the bars of the rows in and near the viewport. */
export function useRowWindow(latestRowIds: readonly string[], initialRowIndex: number) {
  const { rowIds, rowIndexById } = useStableRowOrder(latestRowIds);
  const [topIndex, setTopIndex] = useState(initialRowIndex);
  const [height, setHeight] = useState(useWindowDimensions().height);

  // Each end index is exclusive.
  const visibleEndIndex = topIndex + Math.floor(height / ROW_HEIGHT);
  const startIndex = Math.max(0, topIndex - OVERSCAN_ROW_COUNT);
  const endIndex = visibleEndIndex + OVERSCAN_ROW_COUNT;
  const startPage = Math.max(0, Math.floor(topIndex / PAGE_ROW_COUNT) - 1);
  const pageCount = Math.ceil(height / ROW_HEIGHT / PAGE_ROW_COUNT) + 3;
  const windowQuery = useGanttWindow(
    rowIds.slice(startPage * PAGE_ROW_COUNT, (startPage + pageCount) * PAGE_ROW_COUNT),
  );

  const renderedRows = (windowQuery.data?.bars ?? [])
    .map((bar) => ({ bar, rowIndex: rowIndexById.get(bar.id) ?? -1 }))
    .filter(({ rowIndex }) => rowIndex >= startIndex && rowIndex < endIndex);

  return {
    rowIds,
    rowIndexById,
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
