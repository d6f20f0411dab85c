import { addTask, createDependentTasks, dumpAccount } from "../../tests/support/services";
import { completeTask } from "../tasks/completion";
import { deleteTasks, emptyRecycleBin } from "../tasks/recycleBin";
import { createTask, updateTask } from "../tasks/saveTask";
import { runUndoableAction, undoAction } from "./undo";

const EXPIRED_ERROR = { messageKey: "common.errors.undoExpired" };

test.each([
  ["a completion", (context, taskId) => completeTask(context, taskId)],
  ["a deletion", (context, taskId) => deleteTasks(context, [taskId])],
  [
    "an edit",
    (context, taskId) => updateTask(context, taskId, { title: "C", successorIds: [], tags: ["x"] }),
  ],
  [
    "a creation",
    (context, taskId) => createTask(context, { title: "C", subtaskIds: [taskId], tags: ["x"] }),
  ],
  [
    "several services in one action",
    (context, taskId) =>
      runUndoableAction(context, async (context) => {
        await updateTask(context, taskId, { scheduleKind: "daily" });
        await completeTask(context, taskId);
      }),
  ],
])("undoing %s restores every row", async (_description, runAction) => {
  const { context, predecessorId } = await createDependentTasks();
  const rowsBefore = await dumpAccount(context);
  const { undoStepId } = await runAction(context, predecessorId);

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(rowsBefore);
});

test("refuses to undo a step that a later one follows", async () => {
  const { context, predecessorId } = await createDependentTasks();
  const { undoStepId } = await completeTask(context, predecessorId);
  await addTask(context, "C");

  await expect(undoAction(context, undoStepId)).rejects.toMatchObject(EXPIRED_ERROR);
});

test("refuses to undo a deletion after the task was purged", async () => {
  const { context, predecessorId } = await createDependentTasks();
  const { undoStepId } = await deleteTasks(context, [predecessorId]);
  await emptyRecycleBin(context);

  await expect(undoAction(context, undoStepId)).rejects.toMatchObject(EXPIRED_ERROR);
});

test("keeps a step undoable after a later action fails", async () => {
  const { context, predecessorId } = await createDependentTasks();
  const rowsBefore = await dumpAccount(context);
  const { undoStepId } = await completeTask(context, predecessorId);
  await expect(addTask(context, "")).rejects.toThrow();

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(rowsBefore);
});
