import { truncateSync } from "node:fs";
import { MAX_IMPORT_BYTES } from "../../constants/spreadsheet";
import {
  addAccount,
  addTask,
  createTestAccount,
  dumpAccount,
  getTitlesBySection,
} from "../../tests/support/services";
import { importContent, readSample } from "../../tests/support/spreadsheet";
import { undoAction } from "../database/undo";
import { getTodayProgress } from "../tasks/getTodayProgress";
import { deleteTasks } from "../tasks/recycleBin";
import { listExportTasks } from "./listExportTasks";
import { readPickedFile } from "./previewImport";

const PLAN_CSV = "title,dueDate\nplan,2027-01-12\nPlan,2027-01-13";

async function createPickedFile(content) {
  const account = await createTestAccount();
  const uri = `${account.rootDirectory}/picked`;
  await account.context.adapters.fileSystem.writeFile(uri, content);
  return { ...account, uri };
}

test("lists imported tasks in the order of their rows", async () => {
  const { context } = await createTestAccount();

  await importContent(context, "title\nC\nA\nD\nB");

  expect(await getTitlesBySection(context)).toEqual({ noDate: ["C", "A", "D", "B"] });
});

test("one undo removes the imported tasks, tags and log entries", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Existing");
  const expectedRows = await dumpAccount(context);
  const { undoStepId } = await importContent(context, readSample("todoist.csv"));

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("a write that fails after the first rows leaves no task", async () => {
  const { context, standIns } = await createTestAccount();
  const onProgress = () => standIns.failures.setFailingNames(["sqlite.write"]);

  await expect(importContent(context, readSample("clean.xlsx"), { onProgress })).rejects.toThrow(
    "sqlite.write",
  );

  expect(await listExportTasks(context)).toEqual([]);
});

test("leaves out only the row with an existing task's title and due date", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Plan");

  expect(await importContent(context, PLAN_CSV)).toMatchObject({
    createdCount: 1,
    duplicateCount: 1,
  });
});

test("imports duplicates on request", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Plan");

  expect(await importContent(context, PLAN_CSV, { shouldSkipDuplicates: false })).toMatchObject({
    createdCount: 2,
  });
});

test("a task in the recycle bin is not a duplicate", async () => {
  const { context } = await createTestAccount();
  await deleteTasks(context, [await addTask(context, "Plan")]);

  expect(await importContent(context, PLAN_CSV)).toMatchObject({ createdCount: 2 });
});

test("another account's task is not a duplicate", async () => {
  const { context, deviceContext } = await createTestAccount();
  await addTask((await addAccount(deviceContext, "Other")).context, "Plan");

  expect(await importContent(context, PLAN_CSV)).toMatchObject({ createdCount: 2 });
});

test("links a new row to the existing task that its parent row duplicates", async () => {
  const { context } = await createTestAccount();
  const parentId = await addTask(context, "Plan");

  await importContent(context, "title,due,parent\nPlan,2027-01-12,\nStep,,Plan");

  expect(await listExportTasks(context)).toContainEqual(
    expect.objectContaining({ title: "Step", parentId }),
  );
});

test("derives relations from the body, with one relation for a tag that is also listed", async () => {
  const { context } = await createTestAccount();

  await importContent(context, "title,body,tags\nA,[[B]] #home @tomorrow,home\nB,,");

  const { relations } = await dumpAccount(context);
  expect(relations.map((relation) => relation.kind).sort()).toEqual([
    "dateMention",
    "reference",
    "tag",
  ]);
});

test("an old completed task does not count toward today's progress", async () => {
  const { context } = await createTestAccount();

  await importContent(context, "title,due,status\nA,2026-05-01,done");

  expect(await getTodayProgress(context)).toMatchObject({ doneCount: 0 });
});

test.each(["clean.xlsx", "gbk.csv"])("deletes the picked copy of %s", async (fileName) => {
  const { context, uri } = await createPickedFile(readSample(fileName));

  await Promise.allSettled([readPickedFile(context, uri)]);

  expect(await context.adapters.fileSystem.getFileSize(uri)).toBeNull();
});

test("refuses a file over 20 MB without reading it", async () => {
  const { context, standIns, uri } = await createPickedFile("title\nA");
  truncateSync(uri, MAX_IMPORT_BYTES + 1);
  standIns.failures.setFailingNames(["fileSystem.readBytes"]);

  await expect(readPickedFile(context, uri)).rejects.toMatchObject({
    messageKey: "spreadsheet.errors.tooLarge",
  });
});
