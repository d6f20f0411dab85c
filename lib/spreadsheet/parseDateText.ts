import type { CalendarDate, Instant, TimeOfDay } from "../../types/dates";
import type { DateOrder } from "../../types/spreadsheet";
import { toCalendarDate, toLocalDateTime, toTimeOfDay } from "../dates/localTime";
import { normalizeText } from "../text";
import { formatSerialNumber } from "./serialNumber";

export interface DateOptions {
  today: CalendarDate;
  epochDate: CalendarDate;
  /** Applies to a date that is valid in both orders. */
  dateOrder: DateOrder;
}

export interface DateTime {
  date: CalendarDate;
  time: TimeOfDay | null;
  /** Set if the text has a UTC offset. `date` and `time` are then in the device's time zone. */
  instant?: Instant;
}

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT_YEAR = 50;
const MAX_DATE_LENGTH = 80;
/** A date outside this range is a typing error or a program's placeholder, such as 0001-01-01. */
const MIN_DATE = "1900-01-01";
const MAX_DATE = "2999-12-31";

/** The text of a date cell. It is the most common form, so it skips the other patterns. */
const DATE_CELL_PATTERN = /^(\d{4}-\d\d-\d\d)(?: ((?:[01]\d|2[0-3]):[0-5]\d):\d\d)?$/;
/** Five digits cover 1927 to 2173. A shorter number is more likely a count or a year. */
const SERIAL_NUMBER_PATTERN = /^\d{5}(?:\.\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?) ?[日号.]?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const CHINESE_PATTERN = /^(?:(\d\d) ?年)? ?(\d\d?) ?月 ?(\d\d?) ?[日号]?$/;
const YEAR_LAST_PATTERN = /^(\d\d?) ?[-/.] ?(\d\d?)(?: ?[-/.] ?(\d{4}|\d\d)|\.)?$/;
const MONTH_NAME_FIRST_PATTERN =
  /^([a-z]{3,})[-/. ]*(\d\d?)(?:st|nd|rd|th)?(?:[-/, ]+(\d{4}|\d\d))?$/;
const MONTH_NAME_SECOND_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]{3,})\.?(?:[-/, ]*(\d{4}|\d\d))?$/;
const WEEKDAY_PATTERN =
  /\(?(?:\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?|(?:周|星期)[一二三四五六日天])\)?,?/;
const TIME_SOURCE = String.raw`(?:(上午|早上|下午|晚上) ?)?(\d\d?)(?:[:点时](\d\d)分?(?::(\d\d)(?:\.\d+)?)?|[点时]|(?= ?[ap]\.?m))(?: ?([ap])\.?m\.?)?`;
const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`);
const TRAILING_TIME_PATTERN = new RegExp(
  String.raw`(?:,? (?:at |@ ?)?|(?<=\d)t|(?<=[日号]))${TIME_SOURCE} ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$`,
);

function padNumber(value: string | number): string {
  return String(value).padStart(2, "0");
}

export function isSupportedDate(date: string): boolean {
  if (date < MIN_DATE || date > MAX_DATE) return false;
  // A day past the end of its month gives NaN, or a day of the next month.
  return new Date(`${date}T00:00Z`).getUTCDate() === Number(date.slice(8));
}

/** A date with no year is in the current one, as when it is typed into a spreadsheet. */
function buildDate([year, month = "", day = ""]: DateParts, today: CalendarDate) {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? "20" : "19";
  const fullYear = year?.padStart(4, century) ?? today.slice(0, 4);
  const date = `${fullYear}-${padNumber(month)}-${padNumber(day)}`;
  return isSupportedDate(date) ? date : null;
}

function findMonthNumber(name = ""): string {
  return String(MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1);
}

function parseCalendarDate(text: string, { today, dateOrder }: DateOptions): CalendarDate | null {
  let match =
    YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text) ?? CHINESE_PATTERN.exec(text);
  if (match) return buildDate([match[1], match[2], match[3]], today);

  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return buildDate([match[3], findMonthNumber(match[1]), match[2]], today);

  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  if (match) return buildDate([match[3], findMonthNumber(match[2]), match[1]], today);

  match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const dayFirst = buildDate([match[3], match[2], match[1]], today);
  const monthFirst = buildDate([match[3], match[1], match[2]], today);
  return dateOrder === "dayFirst" ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
}

/** `match` has the groups of `TIME_SOURCE`. */
function buildTime(match: RegExpExecArray): TimeOfDay | null {
  const [, chinesePeriod, hourText, minuteText = "00", , meridiem] = match;
  const period = chinesePeriod ?? meridiem;
  let hour = Number(hourText);
  if (period && hour <= 12) hour = (hour % 12) + (["p", "下午", "晚上"].includes(period) ? 12 : 0);
  if (period === "晚上" && hour === 12) return "23:59";
  return hour < 24 && Number(minuteText) < 60 ? `${padNumber(hour)}:${minuteText}` : null;
}

/** Returns `±HH:mm`, the one form of an offset that every JavaScript engine parses. */
function formatUtcOffset(text: string): string {
  const [, hours = "+00", minutes = "00"] = /([+-]\d\d):?(\d\d)?/.exec(text) ?? [];
  return `${hours}:${minutes}`;
}

export function parseTimeText(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(normalizeText(text));
  return match && buildTime(match);
}

/** Reads an absolute date with an optional time. Returns null for any other text. */
export function parseDateText(cellText: string, options: DateOptions): DateTime | null {
  if (cellText.length > MAX_DATE_LENGTH) return null;
  const cellMatch = DATE_CELL_PATTERN.exec(cellText);
  if (cellMatch?.[1]) {
    return isSupportedDate(cellMatch[1])
      ? { date: cellMatch[1], time: cellMatch[2] ?? null }
      : null;
  }
  const text = SERIAL_NUMBER_PATTERN.test(cellText)
    ? formatSerialNumber(Number(cellText), options.epochDate)
    : normalizeText(cellText).replace(WEEKDAY_PATTERN, " ").replace(/\s+/g, " ").trim();
  const timeMatch = TRAILING_TIME_PATTERN.exec(text);
  const date = parseCalendarDate(text.slice(0, timeMatch?.index), options);
  if (!date) return null;
  if (!timeMatch) return { date, time: null };

  const time = buildTime(timeMatch);
  if (!time) return null;
  const [seconds = "00", , utcOffset] = timeMatch.slice(4);
  if (!utcOffset) return { date, time };
  const instant = new Date(`${date}T${time}:${seconds}${formatUtcOffset(utcOffset)}`);
  if (Number.isNaN(instant.getTime())) return null;
  return {
    date: toCalendarDate(instant),
    time: toTimeOfDay(instant),
    instant: instant.toISOString(),
  };
}

/** A text with no UTC offset is in the device's time zone. */
export function parseInstantText(text: string | undefined, options: DateOptions): Instant | null {
  const value = text ? parseDateText(text, options) : null;
  if (!value) return null;
  return value.instant ?? toLocalDateTime(value.date, value.time ?? undefined).toISOString();
}

/** Tells in which order a date such as 25/03/2027 is written. Null if the order has no effect. */
export function detectDateOrder(
  text: string,
  options: DateOptions,
): DateOrder | "ambiguous" | null {
  const [, first, second] = /^\D*(\d\d?) ?[-/.] ?(\d\d?)(?!\d)/.exec(normalizeText(text)) ?? [];
  if (!first || Number(first) === Number(second) || !parseDateText(text, options)) return null;
  if (MONTH_NAME_FIRST_PATTERN.test(normalizeText(text))) return null;
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : "ambiguous";
}
