import { buildCsv, parseContent } from "../../tests/support/spreadsheet";

function parseRows(...records) {
  const defaults = { TYPE: "task", CONTENT: "A", PRIORITY: "", INDENT: "" };
  return parseContent(buildCsv(...records.map((record) => ({ ...defaults, ...record }))));
}

test.each([
  [
    { DATE: "every 2 weeks at 9am" },
    { scheduleKind: "weekly", repeatInterval: 2, dueTime: "09:00" },
  ],
  [{ DATE: "每周三" }, { scheduleKind: "weekly", repeatWeekday: 3 }],
  [{ DATE: "every Mar 5" }, { scheduleKind: "yearly", startDate: "2027-03-05" }],
  [
    { DATE: "every 3 days starting 2026-12-30" },
    { scheduleKind: "daily", repeatInterval: 3, startDate: "2026-12-30" },
  ],
  [{ DATE: "5 Jan 14:00" }, { dueDate: "2027-01-05", dueTime: "14:00" }],
  [
    { DATE: "every! 3 days" },
    { scheduleKind: "daily", repeatInterval: 3, body: "- Date: every! 3 days" },
  ],
  [{ DATE: "every mon, fri" }, { scheduleKind: null, body: "- Date: every mon, fri" }],
  [{ DATE: "jeden Montag" }, { scheduleKind: null, body: "- Date: jeden Montag" }],
  [{ DEADLINE: "2027-02-01" }, { dueDate: "2027-02-01", body: "" }],
  [
    { DATE: "today", DEADLINE: "2027-02-01" },
    { dueDate: "2027-01-12", body: "- Deadline: 2027-02-01" },
  ],
  [{ CONTENT: "@work Mail mei@example.com" }, { title: "Mail mei@example.com", tags: ["work"] }],
  [{ PRIORITY: "４" }, { priority: "medium" }],
])("reads %j as %j", (record, expectedTask) => {
  expect(parseRows(record).tasks).toMatchObject([expectedTask]);
});

test("tags the tasks below a section with its name", () => {
  expect(parseRows({}, { TYPE: "section", CONTENT: "Next week" }, {}).tasks).toMatchObject([
    { tags: [] },
    { tags: ["Next week"] },
  ]);
});

test("nests tasks by their indent", () => {
  const records = [1, 2, 3, 2].map((INDENT, index) => ({ CONTENT: `T${index}`, INDENT }));

  expect(parseRows(...records).tasks.map((task) => task.parentTitle)).toEqual([
    null,
    "T0",
    "T1",
    "T0",
  ]);
});

test("keeps a comment's attachment as a web link in the body", () => {
  const CONTENT =
    'See this [[file {"file_name":"map.pdf","file_url":"https://example.com/map.pdf"}]]';

  expect(parseRows({}, { TYPE: "note", CONTENT }).tasks[0]).toMatchObject({
    body: "- Attachment: [map.pdf](<https://example.com/map.pdf>)",
    logTexts: ["See this"],
  });
});

test("skips the comment of a skipped task", () => {
  expect(parseRows({}, { PRIORITY: "9" }, { TYPE: "note" }).skippedRowNumbers).toEqual([3, 4]);
});

test("splits a long comment between characters", () => {
  const text = "x".repeat(3999);

  expect(parseRows({}, { TYPE: "note", CONTENT: `${text}😀` }).tasks[0].logTexts).toEqual([
    text,
    "😀",
  ]);
});

test("cuts a long title and keeps the whole of it in the body", () => {
  const CONTENT = "x".repeat(250);

  expect(parseRows({ CONTENT }).tasks[0]).toMatchObject({
    title: "x".repeat(200),
    body: `- Full title: ${CONTENT}`,
  });
});

test("names what it keeps as text", () => {
  expect(parseRows({ DURATION: 30, DURATION_UNIT: "minute", RESPONSIBLE: "Mei" }).notices).toEqual([
    "Kept as text in the task’s notes: Duration, Assignee",
  ]);
});
