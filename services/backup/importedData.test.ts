import { MAX_BODY_LENGTH } from "../../constants/limits";
import { createBackupText, dumpContent, restoreContent } from "../../tests/support/backup";
import { createTestAccount } from "../../tests/support/services";
import { buildCsv, importContent } from "../../tests/support/spreadsheet";

const TICKTICK_ROW = { "List Name": "Home", Title: "A", "Is Check list": "N" };
const TODOIST_ROW = { TYPE: "task", CONTENT: "A", PRIORITY: "", INDENT: "" };

test.each([
  ["a reminder 200 years early", [{ title: "A", reminderMinutes: 105_000_000 }]],
  ["a completion in year 1", [{ title: "A", completedAt: "0001-01-01 00:00:00" }]],
  ["a completion in year 9999", [{ title: "A", status: "done", completedAt: "9999-12-31" }]],
  ["a done task that was due in year 227", [{ title: "A", status: "done", due: "0227-01-12" }]],
  ["a repeat from year 9999", [{ title: "A", repeat: "every Monday", start: "9999-12-31" }]],
  [
    "a relative date in the longest body",
    [{ title: "A", body: "@today ".padEnd(MAX_BODY_LENGTH, "x") }],
  ],
  ["a TickTick task created in year 1", [{ ...TICKTICK_ROW, "Created Time": "0001-01-01" }]],
  [
    "a TickTick reminder 200 years early",
    [{ ...TICKTICK_ROW, "Due Date": "2027-01-18T00:30:00+0000", Reminder: "-P73000D" }],
  ],
  [
    "a Todoist comment from year 1",
    [TODOIST_ROW, { ...TODOIST_ROW, TYPE: "note", DATE: "0001-01-01" }],
  ],
])("a backup can be restored after an import of %s", async (_description, records) => {
  const { context } = await createTestAccount();
  await importContent(context, buildCsv(...records));
  const expectedContent = await dumpContent(context);

  await restoreContent(context, await createBackupText(context));

  expect(await dumpContent(context)).toEqual(expectedContent);
});
