import type { RowWindow } from "../../hooks/calendar/useRowWindow";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { hasDateConflict, toDayRange } from "../../lib/calendar/taskDates";
import { compareRanges, intersectRanges } from "../../lib/calendar/timeline";
import type { TaskMove } from "../../types/calendar";
import { GanttArrows } from "./GanttArrows";
import type { BarEmphasis } from "./GanttBarShape";
import { GanttRow, type GanttRowHandlers } from "./GanttRow";

interface GanttRowsProps extends GanttRowHandlers {
  timeline: Timeline;
  rowWindow: RowWindow;
  draftMove: TaskMove | null;
  /** Null unless the critical path is highlighted. */
  criticalTaskIds: readonly string[] | null;
}

/** The rows in and near the viewport, over their dependency arrows. */
export function GanttRows({
  timeline,
  rowWindow,
  draftMove,
  criticalTaskIds,
  ...handlers
}: GanttRowsProps) {
  const getDraftDates = (taskId: string) => (draftMove?.taskId === taskId ? draftMove : null);
  const dependencies = (rowWindow.windowQuery.data?.dependencies ?? []).map((dependency) => ({
    ...dependency,
    predecessorDates: getDraftDates(dependency.predecessorId) ?? dependency.predecessorDates,
    successorDates: getDraftDates(dependency.successorId) ?? dependency.successorDates,
  }));
  const conflictingIds = new Set(
    dependencies.filter(hasDateConflict).map(({ successorId }) => successorId),
  );

  function getEmphasis(taskId: string): BarEmphasis {
    if (!criticalTaskIds) return "normal";
    return criticalTaskIds.includes(taskId) ? "critical" : "dimmed";
  }

  return (
    <>
      <GanttArrows
        timeline={timeline}
        rowWindow={rowWindow}
        dependencies={dependencies}
        criticalTaskIds={criticalTaskIds}
      />
      {rowWindow.renderedRows.map(({ bar, rowIndex }) => {
        const draftDates = getDraftDates(bar.id);
        const range = toDayRange(draftDates ?? bar);
        return (
          <GanttRow
            key={bar.id}
            bar={bar}
            rowIndex={rowIndex}
            viewport={timeline.viewport}
            draftDates={draftDates}
            drawnRange={intersectRanges(range, timeline.renderedRange)}
            barPosition={compareRanges(range, timeline.visibleRange)}
            emphasis={getEmphasis(bar.id)}
            hasConflict={conflictingIds.has(bar.id)}
            {...handlers}
          />
        );
      })}
    </>
  );
}
