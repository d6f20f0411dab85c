import { hasDateConflict, shiftDates } from "./taskDates";

const THREE_DAYS = { startDate: "2027-01-11", dueDate: "2027-01-13" };
const DUE_ONLY = { startDate: null, dueDate: "2027-01-13" };

test.each([
  ["moving keeps the duration", THREE_DAYS, "move", 2, "2027-01-13", "2027-01-15"],
  ["moving adds no start date", DUE_ONLY, "move", -2, null, "2027-01-11"],
  ["the start stops at the due date", THREE_DAYS, "start", 9, "2027-01-13", "2027-01-13"],
  ["the end stops at the start date", THREE_DAYS, "end", -9, "2027-01-11", "2027-01-11"],
  ["extending a one-day task keeps its first day", DUE_ONLY, "end", 2, "2027-01-13", "2027-01-15"],
  ["shrinking a one-day task changes nothing", DUE_ONLY, "start", 2, null, "2027-01-13"],
])("%s", (_name, dates, mode, dayOffset, startDate, dueDate) => {
  expect(shiftDates(dates, mode, dayOffset)).toEqual({ startDate, dueDate });
});

test.each([
  ["starts on the predecessor's due date", true, DUE_ONLY, false],
  ["starts before the predecessor's due date", true, THREE_DAYS, true],
  ["overlaps a done predecessor", false, THREE_DAYS, false],
])("hasDateConflict for a successor that %s", (_name, isOpen, successorDates, expected) => {
  expect(hasDateConflict({ isOpen, predecessorDates: THREE_DAYS, successorDates })).toBe(expected);
});
