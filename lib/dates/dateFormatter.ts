import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { zhCN } from "date-fns/locale/zh-CN";
import type { TFunction } from "i18next";
import type { Messages } from "../../locales/types";
import type { CalendarDate, Instant, TimeOfDay } from "../../types/dates";
import { countDaysBetween, countMonthsBetween, getNextWeekday } from "./calendarDate";
import { NEUTRAL_DATE, toCalendarDate, toLocalDateTime, toTimeOfDay } from "./localTime";

type DatePattern = keyof Messages["dates"]["patterns"];

interface FormatterOptions {
  t: TFunction;
  language: string;
  today: CalendarDate;
  is24HourClock: boolean;
}

export function createDateFormatter({ t, language, today, is24HourClock }: FormatterOptions) {
  const locale = language === "zh-CN" ? zhCN : enUS;
  // Rows and cells format the same few dates again and again. A formatter lasts one day.
  const textCache = new Map<string, string>();

  function formatDate(date: CalendarDate, pattern: DatePattern, time?: TimeOfDay): string {
    const cacheKey = `${pattern} ${date} ${time}`;
    const text =
      textCache.get(cacheKey) ??
      format(toLocalDateTime(date, time), t(`dates.patterns.${pattern}`), { locale });
    textCache.set(cacheKey, text);
    return text;
  }

  /** "Jan 14", with the year if it is not the current one. */
  function formatShortDate(date: CalendarDate): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "monthDay" : "monthDayYear");
  }

  /** "Jan 14 – 17" or "Dec 28 – Jan 3". */
  function formatMonthDayRange(fromDate: CalendarDate, toDate: CalendarDate): string {
    const toPattern = countMonthsBetween(fromDate, toDate) === 0 ? "day" : "monthDay";
    return `${formatDate(fromDate, "monthDay")} – ${formatDate(toDate, toPattern)}`;
  }

  /** One date or a range, with both years if either is not the current one. */
  function formatDateRange(fromDate: CalendarDate, toDate: CalendarDate): string {
    if (fromDate === toDate) return formatShortDate(fromDate);
    if (![fromDate, toDate].every((date) => date.slice(0, 4) === today.slice(0, 4))) {
      return `${formatDate(fromDate, "monthDayYear")} – ${formatDate(toDate, "monthDayYear")}`;
    }
    return formatMonthDayRange(fromDate, toDate);
  }

  /** "Yesterday", "Today", "Tomorrow", a weekday within the next six days, or a short date. */
  function formatRelativeDate(date: CalendarDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t("dates.yesterday");
    if (dayOffset === 0) return t("dates.today");
    if (dayOffset === 1) return t("dates.tomorrow");
    return dayOffset > 1 && dayOffset < 7 ? formatDate(date, "weekday") : formatShortDate(date);
  }

  /** `weekday` 0 is Sunday. */
  function formatWeekday(weekday: number, pattern: DatePattern = "weekday"): string {
    return formatDate(getNextWeekday(today, weekday), pattern);
  }

  function formatTime(time: TimeOfDay): string {
    return formatDate(NEUTRAL_DATE, is24HourClock ? "time24" : "time12", time);
  }

  /** "Today, 3:00 PM", or `dateText` alone if `time` is null. */
  function appendTime(dateText: string, time: TimeOfDay | null): string {
    return time ? t("dates.dateAndTime", { date: dateText, time: formatTime(time) }) : dateText;
  }

  function formatInstant(instant: Instant): string {
    return appendTime(formatRelativeDate(toCalendarDate(instant)), toTimeOfDay(instant));
  }

  return {
    formatDate,
    formatShortDate,
    formatMonthDayRange,
    formatDateRange,
    formatRelativeDate,
    formatWeekday,
    formatTime,
    appendTime,
    formatInstant,
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
