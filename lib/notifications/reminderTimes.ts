import type { NotificationTrigger } from "../../types/adapters/notifications";
import type { CalendarDate, TimeOfDay } from "../../types/dates";
import { addDays, getNextWeekday, getWeekday } from "../dates/calendarDate";
import { toCalendarDate, toLocalDateTime } from "../dates/localTime";
import { getNextOccurrenceDate, type RepeatRule } from "../tasks/recurrence";

const MINUTES_PER_DAY = 24 * 60;
const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** A reminder fires at `time`, `leadDayCount` days before the due date. */
export interface ReminderOffset {
  leadDayCount: number;
  time: TimeOfDay;
}

export interface ReminderTime {
  /** The first delivery. */
  fireMs: number;
  /** The due date, or the occurrence, that the first delivery is for. */
  dueDate: CalendarDate;
  trigger: NotificationTrigger;
  /** Set if the task repeats and `trigger` does not. */
  getNextTime?: () => ReminderTime;
}

interface RepeatingReminder {
  rule: RepeatRule;
  offset: ReminderOffset;
  /** The dates of done and skipped occurrences from today on. */
  closedDates: readonly CalendarDate[];
}

/** Subtracts on the wall clock, so a lead of one day keeps the time across a daylight saving change. */
export function getReminderOffset(dueTime: TimeOfDay, leadMinutes: number): ReminderOffset {
  const fireMs = Date.parse(`1970-01-01T${dueTime}:00Z`) - leadMinutes * 60_000;
  return {
    leadDayCount: Math.abs(Math.floor(fireMs / 60_000 / MINUTES_PER_DAY)),
    time: new Date(fireMs).toISOString().slice(11, 16),
  };
}

export function createSingleReminderTime(dueDate: CalendarDate, fireTime: Date): ReminderTime {
  return {
    fireMs: fireTime.getTime(),
    dueDate,
    trigger: { type: "date", at: fireTime.toISOString() },
  };
}

export function getReminderTime(dueDate: CalendarDate, offset: ReminderOffset): ReminderTime {
  const fireDate = addDays(dueDate, -offset.leadDayCount);
  return createSingleReminderTime(dueDate, toLocalDateTime(fireDate, offset.time));
}

/** Returns the reminder of the first open occurrence on or after `fromDate`. */
function getOccurrenceTime(reminder: RepeatingReminder, fromDate: CalendarDate): ReminderTime {
  const dueDate = getNextOccurrenceDate(reminder.rule, fromDate);
  const getNextTime = () => getOccurrenceTime(reminder, addDays(dueDate, 1));
  if (reminder.closedDates.includes(dueDate)) return getNextTime();
  return { ...getReminderTime(dueDate, reminder.offset), getNextTime };
}

/** Returns the first due date of each repeating trigger that `rule` needs, if they can express it. */
function listTriggerDueDates(rule: RepeatRule, fromDate: CalendarDate): CalendarDate[] {
  if (rule.unit !== "day") return [];
  if (rule.shouldSkipWeekends) {
    return WORKING_WEEKDAYS.map((weekday) => getNextWeekday(fromDate, weekday));
  }
  if (rule.step === 7) return [getNextWeekday(fromDate, getWeekday(rule.firstDate))];
  return rule.step === 1 ? [fromDate] : [];
}

/**
 * Returns repeating triggers if they would fire for exactly the open occurrences after `now`.
 * They have no start date, no exceptions and a fixed text, so other cases get one date at a time.
 */
export function listRepeatingReminderTimes(reminder: RepeatingReminder, now: Date): ReminderTime[] {
  const { rule, offset, closedDates } = reminder;
  const todayTime = getReminderTime(addDays(toCalendarDate(now), offset.leadDayCount), offset);
  const fromDate = addDays(todayTime.dueDate, todayTime.fireMs > now.getTime() ? 0 : 1);

  const dueDates = listTriggerDueDates(rule, fromDate);
  const canRepeat =
    dueDates.length > 0 &&
    offset.leadDayCount <= 1 &&
    dueDates.every((date) => date >= rule.firstDate) &&
    closedDates.every((date) => date < fromDate);
  if (!canRepeat) return [getOccurrenceTime(reminder, fromDate)];

  const [hour = 0, minute = 0] = offset.time.split(":").map(Number);
  const wallClockTime = { hour, minute, timeZoneOffset: now.getTimezoneOffset() };
  const isDaily = rule.step === 1 && !rule.shouldSkipWeekends;
  return dueDates.map((dueDate) => {
    const weekday = getWeekday(addDays(dueDate, -offset.leadDayCount));
    const trigger: NotificationTrigger = isDaily
      ? { type: "daily", ...wallClockTime }
      : { type: "weekly", weekday, ...wallClockTime };
    return { ...getReminderTime(dueDate, offset), trigger };
  });
}
