import { lightFormat } from "date-fns/lightFormat";
import type { CalendarDate, Instant, TimeOfDay } from "../../types/dates";

// Conversions between instants and the wall clock of the device's current time zone.

/** No time zone changes its offset on this day, so every time of day exists on it. */
export const NEUTRAL_DATE = "2001-01-10";

export function toCalendarDate(instant: Date | Instant): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function toTimeOfDay(instant: Date | Instant): TimeOfDay {
  return lightFormat(instant, "HH:mm");
}

export function toLocalDateTime(date: CalendarDate, time: TimeOfDay = "00:00"): Date {
  return new Date(`${date}T${time}`);
}

export function getDayStartInstant(date: CalendarDate): Instant {
  return toLocalDateTime(date).toISOString();
}
