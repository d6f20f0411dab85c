import fc from "fast-check";
import { setTimeZone } from "../../tests/support/timeZone";
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  fromDayNumber,
  getMonthEnd,
  getMonthStart,
  getNextWeekday,
  getWeekday,
  getWeekEnd,
  getWeekStart,
  isWeekend,
  listMonthWeeks,
} from "./calendarDate";

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 300 };
const dateArbitrary = fc.integer({ min: -20_000, max: 60_000 }).map(fromDayNumber);
const offsetArbitrary = fc.integer({ min: -500, max: 500 });

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-01-31", 1, "2028-02-29"],
  ["2027-01-31", 2, "2027-03-31"],
  ["2027-01-15", -1, "2026-12-15"],
])("addMonths(%s, %i) is %s", (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test("adding a day is not affected by a daylight saving change", () => {
  setTimeZone("Europe/Berlin");

  expect(addDays("2026-10-25", 1)).toBe("2026-10-26");
});

test("a Sunday belongs to the week that began on the Monday before", () => {
  expect([getWeekStart("2027-01-17"), getWeekEnd("2027-01-17")]).toEqual([
    "2027-01-11",
    "2027-01-17",
  ]);
});

test("the weekend is Saturday and Sunday", () => {
  const dates = ["2027-01-15", "2027-01-16", "2027-01-17", "2027-01-18"];

  expect(dates.filter(isWeekend)).toEqual(["2027-01-16", "2027-01-17"]);
});

test("February ends on the 29th in a leap year", () => {
  expect(getMonthEnd("2028-02-10")).toBe("2028-02-29");
});

test.each([
  ["2027-02-01", 4],
  ["2027-01-01", 5],
  ["2027-05-01", 6],
])("the grid of %s has %i weeks", (month, expectedWeekCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedWeekCount);
});

test("countDaysBetween inverts addDays", () => {
  const property = fc.property(dateArbitrary, offsetArbitrary, (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("countMonthsBetween inverts addMonths", () => {
  const property = fc.property(dateArbitrary, offsetArbitrary, (date, monthCount) => {
    expect(countMonthsBetween(date, addMonths(date, monthCount))).toBe(monthCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("getWeekday agrees with Date, also before 1970", () => {
  const property = fc.property(dateArbitrary, (date) => {
    expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("getNextWeekday returns the first matching day from the date on", () => {
  const property = fc.property(dateArbitrary, fc.nat(6), (date, weekday) => {
    const week = Array.from({ length: 7 }, (_, dayCount) => addDays(date, dayCount));
    expect(getNextWeekday(date, weekday)).toBe(week.find((day) => getWeekday(day) === weekday));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a month's grid runs from the Monday of its first week to the Sunday of its last", () => {
  const property = fc.property(dateArbitrary, (date) => {
    const dates = listMonthWeeks(date).flat();
    expect([dates[0], dates.at(-1)]).toEqual([
      getWeekStart(getMonthStart(date)),
      getWeekEnd(getMonthEnd(date)),
    ]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
