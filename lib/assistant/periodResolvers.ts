import type { Period } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { addDays, addMonths, getWeekStart } from "../dates/calendarDate";
import { addUnits, getUnitPeriod, type PeriodUnit } from "./periods";

export interface PeriodContext {
  today: CalendarDate;
  /** Decides between the last and the next Friday, or March, when the question names neither. */
  tense: "past" | "future" | "unknown";
}

/** Turns the capture groups of a phrase into its period. */
export type PeriodResolver = (groups: (string | undefined)[], context: PeriodContext) => Period;

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
export const WEEKDAY_NAMES = "monday tuesday wednesday thursday friday saturday sunday".split(" ");
export const NUMBER_NAMES = "one two three four five six seven eight nine ten eleven twelve".split(
  " ",
);
const CHINESE_DIGITS = "零一二三四五六七八九";

// prettier-ignore
const UNITS: Record<string, PeriodUnit> = {
  week: "week", month: "month", quarter: "quarter", year: "year",
  周: "week", 星期: "week", 礼拜: "week", 月: "month", 季度: "quarter", 年: "year",
};
// prettier-ignore
const OFFSETS: Record<string, number> = {
  "day before yesterday": -2, yesterday: -1, tomorrow: 1, "day after tomorrow": 2,
  "before last": -2, "last night": -1, last: -1, previous: -1, next: 1, coming: 1, "after next": 2,
  大前: -3, 上上: -2, 前: -2, 上: -1, 昨: -1, 去: -1,
  下: 1, 明: 1, 未来: 1, 接下来: 1, 下下: 2, 后: 2, 大后: 3,
};
// prettier-ignore
const INFORMAL_COUNTS: Record<string, number> = { a: 1, "couple of": 2, few: 3, 两: 2, 几: 3 };

/** A date with no year is the latest one that begins at most this many days from today. */
const MAX_DAY_OFFSETS = { past: 0, unknown: 182, future: 274 };

const getUnit = (word = "") => UNITS[word] ?? "day";
const getOffset = (word = "") => OFFSETS[word] ?? 0;

/** Reads digits, an English or Chinese number, or an English month's name. */
function parseNumber(text = "1"): number {
  if (/^\d+$/.test(text)) return Number(text);
  if (NUMBER_NAMES.includes(text)) return NUMBER_NAMES.indexOf(text) + 1;
  const monthIndex = MONTH_PREFIXES.indexOf(text.slice(0, 3));
  if (monthIndex >= 0) return monthIndex + 1;
  if (!text.includes("十")) return INFORMAL_COUNTS[text] ?? CHINESE_DIGITS.indexOf(text.slice(-1));
  const [tens, ones] = text.split("十");
  return 10 * parseNumber(tens || "一") + parseNumber(ones || "零");
}

/** A span of `count` units that ends today or, after "next", starts today. */
export const resolveSpan: PeriodResolver = ([direction, count, unit], { today }) =>
  getOffset(direction) > 0
    ? { fromDate: today, toDate: addDays(addUnits(today, getUnit(unit), parseNumber(count)), -1) }
    : { fromDate: addDays(addUnits(today, getUnit(unit), -parseNumber(count)), 1), toDate: today };

export const resolveRelativeUnit: PeriodResolver = ([direction, unit], { today }) =>
  getUnitPeriod(today, getUnit(unit), getOffset(direction));

export const resolveUnitsAgo: PeriodResolver = ([count, unit], { today }) =>
  getUnitPeriod(today, getUnit(unit), -parseNumber(count));

export const resolveUnitsAhead: PeriodResolver = ([count, unit], { today }) =>
  getUnitPeriod(today, getUnit(unit), parseNumber(count));

/** From today to `count` units ahead or, in the past tense, the span that ends today. */
export const resolveWithinUnits: PeriodResolver = ([count, unit], context) => {
  const { today, tense } = context;
  if (tense === "past") return resolveSpan(["last", count, unit], context);
  return { fromDate: today, toDate: addUnits(today, getUnit(unit), parseNumber(count)) };
};

export const resolveWeekend: PeriodResolver = ([direction], context) => {
  const { fromDate } = resolveWeekday([direction, "saturday"], context);
  return { fromDate, toDate: addDays(fromDate, 1) };
};

export const resolveWeekday: PeriodResolver = ([direction, name = ""], context) => {
  const { today, tense } = context;
  const dayIndex = /[日天]/.test(name)
    ? 6
    : Math.max(WEEKDAY_NAMES.indexOf(name), CHINESE_DIGITS.indexOf(name) - 1);
  const date = addDays(getWeekStart(today), dayIndex + 7 * getOffset(direction));
  if (!direction && tense === "past" && date > today) return getUnitPeriod(date, "day", -7);
  if (!direction && tense !== "past" && date < today) return getUnitPeriod(date, "day", 7);
  return getUnitPeriod(date, "day");
};

export function resolveInYear(
  unit: PeriodUnit,
  [year, month, day]: (string | undefined)[],
  { today, tense }: PeriodContext,
): Period {
  function getPeriod(yearOffset: number) {
    const yearStart = getUnitPeriod(today, "year", yearOffset).fromDate;
    const monthIndex = (parseNumber(month) - 1) * (unit === "quarter" ? 3 : 1);
    return getUnitPeriod(addDays(addMonths(yearStart, monthIndex), parseNumber(day) - 1), unit);
  }

  if (year?.startsWith("20")) return getPeriod(Number(year) - Number(today.slice(0, 4)));
  if (year) return getPeriod(getOffset(year.replace(" year", "")));
  const maxDate = addDays(today, MAX_DAY_OFFSETS[tense]);
  return [getPeriod(1), getPeriod(0)].find(({ fromDate }) => fromDate <= maxDate) ?? getPeriod(-1);
}

/** One day of a month or, with `lastDay`, the days from it to the next `lastDay` of a month. */
export const resolveMonthDays: PeriodResolver = ([year, month, day, lastDay = day], context) => {
  const { fromDate } = resolveInYear("day", [year, month, day], context);
  const lastDate = addDays(fromDate, parseNumber(lastDay) - parseNumber(day));
  return { fromDate, toDate: lastDate < fromDate ? addMonths(lastDate, 1) : lastDate };
};

/** "Last March" has ended, and "next March" has not begun. */
export const resolveRelativeMonth: PeriodResolver = ([direction, month], context) => {
  const { fromDate, toDate } = resolveInYear("month", ["this", month], context);
  const isInThisYear = direction === "last" ? toDate < context.today : fromDate > context.today;
  return isInThisYear ? { fromDate, toDate } : resolveInYear("month", [direction, month], context);
};

/** Only the past tense puts "this December" in last year. */
export const resolveThisMonthName: PeriodResolver = ([month], context) => {
  const thisYearPeriod = resolveInYear("month", ["this", month], context);
  const nearestPeriod = resolveInYear("month", [undefined, month], context);
  const isLastYear = nearestPeriod.fromDate < thisYearPeriod.fromDate;
  return isLastYear && context.tense !== "past" ? thisYearPeriod : nearestPeriod;
};
