import type { CalendarDate } from "./dates";
import type { TaskReference } from "./tasks";

export interface DayCounts {
  /** Every task and occurrence that the day lists, done ones included. */
  taskCount: number;
  /** Those that are still to do. On a past day, they are overdue. */
  openCount: number;
}

export interface TaskDates {
  startDate: CalendarDate | null;
  dueDate: CalendarDate;
}

/** The resolved dates that a write gives a task. `dueDate` is null if it is undated or repeats. */
export interface DateChange {
  taskId: string;
  startDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  /** For an edit of one task that also sets its dependencies. These replace the stored ones. */
  successorIds?: readonly string[];
}

export interface TaskMove extends TaskDates {
  taskId: string;
}

export interface SuccessorMove extends TaskMove {
  title: string;
  previousDueDate: CalendarDate;
}

export interface DependencyEdge {
  predecessorId: string;
  successorId: string;
}

/** Inclusive day numbers, as `toDayNumber` returns them. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/**
 * SQLite's `rowid` of a task. The chart orders every dated task, which is several times faster with
 * integers than with ids. It is never stored.
 */
export type RowId = number;

export interface GanttBar extends TaskReference, TaskDates {
  rowId: RowId;
  status: "open" | "blocked" | "overdue" | "done";
  blockerTitle: string | null;
  stepCount: number;
  doneStepCount: number;
  milestones: { id: string; date: CalendarDate; text: string }[];
}

export interface GanttDependency extends DependencyEdge {
  predecessorRowId: RowId;
  successorRowId: RowId;
  predecessorDates: TaskDates;
  successorDates: TaskDates;
  /** Both tasks are open. */
  isOpen: boolean;
}
