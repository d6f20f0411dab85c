import {
  addAccount,
  addTask,
  createDependentTasks,
  dumpAccount,
} from "../../tests/support/services";
import { runUndoableAction, undoAction } from "../database/undo";
import { completeTask } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { getTaskRow } from "../tasks/taskRows";
import { applyTaskMoves, previewReschedule } from "./reschedule";

// `createDependentTasks` makes "A" and its successor "B" due on 2027-01-12.

function createChange(taskId, dueDate) {
  return { taskId, startDate: null, dueDate };
}

async function previewMoves(context, ...changes) {
  return (await previewReschedule(context, changes)).moves;
}

test("a delay moves each task of a chain by the least that it needs", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await addTask(context, "C", {
    startDate: "2027-01-14",
    dueDate: "2027-01-16",
    predecessorIds: [successorId],
  });

  expect(await previewMoves(context, createChange(predecessorId, "2027-01-15"))).toMatchObject([
    { title: "B", startDate: null, dueDate: "2027-01-15", previousDueDate: "2027-01-12" },
    { title: "C", startDate: "2027-01-15", dueDate: "2027-01-17", previousDueDate: "2027-01-16" },
  ]);
});

test("a successor that starts on the new due date stays", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await updateTask(context, successorId, { startDate: "2027-01-15", dueDate: "2027-01-20" });

  expect(await previewMoves(context, createChange(predecessorId, "2027-01-15"))).toEqual([]);
});

test("an existing conflict moves nothing when the due date is not later", async () => {
  const { context, predecessorId } = await createDependentTasks();
  await updateTask(context, predecessorId, { dueDate: "2027-01-20" });

  expect(await previewMoves(context, createChange(predecessorId, "2027-01-20"))).toEqual([]);
});

test("a first due date counts as a delay", async () => {
  const { context, predecessorId } = await createDependentTasks();
  await updateTask(context, predecessorId, { scheduleKind: null, dueDate: null });

  expect(await previewMoves(context, createChange(predecessorId, "2027-01-15"))).toMatchObject([
    { title: "B" },
  ]);
});

test("removing the due date moves nothing", async () => {
  const { context, predecessorId } = await createDependentTasks();

  expect(await previewMoves(context, createChange(predecessorId, null))).toEqual([]);
});

test("a bulk change that delays both tasks needs no move", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const changes = [predecessorId, successorId].map((taskId) => createChange(taskId, "2027-01-15"));

  expect(await previewMoves(context, ...changes)).toEqual([]);
});

test("a deleted successor neither moves nor passes the delay on", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await addTask(context, "C", { predecessorIds: [successorId] });
  await deleteTasks(context, [successorId]);

  expect(await previewMoves(context, createChange(predecessorId, "2027-01-15"))).toEqual([]);
});

test("successors that the same edit sets replace the stored ones", async () => {
  const { context, predecessorId } = await createDependentTasks();
  const successorIds = [await addTask(context, "C")];
  const change = { ...createChange(predecessorId, "2027-01-15"), successorIds };

  expect(await previewMoves(context, change)).toMatchObject([{ title: "C" }]);
});

test("a caller's write and its moves are one undo step", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const expectedRows = await dumpAccount(context);
  const moves = await previewMoves(context, createChange(predecessorId, "2027-01-15"));
  const { undoStepId } = await runUndoableAction(context, async (context) => {
    await updateTask(context, predecessorId, { dueDate: "2027-01-15" });
    await applyTaskMoves(context, moves);
  });
  expect(await getTaskRow(context, successorId)).toMatchObject({ dueDate: "2027-01-15" });

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("a task that was completed after the preview is not moved", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const moves = await previewMoves(context, createChange(predecessorId, "2027-01-15"));
  await completeTask(context, successorId);

  await applyTaskMoves(context, moves);

  expect(await getTaskRow(context, successorId)).toMatchObject({ dueDate: "2027-01-12" });
});

test("a start date after the due date is refused", async () => {
  const { context, predecessorId } = await createDependentTasks();
  const move = { taskId: predecessorId, startDate: "2027-01-16", dueDate: "2027-01-15" };

  await expect(applyTaskMoves(context, [move])).rejects.toMatchObject({
    messageKey: "tasks.errors.startAfterDue",
  });
});

test("another account cannot move a task", async () => {
  const { context, deviceContext, predecessorId } = await createDependentTasks();
  const otherAccount = await addAccount(deviceContext, "Q");

  await applyTaskMoves(otherAccount.context, [createChange(predecessorId, "2027-01-15")]);

  expect(await getTaskRow(context, predecessorId)).toMatchObject({ dueDate: "2027-01-12" });
});
