import fc from "fast-check";
import { readFileSync } from "node:fs";
import { read, utils } from "xlsx";
import { MAX_BODY_LENGTH } from "../../constants/limits";
import { MAX_IMPORT_BYTES } from "../../constants/spreadsheet";
import { seedGeneratedTasks } from "../../dev/demo/seedGeneratedTasks";
import { addAccount, addTask, createTestAccount } from "../../tests/support/services";
import { importContent, parseContent, parseTitles } from "../../tests/support/spreadsheet";
import { setTimeZone } from "../../tests/support/timeZone";
import { CATEGORIES, PRIORITIES, SCHEDULE_KINDS } from "../../types/tasks";
import { deleteTasks } from "../tasks/recycleBin";
import { exportSpreadsheet, writeExampleFile } from "./exportSpreadsheet";
import { listExportTasks } from "./listExportTasks";

async function exportFirstFile(context) {
  return readFileSync((await exportSpreadsheet(context)).files[0].uri);
}

async function exportTaskSheet(title) {
  const { context } = await createTestAccount();
  await addTask(context, title);
  return read(await exportFirstFile(context), { cellNF: true, cellStyles: true }).Sheets.Tasks;
}

/** Exports the account, imports every file into a new one, and returns that account's context. */
async function copyThroughFiles(sourceContext) {
  const { context } = await createTestAccount();
  for (const { uri } of (await exportSpreadsheet(sourceContext)).files) {
    await importContent(context, readFileSync(uri));
  }
  return context;
}

/** Lists the exported fields, with the result of `getKey` in place of each id. */
async function describeTasks(context, getKey = (_task, index) => index) {
  const tasks = await listExportTasks(context);
  const keyById = new Map(tasks.map((task, index) => [task.id, getKey(task, index)]));
  return tasks.map((task) => ({
    ...task,
    id: keyById.get(task.id),
    parentId: keyById.get(task.parentId),
    predecessorIds: task.predecessorIds.map((id) => keyById.get(id)),
    linkedIds: task.linkedIds.map((id) => keyById.get(id)),
    completedAt: task.completedAt?.slice(0, "YYYY-MM-DDTHH:mm".length),
  }));
}

test("writes the eight main columns first", async () => {
  const [header] = utils.sheet_to_json(await exportTaskSheet("A"), { header: 1 });

  expect(header.slice(0, 8).join()).toBe(
    "title,body,scheduleKind,dueDate,priority,category,status,tags",
  );
});

test("writes a title that looks like a formula as text", async () => {
  const { t, v, f } = (await exportTaskSheet("=1+1")).A2;

  expect({ t, v, f }).toEqual({ t: "s", v: "=1+1", f: undefined });
});

test.each(["Asia/Shanghai", "America/Los_Angeles"])(
  "writes a date cell in %s",
  async (timeZone) => {
    setTimeZone(timeZone);

    expect((await exportTaskSheet("A")).D2).toMatchObject({ t: "n", v: 46399, z: "yyyy-mm-dd" });
  },
);

test("makes the date column wide enough for a date", async () => {
  expect((await exportTaskSheet("A"))["!cols"][3].width).toBeGreaterThan("2027-01-12".length);
});

test("a file with more text than the size limit of an import stays below that limit", async () => {
  const { context } = await createTestAccount();
  const body = "汉".repeat(MAX_BODY_LENGTH);
  const taskCount = Math.ceil(MAX_IMPORT_BYTES / Buffer.byteLength(body)) + 1;
  for (let index = 0; index < taskCount; index++) {
    await addTask(context, "Long", { body: `${index}${body}`.slice(0, MAX_BODY_LENGTH) });
  }

  expect((await exportFirstFile(context)).length).toBeLessThan(MAX_IMPORT_BYTES);
});

test("exports neither deleted tasks nor those of another account", async () => {
  const { context, deviceContext } = await createTestAccount();
  await addTask(context, "Mine");
  await deleteTasks(context, [await addTask(context, "Deleted")]);
  await addTask((await addAccount(deviceContext, "Other")).context, "Theirs");

  expect(parseTitles(await exportFirstFile(context))).toEqual(["Mine"]);
});

test("the example file imports with nothing left out", async () => {
  const { context } = await createTestAccount();

  const { uri } = await writeExampleFile(context);

  expect(parseContent(readFileSync(uri))).toMatchObject({
    rowCount: 5,
    skippedRows: [],
    notices: [],
  });
});

test("links to one of several equal titles survive a round trip", async () => {
  const { context } = await createTestAccount();
  const [firstId, secondId] = [await addTask(context, "Plan"), await addTask(context, "Plan")];
  const links = [secondId, firstId].map((taskId) => ({ title: "Plan", taskId }));
  await addTask(context, "Plan", {
    parentId: secondId,
    predecessorIds: [firstId, secondId],
    body: "[[Plan]] [[Plan]]",
    links,
  });

  expect(await describeTasks(await copyThroughFiles(context))).toEqual(
    await describeTasks(context),
  );
});

test("arbitrary field values survive a round trip", async () => {
  setTimeZone("Pacific/Auckland");
  const fragment = fc.constantFrom(
    ...'a 周 😀 , ; " 、 # = 1 - _x0041_ _x005f &amp; <b> \\ title n/a'.split(" "),
    " ",
    "\n",
    "\t",
  );
  const text = fc.string({ unit: fragment, maxLength: 6 });
  const name = text.filter((value) => /[^\s#/]/.test(value));
  const taskFields = fc.record({
    title: name,
    body: fc.oneof(fc.constant(""), name),
    tags: fc.array(name, { maxLength: 3 }),
    scheduleKind: fc.constantFrom(null, ...SCHEDULE_KINDS),
    startDate: fc.constantFrom(null, "1900-01-01", "2026-10-31"),
    dueDate: fc.constantFrom(null, "2026-11-01", "2028-02-29"),
    dueTime: fc.constantFrom(null, "00:00", "08:07", "23:59"),
    repeatWeekday: fc.nat(6),
    repeatInterval: fc.integer({ min: 1, max: 99 }),
    reminderLeadMinutes: fc.constantFrom(null, 0, 1, 1440),
    priority: fc.constantFrom(...PRIORITIES),
    category: fc.constantFrom(...CATEGORIES),
  });
  const { context } = await createTestAccount();
  for (const { title, ...fields } of fc.sample(taskFields, { seed: 1, numRuns: 300 })) {
    await addTask(context, title, fields);
  }

  expect(await describeTasks(await copyThroughFiles(context))).toEqual(
    await describeTasks(context),
  );
});

test("a generated account of 6,000 tasks survives a round trip through several files", async () => {
  const { context } = await createTestAccount();
  await seedGeneratedTasks(context, 6000, 2);
  const listSortedTasks = async (context) =>
    (await describeTasks(context, (task) => task.title)).map((task) => JSON.stringify(task)).sort();

  expect(await listSortedTasks(await copyThroughFiles(context))).toEqual(
    await listSortedTasks(context),
  );
});
