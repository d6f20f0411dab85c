import { fromDayNumber, toDayNumber } from "../dates/calendarDate";
import { intersectRanges, listPeriods } from "./timeline";

test.each([
  ["day", ["2026-12-31", "2026-12-31", "2027-01-01", "2027-01-01"]],
  ["week", ["2026-12-28", "2027-01-03"]],
  ["month", ["2026-12-01", "2026-12-31", "2027-01-01", "2027-01-31"]],
  ["quarter", ["2026-10-01", "2026-12-31", "2027-01-01", "2027-03-31"]],
  ["year", ["2026-01-01", "2026-12-31", "2027-01-01", "2027-12-31"]],
])("whole %s periods cover a range across the new year", (zoom, expectedBounds) => {
  const range = { firstDay: toDayNumber("2026-12-31"), lastDay: toDayNumber("2027-01-01") };

  const bounds = listPeriods(range, zoom).flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]);

  expect(bounds.map(fromDayNumber)).toEqual(expectedBounds);
});

test("ranges that share one day intersect in that day", () => {
  expect(intersectRanges({ firstDay: 1, lastDay: 5 }, { firstDay: 5, lastDay: 9 })).toEqual({
    firstDay: 5,
    lastDay: 5,
  });
});

test("adjacent ranges do not intersect", () => {
  expect(intersectRanges({ firstDay: 1, lastDay: 4 }, { firstDay: 5, lastDay: 9 })).toBeNull();
});
