import type { Period } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { CATEGORIES, PRIORITIES, type Category, type Priority } from "../../types/tasks";
import { normalizeText } from "../text";
import { parsePeriods } from "./parsePeriods";
import { CHINESE_STOP_WORD_PATTERN, ENGLISH_STOP_WORDS } from "./stopWords";

export const MAX_PERIOD_COUNT = 3;
const MAX_KEYWORD_COUNT = 4;
const MAX_FRAGMENT_COUNT = 8;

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
  const { periods, remainingText } = parsePeriods(text, today);
  const words = listKeywords(remainingText);
  // The longest words are the most specific. The others still help to rank the matches.
  const keywords = [...words]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_KEYWORD_COUNT);
  const otherWords = words.filter((word) => !keywords.includes(word));

  return {
    periods: periods.slice(0, MAX_PERIOD_COUNT),
    keywords: words.filter((word) => keywords.includes(word)),
    fragments: [...otherWords, ...keywords.flatMap(listFragments)].slice(0, MAX_FRAGMENT_COUNT),
    category: CATEGORIES.find((category) => ATTRIBUTE_PATTERNS[category].test(text)),
    priority: PRIORITIES.find((priority) => ATTRIBUTE_PATTERNS[priority].test(text)),
    isAboutBlockedTasks: /\b(blocked|waiting|stuck)\b|阻塞|受阻|等待|卡住/.test(text),
  };
}
