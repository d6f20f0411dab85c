import { casual as chrono } from "chrono-node/zh/hans";
import type { RepeatKind } from "../../types/tasks";
import {
  addDays,
  addMonths,
  getMonthStart,
  getNextWeekday,
  getWeekEnd,
} from "../dates/calendarDate";
import {
  buildMonthlyRepeat,
  findNextMonthDay,
  getWeekdayInWeek,
  parseDatePhrase,
  parseTimePhrase,
  toEveningHour,
  type Grammar,
} from "./grammar";
import { RECOGNIZED_MASK } from "./phraseScanner";

const DIGITS = "零一二三四五六七八九";
const NUMERAL = String.raw`[\d${DIGITS}两十]`;
const NUMBER = String.raw`(?:\d{1,3}|[二三四五六七八九]?十[一二三四五六七八九]?|零?[${DIGITS}两])`;
const WEEK = "(?:周|星期|礼拜)";
/** Excludes words that only start like a weekday, such as 周三次, 周日志 and 周一起. */
const WEEKDAY =
  "(?:一(?![起定共直些]|下(?!午))|[二三四五六]|日(?![志报程记历])|天(?!气))(?![次遍篇])";
const DAY_PERIOD = "(?:凌晨|清晨|早上|早晨|上午|中午|下午|傍晚|晚上|夜里)";
const DEADLINE_SUFFIX = "(?:之前|以前|前(?![往台端去]))?";
const AT_WORD_START = String.raw`(?<![^\s,:${RECOGNIZED_MASK}])`;
/** Elsewhere, a period describes the next noun: 统计每天新增用户. */
const AT_CLAUSE_START = `(?:${AT_WORD_START}|(?<=记得|坚持|[我要]))`;
const MINUTES = String.raw`(半|[一三]刻|钟|整(?!理)|${NUMBER}分(?![享析配类])|[0-5]\d|[二三四五]?十五?(?![个分]))`;
/** Nouns that a period describes, as in 本周总结. */
const PERIOD_NOUN =
  "(?!总结|计划|工作|报|日[志报程记历]|周报|月报|安排|目标|预算|账单|任务|菜单|头条|方舟|一[次起题]|[两二三四五六]次)";

const TITLE_PREFIX_PATTERN = /(?:[第每从至给找和跟与]|(?:改|推迟|延期|挪|提前)到|关于)$/;
const TITLE_SUFFIX_PATTERN = new RegExp(
  `^(?:${DAY_PERIOD}?(?:${NUMBER}[点:]${MINUTES}?)?的|[到至和或、,~-]${WEEK}${WEEKDAY})`,
);

/** Includes a leading 在 or 于, unless it ends another word. */
function buildPattern(source: string): RegExp {
  return new RegExp(`(?:(?<![现存正实关对由终属])[在于])?(?:${source})`, "g");
}

/** Parses Arabic digits, or Chinese numerals below 100. */
function parseNumber(text: string): number {
  const digits = text.replace(/[^\d十]/g, (digit) =>
    String(digit === "两" ? 2 : DIGITS.indexOf(digit)),
  );
  const [tens, ones] = digits.split("十");
  return ones === undefined ? Number(tens) : Number(tens || 1) * 10 + Number(ones);
}

function parseWeekday(name: string): number {
  if (name === "末") return 6;
  return /[日天]/.test(name) ? 0 : parseNumber(name);
}

function parseMinute(text = "整"): number {
  if (text === "半") return 30;
  if (text.endsWith("刻")) return 15 * parseNumber(text.slice(0, -1));
  return /[钟整]/.test(text) ? 0 : parseNumber(text.replace("分", ""));
}

function parseRepeatKind(unit: string): RepeatKind {
  if (unit === "年") return "yearly";
  if (unit === "月") return "monthly";
  return /[天日晚早]/.test(unit) ? "daily" : "weekly";
}

function applyDayPeriod(hour: number, dayPeriod: string): number {
  if (dayPeriod === "凌晨") return hour % 12;
  if (dayPeriod === "中午") return hour < 4 ? hour + 12 : hour;
  if (/^[晚夜]/.test(dayPeriod) && hour <= 12) return toEveningHour(hour);
  return /下午|晚|夜/.test(dayPeriod) && hour < 12 ? hour + 12 : hour;
}

/** 下 is one week or month ahead, and 下下 is two. */
function parsePeriodOffset(prefix = ""): number {
  return prefix.startsWith("下") ? prefix.length : 0;
}

const repeatRules: Grammar["repeatRules"] = [
  {
    pattern: buildPattern(
      `每个?工作日|每${WEEK}一[到至]${WEEK}?五|${AT_WORD_START}工作日(?![志报程记历])`,
    ),
    resolveValue: () => ({ kind: "weekdays" }),
  },
  {
    // A task repeats on one weekday, so 每周一三五 stays in the title.
    pattern: buildPattern(`每?${WEEK}[一二三四五六](?:、?[二三四五六日])+(?![点个十])`),
    resolveValue: () => null,
  },
  {
    pattern: buildPattern(`(?:每|${AT_WORD_START})隔一?(天|${WEEK})(?:的?${WEEK}?(${WEEKDAY}))?`),
    resolveValue: ([, unit = "", name]) => ({
      kind: parseRepeatKind(unit),
      interval: 2,
      weekday: name ? parseWeekday(name) : undefined,
    }),
  },
  {
    pattern: buildPattern(`每[隔逢]? ?(${NUMBER})? ?个?${WEEK}(?:的?${WEEK})?(${WEEKDAY}|末)`),
    resolveValue: ([, count = "1", name = ""]) => ({
      kind: "weekly",
      interval: parseNumber(count),
      weekday: parseWeekday(name),
    }),
  },
  {
    pattern: buildPattern(
      `每隔? ?(${NUMBER})? ?个?月的? ?(?:(${NUMBER}) ?[号日]|月?[底末]|最后一天)${DEADLINE_SUFFIX}`,
    ),
    resolveValue: ([, count = "1", monthDay = "31"], { today }) =>
      buildMonthlyRepeat(today, parseNumber(monthDay), parseNumber(count)),
  },
  {
    pattern: buildPattern(
      `(?:${AT_CLAUSE_START}|(?=每.(?:$|${DAY_PERIOD}|${NUMBER}点)))每(?:隔? ?(${NUMBER})? ?个?(天|晚|${WEEK}|月|年)|日)${PERIOD_NOUN}`,
    ),
    resolveValue: ([, count = "1", unit = "日"]) => ({
      kind: parseRepeatKind(unit),
      interval: parseNumber(count),
    }),
  },
  {
    pattern: buildPattern(`${AT_CLAUSE_START}每个?(季度|半年)`),
    resolveValue: ([, unit]) => ({ kind: "monthly", interval: unit === "季度" ? 3 : 6 }),
  },
];

const dateRules: Grammar["dateRules"] = [
  { pattern: buildPattern(`昨[天晚]|上个?${WEEK}${WEEKDAY}`), resolveValue: () => null },
  {
    pattern: buildPattern(
      String.raw`(?<!${NUMERAL}|年)(?:(20\d\d|今|明) ?年 ?)?(${NUMBER}) ?月 ?(${NUMBER}) ?[日号](?: ?${WEEK}${WEEKDAY})?${DEADLINE_SUFFIX}`,
    ),
    resolveValue([, yearText = "", month, day], { now, today }) {
      const year = { 今: now.getFullYear(), 明: now.getFullYear() + 1 }[yearText] ?? yearText;
      return parseDatePhrase(chrono, `${year && `${year}年`}${month}月${day}日`, today);
    },
  },
  {
    pattern: buildPattern(
      `(?:(下下|(?<!一)下|这|本)个?|${AT_WORD_START})月(?: ?(${NUMBER}) ?[日号]|月?[底末])${DEADLINE_SUFFIX}${PERIOD_NOUN}`,
    ),
    resolveValue([, prefix, monthDay], { today }) {
      const monthStart = addMonths(getMonthStart(today), parsePeriodOffset(prefix));
      const monthEnd = addDays(addMonths(monthStart, 1), -1);
      const date = monthDay ? findNextMonthDay(monthStart, parseNumber(monthDay)) : monthEnd;
      return date && date <= monthEnd ? { date } : null;
    },
  },
  {
    // On its own, 5号 is as likely to number a building, a subway line or a battery.
    pattern: buildPattern(
      `${AT_WORD_START}(${NUMBER})号(?=之前|以前|前|${DAY_PERIOD}|[交还去发缴])${DEADLINE_SUFFIX}`,
    ),
    resolveValue([, monthDay = ""], { today }) {
      const date = findNextMonthDay(today, parseNumber(monthDay));
      return date ? { date } : null;
    },
  },
  {
    pattern: buildPattern(
      `(?:(下下|(?<!一)下|这|本)个?|(?<!${NUMERAL}|[上个]))${WEEK}(${WEEKDAY}|末${PERIOD_NOUN})${DEADLINE_SUFFIX}` +
        // Inside a clause, a weekday describes the next noun: 优化周五发布流程.
        `(?:(?<=前|${AT_CLAUSE_START}[在于下这本个]{0,4}${WEEK}.)|(?![\u4E00-\u9FFF])|(?=${DAY_PERIOD}|${NUMBER}点))`,
    ),
    resolveValue([, prefix, name = ""], { today }) {
      const weekday = parseWeekday(name);
      if (!prefix && name !== "末") return { date: getNextWeekday(today, weekday) };
      const date = getWeekdayInWeek(today, parsePeriodOffset(prefix), weekday);
      return { date: name === "末" && date < today ? today : date };
    },
  },
  {
    pattern: buildPattern(`${AT_CLAUSE_START}[这本]个?${WEEK}(?:之内|内(?![容部]))?${PERIOD_NOUN}`),
    resolveValue: (_groups, { today }) => ({ date: getWeekEnd(today), isThisWeek: true }),
  },
  {
    pattern: buildPattern(`${AT_CLAUSE_START}下个?(${WEEK}|月)${PERIOD_NOUN}`),
    resolveValue: ([, unit], { today }) => ({
      date: unit === "月" ? addMonths(getMonthStart(today), 1) : getWeekdayInWeek(today, 1, 1),
    }),
  },
  {
    // The lookbehinds exclude 如今, 说明, 然后 and similar words.
    pattern: buildPattern(
      `((?<![如至])今[天晚早]|(?<![说证聪文昆清透])明[天晚早]|大后天|(?<![然以之最前饭午])后天(?!性)|${AT_WORD_START}[今明]日${PERIOD_NOUN})(?:(?<=[早晚])上(?=${NUMERAL}))?${DEADLINE_SUFFIX}`,
    ),
    resolveValue([, phrase = ""], { today }) {
      // Between midnight and 02:00, chrono-node reads 明天 as today.
      const dayOffset = ["今", "明", "后", "大"].indexOf(phrase.charAt(0));
      return { date: addDays(today, dayOffset) };
    },
  },
  {
    pattern: buildPattern(`(?<!${NUMERAL})(${NUMBER}) ?(天|个?${WEEK}|个月|年)[之以]?[后内]`),
    resolveValue([, countText = "", unit = ""], { today }) {
      const count = parseNumber(countText);
      if (/[月年]/.test(unit))
        return { date: addMonths(today, unit === "年" ? 12 * count : count) };
      return { date: addDays(today, unit === "天" ? count : 7 * count) };
    },
  },
  {
    pattern: buildPattern(`${AT_WORD_START}(${NUMBER}|半) ?个?(小时|分钟)[之以]?后`),
    resolveValue: ([, count, unit], { now }) => parseTimePhrase(chrono, `${count}${unit}后`, now),
  },
];

const timeRules: Grammar["timeRules"] = [
  {
    // 早一点 and 晚一点 mean "a bit earlier" and "a bit later".
    pattern: buildPattern(
      `(${DAY_PERIOD}|[早晚](?!一点)) ?(${NUMBER}) ?[点:]${MINUTES}?${DEADLINE_SUFFIX}`,
    ),
    resolveValue([, dayPeriod = "", hourText = "", minuteText]) {
      const [hour, minute] = [parseNumber(hourText), parseMinute(minuteText)];
      return hour <= 24 && minute < 60 ? { hour: applyDayPeriod(hour, dayPeriod), minute } : null;
    },
  },
  {
    pattern: buildPattern(
      String.raw`(?<!\d)([01]?\d|2[0-3]):([0-5]\d)(?=[之以]?前)${DEADLINE_SUFFIX}`,
    ),
    resolveValue: ([, hour = "", minute]) => ({
      hour: Number(hour),
      minute: Number(minute),
      isMeridiemUnknown: hour.length === 1,
    }),
  },
  {
    // 点 is also a measure word: 一点糖, 三点建议.
    pattern: buildPattern(
      `(?:${AT_WORD_START}(?!一点)|(?<!${NUMERAL})(?=${NUMBER}点[半钟]))(${NUMBER}) ?点(?!建议|意见|要求|想法|问题|体会|心得|感想|原因|说明|注意|一线|水|之?间)${MINUTES}?${DEADLINE_SUFFIX}`,
    ),
    resolveValue([, hourText = "", minuteText]) {
      const [hour, minute] = [parseNumber(hourText), parseMinute(minuteText)];
      return hour <= 24 && minute < 60 ? { hour, minute, isMeridiemUnknown: true } : null;
    },
  },
];

export const CHINESE_GRAMMAR: Grammar = {
  repeatRules,
  dateRules,
  timeRules,
  isTitleContext: (precedingText, followingText) =>
    TITLE_PREFIX_PATTERN.test(precedingText) || TITLE_SUFFIX_PATTERN.test(followingText),
};
