import type { Schedule } from "../../types/tasks";
import { parseCaptureText } from "../capture/parseCaptureText";
import { toLocalDateTime } from "../dates/localTime";
import { isRepeatKind, pickSchedule } from "../tasks/schedule";
import type { RowOptions } from "./importTask";
import { isSupportedDate, parseDateText } from "./parseDateText";

const MAX_PHRASE_LENGTH = 80;
const YEARLY_PATTERN = /^(?:every |每年)(.+)/i;
const START_PATTERN = /^(.+?) (?:starting(?: on| from)?|from) (.+)/i;
/** One-line entry would read this month first, whatever the order of the file's dates. */
const NUMERIC_DATE_PATTERN = /\d\/\d/;

function parsePhrase(text: string, now: Date): Schedule | null {
  if (NUMERIC_DATE_PATTERN.test(text)) return null;
  const parsed = parseCaptureText(text, now);
  const hasSupportedDates = [parsed.startDate, parsed.dueDate].every(
    (date) => date === null || isSupportedDate(date),
  );
  return parsed.scheduleKind && !parsed.title && hasSupportedDates ? pickSchedule(parsed) : null;
}

/** Reads "every Mar 5" and "every 3 days starting Mar 5", also for a past date. */
function parseAnchoredRepeat(text: string, options: RowOptions): Partial<Schedule> | null {
  if (NUMERIC_DATE_PATTERN.test(text)) return null;
  const anniversary = parseDateText(YEARLY_PATTERN.exec(text)?.[1] ?? "", options);
  if (anniversary)
    return { scheduleKind: "yearly", startDate: anniversary.date, dueTime: anniversary.time };

  const [, phrase = "", startText = ""] = START_PATTERN.exec(text) ?? [];
  const start = parseDateText(startText, options);
  const repeat = start && parsePhrase(phrase, toLocalDateTime(start.date));
  if (!repeat || !isRepeatKind(repeat.scheduleKind)) return null;
  return { ...repeat, dueTime: repeat.dueTime ?? start.time };
}

function parseDateOrPhrase(text: string, options: RowOptions): Partial<Schedule> | null {
  if (text.length > MAX_PHRASE_LENGTH) return null;
  const dateTime = parseDateText(text, options);
  if (!dateTime) return parseAnchoredRepeat(text, options) ?? parsePhrase(text, options.now);
  // Programs write midnight after a date that has no time.
  return { dueDate: dateTime.date, dueTime: dateTime.time === "00:00" ? null : dateTime.time };
}

/** Reads a date, or a phrase of one-line entry such as "tomorrow 9am" or "every Monday". */
export function parseScheduleText(text: string, options: RowOptions): Partial<Schedule> | null {
  const { scheduleCache } = options;
  if (!scheduleCache.has(text)) scheduleCache.set(text, parseDateOrPhrase(text, options));
  return scheduleCache.get(text) ?? null;
}
