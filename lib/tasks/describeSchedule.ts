import type { TFunction } from "i18next";
import type { Schedule } from "../../types/tasks";
import type { DateFormatter } from "../dates/dateFormatter";
import { isRepeatKind } from "./schedule";

/** "Every day" or "Every 2 weeks on Wed". Returns null for a schedule that does not repeat. */
export function describeRepeat(schedule: Schedule, t: TFunction, dates: DateFormatter) {
  const { scheduleKind, startDate, repeatWeekday, repeatInterval } = schedule;
  if (!isRepeatKind(scheduleKind) || !startDate) return null;
  return t(`tasks.repeat.${scheduleKind}`, {
    // Chinese has no singular form, so the interval selects the message and not a plural rule.
    context: repeatInterval > 1 ? "interval" : undefined,
    interval: repeatInterval,
    weekday: dates.formatWeekday(repeatWeekday ?? 0),
    day: dates.formatDate(startDate, scheduleKind === "monthly" ? "ordinalDay" : "monthDay"),
  });
}

/** Describes a resolved schedule: "Tomorrow, 9:00 AM", "Every Wed" or "No date". */
export function describeSchedule(schedule: Schedule, t: TFunction, dates: DateFormatter): string {
  const dateText =
    describeRepeat(schedule, t, dates) ??
    (schedule.dueDate && dates.formatRelativeDate(schedule.dueDate));
  return dateText ? dates.appendTime(dateText, schedule.dueTime) : t("tasks.sections.noDate");
}
