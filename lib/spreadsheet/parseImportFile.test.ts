import sampleGroups from "../../tests/fixtures/import/expected.json";
import { buildCsv, parseContent, readSample } from "../../tests/support/spreadsheet";
import { setTimeZone } from "../../tests/support/timeZone";

const SAMPLES = sampleGroups
  .filter((group) => group.tasks)
  .flatMap(({ fileNames, ...expected }) => fileNames.map((fileName) => [fileName, expected]));

const sortTags = (task) => (task.tags ? { ...task, tags: [...task.tags].sort() } : task);
const parseRow = (values) => parseContent(buildCsv({ title: "A", ...values }));

describe.each(["Asia/Shanghai", "America/Los_Angeles"])("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(SAMPLES)("%s gives its expected result", (fileName, expected) => {
    const { tasks, skippedRowNumbers } = parseContent(readSample(fileName));

    expect({ tasks: tasks.map(sortTags), skippedRowNumbers }).toMatchObject({
      tasks: expected.tasks.map(sortTags),
      skippedRowNumbers: expected.skippedRowNumbers ?? [],
    });
  });

  test("serial number 46399 is 2027-01-12", () => {
    expect(parseRow({ dueDate: 46399 }).tasks[0].dueDate).toBe("2027-01-12");
  });
});

test("asks for the date order if no date shows it", () => {
  expect(parseContent(readSample("ambiguous-dates.xlsx"))).toEqual({
    dateQuestion: { text: "03/04/2027", dayFirst: "2027-04-03", monthFirst: "2027-03-04" },
  });
});

test("applies the chosen date order", () => {
  expect(parseContent(readSample("ambiguous-dates.xlsx"), "monthFirst").tasks).toMatchObject([
    { dueDate: "2027-03-04" },
    { dueDate: "2027-05-06" },
  ]);
});

test("takes the date order from another row", () => {
  expect(parseContent("title,due\nA,3/4/27\nB,3/25/27").tasks[0].dueDate).toBe("2027-03-04");
});

test("asks for the date order if the rows disagree", () => {
  expect(parseContent("title,due\nA,3/4/27\nB,3/25/27\nC,25/3/27")).toHaveProperty("dateQuestion");
});

test.each([
  [{ scheduleKind: "today", dueDate: "2026-12-01" }, { dueDate: "2026-12-01" }],
  [{ scheduleKind: "明天" }, { scheduleKind: "tomorrow", dueDate: "2027-01-13" }],
  [{ dueDate: "2027-02-01 00:00:00" }, { dueDate: "2027-02-01", dueTime: null }],
  [{ dueDate: "tomorrow 9am" }, { dueDate: "2027-01-13", dueTime: "09:00" }],
  [{ dueDate: "2027-02-01", time: "3:30 PM" }, { dueTime: "15:30" }],
  [
    { dueDate: "n/a", priority: "-", parent: "-" },
    { dueDate: null, priority: "medium", body: "" },
  ],
  [
    { repeat: "weekly", dueDate: "2027-01-14" },
    { startDate: "2027-01-14", repeatWeekday: 4, body: "" },
  ],
  [{ repeat: "每周三" }, { scheduleKind: "weekly", repeatWeekday: 3 }],
  [
    { repeat: "daily", status: "done" },
    { status: "open", body: "- Status: done" },
  ],
  [{ time: "08:00" }, { dueTime: null, body: "- Time: 08:00" }],
  [{ category: "Errands" }, { category: "work", tags: ["Errands"] }],
  [{ priority: "1.0" }, { priority: "high" }],
  [{ Done: "✓" }, { status: "done" }],
  [{ status: "In progress" }, { status: "open" }],
  [{ "Completed At": "2027-01-02" }, { status: "done" }],
  [{ tags: '#a #b；deep work, "x, y", a' }, { tags: ["a", "b", "deep work", "x, y"] }],
])("reads %j as %j", (values, expectedTask) => {
  expect(parseRow(values).tasks).toMatchObject([expectedTask]);
});

test.each([
  [{ title: " ", body: "text" }, "The title is empty"],
  [{ dueDate: "Feb 30" }, "“Feb 30” is not a date"],
  [{ dueDate: "0227-01-12" }, "“0227-01-12” is not a date"],
  [{ status: "1%" }, "“1%” is not a status, such as open or done"],
  [{ time: "25:00" }, "“25:00” is not a time"],
  [{ repeat: "daily", interval: "0" }, "“0” is not an interval from 1 to 99"],
  [{ start: "2027-02-02", due: "2027-02-01" }, "The start date is after the due date"],
])("skips %j with its cause", (values, expectedCause) => {
  expect(parseRow(values).skippedRows).toMatchObject([{ rowNumber: 2, cause: expectedCause }]);
});

test("names the columns that it leaves out", () => {
  expect(parseRow({ Owner: "Mei", Blank: "" }).notices).toEqual(["Columns left out: Owner"]);
});
