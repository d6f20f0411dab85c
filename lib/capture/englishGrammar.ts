import { casual as chrono } from "chrono-node/en";
import type { RepeatKind } from "../../types/tasks";
import { addMonths, getMonthStart, getNextWeekday, getWeekEnd } from "../dates/calendarDate";
import { NEUTRAL_DATE, toLocalDateTime } from "../dates/localTime";
import {
  buildMonthlyRepeat,
  findNextMonthDay,
  getWeekdayInWeek,
  parseDatePhrase,
  parseTimePhrase,
  type Grammar,
} from "./grammar";

const WEEKDAY_PREFIXES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const NUMBER_WORDS = "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve";

/** Leaves out "sat", "sun" and "wed", which are also ordinary words. */
const DISTINCT_WEEKDAY = "(?:sun|mon|tues|wednes|thurs|fri|satur)day|mon|tues?|thu(?:rs?)?|fri";
const WEEKDAY = `${DISTINCT_WEEKDAY}|sat|sun|wed`;
const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const COUNT = String.raw`\d{1,3}|${NUMBER_WORDS}`;
const ORDINAL_SUFFIX = "(?:st|nd|rd|th)";
const DAY = String.raw`\d{1,2}${ORDINAL_SUFFIX}?`;
const NAMED_DATE = String.raw`(?:${MONTH}\.? ${DAY}|${DAY} (?:of )?${MONTH})(?:,? 20\d\d)?`;
/** In "Turn the heating on tomorrow", "on" belongs to the title. */
const PREPOSITION =
  "(?:(?:due (?:on |by )?|by |before )(?:EOD |end of day )?|starting (?:on |from )?|on (?!to|tmr|this|next|in ))";
const CLOCK_HOUR = `1[0-2]|[1-9]|${NUMBER_WORDS}`;
const DAY_PERIOD = "(?: (?:morning|afternoon|evening|night))?";
const MERIDIEM_TIME = String.raw`\d{1,2}(?:[:.]\d\d)? ?(?:[ap]m|[ap]\.m\.)`;
const BEFORE_TIME = String.raw`(?=,? (?:at \d|${MERIDIEM_TIME}|\d{1,2}[:-]\d|(?:at )?noon))`;
/** Punctuation, Chinese text and an already recognized phrase also end the English words. */
const BEFORE_END = String.raw`(?=\s*(?:$|[^\w\s]))`;
/** No noun follows that the phrase could describe, as one does in "Sunday roast". */
const BEFORE_BOUNDARY = String.raw`(?:${BEFORE_END}|${BEFORE_TIME}|(?= (?:at|on|in|with|about|for|from|to|before|after|starting|by|until|via|re|and|if|when|please)\b))`;

const TITLE_PREFIX_PATTERN =
  /\b(?:the|an?|my|our|your|their|last|past|for|of|about|from|since|until|till|to|through|and|or|every|first|second|third|fourth|black|good|cyber|easter|usa) $/i;
const TITLE_SUFFIX_PATTERN = new RegExp(
  String.raw`^(?:['’]s|\s*(?:[,&/–-]|and|or|to|through)\s*(?:${WEEKDAY}))\b`,
  "i",
);

const BOUNDARY_PATTERN = new RegExp(`^${BEFORE_BOUNDARY}`, "i");

/** Matches whole words that are not part of a path, a file name or a longer number. */
function buildPattern(source: string): RegExp {
  return new RegExp(String.raw`(?<![\w#@$/.:-])(?:${source})(?![\w%]|[/.:-]\w)`, "gi");
}

function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

function parseCount(word = "one"): number {
  if (/^\d/.test(word)) return Number(word);
  return /other/i.test(word) ? 2 : NUMBER_WORDS.split("|").indexOf(word.toLowerCase()) + 1;
}

function parseRepeatKind(unit: string): RepeatKind {
  if (/week|fortnight/i.test(unit)) return "weekly";
  if (/month|quarter/i.test(unit)) return "monthly";
  return /year|annual/i.test(unit) ? "yearly" : "daily";
}

/** Returns how many weeks or months one `unit` has. */
function getUnitLength(unit: string): number {
  if (/quarter/i.test(unit)) return 3;
  return /biweek|fortnight/i.test(unit) ? 2 : 1;
}

const repeatRules: Grammar["repeatRules"] = [
  {
    pattern: buildPattern(
      `(?:every|each) (?:week|work ?|working |business )day${DAY_PERIOD}|(?:on )?weekdays${BEFORE_BOUNDARY}`,
    ),
    resolveValue: () => ({ kind: "weekdays" }),
  },
  {
    pattern: buildPattern(
      String.raw`(?:on )?(?:the )?(?:(\d{1,2})${ORDINAL_SUFFIX}|last day) of (?:every|each) month|every (\d{1,2})${ORDINAL_SUFFIX}(?: of the month)?${BEFORE_BOUNDARY}`,
    ),
    resolveValue: ([, leadingDay, trailingDay], { today }) =>
      buildMonthlyRepeat(today, Number(leadingDay ?? trailingDay ?? 31)),
  },
  {
    pattern: buildPattern(
      `(?:(?:every|each) (other )?(${WEEKDAY})|(?:on )?(${DISTINCT_WEEKDAY})(?<=day)s(?:(?<=on [a-z]+)|${BEFORE_TIME}))${DAY_PERIOD}`,
    ),
    resolveValue: ([, interval, name, pluralName = ""]) => ({
      kind: "weekly",
      interval: parseCount(interval),
      weekday: parseWeekday(name ?? pluralName),
    }),
  },
  {
    pattern: buildPattern(
      `(?:(?:every|each) (?:(other|${COUNT}) )?(day|morning|afternoon|evening|night|week|fortnight|month|quarter|year)s?` +
        `|(daily|(?:bi)?weekly|fortnightly|monthly|quarterly|yearly|annually)${BEFORE_BOUNDARY})` +
        String.raw`(?: on (${WEEKDAY})s?| on the (\d{1,2})${ORDINAL_SUFFIX}${BEFORE_BOUNDARY})?`,
    ),
    resolveValue([, count, noun, adverb = "", weekdayName, monthDay], { today }) {
      const kind = parseRepeatKind(noun ?? adverb);
      const interval = parseCount(count) * getUnitLength(noun ?? adverb);
      if (monthDay)
        return kind === "monthly" ? buildMonthlyRepeat(today, Number(monthDay), interval) : null;
      if (!weekdayName) return { kind, interval };
      return kind === "weekly" ? { kind, interval, weekday: parseWeekday(weekdayName) } : null;
    },
  },
];

const dateRules: Grammar["dateRules"] = [
  { pattern: buildPattern("yesterday|last night"), resolveValue: () => null },
  {
    pattern: buildPattern(
      `${PREPOSITION}(?:(?:${WEEKDAY}),? )?(?:the )?(${NAMED_DATE})|(?:(?:${WEEKDAY}),? )?(${NAMED_DATE})${BEFORE_BOUNDARY}`,
    ),
    resolveValue: ([, phrase, barePhrase = ""], { today }) =>
      parseDatePhrase(chrono, phrase ?? barePhrase, today),
  },
  {
    // Without a preposition, "3/4" is a fraction.
    pattern: buildPattern(
      String.raw`${PREPOSITION}?(20\d\d[/-]\d\d?[/-]\d\d?|\d\d?/\d\d?/20\d\d)|(?:due (?:on |by )?|on )(\d\d?/\d\d?)${BEFORE_BOUNDARY}`,
    ),
    resolveValue: ([, fullDate, shortDate = ""], { today }) =>
      parseDatePhrase(chrono, fullDate ?? shortDate, today),
  },
  {
    pattern: buildPattern(
      `${PREPOSITION}?(?:next (?:week (?:on )?)?(${WEEKDAY})|(${WEEKDAY}) next week)${DAY_PERIOD}`,
    ),
    resolveValue: ([, name, leadingName = ""], { today }) => ({
      date: getWeekdayInWeek(today, 1, parseWeekday(name ?? leadingName)),
    }),
  },
  {
    pattern: buildPattern(`${PREPOSITION}?next (week|month)`),
    resolveValue: ([, unit = ""], { today }) => ({
      date: /week/i.test(unit) ? getWeekdayInWeek(today, 1, 1) : addMonths(getMonthStart(today), 1),
    }),
  },
  {
    pattern: buildPattern(
      `${PREPOSITION}?(?:this week|(?:the )?end of (?:the |this )?week${BEFORE_BOUNDARY})`,
    ),
    resolveValue: (_groups, { today }) => ({ date: getWeekEnd(today), isThisWeek: true }),
  },
  {
    pattern: buildPattern(`${PREPOSITION}?(?:today|tonight|this (?:morning|afternoon|evening))`),
    resolveValue: (_groups, { today }) => ({ date: today }),
  },
  {
    pattern: buildPattern(
      `(?:${PREPOSITION}(?:the )?)?((?:(?:the )?day after )?tomorrow|tmrw?|(?:this|next) weekend|end of (?:the )?month${BEFORE_BOUNDARY}|in (?:a|${COUNT}) (?:day|week|month|year)s?(?! before| after)${BEFORE_BOUNDARY})${DAY_PERIOD}`,
    ),
    resolveValue: ([, phrase = ""], { today }) => parseDatePhrase(chrono, phrase, today),
  },
  {
    pattern: buildPattern(`in (?:half an|an|${COUNT}) (?:hour|hr|minute|min)s?${BEFORE_END}`),
    resolveValue: ([phrase = ""], { now }) => parseTimePhrase(chrono, phrase, now),
  },
  {
    pattern: buildPattern(
      String.raw`${PREPOSITION}the (\d{1,2})${ORDINAL_SUFFIX}${BEFORE_BOUNDARY}`,
    ),
    resolveValue([, monthDay], { today }) {
      const date = findNextMonthDay(today, Number(monthDay));
      return date ? { date } : null;
    },
  },
  {
    pattern: buildPattern(
      `(?:${PREPOSITION}?this |${PREPOSITION})(${DISTINCT_WEEKDAY}|(?:${WEEKDAY})${BEFORE_BOUNDARY})${DAY_PERIOD}|(${DISTINCT_WEEKDAY}|(?:${WEEKDAY})${BEFORE_TIME})${DAY_PERIOD}${BEFORE_BOUNDARY}`,
    ),
    resolveValue: ([, name, bareName = ""], { today }) => ({
      date: getNextWeekday(today, parseWeekday(name ?? bareName)),
    }),
  },
];

const timeRules: Grammar["timeRules"] = [
  {
    // Of a range such as "2-4pm", the start is the task's time.
    pattern: buildPattern(
      String.raw`(?:at |by |from |@ ?)?((?:(?:${MERIDIEM_TIME}|\d{1,2}(?::\d\d)?)[–-]|(?:${MERIDIEM_TIME}|(?<=from )\d{1,2}) (?:to|-) )?${MERIDIEM_TIME})`,
    ),
    resolveValue: ([, phrase = ""]) =>
      parseTimePhrase(chrono, phrase, toLocalDateTime(NEUTRAL_DATE))?.time ?? null,
  },
  {
    pattern: buildPattern("(at |by )?(noon|midday|midnight)"),
    resolveValue([, preposition, name = ""]) {
      const time = /night/i.test(name) ? { hour: 23, minute: 59 } : { hour: 12, minute: 0 };
      return { ...time, isDateRequired: !preposition };
    },
  },
  {
    pattern: buildPattern(String.raw`(at |by |@ ?)?([01]?\d|2[0-3]):([0-5]\d)(?:[–-]\d\d?:\d\d)?`),
    resolveValue([, preposition, hourText = "", minuteText]) {
      const [hour, minute] = [Number(hourText), Number(minuteText)];
      // Other pairs are as likely to be a verse or a ratio: "John 3:16", "1:30 scale".
      const isTypicalTime = hour >= 6 && minute % 15 === 0;
      return {
        hour,
        minute,
        isMeridiemUnknown: hourText.length === 1,
        isDateRequired: !preposition && !isTypicalTime,
      };
    },
  },
  {
    pattern: buildPattern(
      `at (${CLOCK_HOUR})(?: o['’]?clock| in the (?:morning|afternoon|evening)|${BEFORE_END}|(?= with ))`,
    ),
    resolveValue: ([, hour]) => ({ hour: parseCount(hour), minute: 0, isMeridiemUnknown: true }),
  },
];

export const ENGLISH_GRAMMAR: Grammar = {
  repeatRules,
  dateRules,
  timeRules,
  isTitleContext(precedingText, followingText) {
    // Between two title words, a phrase describes the second: "Plan next week menu".
    const isInsideTitle = /\w/.test(precedingText) && !BOUNDARY_PATTERN.test(followingText);
    return (
      isInsideTitle ||
      TITLE_PREFIX_PATTERN.test(precedingText) ||
      TITLE_SUFFIX_PATTERN.test(followingText)
    );
  },
};
