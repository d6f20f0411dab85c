import type { Period } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { CATEGORIES, PRIORITIES, type Category, type Priority } from "../../types/tasks";
import { addDays } from "../dates/calendarDate";
import { normalizeText } from "../text";
import { PERIOD_RULES } from "./periodRules";
import { CHINESE_STOP_WORD_PATTERN, ENGLISH_STOP_WORDS } from "./stopWords";

export const MAX_PERIOD_COUNT = 3;
const MAX_KEYWORD_COUNT = 4;
const MAX_FRAGMENT_COUNT = 8;
/** Future occurrences are computed one by one, so a period reaches no further ahead than this. */
const MAX_FUTURE_DAY_COUNT = 365;

const PAST_PATTERN =
  /\b(did|was|were|spent|since|last|(?<!\b(be|get) )(finished|completed|done))\b|了|以来|至今/;
const RANGE_CONNECTOR_PATTERN = /^\s*(to|through|until|till|[-–~到至])\s*$/;
const COMPARISON_PATTERN = /\bcompare\b(?!.*\bfrom\b)/;
const WORD_PATTERN = /[\u3400-\u9fff]{2,8}|[a-z\d\u00c0-\u052f]{2,24}/g;
const ATTRIBUTE_PATTERNS: Record<Category | Priority, RegExp> = {
  work: /\bwork\b(?! on)|工作(?!日)/,
  study: /\bstudy\b|学习/,
  life: /\b(life|personal)\b|生活/,
  high: /\b(high|top)[ -]priority|\bimportant\b|高优先级|重要/,
  medium: /\bmedium[ -]priority|中优先级/,
  low: /\blow[ -]priority|低优先级/,
};

/** What selects the tasks that are relevant to a request. */
export interface QuestionScope {
  periods: Period[];
  keywords: string[];
  /** Further words, and two-character pieces of Chinese keywords. They rank and are not counted. */
  fragments: string[];
  category?: Category;
  priority?: Priority;
  isAboutBlockedTasks?: boolean;
}

interface PeriodMatch extends Period {
  start: number;
  end: number;
}

/** `remainingText` has spaces in place of the matched phrases. */
function matchPeriods(text: string, today: CalendarDate) {
  const context = { today, isAboutPast: PAST_PATTERN.test(text) };
  const matches: PeriodMatch[] = [];
  let remainingText = text;
  for (const { pattern, resolvePeriod } of PERIOD_RULES) {
    for (const match of remainingText.matchAll(pattern)) {
      const period = resolvePeriod(match.slice(1), context);
      matches.push({ ...period, start: match.index, end: match.index + match[0].length });
    }
    remainingText = remainingText.replace(pattern, (phrase) => " ".repeat(phrase.length));
  }
  return { matches: matches.sort((first, second) => first.start - second.start), remainingText };
}

/** Joins "from A to B" and "between A and B", and extends "since A" and "by A" to today. */
function joinRanges(text: string, matches: PeriodMatch[], today: CalendarDate): PeriodMatch[] {
  const ranges: PeriodMatch[] = [];
  for (const match of matches) {
    const previous = ranges.at(-1);
    const textBefore = text.slice(previous?.end ?? 0, match.start);
    const textAfter = text.slice(match.end);
    const isBetween = textBefore === " and " && text.slice(0, previous?.start).endsWith("between ");
    const isConnected = RANGE_CONNECTOR_PATTERN.test(textBefore) && !COMPARISON_PATTERN.test(text);

    if (previous && (isBetween || isConnected)) {
      // On a Tuesday, "Monday to Friday" resolves to next Monday and this Friday.
      if (previous.fromDate > match.toDate) previous.fromDate = addDays(previous.fromDate, -7);
      Object.assign(previous, { toDate: match.toDate, end: match.end });
    } else if (/\bsince $/.test(textBefore) || /^(以来|至今)/.test(textAfter)) {
      ranges.push({ ...match, toDate: today });
    } else if (/\b(by|before) $/.test(textBefore) || /^[之以]?前/.test(textAfter)) {
      ranges.push({ ...match, fromDate: match.fromDate > today ? today : match.fromDate });
    } else {
      ranges.push({ ...match });
    }
  }
  return ranges;
}

function limitPeriod({ fromDate, toDate }: Period, today: CalendarDate): Period {
  const lastDate = addDays(fromDate > today ? fromDate : today, MAX_FUTURE_DAY_COUNT);
  return { fromDate, toDate: toDate < lastDate ? toDate : lastDate };
}

function listKeywords(text: string): string[] {
  const words = text.replace(CHINESE_STOP_WORD_PATTERN, " ").match(WORD_PATTERN) ?? [];
  const singularWords = words
    .filter((word) => !ENGLISH_STOP_WORDS.has(word))
    .map((word) => word.replace(/^(.{2,}[^siu])s$/, "$1"));
  return [...new Set(singularWords)];
}

function listFragments(keyword: string): string[] {
  if (!/^[\u3400-\u9fff]{3,}$/.test(keyword)) return [];
  return Array.from(keyword.slice(1), (_, index) => keyword.slice(index, index + 2));
}

/** Finds the periods and the words that an English or Chinese question names. */
export function parseQuestion(question: string, today: CalendarDate): QuestionScope {
  const text = normalizeText(question).replace(/\s+/g, " ");
  const { matches, remainingText } = matchPeriods(text, today);
  const words = listKeywords(remainingText);
  // The longest words are the most specific. The others still help to rank the matches.
  const keywords = [...words]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_KEYWORD_COUNT);
  const otherWords = words.filter((word) => !keywords.includes(word));

  return {
    periods: joinRanges(text, matches, today)
      .map((period) => limitPeriod(period, today))
      .filter(({ fromDate, toDate }) => fromDate <= toDate)
      .slice(0, MAX_PERIOD_COUNT),
    keywords: words.filter((word) => keywords.includes(word)),
    fragments: [...otherWords, ...keywords.flatMap(listFragments)].slice(0, MAX_FRAGMENT_COUNT),
    category: CATEGORIES.find((category) => ATTRIBUTE_PATTERNS[category].test(text)),
    priority: PRIORITIES.find((priority) => ATTRIBUTE_PATTERNS[priority].test(text)),
    isAboutBlockedTasks: /\b(blocked|waiting|stuck)\b|阻塞|受阻|等待|卡住/.test(text),
  };
}
