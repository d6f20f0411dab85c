import type { Period } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { addDays, addMonths, countDaysBetween, getWeekStart } from "../dates/calendarDate";
import { addUnits, getUnitPeriod, type PeriodUnit } from "./periods";

// chrono-node resolves a phrase to one instant, and a question needs the whole week or month.

export interface PeriodContext {
  today: CalendarDate;
  /** Decides between the last and the next Friday, or March, when the question names neither. */
  isAboutPast: boolean;
}

interface PeriodRule {
  pattern: RegExp;
  resolvePeriod(groups: (string | undefined)[], context: PeriodContext): Period;
}

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAY_NAMES = "monday tuesday wednesday thursday friday saturday sunday".split(" ");
const NUMBER_NAMES = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const CHINESE_DIGITS = "零一二三四五六七八九";

// prettier-ignore
const UNITS: Record<string, PeriodUnit> = {
  week: "week", month: "month", quarter: "quarter", year: "year",
  周: "week", 星期: "week", 礼拜: "week", 月: "month", 季度: "quarter", 年: "year",
};
// prettier-ignore
const OFFSETS: Record<string, number> = {
  "day before yesterday": -2, yesterday: -1, tomorrow: 1, "day after tomorrow": 2,
  last: -1, previous: -1, next: 1, coming: 1,
  上上: -2, 前: -2, 上: -1, 昨: -1, 去: -1, 下: 1, 明: 1, 未来: 1, 接下来: 1, 下下: 2, 后: 2,
};
// prettier-ignore
const INFORMAL_COUNTS: Record<string, number> = { a: 1, "couple of": 2, few: 3, 两: 2, 几: 3 };

const COUNT = String.raw`(\d{1,3}|a|few|couple of|${NUMBER_NAMES.join("|")})`;
const MONTH =
  "(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? (20\d\d|(?:last|this|next) year))?`;
const CHINESE_COUNT = String.raw`(\d{1,3}|[一二两三四五六七八九十几]{1,3})`;
const CHINESE_YEAR = String.raw`(?:(20\d\d|[前去今明]) ?年 ?)?`;

const getUnit = (word = "") => UNITS[word] ?? "day";
const getOffset = (word = "") => OFFSETS[word] ?? 0;

function parseCount(text = "1"): number {
  if (/^\d+$/.test(text)) return Number(text);
  if (NUMBER_NAMES.includes(text)) return NUMBER_NAMES.indexOf(text) + 1;
  if (!text.includes("十")) return INFORMAL_COUNTS[text] ?? CHINESE_DIGITS.indexOf(text.slice(-1));
  const [tens, ones] = text.split("十");
  return 10 * parseCount(tens || "一") + parseCount(ones || "零");
}

/** A span of `count` units that ends today or, after "next", starts today. */
const resolveSpan: PeriodRule["resolvePeriod"] = ([direction, count, unit], { today }) =>
  getOffset(direction) > 0
    ? { fromDate: today, toDate: addDays(addUnits(today, getUnit(unit), parseCount(count)), -1) }
    : { fromDate: addDays(addUnits(today, getUnit(unit), -parseCount(count)), 1), toDate: today };

const resolveRelativeUnit: PeriodRule["resolvePeriod"] = ([direction, unit], { today }) =>
  getUnitPeriod(today, getUnit(unit), getOffset(direction));

const resolveUnitsAgo: PeriodRule["resolvePeriod"] = ([count, unit], { today }) =>
  getUnitPeriod(today, getUnit(unit), -parseCount(count));

const resolveWeekend: PeriodRule["resolvePeriod"] = ([direction], context) => {
  const { fromDate } = resolveWeekday([direction, "saturday"], context);
  return { fromDate, toDate: addDays(fromDate, 1) };
};

const resolveWeekday: PeriodRule["resolvePeriod"] = ([direction, name = ""], context) => {
  const { today, isAboutPast } = context;
  const dayIndex = /[日天]/.test(name)
    ? 6
    : Math.max(WEEKDAY_NAMES.indexOf(name), CHINESE_DIGITS.indexOf(name) - 1);
  const date = addDays(getWeekStart(today), dayIndex + 7 * getOffset(direction));
  if (!direction && isAboutPast && date > today) return getUnitPeriod(date, "day", -7);
  if (!direction && !isAboutPast && date < today) return getUnitPeriod(date, "day", 7);
  return getUnitPeriod(date, "day");
};

/** Without a year, picks the nearest such period, among those that began if `isAboutPast`. */
function resolveInYear(
  unit: PeriodUnit,
  [year, month, day]: (string | undefined)[],
  { today, isAboutPast }: PeriodContext,
): Period {
  function getPeriod(yearOffset: number) {
    const yearStart = getUnitPeriod(today, "year", yearOffset).fromDate;
    const monthIndex = (parseCount(month) - 1) * (unit === "quarter" ? 3 : 1);
    return getUnitPeriod(addDays(addMonths(yearStart, monthIndex), parseCount(day) - 1), unit);
  }

  if (year?.startsWith("20")) return getPeriod(Number(year) - Number(today.slice(0, 4)));
  if (year) return getPeriod(getOffset(year.replace(" year", "")));
  const dayOffset = countDaysBetween(today, getPeriod(0).fromDate);
  if (isAboutPast) return getPeriod(dayOffset > 0 ? -1 : 0);
  return getPeriod(-Math.round(dayOffset / 365));
}

function defineRule(source: string, resolvePeriod: PeriodRule["resolvePeriod"]): PeriodRule {
  return { pattern: new RegExp(source, "g"), resolvePeriod };
}

/** For text from `normalizeText`. An earlier rule takes its phrase away from the later ones. */
// prettier-ignore
export const PERIOD_RULES: PeriodRule[] = [
  defineRule(String.raw`\b(20\d\d)[-/.](\d\d?)[-/.](\d\d?)\b`,
    (groups, context) => resolveInYear("day", groups, context)),
  defineRule(String.raw`\b${MONTH}\.? ${DAY}\b${YEAR}`,
    ([month = "", day, year], context) => resolveInYear("day", [year, toMonthNumber(month), day], context)),
  defineRule(String.raw`\b${DAY} (?:of )?${MONTH}\b${YEAR}`,
    ([day, month = "", year], context) => resolveInYear("day", [year, toMonthNumber(month), day], context)),
  // "May" is a month only after a preposition or before a year.
  defineRule(String.raw`\b(?:(?!may\b)|(?<=\b(?:in|of|for|since|from|to|during|last) )|(?=may 20))${MONTH}\b${YEAR}`,
    ([month = "", year], context) => resolveInYear("month", [year, toMonthNumber(month)], context)),
  // Without a preposition, "Q4" is more often part of a task's title.
  defineRule(String.raw`(?<=\b(?:in|during|since) )q([1-4])\b${YEAR}`,
    ([quarter, year], context) => resolveInYear("quarter", [year, quarter], context)),
  defineRule(String.raw`\b(last|past|previous|next|coming) ${COUNT} (day|week|month|year)s?\b`, resolveSpan),
  defineRule(String.raw`\b(past|coming) (1 )?(week|month|year)\b`, resolveSpan),
  defineRule(String.raw`\b${COUNT} (day|week|month|year)s? ago\b`, resolveUnitsAgo),
  defineRule(String.raw`\b(?:(this|last|next) )?weekend\b`, resolveWeekend),
  defineRule(String.raw`\b(?:(this|last|next) )?(${WEEKDAY_NAMES.join("|")})\b`, resolveWeekday),
  defineRule(String.raw`\b(this|the|my|current|last|previous|next) (week|month|quarter|year)\b`, resolveRelativeUnit),
  defineRule(String.raw`\b(day before yesterday|day after tomorrow|yesterday|tomorrow|today|tonight)\b`, resolveRelativeUnit),

  defineRule(`(最近|过去|近|这(?=[两几])|未来|接下来)的? ?${CHINESE_COUNT} ?个?(天|日|周|星期|礼拜|月|年)`, resolveSpan),
  defineRule(`${CHINESE_COUNT} ?个?(天|周|星期|礼拜|月|年)[以之]?前`, resolveUnitsAgo),
  defineRule(`${CHINESE_YEAR}${CHINESE_COUNT} ?月 ?${CHINESE_COUNT} ?[日号]`,
    (groups, context) => resolveInYear("day", groups, context)),
  defineRule("(上上|下下|[上下本这])?个?周末", resolveWeekend),
  // In 上周一共 and 本周一起, the 一 begins the next word.
  defineRule("(?<!每)(上上|下下|[上下本这])?个?(?:周|星期|礼拜)(一(?![共起直定般])|[二三四五六日天])", resolveWeekday),
  defineRule("(上上|下下|[上下本这])一?个?(周|星期|礼拜|月|季度)", resolveRelativeUnit),
  defineRule(`${CHINESE_YEAR}${CHINESE_COUNT} ?月份?`,
    (groups, context) => resolveInYear("month", groups, context)),
  defineRule(`${CHINESE_YEAR}第?([1-4一二三四])季度`,
    (groups, context) => resolveInYear("quarter", groups, context)),
  defineRule("([前去昨今明后])(天|日|晚|年)", resolveRelativeUnit),
  defineRule(String.raw`(?<=\b(?:in|of|for|since|during) )(20\d\d)\b|(20\d\d) ?年`,
    ([englishYear, chineseYear], context) => resolveInYear("year", [englishYear ?? chineseYear], context)),
  defineRule(String.raw`\brecently\b|\blately\b|最近`, (_groups, context) => resolveSpan(["last", "7"], context)),
];

function toMonthNumber(monthName: string): string {
  return String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
}
