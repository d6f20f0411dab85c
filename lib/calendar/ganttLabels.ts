import type { TFunction } from "i18next";
import type { DayRange, GanttBar, TaskDates } from "../../types/calendar";
import { fromDayNumber } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import { countTaskDays, getFirstDate } from "./taskDates";
import { MINOR_PERIODS, type ZoomLevel } from "./timeline";

export function describeVisibleRange(range: DayRange, zoom: ZoomLevel, dates: DateFormatter) {
  const fromDate = fromDayNumber(range.firstDay);
  const toDate = fromDayNumber(range.lastDay);
  if (zoom === "day" || zoom === "week") return dates.formatDateRange(fromDate, toDate);
  return [fromDate, toDate].map((date) => dates.formatDate(date, "shortMonthYear")).join(" – ");
}

const PERIOD_PATTERNS = { month: "shortMonthYear", quarter: "quarterYear", year: "year" } as const;
const CAPTION_PATTERNS = { day: "weekdayNarrow", month: "shortMonth", quarter: "quarter" } as const;

function formatDayOfMonth(dayNumber: number): string {
  return String(Number(fromDayNumber(dayNumber).slice(8)));
}

/** The axis label of a period of `zoom`. */
export function getPeriodLabel(period: DayRange, zoom: ZoomLevel, dates: DateFormatter): string {
  const firstDate = fromDayNumber(period.firstDay);
  if (zoom === "day") return formatDayOfMonth(period.firstDay);
  if (zoom === "week") return dates.formatMonthDayRange(firstDate, fromDayNumber(period.lastDay));
  return dates.formatDate(firstDate, PERIOD_PATTERNS[zoom]);
}

/** The axis caption of a minor period of `zoom`. */
export function getPeriodCaption(period: DayRange, zoom: ZoomLevel, dates: DateFormatter): string {
  const minorPeriod = MINOR_PERIODS[zoom];
  if (minorPeriod === "week")
    return [period.firstDay, period.lastDay].map(formatDayOfMonth).join("–");
  return dates.formatDate(fromDayNumber(period.firstDay), CAPTION_PATTERNS[minorPeriod]);
}

/** "Jan 11 – 12 · 2 days". */
export function describeTaskDates(taskDates: TaskDates, t: TFunction, dates: DateFormatter) {
  const range = dates.formatDateRange(getFirstDate(taskDates), taskDates.dueDate);
  return `${range} · ${t("calendar.gantt.dayCount", { count: countTaskDays(taskDates) })}`;
}

/** Puts into words what a bar's position, color, fill and markers show. */
export function describeBar(bar: GanttBar, t: TFunction, dates: DateFormatter): string[] {
  const parts = [
    bar.title,
    describeTaskDates(bar, t, dates),
    t(`calendar.gantt.statuses.${bar.status}`),
  ];
  if (bar.blockerTitle) parts.push(t("tasks.badges.waitsFor", { title: bar.blockerTitle }));
  if (bar.stepCount > 0) {
    parts.push(
      t("tasks.badges.steps", { doneCount: bar.doneStepCount, totalCount: bar.stepCount }),
    );
  }
  for (const { date } of bar.milestones) {
    parts.push(t("calendar.gantt.milestone", { date: dates.formatShortDate(date) }));
  }
  return parts;
}
