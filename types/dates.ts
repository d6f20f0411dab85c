/** `YYYY-MM-DD`, with no time zone. Sorts chronologically as text. */
export type CalendarDate = string;

/** `HH:mm`, with no time zone. */
export type TimeOfDay = string;

/** An ISO 8601 UTC timestamp, as `Date.prototype.toISOString` writes it. */
export type Instant = string;
