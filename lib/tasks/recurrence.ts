import type { CalendarDate } from "../../types/dates";
import type { Schedule } from "../../types/tasks";
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getNextWeekday,
  getWeekday,
  isWeekend,
} from "../dates/calendarDate";

/** Occurrence number `index` falls `index * step` units after `firstDate`. */
export interface RepeatRule {
  firstDate: CalendarDate;
  unit: "day" | "month";
  step: number;
  shouldSkipWeekends: boolean;
}

type RepeatFields = Pick<
  Schedule,
  "scheduleKind" | "startDate" | "repeatWeekday" | "repeatInterval"
>;

/** Returns null for a schedule that does not repeat. */
export function toRepeatRule(schedule: RepeatFields): RepeatRule | null {
  const { scheduleKind, startDate, repeatWeekday, repeatInterval } = schedule;
  if (!startDate) return null;

  const dailyRule: RepeatRule = {
    firstDate: startDate,
    unit: "day",
    step: repeatInterval,
    shouldSkipWeekends: false,
  };
  switch (scheduleKind) {
    case "daily":
      return dailyRule;
    case "weekdays":
      return { ...dailyRule, shouldSkipWeekends: true };
    case "weekly": {
      const firstDate = getNextWeekday(startDate, repeatWeekday ?? getWeekday(startDate));
      return { ...dailyRule, firstDate, step: 7 * repeatInterval };
    }
    case "monthly":
      return { ...dailyRule, unit: "month" };
    case "yearly":
      return { ...dailyRule, unit: "month", step: 12 * repeatInterval };
    default:
      return null;
  }
}

function getDateAtIndex(rule: RepeatRule, index: number): CalendarDate {
  const addUnits = rule.unit === "day" ? addDays : addMonths;
  return addUnits(rule.firstDate, index * rule.step);
}

function getFirstIndexFrom(rule: RepeatRule, date: CalendarDate): number {
  const countUnits = rule.unit === "day" ? countDaysBetween : countMonthsBetween;
  const index = Math.max(0, Math.floor(countUnits(rule.firstDate, date) / rule.step));
  return getDateAtIndex(rule, index) < date ? index + 1 : index;
}

function isSkippedDate(rule: RepeatRule, date: CalendarDate): boolean {
  return rule.shouldSkipWeekends && isWeekend(date);
}

/** Returns the first occurrence on or after `fromDate`. */
export function getNextOccurrenceDate(rule: RepeatRule, fromDate: CalendarDate): CalendarDate {
  const date = getDateAtIndex(rule, getFirstIndexFrom(rule, fromDate));
  return isSkippedDate(rule, date) ? getNextWeekday(date, 1) : date;
}

/** Both bounds are inclusive. */
export function listOccurrenceDates(
  rule: RepeatRule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  const lastIndex = getFirstIndexFrom(rule, toDate);
  for (let index = getFirstIndexFrom(rule, fromDate); index <= lastIndex; index++) {
    const date = getDateAtIndex(rule, index);
    if (date <= toDate && !isSkippedDate(rule, date)) dates.push(date);
  }
  return dates;
}

interface OccurrenceHistory {
  today: CalendarDate;
  /** The day on which the rule was set. */
  repeatSetOn: CalendarDate;
  /** The dates of done and skipped occurrences. */
  closedDates: ReadonlySet<CalendarDate>;
}

/**
 * Returns the date of the occurrence that the task's row stands for. A weekly or rarer occurrence
 * stays current after its day, until it is closed or the next one is due.
 */
export function getCurrentOccurrenceDate(
  rule: RepeatRule,
  { today, repeatSetOn, closedDates }: OccurrenceHistory,
): CalendarDate {
  const isWeeklyOrRarer = rule.unit === "month" || rule.step >= 7;
  if (isWeeklyOrRarer && rule.firstDate <= today) {
    const latestDate = getDateAtIndex(rule, getFirstIndexFrom(rule, addDays(today, 1)) - 1);
    if (latestDate >= repeatSetOn && !closedDates.has(latestDate)) return latestDate;
  }

  let date = getNextOccurrenceDate(rule, today);
  while (closedDates.has(date)) date = getNextOccurrenceDate(rule, addDays(date, 1));
  return date;
}
