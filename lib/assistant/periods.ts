import type { Period, ReportKind } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { addDays, addMonths, getMonthStart, getWeekStart } from "../dates/calendarDate";

export type PeriodUnit = "day" | "week" | "month" | "quarter" | "year";

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
const REPORT_UNITS = { dailyReport: "day", weeklyReport: "week", monthlyReport: "month" } as const;

export function addUnits(date: CalendarDate, unit: PeriodUnit, count: number): CalendarDate {
  if (unit === "day") return addDays(date, count);
  if (unit === "week") return addDays(date, 7 * count);
  return addMonths(date, MONTH_COUNTS[unit] * count);
}

function getUnitStart(date: CalendarDate, unit: PeriodUnit): CalendarDate {
  if (unit === "day") return date;
  if (unit === "week") return getWeekStart(date);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return addMonths(getMonthStart(date), -(monthIndex % MONTH_COUNTS[unit]));
}

/** Returns the calendar `unit` that is `offset` units after the one that contains `date`. */
export function getUnitPeriod(date: CalendarDate, unit: PeriodUnit, offset = 0): Period {
  const fromDate = addUnits(getUnitStart(date, unit), unit, offset);
  return { fromDate, toDate: addDays(addUnits(fromDate, unit, 1), -1) };
}

export function getReportPeriod(kind: ReportKind, today: CalendarDate): Period {
  return getUnitPeriod(today, REPORT_UNITS[kind]);
}
