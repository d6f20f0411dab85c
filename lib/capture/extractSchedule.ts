import { MAX_REPEAT_INTERVAL } from "../../constants/limits";
import type { Schedule, ScheduleKind } from "../../types/tasks";
import { addDays } from "../dates/calendarDate";
import { toCalendarDate, toTimeOfDay } from "../dates/localTime";
import { resolveSchedule } from "../tasks/schedule";
import { CHINESE_GRAMMAR } from "./chineseGrammar";
import { ENGLISH_GRAMMAR } from "./englishGrammar";
import {
  toEveningHour,
  type DateValue,
  type Grammar,
  type PhraseRule,
  type ReferenceTime,
  type RepeatValue,
  type TimeValue,
} from "./grammar";
import type { PhraseScanner } from "./phraseScanner";

/** Chinese comes first, so that 下午3:30 is not read as 3:30. */
const GRAMMARS = [CHINESE_GRAMMAR, ENGLISH_GRAMMAR];
const MORNING_PATTERN = /morning|breakfast|wake|[早晨]|起床/i;
const AFTERNOON_PATTERN = /afternoon/i;
const EVENING_PATTERN = /night|evening|dinner|drinks|晚/i;
/** With no other hint, an earlier hour is in the afternoon. */
const FIRST_MORNING_HOUR = 7;

interface ScheduleValues {
  repeat?: RepeatValue;
  date?: DateValue;
  time?: TimeValue;
}

/** What decides the hour of "at 7", in order of precedence. */
interface MeridiemHints {
  scheduleText: string;
  title: string;
  earliestHour: number;
}

function resolveHour(time: TimeValue, { scheduleText, title, earliestHour }: MeridiemHints) {
  const { hour, minute, isMeridiemUnknown } = time;
  if (!isMeridiemUnknown || hour === 0 || hour > 12) return hour;

  const afternoonHour = (hour % 12) + 12;
  if (MORNING_PATTERN.test(scheduleText)) return hour;
  if (AFTERNOON_PATTERN.test(scheduleText)) return afternoonHour;
  if (EVENING_PATTERN.test(scheduleText)) return toEveningHour(hour);
  if (MORNING_PATTERN.test(title)) return hour;
  if (EVENING_PATTERN.test(title)) return afternoonHour;

  const fractionalHour = hour + minute / 60;
  const isNextInAfternoon = fractionalHour < earliestHour && fractionalHour + 12 >= earliestHour;
  return hour < FIRST_MORNING_HOUR || isNextInAfternoon ? afternoonHour : hour;
}

function getOneTimeKind({ date, isThisWeek }: DateValue, today: string): ScheduleKind {
  if (isThisWeek) return "thisWeek";
  if (date === today) return "today";
  return date === addDays(today, 1) ? "tomorrow" : "date";
}

function formatTimeValue({ hour, minute }: TimeValue) {
  return [hour % 24, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

function buildSchedule(
  { repeat, date, time }: ScheduleValues,
  { now, today }: ReferenceTime,
): Schedule {
  const dueTime = time ? formatTimeValue(time) : null;
  const dayOffset = time && time.hour >= 24 ? 1 : 0;
  if (repeat) {
    const schedule = {
      scheduleKind: repeat.kind,
      startDate: addDays(repeat.startDate ?? date?.date ?? today, dayOffset),
      dueDate: null,
      dueTime,
      repeatWeekday: repeat.weekday === undefined ? null : (repeat.weekday + dayOffset) % 7,
      repeatInterval: repeat.interval ?? 1,
    };
    return resolveSchedule(schedule, today);
  }

  const hasTimePassed = !date && dueTime !== null && dueTime < toTimeOfDay(now);
  const dueDate = addDays(date?.date ?? today, hasTimePassed ? 1 : dayOffset);
  const scheduleKind = getOneTimeKind({ ...date, date: dueDate }, today);
  return {
    scheduleKind,
    startDate: null,
    dueDate,
    dueTime,
    repeatWeekday: null,
    repeatInterval: 1,
  };
}

/** Removes a repeat, a date and a time from `scanner`. `schedule` is null if it has none. */
export function extractSchedule(scanner: PhraseScanner, now: Date) {
  const reference = { now, today: toCalendarDate(now) };
  const phrases: string[] = [];

  /**
   * Two phrases of one kind are ambiguous, so both stay in the title. So does a phrase that
   * continues an unused one, as the time does in "Book a table for Friday 7pm".
   */
  function extractValue<Value>(
    getRules: (grammar: Grammar) => PhraseRule<Value>[],
    isValid: (value: Value) => boolean,
  ) {
    const [phrase, ...otherPhrases] = GRAMMARS.flatMap((grammar) =>
      getRules(grammar).flatMap(({ pattern, resolveValue }) =>
        scanner.findPhrases(pattern, (groups, precedingText, followingText) =>
          grammar.isTitleContext(precedingText, followingText)
            ? null
            : resolveValue(groups, reference),
        ),
      ),
    ).filter(({ value }) => isValid(value));
    if (!phrase || otherPhrases.length > 0 || phrase.isAfterUnusedPhrase) return undefined;
    scanner.removePhrase(phrase);
    phrases.push(phrase.text);
    return phrase.value;
  }

  const repeat = extractValue(
    (grammar) => grammar.repeatRules,
    ({ interval = 1 }) => interval >= 1 && interval <= MAX_REPEAT_INTERVAL,
  );
  const date = extractValue(
    (grammar) => grammar.dateRules,
    (value) => value.date >= reference.today,
  );
  const hasDate = Boolean(repeat ?? date);
  const statedTime = extractValue(
    (grammar) => grammar.timeRules,
    ({ isDateRequired }) => !date?.time && (hasDate || !isDateRequired),
  );
  const hints = {
    scheduleText: phrases.join(" "),
    title: scanner.getTitle(),
    earliestHour: hasDate ? 0 : now.getHours() + now.getMinutes() / 60,
  };
  const time = statedTime ? { ...statedTime, hour: resolveHour(statedTime, hints) } : date?.time;

  const schedule = phrases.length > 0 ? buildSchedule({ repeat, date, time }, reference) : null;
  return { schedule, phrases };
}
