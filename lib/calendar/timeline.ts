import type { DayRange } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import {
  addDays,
  addMonths,
  fromDayNumber,
  getMonthStart,
  getWeekStart,
  toDayNumber,
} from "../dates/calendarDate";

export const ZOOM_LEVELS = ["day", "week", "month", "quarter", "year"] as const;

export type ZoomLevel = (typeof ZOOM_LEVELS)[number];

/** Points per day. */
export const DAY_WIDTHS: Record<ZoomLevel, number> = {
  day: 44,
  week: 20,
  month: 7,
  quarter: 2.6,
  year: 0.7,
};

/** The periods that subdivide those of each zoom level. */
export const MINOR_PERIODS = {
  day: "day",
  week: "day",
  month: "week",
  quarter: "month",
  year: "quarter",
} as const satisfies Record<ZoomLevel, ZoomLevel>;

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

function getPeriodStart(date: CalendarDate, zoom: ZoomLevel): CalendarDate {
  if (zoom === "day") return date;
  if (zoom === "week") return getWeekStart(date);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return addMonths(getMonthStart(date), -(monthIndex % MONTH_COUNTS[zoom]));
}

function getNextPeriodStart(periodStart: CalendarDate, zoom: ZoomLevel): CalendarDate {
  if (zoom === "day") return addDays(periodStart, 1);
  if (zoom === "week") return addDays(periodStart, 7);
  return addMonths(periodStart, MONTH_COUNTS[zoom]);
}

/** Returns the whole days, weeks, months, quarters or years that cover `range`. */
export function listPeriods(range: DayRange, zoom: ZoomLevel): DayRange[] {
  const periods: DayRange[] = [];
  let periodStart = getPeriodStart(fromDayNumber(range.firstDay), zoom);
  while (toDayNumber(periodStart) <= range.lastDay) {
    const nextStart = getNextPeriodStart(periodStart, zoom);
    periods.push({ firstDay: toDayNumber(periodStart), lastDay: toDayNumber(nextStart) - 1 });
    periodStart = nextStart;
  }
  return periods;
}

/** Returns the days that are at least half inside `width` points around the fractional `centerDay`. */
export function getRangeAround(centerDay: number, width: number, zoom: ZoomLevel): DayRange {
  const halfDayCount = width / 2 / DAY_WIDTHS[zoom];
  return {
    firstDay: Math.round(centerDay - halfDayCount),
    lastDay: Math.round(centerDay + halfDayCount) - 1,
  };
}

export function getCenterDay({ firstDay, lastDay }: DayRange): number {
  return (firstDay + lastDay + 1) / 2;
}

export type RangePosition = "before" | "overlapping" | "after";

export function compareRanges(range: DayRange, reference: DayRange): RangePosition {
  if (range.lastDay < reference.firstDay) return "before";
  return range.firstDay > reference.lastDay ? "after" : "overlapping";
}

export function intersectRanges(first: DayRange, second: DayRange): DayRange | null {
  if (compareRanges(first, second) !== "overlapping") return null;
  return {
    firstDay: Math.max(first.firstDay, second.firstDay),
    lastDay: Math.min(first.lastDay, second.lastDay),
  };
}
