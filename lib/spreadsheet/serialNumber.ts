import type { CalendarDate } from "../../types/dates";

// A spreadsheet stores a date as a count of days since its epoch, and a time as a day's fraction.

export const EPOCH_1900 = "1899-12-30";
export const EPOCH_1904 = "1904-01-01";

const SECONDS_PER_DAY = 86_400;
/** 9999-12-31. */
const MAX_SERIAL_NUMBER = 2_958_465;

/** Returns `YYYY-MM-DD`, `HH:mm:ss` or both. A number outside the calendar is returned as text. */
export function formatSerialNumber(serialNumber: number, epochDate: CalendarDate): string {
  if (!(serialNumber >= 0 && serialNumber <= MAX_SERIAL_NUMBER)) return String(serialNumber);
  const offsetMs = Math.round(serialNumber * SECONDS_PER_DAY) * 1000;
  const text = new Date(Date.parse(epochDate) + offsetMs).toISOString();
  const [date, time] = [text.slice(0, 10), text.slice(11, 19)];
  if (serialNumber < 1) return time;
  return time === "00:00:00" ? date : `${date} ${time}`;
}

/** `time` is `HH:mm`. The result counts from `EPOCH_1900`. */
export function toSerialNumber(date: CalendarDate, time = "00:00"): number {
  return (Date.parse(`${date}T${time}:00Z`) - Date.parse(EPOCH_1900)) / (SECONDS_PER_DAY * 1000);
}
