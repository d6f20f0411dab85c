import {
  addAccount,
  addTask,
  createDependentTasks,
  createTestAccount,
  dumpAccount,
} from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { completeTask } from "../tasks/completion";
import { getTaskInput } from "../tasks/getTask";
import {
  classifyTasks,
  countBlockedTasks,
  listOpenSubtreeIds,
  listSectionTaskIds,
  tagTasks,
} from "./bulkEdit";
import { applyBulkDateChanges } from "./bulkReschedule";

const WRITES = [
  ["classifyTasks", (context, taskIds) => classifyTasks(context, taskIds, { priority: "high" })],
  ["tagTasks", (context, taskIds) => tagTasks(context, taskIds, "home")],
  [
    "applyBulkDateChanges",
    (context, taskIds) =>
      applyBulkDateChanges(
        context,
        taskIds.map((taskId) => ({ taskId, startDate: null, dueDate: "2027-02-01" })),
      ),
  ],
];

test("lists only the section's tasks that pass the filter", async () => {
  const { context } = await createTestAccount();
  const expectedId = await addTask(context, "A", { dueDate: "2027-01-01", category: "life" });
  await addTask(context, "B", { dueDate: "2027-01-01" });
  await addTask(context, "C", { category: "life" });

  expect(await listSectionTaskIds(context, "overdue", { category: "life" })).toEqual([expectedId]);
});

test("counts a task whose predecessor is not selected as blocked", async () => {
  const { context, successorId } = await createDependentTasks();

  expect(await countBlockedTasks(context, [successorId])).toBe(1);
});

test("does not count a task that is selected with its predecessor as blocked", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();

  expect(await countBlockedTasks(context, [predecessorId, successorId])).toBe(0);
});

test("finds open subtasks below a done one", async () => {
  const { context } = await createTestAccount();
  const rootId = await addTask(context, "Root");
  const childId = await addTask(context, "Child", { parentId: rootId });
  const grandchildId = await addTask(context, "Grandchild", { parentId: childId });
  await completeTask(context, childId);

  expect(await listOpenSubtreeIds(context, [rootId])).toEqual({
    openTaskIds: [rootId],
    openSubtaskIds: [grandchildId],
  });
});

test("adds a tag once, and keeps the other tags", async () => {
  const { context } = await createTestAccount();
  const taggedId = await addTask(context, "A", { tags: ["Home"] });
  const otherId = await addTask(context, "B", { tags: ["work"] });

  await tagTasks(context, [taggedId, otherId], "home");

  expect((await getTaskInput(context, taggedId)).tags).toEqual(["Home"]);
  expect((await getTaskInput(context, otherId)).tags).toEqual(["Home", "work"]);
});

test("normalizes the path of an added tag", async () => {
  const { context, successorId } = await createDependentTasks();

  await tagTasks(context, [successorId], " ＃work ／ reports");

  expect((await getTaskInput(context, successorId)).tags).toEqual(["work/reports"]);
});

test("refuses a tag that is too long", async () => {
  const { context, successorId } = await createDependentTasks();

  await expect(tagTasks(context, [successorId], "x".repeat(101))).rejects.toMatchObject({
    messageKey: "tasks.errors.tagTooLong",
  });
});

test.each(WRITES)("%s is one undo step", async (_name, write) => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const expectedRows = await dumpAccount(context);
  const { undoStepId } = await write(context, [predecessorId, successorId]);
  expect(await dumpAccount(context)).not.toEqual(expectedRows);

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test.each(WRITES)("%s cannot reach another account's tasks", async (_name, write) => {
  const { context, deviceContext, successorId } = await createDependentTasks();
  const expectedRows = await dumpAccount(context);

  await write((await addAccount(deviceContext, "Jun")).context, [successorId]);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});
