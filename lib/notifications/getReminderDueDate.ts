import type { ReminderTarget } from "../../types/adapters/notifications";
import type { CalendarDate, Instant } from "../../types/dates";
import { addDays } from "../dates/calendarDate";
import { toCalendarDate } from "../dates/localTime";

/** Returns the due date, or the occurrence, that a delivered reminder was for. */
export function getReminderDueDate(target: ReminderTarget, deliveredAt: Instant): CalendarDate {
  if ("dueDate" in target) return target.dueDate;
  return addDays(toCalendarDate(deliveredAt), target.leadDayCount);
}
