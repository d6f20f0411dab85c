import { MAX_REPEAT_INTERVAL } from "../../constants/limits";
import type { CalendarDate } from "../../types/dates";
import type { RepeatKind, Schedule } from "../../types/tasks";

const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const WORKING_DAY_CODES = WEEKDAY_CODES.slice(1, 6);

type RuleParts = Partial<Record<string, string>>;

interface Recurrence {
  scheduleKind: RepeatKind;
  repeatWeekday?: number;
  /** The names of the rule parts that the schedule expresses, besides `FREQ` and `INTERVAL`. */
  usedNames: string[];
}

function hasSameItems(list: string | undefined, expectedItems: readonly string[]): boolean {
  return list?.split(",").sort().join() === [...expectedItems].sort().join();
}

function matchRecurrence(parts: RuleParts, startDate: CalendarDate): Recurrence | null {
  const isOnStartDay = !parts.BYMONTHDAY || Number(parts.BYMONTHDAY) === Number(startDate.slice(8));
  const isInStartMonth = !parts.BYMONTH || Number(parts.BYMONTH) === Number(startDate.slice(5, 7));
  switch (parts.FREQ) {
    case "DAILY":
      return parts.TT_SKIP?.includes("WEEKEND")
        ? { scheduleKind: "weekdays", usedNames: ["TT_SKIP"] }
        : { scheduleKind: "daily", usedNames: [] };
    case "WEEKLY": {
      const usedNames = ["BYDAY"];
      if (!parts.BYDAY) return { scheduleKind: "weekly", usedNames };
      if (hasSameItems(parts.BYDAY, WORKING_DAY_CODES))
        return { scheduleKind: "weekdays", usedNames };
      const repeatWeekday = WEEKDAY_CODES.indexOf(parts.BYDAY);
      return repeatWeekday < 0 ? null : { scheduleKind: "weekly", repeatWeekday, usedNames };
    }
    case "MONTHLY": {
      // Monthly on the 31st falls on the last day of every month.
      const isOnLastDay = parts.BYMONTHDAY === "-1" && startDate.endsWith("31");
      return isOnStartDay || isOnLastDay
        ? { scheduleKind: "monthly", usedNames: ["BYMONTHDAY"] }
        : null;
    }
    case "YEARLY":
      return isOnStartDay && isInStartMonth
        ? { scheduleKind: "yearly", usedNames: ["BYMONTH", "BYMONTHDAY"] }
        : null;
    default:
      return null;
  }
}

/**
 * Converts an RRULE. Returns null if no schedule falls on the rule's days. `isExact` is false if
 * the schedule omits a condition of the rule, such as its end.
 */
export function parseRepeatRule(rule: string, startDate: CalendarDate) {
  const pairs = rule
    .toUpperCase()
    .replace(/^RRULE:|\s/g, "")
    .split(";")
    .filter(Boolean);
  const parts: RuleParts = Object.fromEntries(pairs.map((pair) => pair.split("=")));
  const recurrence = matchRecurrence(parts, startDate);
  if (!recurrence) return null;

  const { scheduleKind, repeatWeekday = null, usedNames } = recurrence;
  const repeatInterval = Number(parts.INTERVAL ?? 1);
  const maxInterval = scheduleKind === "weekdays" ? 1 : MAX_REPEAT_INTERVAL;
  if (!Number.isInteger(repeatInterval) || repeatInterval < 1 || repeatInterval > maxInterval) {
    return null;
  }
  const unusedNames = Object.keys(parts).filter(
    (name) => !["FREQ", "INTERVAL", "WKST", ...usedNames].includes(name),
  );
  if (unusedNames.some((name) => name.startsWith("BY"))) return null;
  const schedule: Partial<Schedule> = { scheduleKind, startDate, repeatWeekday, repeatInterval };
  return { schedule, isExact: unusedNames.length === 0 };
}
