import { addHours } from "date-fns/addHours";
import { addDays } from "../../lib/dates/calendarDate";
import { getDayStartInstant, toCalendarDate, toTimeOfDay } from "../../lib/dates/localTime";
import type { CalendarDate, Instant, TimeOfDay } from "../../types/dates";
import type { ServiceContext } from "../context";
import { refreshStaleOccurrenceDates } from "./occurrenceDates";

const URGENT_HOUR_COUNT = 24;

/** The current time, in the forms that task queries compare with. */
export interface TimeReference {
  today: CalendarDate;
  todayStart: Instant;
  tomorrowStart: Instant;
  urgentUntilDate: CalendarDate;
  urgentUntilTime: TimeOfDay;
}

/**
 * Reads the clock, and moves repeating tasks to their current occurrence if the day has changed.
 * Call it before reading `effectiveDate` or `occurrenceDate`.
 */
export async function loadTimeReference(context: ServiceContext): Promise<TimeReference> {
  const now = context.adapters.clock.getNow();
  const today = toCalendarDate(now);
  await refreshStaleOccurrenceDates(context, today);

  const urgentUntil = addHours(now, URGENT_HOUR_COUNT);
  return {
    today,
    todayStart: getDayStartInstant(today),
    tomorrowStart: getDayStartInstant(addDays(today, 1)),
    urgentUntilDate: toCalendarDate(urgentUntil),
    urgentUntilTime: toTimeOfDay(urgentUntil),
  };
}
