import type { Period } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { addDays } from "../dates/calendarDate";
import type { PeriodContext } from "./periodResolvers";
import { PERIOD_RULES } from "./periodRules";

// The bounds of an open-ended period, such as "before last week".
const MIN_DATE = "2000-01-01";
const MAX_DATE = "2099-12-31";
/** Future occurrences are computed one by one, so a period reaches no further ahead than this. */
const MAX_FUTURE_DAY_COUNT = 365;

const PAST_PATTERN =
  /\b(did|was|were|spent|since|last|(?<!\b(be|get) )(finished|completed|done))\b|了|以来|至今/;
const FUTURE_PATTERN = /\b(due|will|planned|scheduled)\b|到期|截止|要做|安排/;
const RANGE_CONNECTOR_PATTERN = /^\s*(to|through|until|till|[-–~到至])\s*$/;
const COMPARISON_PATTERN = /\bcompare\b(?!.*\bfrom\b)/;

interface PeriodMatch extends Period {
  startOffset: number;
  endOffset: number;
}

function detectTense(text: string): PeriodContext["tense"] {
  if (PAST_PATTERN.test(text)) return "past";
  return FUTURE_PATTERN.test(text) ? "future" : "unknown";
}

function matchPeriods(text: string, context: PeriodContext) {
  const matches: PeriodMatch[] = [];
  let remainingText = text;
  for (const { pattern, resolvePeriod } of PERIOD_RULES) {
    for (const match of remainingText.matchAll(pattern)) {
      const offsets = { startOffset: match.index, endOffset: match.index + match[0].length };
      matches.push({ ...resolvePeriod(match.slice(1), context), ...offsets });
    }
    remainingText = remainingText.replace(pattern, (phrase) => " ".repeat(phrase.length));
  }
  matches.sort((first, second) => first.startOffset - second.startOffset);
  return { matches, remainingText };
}

/** Joins the two matches of "from A to B" and of "between A and B". */
function joinRanges(text: string, matches: PeriodMatch[]): PeriodMatch[] {
  function isRange(first: PeriodMatch, second: PeriodMatch): boolean {
    const connector = text.slice(first.endOffset, second.startOffset);
    if (connector === " and ") return text.slice(0, first.startOffset).endsWith("between ");
    return RANGE_CONNECTOR_PATTERN.test(connector) && !COMPARISON_PATTERN.test(text);
  }

  const ranges: PeriodMatch[] = [];
  for (const match of matches) {
    const previous = ranges.at(-1);
    if (previous && isRange(previous, match)) {
      // On a Tuesday, "Monday to Friday" resolves to next Monday and this Friday.
      if (previous.fromDate > match.toDate) previous.fromDate = addDays(previous.fromDate, -7);
      previous.toDate = match.toDate;
      previous.endOffset = match.endOffset;
    } else {
      ranges.push({ ...match });
    }
  }
  return ranges;
}

/** Applies a "since", "after", "before" or "by" that stands next to `match`. */
function applyPreposition(text: string, match: PeriodMatch, context: PeriodContext): Period {
  const { today, tense } = context;
  const { fromDate, toDate } = match;
  const textBefore = text.slice(0, match.startOffset);
  const textAfter = text.slice(match.endOffset);
  const hasPreposition = (englishPattern: RegExp, chinesePattern: RegExp) =>
    englishPattern.test(textBefore) || chinesePattern.test(textAfter);
  // "Before Friday" excludes Friday, and "before Friday's meeting" does not.
  const excludedDayCount = /^['’]s\b/.test(textAfter) ? 0 : 1;

  if (hasPreposition(/\bsince $/, /^(以来|至今)/)) return { fromDate, toDate: today };
  if (hasPreposition(/\bafter $/, /^[之以]后/)) {
    return {
      fromDate: addDays(toDate, excludedDayCount),
      toDate: tense === "past" ? today : MAX_DATE,
    };
  }
  if (fromDate > today) {
    if (/\bbefore $/.test(textBefore)) {
      return { fromDate: today, toDate: addDays(fromDate, -excludedDayCount) };
    }
    // With a future date, 之前 means "by".
    if (hasPreposition(/\b(by|until|till) $/, /^[之以]?前(?![端台])/))
      return { fromDate: today, toDate };
  } else if ((toDate < today || tense === "past") && hasPreposition(/\bbefore $/, /^[之以]前/)) {
    return { fromDate: MIN_DATE, toDate: addDays(fromDate, -excludedDayCount) };
  }
  return { fromDate, toDate };
}

function limitPeriod({ fromDate, toDate }: Period, today: CalendarDate): Period {
  const maxDate = addDays(fromDate > today ? fromDate : today, MAX_FUTURE_DAY_COUNT);
  return { fromDate, toDate: toDate < maxDate ? toDate : maxDate };
}

/** For text from `normalizeText`. `remainingText` has spaces in place of the periods' phrases. */
export function parsePeriods(text: string, today: CalendarDate) {
  const context = { today, tense: detectTense(text) };
  const { matches, remainingText } = matchPeriods(text, context);
  const periods = joinRanges(text, matches)
    .map((match) => limitPeriod(applyPreposition(text, match, context), today))
    .filter(({ fromDate, toDate }) => fromDate <= toDate);
  return { periods, remainingText };
}
