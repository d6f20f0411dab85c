import type { TFunction } from "i18next";
import type { DayRange, GanttBar, TaskDates } from "../../types/calendar";
import { addMonths, fromDayNumber, WEEKDAYS_FROM_MONDAY } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import { countTaskDays, getFirstDate } from "./taskDates";
import type { ZoomLevel } from "./timeline";

export function describeVisibleRange(range: DayRange, zoom: ZoomLevel, dates: DateFormatter) {
  const fromDate = fromDayNumber(range.firstDay);
  const toDate = fromDayNumber(range.lastDay);
  if (zoom === "day" || zoom === "week") return dates.formatDateRange(fromDate, toDate);
  return [fromDate, toDate].map((date) => dates.formatDate(date, "shortMonthYear")).join(" – ");
}

interface PeriodLabels {
  label: string;
  /** Spread evenly above the label. */
  captions: string[];
  /** What a screen reader says, where `label` is not enough. */
  description?: string;
}

export function getPeriodLabels(
  period: DayRange,
  zoom: ZoomLevel,
  dates: DateFormatter,
): PeriodLabels {
  const { formatDate, formatWeekday } = dates;
  const firstDate = fromDayNumber(period.firstDay);
  const lastDate = fromDayNumber(period.lastDay);
  switch (zoom) {
    case "day":
      return {
        label: String(Number(firstDate.slice(8))),
        captions: [formatDate(firstDate, "weekdayNarrow")],
        description: formatDate(firstDate, "fullDate"),
      };
    case "week":
      return {
        label: dates.formatMonthDayRange(firstDate, lastDate),
        captions: WEEKDAYS_FROM_MONDAY.map((weekday) => formatWeekday(weekday, "weekdayNarrow")),
        description: dates.formatDateRange(firstDate, lastDate),
      };
    case "month":
      return {
        label: formatDate(firstDate, "month"),
        captions: [formatDate(firstDate, "year")],
        description: formatDate(firstDate, "monthYear"),
      };
    case "quarter":
      return {
        label: formatDate(firstDate, "quarterYear"),
        captions: [0, 1, 2].map((offset) => formatDate(addMonths(firstDate, offset), "shortMonth")),
      };
    case "year":
      return {
        label: formatDate(firstDate, "year"),
        captions: [0, 3, 6, 9].map((offset) => formatDate(addMonths(firstDate, offset), "quarter")),
      };
  }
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
