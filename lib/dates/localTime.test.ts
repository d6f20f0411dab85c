import fc from "fast-check";
import { setTimeZone } from "../../tests/support/timeZone";
import { addDays } from "./calendarDate";
import { getDayStartInstant, toCalendarDate, toLocalDateTime, toTimeOfDay } from "./localTime";

test.each([
  ["Asia/Shanghai", "2027-01-13", "04:30"],
  ["America/Los_Angeles", "2027-01-12", "12:30"],
])("an instant is read on the wall clock of %s", (timeZone, expectedDate, expectedTime) => {
  setTimeZone(timeZone);
  const instant = "2027-01-12T20:30:00.000Z";

  expect([toCalendarDate(instant), toTimeOfDay(instant)]).toEqual([expectedDate, expectedTime]);
});

test("a date and time are interpreted in the device's time zone", () => {
  setTimeZone("Asia/Shanghai");

  expect(toLocalDateTime("2027-01-12", "08:00").toISOString()).toBe("2027-01-12T00:00:00.000Z");
});

// Santiago's daylight saving time begins by skipping midnight.
test.each(["Pacific/Auckland", "America/Santiago"])(
  "a day's start is its first instant in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const dateArbitrary = fc.nat(730).map((dayCount) => addDays("2026-01-01", dayCount));

    const property = fc.property(dateArbitrary, (date) => {
      const startMs = Date.parse(getDayStartInstant(date));
      expect(toCalendarDate(new Date(startMs))).toBe(date);
      expect(toCalendarDate(new Date(startMs - 1))).toBe(addDays(date, -1));
    });
    fc.assert(property, { seed: 20270112, examples: [["2026-09-06"], ["2026-09-27"]] });
  },
);
