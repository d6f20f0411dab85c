import type { DayRange, GanttDependency, TaskDates } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { addDays, countDaysBetween, toDayNumber } from "../dates/calendarDate";

/** The part of a bar that a drag changes. */
export type DragMode = "move" | "start" | "end";

/** A task with no `startDate` takes one day, its `dueDate`. */
export function getFirstDate({ startDate, dueDate }: TaskDates): CalendarDate {
  return startDate ?? dueDate;
}

export function toDayRange(dates: TaskDates): DayRange {
  return { firstDay: toDayNumber(getFirstDate(dates)), lastDay: toDayNumber(dates.dueDate) };
}

export function countTaskDays(dates: TaskDates): number {
  return countDaysBetween(getFirstDate(dates), dates.dueDate) + 1;
}

/** A successor may start on its predecessor's `dueDate`, and no earlier. */
export function hasDateConflict(dependency: GanttDependency): boolean {
  const { isOpen, predecessorDates, successorDates } = dependency;
  return isOpen && predecessorDates.dueDate > getFirstDate(successorDates);
}

/** Shifts both dates or one of them by `dayOffset`. One end stops at the other. */
export function shiftDates(dates: TaskDates, mode: DragMode, dayOffset: number): TaskDates {
  const { startDate, dueDate } = dates;
  if (mode === "move") {
    return {
      startDate: startDate && addDays(startDate, dayOffset),
      dueDate: addDays(dueDate, dayOffset),
    };
  }

  const maxShrinkDayCount = countTaskDays(dates) - 1;
  const clampedOffset =
    mode === "start"
      ? Math.min(dayOffset, maxShrinkDayCount)
      : Math.max(dayOffset, -maxShrinkDayCount);
  if (clampedOffset === 0) return { startDate, dueDate };
  return mode === "start"
    ? { startDate: addDays(getFirstDate(dates), clampedOffset), dueDate }
    : { startDate: getFirstDate(dates), dueDate: addDays(dueDate, clampedOffset) };
}
