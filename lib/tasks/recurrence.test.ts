import fc from "fast-check";
import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  getMonthEnd,
  getWeekday,
  isWeekend,
} from "../dates/calendarDate";
import { REPEAT_KINDS } from "../../types/tasks";
import {
  getCurrentOccurrenceDate,
  getNextOccurrenceDate,
  listOccurrenceDates,
  toRepeatRule,
} from "./recurrence";
import { resolveSchedule } from "./schedule";

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 200 };
const RANGE_DAY_COUNT = 400;

const dateArbitrary = fc.nat(1500).map((dayCount) => addDays("2026-01-01", dayCount));
const scheduleArbitrary = fc
  .record({
    scheduleKind: fc.constantFrom(...REPEAT_KINDS),
    startDate: fc.oneof(dateArbitrary, dateArbitrary.map(getMonthEnd)),
    repeatWeekday: fc.nat(6),
    repeatInterval: fc.integer({ min: 1, max: 4 }),
  })
  .map((schedule) => resolveSchedule(schedule, schedule.startDate));

function createRule(scheduleKind, startDate, fields = {}) {
  return toRepeatRule({
    scheduleKind,
    startDate,
    repeatWeekday: null,
    repeatInterval: 1,
    ...fields,
  });
}

/** The reference implementation, which tests one day at a time. */
function isOccurrenceDate({ scheduleKind, startDate, repeatWeekday, repeatInterval }, date) {
  const dayCount = countDaysBetween(startDate, date);
  if (dayCount < 0) return false;
  if (scheduleKind === "daily") return dayCount % repeatInterval === 0;
  if (scheduleKind === "weekdays") return !isWeekend(date);
  if (scheduleKind === "weekly") {
    return getWeekday(date) === repeatWeekday && Math.floor(dayCount / 7) % repeatInterval === 0;
  }
  const monthStep = repeatInterval * (scheduleKind === "yearly" ? 12 : 1);
  const expectedDay = Math.min(Number(startDate.slice(8)), Number(getMonthEnd(date).slice(8)));
  return (
    countMonthsBetween(startDate, date) % monthStep === 0 && Number(date.slice(8)) === expectedDay
  );
}

test("a one-time schedule has no rule", () => {
  expect(createRule("date", "2027-01-12")).toBeNull();
});

test("monthly on the 31st uses the last day of a shorter month and returns to the 31st", () => {
  const dates = listOccurrenceDates(
    createRule("monthly", "2027-01-31"),
    "2027-01-01",
    "2027-05-31",
  );

  expect(dates).toEqual(["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30", "2027-05-31"]);
});

test("yearly on February 29 returns to that day in the next leap year", () => {
  const dates = listOccurrenceDates(createRule("yearly", "2028-02-29"), "2031-01-01", "2032-12-31");

  expect(dates).toEqual(["2031-02-28", "2032-02-29"]);
});

test("working days that start on a Saturday first occur on Monday", () => {
  expect(getNextOccurrenceDate(createRule("weekdays", "2027-01-16"), "2027-01-12")).toBe(
    "2027-01-18",
  );
});

test("listOccurrenceDates agrees with a test of each day", () => {
  const property = fc.property(scheduleArbitrary, dateArbitrary, (schedule, fromDate) => {
    const dates = Array.from({ length: RANGE_DAY_COUNT }, (_, index) => addDays(fromDate, index));
    const expectedDates = dates.filter((date) => isOccurrenceDate(schedule, date));
    expect(listOccurrenceDates(toRepeatRule(schedule), fromDate, dates.at(-1))).toEqual(
      expectedDates,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("getNextOccurrenceDate skips no occurrence", () => {
  const property = fc.property(
    scheduleArbitrary.map(toRepeatRule),
    dateArbitrary,
    (rule, fromDate) => {
      const nextDate = getNextOccurrenceDate(rule, fromDate);
      expect(listOccurrenceDates(rule, fromDate, nextDate)).toEqual([nextDate]);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

describe("the current occurrence", () => {
  const history = { today: "2027-01-14", repeatSetOn: "2027-01-05", closedDates: new Set() };

  test("of a daily rule is today's, however many were missed", () => {
    expect(getCurrentOccurrenceDate(createRule("daily", "2027-01-05"), history)).toBe("2027-01-14");
  });

  test("of a weekly rule is the latest missed one", () => {
    expect(getCurrentOccurrenceDate(createRule("weekly", "2027-01-05"), history)).toBe(
      "2027-01-12",
    );
  });

  test("is never from before the rule was set", () => {
    const rule = createRule("weekly", "2027-01-05");

    expect(getCurrentOccurrenceDate(rule, { ...history, repeatSetOn: "2027-01-13" })).toBe(
      "2027-01-19",
    );
  });

  test("follows the occurrences that were closed in advance", () => {
    const closedDates = new Set(["2027-01-14", "2027-01-15"]);

    expect(
      getCurrentOccurrenceDate(createRule("daily", "2027-01-05"), { ...history, closedDates }),
    ).toBe("2027-01-16");
  });
});
