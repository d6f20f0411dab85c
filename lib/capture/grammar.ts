import type { Chrono } from "chrono-node";
import type { CalendarDate } from "../../types/dates";
import type { RepeatKind } from "../../types/tasks";
import { addDays, addMonths, getNextWeekday, getWeekStart } from "../dates/calendarDate";
import { toCalendarDate, toLocalDateTime } from "../dates/localTime";

// chrono-node finds dates in ordinary titles ("Buy sun cream"), so it never sees a whole title.
// A grammar lists the phrases that are certainly a schedule, and chrono-node resolves them.

/** An earlier hour of "tonight" is after midnight. */
const FIRST_EVENING_HOUR = 5;

export interface TimeValue {
  /** 24 and above is in the night that follows the date. */
  hour: number;
  minute: number;
  /** The phrase does not say whether `hour` is before or after noon. */
  isMeridiemUnknown?: boolean;
  /** The phrase is a time only if the text also has a date or a repeat. */
  isDateRequired?: boolean;
}

export interface DateValue {
  date: CalendarDate;
  isThisWeek?: boolean;
  time?: TimeValue;
}

export interface RepeatValue {
  kind: RepeatKind;
  interval?: number;
  weekday?: number;
  startDate?: CalendarDate;
}

export interface ReferenceTime {
  now: Date;
  today: CalendarDate;
}

export interface PhraseRule<Value> {
  /** Must have the `g` flag. */
  pattern: RegExp;
  /** `groups[0]` is the whole match. Returns null to leave the phrase in the title. */
  resolveValue(groups: string[], reference: ReferenceTime): Value | null;
}

/** In each list, a rule must precede those that match a part of its phrase. */
export interface Grammar {
  repeatRules: PhraseRule<RepeatValue>[];
  dateRules: PhraseRule<DateValue>[];
  timeRules: PhraseRule<TimeValue>[];
  /** Whether the text around a phrase makes it a part of the title, as in "Friday's notes". */
  isTitleContext(precedingText: string, followingText: string): boolean;
}

function parsePhrase(chrono: Chrono, phrase: string, referenceDate: Date) {
  const [result] = chrono.parse(phrase, referenceDate, { forwardDate: true });
  return result?.text === phrase ? result.start.date() : null;
}

export function parseDatePhrase(
  chrono: Chrono,
  phrase: string,
  today: CalendarDate,
): DateValue | null {
  // Later in the day, chrono-node would move today's date or weekday to its next occurrence.
  const instant = parsePhrase(chrono, phrase, toLocalDateTime(today));
  return instant && { date: toCalendarDate(instant) };
}

export function parseTimePhrase(chrono: Chrono, phrase: string, now: Date): DateValue | null {
  const instant = parsePhrase(chrono, phrase, now);
  if (!instant) return null;
  const time = { hour: instant.getHours(), minute: instant.getMinutes() };
  return { date: toCalendarDate(instant), time };
}

/** Converts an `hour` from 0 to 12 of the evening or night to a `TimeValue` hour. */
export function toEveningHour(hour: number): number {
  const clockHour = hour % 12;
  return clockHour + (clockHour < FIRST_EVENING_HOUR ? 24 : 12);
}

/** Weeks start on Monday, unlike chrono-node's. */
export function getWeekdayInWeek(today: CalendarDate, weekOffset: number, weekday: number) {
  return getNextWeekday(addDays(getWeekStart(today), 7 * weekOffset), weekday);
}

/** Returns the first date from `fromDate` on whose day of the month is `monthDay`. */
export function findNextMonthDay(fromDate: CalendarDate, monthDay: number) {
  if (monthDay < 1 || monthDay > 31) return undefined;
  const januaryDate = addDays(`${fromDate.slice(0, 4)}-01-01`, monthDay - 1);
  return Array.from({ length: 13 }, (_, monthCount) => addMonths(januaryDate, monthCount)).find(
    (date) => date >= fromDate && Number(date.slice(8)) === monthDay,
  );
}

export function buildMonthlyRepeat(
  today: CalendarDate,
  monthDay: number,
  interval = 1,
): RepeatValue | null {
  const startDate = findNextMonthDay(today, monthDay);
  return startDate ? { kind: "monthly", interval, startDate } : null;
}
