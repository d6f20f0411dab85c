import { MAX_WHOLE_PARSE_BYTES } from "../../constants/backup";
import {
  createBackupText,
  createSeededAccount,
  findFilesWithText,
  listAttachmentFiles,
  prepareContent,
} from "../../tests/support/backup";
import { createTestAccount, dumpAccount } from "../../tests/support/services";
import { listAccounts } from "../accounts/accountRows";
import { discardPreparedRestore, pickBackup } from "./prepareRestore";
import { listStagingNames } from "./stagingDatabase";

const NOT_RECOGNISED = { messageKey: "backup.errors.notRecognised" };
const LARGE_PADDING = " ".repeat(MAX_WHOLE_PARSE_BYTES);

const getRows = (backup, name) => backup.records.find((record) => record.name === name).rows;
const findTask = (backup, title) => getRows(backup, "tasks").find((task) => task.title === title);
const findRecord = (backup, type) => backup.records.find((record) => record.type === type);
const editRow = (name, columns) => (backup) => Object.assign(getRows(backup, name)[0], columns);
const editTask = (title, columns) => (backup) => Object.assign(findTask(backup, title), columns);

function addReverseDependency(backup) {
  const relations = getRows(backup, "relations");
  const row = relations.find(({ kind }) => kind === "dependency");
  relations.push({ ...row, id: "reverse", fromTaskId: row.toTaskId, toTaskId: row.fromTaskId });
}

function addParentCycle(backup) {
  findTask(backup, "Write report").parentId = findTask(backup, "整理数据 📊").id;
}

async function expectRefusal(context, content) {
  const stateBefore = [await dumpAccount(context), await listAttachmentFiles(context)];

  await expect(prepareContent(context, content)).rejects.toMatchObject(NOT_RECOGNISED);

  expect([await dumpAccount(context), await listAttachmentFiles(context)]).toEqual(stateBefore);
}

test.each([
  ["an empty file", () => ""],
  ["other JSON", () => '{"tasks":[]}'],
  ["JSON null", () => "null"],
  ["binary data", () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
  ["a truncated backup", (text) => text.slice(0, -100)],
  ["a large file that is not a backup", () => `text${LARGE_PADDING}`],
  ["a large backup without its last line", (text) => text.slice(0, -3) + LARGE_PADDING],
  ["a large backup with text after its end", (text) => `${text}${LARGE_PADDING}]}`],
  [
    "paths that leave the account's directory",
    (text) => text.replaceAll("attachments/", "attachments/../../"),
  ],
  ["absolute paths", (text) => text.replaceAll("attachments/", "/attachments/")],
])("refuses %s and changes nothing", async (_description, createContent) => {
  const { context } = await createSeededAccount();

  await expectRefusal(context, createContent(await createBackupText(context)));
});

test.each([
  [
    "an unknown table",
    (backup) => backup.records.push({ type: "table", name: "accounts", rows: [] }),
  ],
  ["a missing column", editRow("tasks", { priority: undefined })],
  ["an unknown priority", editRow("tasks", { priority: "urgent" })],
  ["a number as text", editRow("focusSessions", { durationSeconds: "long" })],
  ["a duplicate id", (backup) => getRows(backup, "tasks").push(findTask(backup, "Stretch"))],
  ["a broken reference", editRow("logEntries", { taskId: "missing" })],
  ["a missing parent", editRow("tasks", { parentId: "missing" })],
  ["a parent cycle", addParentCycle],
  ["a dependency cycle", addReverseDependency],
  ["an instant that is not one", editRow("logEntries", { at: "yesterday" })],
  [
    "an instant at the end of year 9999",
    editRow("chatMessages", { at: "9999-12-31T23:59:59.000Z" }),
  ],
  ["February 30", editRow("tasks", { dueDate: "2027-02-30" })],
  ["the time 24:00", editRow("tasks", { dueTime: "24:00" })],
  ["a start after the due date", editRow("tasks", { startDate: "2030-01-01" })],
  ["a repeating task with no start date", editTask("Stretch", { startDate: null })],
  ["a one-time task with an occurrence", editRow("tasks", { occurrenceDate: "2027-01-12" })],
  ["a reminder 4,000 years early", editRow("tasks", { reminderLeadMinutes: 2 ** 31 - 1 })],
  ["a blank title", editRow("tasks", { title: " " })],
  ["an over-long title", editRow("tasks", { title: "x".repeat(201) })],
  ["an over-long body", editRow("tasks", { body: "x".repeat(32_001) })],
  ["a draft that is not an object", editRow("drafts", { content: "null" })],
  ["a setting that is not JSON", editRow("accountSettings", { value: "{" })],
  ["an endpoint that is not a URL", editRow("assistantConfigs", { endpoint: "::" })],
  ["an attachment with no file", (backup) => backup.records.splice(-2)],
  ["a file with a missing chunk", (backup) => backup.records.pop()],
  ["a file with an extra chunk", (backup) => backup.records.push(findRecord(backup, "chunk"))],
  [
    "a file that no row refers to",
    (backup) => backup.records.push({ type: "file", path: "attachments/a", sizeBytes: 0 }),
  ],
  [
    "a chunk that is not base64",
    (backup) => Object.assign(findRecord(backup, "chunk"), { base64: "!!" }),
  ],
  [
    "a draft whose field has the wrong type",
    (backup) =>
      getRows(backup, "drafts").push({ id: "draft", taskId: null, content: '{"tags":"work"}' }),
  ],
])("refuses a backup with %s and changes nothing", async (_description, editBackup) => {
  const { context } = await createSeededAccount();
  const backup = JSON.parse(await createBackupText(context));

  editBackup(backup);

  await expectRefusal(context, JSON.stringify(backup));
});

test("a newer version asks for an app update, whatever its shape", async () => {
  const { context } = await createTestAccount();

  await expect(
    prepareContent(context, '{"format":"daylace-backup","version":999}'),
  ).rejects.toMatchObject({ messageKey: "backup.errors.tooNew" });
});

test("a storage failure is not blamed on the file", async () => {
  const { context, standIns } = await createSeededAccount();
  const backupText = await createBackupText(context);
  standIns.failures.setFailingNames(["sqlite.write"]);

  await expect(prepareContent(context, backupText)).rejects.toThrow("sqlite.write");
});

test("summarizes what the file holds", async () => {
  const { context } = await createSeededAccount();

  const { summary } = await prepareContent(context, await createBackupText(context));

  expect(summary).toMatchObject({
    username: "Mei",
    taskCount: 4,
    deletedTaskCount: 1,
    logEntryCount: 1,
    attachmentCount: 1,
    conversationCount: 1,
  });
});

test("checking a valid backup stores no row", async () => {
  const { context } = await createSeededAccount();
  const stateBefore = [await listAccounts(context), await dumpAccount(context)];

  await prepareContent(context, await createBackupText(context));

  expect([await listAccounts(context), await dumpAccount(context)]).toEqual(stateBefore);
});

test("a discarded restore leaves neither the picked file nor its attachments", async () => {
  const backupText = await createBackupText((await createSeededAccount()).context);
  const { context, rootDirectory } = await createTestAccount();
  await prepareContent(context, backupText);

  await discardPreparedRestore(context);

  expect(findFilesWithText(rootDirectory, "report")).toEqual([]);
});

test("a refused backup leaves no staging database", async () => {
  const { context } = await createSeededAccount();
  const backup = JSON.parse(await createBackupText(context));
  addParentCycle(backup);

  await expectRefusal(context, JSON.stringify(backup));

  expect(await listStagingNames(context)).toEqual([]);
});

test("a cancelled pick prepares nothing", async () => {
  expect(await pickBackup((await createTestAccount()).context)).toBeNull();
});
