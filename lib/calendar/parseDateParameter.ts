import { z } from "zod";
import type { CalendarDate } from "../../types/dates";

/** The months around such a date also have four-digit years. */
const dateSchema = z.iso.date().refine((date) => date >= "1001" && date < "9999");

/** Any app can send a link to the calendar, so an invalid `value` gives null. */
export function parseDateParameter(value: unknown): CalendarDate | null {
  return dateSchema.safeParse(value).data ?? null;
}
