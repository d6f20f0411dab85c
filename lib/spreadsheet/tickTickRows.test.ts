import { buildCsv, parseContent } from "../../tests/support/spreadsheet";
import { setTimeZone } from "../../tests/support/timeZone";

/** By default the task is due on Monday 2027-01-18 at 08:30. */
function parseRow(record) {
  const defaults = {
    "List Name": "Home",
    Title: "A",
    "Is Check list": "N",
    "Due Date": "2027-01-18T00:30:00+0000",
    Timezone: "Asia/Shanghai",
  };
  return parseContent(buildCsv({ ...defaults, ...record }));
}

test.each([
  ["FREQ=DAILY;INTERVAL=2", { scheduleKind: "daily", repeatInterval: 2 }],
  ["RRULE:FREQ=DAILY;INTERVAL=1;TT_SKIP=HOLIDAY,WEEKEND", { scheduleKind: "weekdays" }],
  ["FREQ=WEEKLY;WKST=SU;BYDAY=MO,TU,WE,TH,FR", { scheduleKind: "weekdays" }],
  ["FREQ=MONTHLY;BYMONTHDAY=18", { scheduleKind: "monthly", startDate: "2027-01-18" }],
  ["FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=18", { scheduleKind: "yearly" }],
])("converts the rule %s", (Repeat, expectedSchedule) => {
  expect(parseRow({ Repeat }).tasks).toMatchObject([{ ...expectedSchedule, body: "" }]);
});

test.each([
  "FREQ=WEEKLY;BYDAY=MO,FR",
  "FREQ=MONTHLY;BYDAY=3MO",
  "LUNAR:FREQ=YEARLY",
  "FREQ=DAILY;INTERVAL=100",
])("keeps the rule %s as text, and the next date as the due date", (Repeat) => {
  expect(parseRow({ Repeat }).tasks).toMatchObject([
    { dueDate: "2027-01-18", body: `- Repeat rule: ${Repeat}` },
  ]);
});

test("keeps the end of a repeat as text", () => {
  expect(parseRow({ Repeat: "FREQ=DAILY;COUNT=3" }).tasks).toMatchObject([
    { scheduleKind: "daily", body: "- Repeat rule: FREQ=DAILY;COUNT=3" },
  ]);
});

test("does not repeat a completed task", () => {
  expect(parseRow({ Repeat: "FREQ=DAILY", Status: 2 }).tasks).toMatchObject([
    { scheduleKind: "date", status: "done" },
  ]);
});

test("imports an abandoned task as done, with a log entry", () => {
  expect(parseRow({ Status: -1 }).tasks).toMatchObject([
    { status: "done", logTexts: [expect.stringContaining("Won’t do")] },
  ]);
});

test("nests the list's tag below its folder's", () => {
  expect(parseRow({ "Folder Name": "Family" }).tasks[0].tags).toEqual(["Family/Home"]);
});

test("uses the device's time zone for a row that has none", () => {
  setTimeZone("America/Los_Angeles");

  expect(parseRow({ Timezone: "" }).tasks).toMatchObject([
    { dueDate: "2027-01-17", dueTime: "16:30" },
  ]);
});

test("keeps the day of an all-day task that was set in another, unnamed time zone", () => {
  setTimeZone("Europe/London");
  const record = { Timezone: "", "Is All Day": "true", "Due Date": "2027-01-29T16:00:00+0000" };

  expect(parseRow(record).tasks[0].dueDate).toBe("2027-01-30");
});

test("skips a row with an unknown time zone", () => {
  expect(parseRow({ Timezone: "Mars/Olympus" }).skippedRows).toMatchObject([
    { cause: "“Mars/Olympus” is not a time zone" },
  ]);
});

test.each([
  ["TRIGGER:-P0DT1H30M0S", 90],
  ["PT0S", 0],
  ["", null],
])("reads the reminder %j as a lead of %j minutes", (Reminder, expectedMinutes) => {
  expect(parseRow({ Reminder }).tasks[0].reminderLeadMinutes).toBe(expectedMinutes);
});
