import type { CalendarDate } from "../../types/dates";

// Arithmetic runs on UTC day numbers, so no time zone or daylight saving change can affect it.
const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns the count of days since 1970-01-01. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Uses the last day of the target month when that month is too short. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const source = new Date(date);
  const year = source.getUTCFullYear();
  const monthIndex = source.getUTCMonth() + monthCount;
  const sameDay = Date.UTC(year, monthIndex, source.getUTCDate());
  const lastDay = Date.UTC(year, monthIndex + 1, 0);
  return fromDayNumber(Math.min(sameDay, lastDay) / MILLISECONDS_PER_DAY);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Counts month boundaries and ignores the day of the month. */
export function countMonthsBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  const from = new Date(fromDate);
  const to = new Date(toDate);
  return (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return (((toDayNumber(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function isWeekend(date: CalendarDate): boolean {
  return [0, 6].includes(getWeekday(date));
}

/** Returns the first `weekday` on or after `date`. */
export function getNextWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Weeks run from Monday to Sunday. */
export function getWeekEnd(date: CalendarDate): CalendarDate {
  return getNextWeekday(date, 0);
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(getWeekEnd(date), -6);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addDays(addMonths(getMonthStart(date), 1), -1);
}

/** Returns the Monday-first weeks that cover the month of `date`. */
export function listMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const monthStart = getMonthStart(date);
  const gridStart = getWeekStart(monthStart);
  const weekCount = Math.ceil(countDaysBetween(gridStart, addMonths(monthStart, 1)) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => addDays(gridStart, weekIndex * 7 + dayIndex)),
  );
}
