import { parseCaptureText } from "../../lib/capture/parseCaptureText";

/** Tuesday 2027-01-12 at 09:00. */
export function getReferenceTime() {
  return new Date(2027, 0, 12, 9);
}

/** Returns the title, and the parsed values as one line such as "weekly/2 day3 09:00 #gym !high". */
export function summarizeCapture(text, now = getReferenceTime()) {
  const parsed = parseCaptureText(text, now);
  const values = [
    parsed.dueDate ??
      (parsed.repeatInterval > 1
        ? `${parsed.scheduleKind}/${parsed.repeatInterval}`
        : parsed.scheduleKind),
    parsed.repeatWeekday !== null && `day${parsed.repeatWeekday}`,
    parsed.startDate && parsed.startDate !== "2027-01-12" && `from ${parsed.startDate}`,
    parsed.dueTime,
    ...parsed.tags.map((path) => `#${path}`),
    parsed.priority && `!${parsed.priority}`,
  ];
  return [parsed.title, values.filter(Boolean).join(" ")];
}
