import type { CalendarDate } from "../../types/dates";
import { REPEAT_KINDS, type RepeatKind, type Schedule, type ScheduleKind } from "../../types/tasks";
import { addDays, getWeekday, getWeekEnd } from "../dates/calendarDate";

export function isRepeatKind(scheduleKind: ScheduleKind | null): scheduleKind is RepeatKind {
  return REPEAT_KINDS.some((repeatKind) => repeatKind === scheduleKind);
}

export function pickSchedule(source: Schedule): Schedule {
  const { scheduleKind, startDate, dueDate, dueTime, repeatWeekday, repeatInterval } = source;
  return { scheduleKind, startDate, dueDate, dueTime, repeatWeekday, repeatInterval };
}

function resolveDueDate(scheduleKind: ScheduleKind | null, today: CalendarDate) {
  if (scheduleKind === "today") return today;
  if (scheduleKind === "tomorrow") return addDays(today, 1);
  if (scheduleKind === "thisWeek") return getWeekEnd(today);
  return null;
}

/**
 * Returns the schedule as it is stored: relative kinds have a date, and the fields that the kind
 * does not use are cleared. A given `dueDate` wins over a relative kind, so a stored schedule
 * resolves to itself on any later day.
 */
export function resolveSchedule(schedule: Schedule, today: CalendarDate): Schedule {
  const { scheduleKind } = schedule;
  if (isRepeatKind(scheduleKind)) {
    const startDate = schedule.startDate ?? today;
    return {
      scheduleKind,
      startDate,
      dueDate: null,
      dueTime: schedule.dueTime,
      repeatWeekday:
        scheduleKind === "weekly" ? (schedule.repeatWeekday ?? getWeekday(startDate)) : null,
      repeatInterval: scheduleKind === "weekdays" ? 1 : schedule.repeatInterval,
    };
  }

  const dueDate = schedule.dueDate ?? resolveDueDate(scheduleKind, today);
  return {
    scheduleKind: dueDate ? (scheduleKind ?? "date") : null,
    startDate: schedule.startDate,
    dueDate,
    dueTime: dueDate ? schedule.dueTime : null,
    repeatWeekday: null,
    repeatInterval: 1,
  };
}

/** Returns the kind of a resolved schedule as of `today`: yesterday's `tomorrow` is a `date`. */
export function getDisplayedKind(schedule: Schedule, today: CalendarDate): ScheduleKind | null {
  const { scheduleKind, dueDate } = schedule;
  return dueDate === resolveDueDate(scheduleKind, today) ? scheduleKind : "date";
}

/** Returns the unresolved schedule that results when the user picks `scheduleKind`. */
export function changeScheduleKind(
  schedule: Schedule,
  scheduleKind: ScheduleKind | null,
): Schedule {
  const changed = { ...schedule, scheduleKind, dueDate: null };
  if (isRepeatKind(schedule.scheduleKind) === isRepeatKind(scheduleKind)) return changed;
  // `startDate` changes its meaning: a new repeat starts on the date that the task was due.
  return { ...changed, startDate: schedule.dueDate };
}
