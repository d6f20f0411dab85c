import {
  NUMBER_NAMES,
  resolveInYear,
  resolveMonthDays,
  resolveRelativeMonth,
  resolveRelativeUnit,
  resolveSpan,
  resolveThisMonthName,
  resolveUnitsAgo,
  resolveUnitsAhead,
  resolveWeekday,
  resolveWeekend,
  resolveWithinUnits,
  WEEKDAY_NAMES,
  type PeriodResolver,
} from "./periodResolvers";

// chrono-node resolves a phrase to one instant, and a question needs the whole week or month.

const COUNT = String.raw`(\d{1,3}|a|few|couple of|${NUMBER_NAMES.join("|")})`;
const MONTH =
  "(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DAY = String.raw`(3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?`;
const DAYS = `${DAY}(?: ?(?:[-–]|to|through) ?${DAY})?`;
const YEAR = String.raw`(?:,? (20\d\d|(?:last|this|next) year))?`;
const CHINESE_COUNT = String.raw`(\d{1,3}|[一二两三四五六七八九十几]{1,3})`;
const CHINESE_DAYS = `${CHINESE_COUNT}(?: ?[日号]? ?[-–~到至] ?${CHINESE_COUNT})?`;
/** 三个月 is three months, and 三月 is March. */
const CHINESE_DURATION = String.raw`(?<![\d上下这])${CHINESE_COUNT} ?个?(天|周|星期|礼拜|(?<=个)月|年)`;
const CHINESE_YEAR = String.raw`(?:(20\d\d|[前去今明]) ?年 ?)?`;

function defineRule(source: string, resolvePeriod: PeriodResolver) {
  return { pattern: new RegExp(source, "g"), resolvePeriod };
}

/** For text from `normalizeText`. An earlier rule takes its phrase away from the later ones. */
// prettier-ignore
export const PERIOD_RULES = [
  defineRule(String.raw`\b(20\d\d)[-/.](\d\d?)[-/.](\d\d?)\b`, resolveMonthDays),
  defineRule(String.raw`\b${MONTH}\.? ${DAYS}\b${YEAR}`,
    ([month, day, lastDay, year], context) => resolveMonthDays([year, month, day, lastDay], context)),
  defineRule(String.raw`\b${DAYS} (?:of )?${MONTH}\b${YEAR}`,
    ([day, lastDay, month, year], context) => resolveMonthDays([year, month, day, lastDay], context)),
  defineRule(String.raw`\b(last|next) ${MONTH}\b`, resolveRelativeMonth),
  // In "this may take long", "may" is a verb.
  defineRule(String.raw`\bthis (?!may \w)${MONTH}\b`, resolveThisMonthName),
  // "May" is a month only after a preposition or before a year.
  defineRule(String.raw`\b(?:(?!may\b)|(?<=\b(?:in|of|for|since|from|to|during|by|until|before|after) )|(?=may 20))${MONTH}\b${YEAR}`,
    ([month, year], context) => resolveInYear("month", [year, month], context)),
  // Without a preposition, "Q4" is more often part of a task's title.
  defineRule(String.raw`(?<=\b(?:in|during|since) )q([1-4])\b${YEAR}`,
    ([quarter, year], context) => resolveInYear("quarter", [year, quarter], context)),
  defineRule(String.raw`\b(last|past|previous|next|coming) ${COUNT} (day|week|month|year)s?\b`, resolveSpan),
  defineRule(String.raw`\b(past|coming) (1 )?(week|month|year)\b`, resolveSpan),
  defineRule(String.raw`\b${COUNT} (day|week|month|year)s? ago\b`, resolveUnitsAgo),
  defineRule(String.raw`\b${COUNT} (day|week|month|year)s? from (?:now|today)\b`, resolveUnitsAhead),
  defineRule(String.raw`\b(?:in|within) ${COUNT} (day|week|month|year)s?\b`, resolveWithinUnits),
  defineRule(String.raw`\b(week|month|year) (before last|after next)\b`,
    ([unit, direction], context) => resolveRelativeUnit([direction, unit], context)),
  defineRule(String.raw`\b(?:(this|last|next) )?weekend\b`, resolveWeekend),
  defineRule(String.raw`\b(?:(this|last|next) )?(${WEEKDAY_NAMES.join("|")})\b`, resolveWeekday),
  defineRule(String.raw`\b(this|the|my|current|last|previous|next) (week|month|quarter|year)\b`, resolveRelativeUnit),
  defineRule(String.raw`\b(day before yesterday|day after tomorrow|yesterday|tomorrow|today)\b`, resolveRelativeUnit),
  defineRule(String.raw`\b(last night|tonight|this (?:morning|afternoon|evening))\b`, resolveRelativeUnit),

  defineRule(`(最近|过去|近|这(?=[两几])|未来|接下来)的? ?${CHINESE_COUNT} ?个?(天|日|周|星期|礼拜|月|年)`, resolveSpan),
  defineRule(`${CHINESE_DURATION}[以之]?前`, resolveUnitsAgo),
  defineRule(`${CHINESE_DURATION}[以之]?后`, resolveUnitsAhead),
  defineRule(`${CHINESE_DURATION}[以之]?内`, resolveWithinUnits),
  defineRule(`${CHINESE_YEAR}${CHINESE_COUNT} ?月 ?${CHINESE_DAYS} ?[日号]`, resolveMonthDays),
  defineRule("(上上|下下|[上下本这])?个?周末", resolveWeekend),
  // In 本周日程, 这周天气 and 上周一共, the character after 周 begins the next word.
  defineRule("(上上|下下|[上下本这])个?(周|星期|礼拜)(?=日[程志报常均历]|天[气天])", resolveRelativeUnit),
  defineRule("(?<!每)(上上|下下|[上下本这])?个?(?:周|星期|礼拜)(一(?![共起直定般])|[二三四五六日天])", resolveWeekday),
  defineRule("(上上|下下|[上下本这])一?个?(周|星期|礼拜|月|季度)", resolveRelativeUnit),
  defineRule(`${CHINESE_YEAR}${CHINESE_COUNT} ?月份?`,
    (groups, context) => resolveInYear("month", groups, context)),
  defineRule(`${CHINESE_YEAR}第?([1-4一二三四])季度`,
    (groups, context) => resolveInYear("quarter", groups, context)),
  // In 目前 and 以后, the 前 or 后 ends the previous word.
  defineRule("((?<![目当以之])大?[前后]|[去昨今明])(天|日|晚|年)", resolveRelativeUnit),
  defineRule(String.raw`(?<=\b(?:in|of|for|since|during|before|after) )(20\d\d)\b|(20\d\d) ?年`,
    ([englishYear, chineseYear], context) => resolveInYear("year", [englishYear ?? chineseYear], context)),
  defineRule(String.raw`\brecently\b|\blately\b|最近`, (_groups, context) => resolveSpan(["last", "7"], context)),
];
