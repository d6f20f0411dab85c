import {
  addAccount,
  addTask,
  createDependentTasks,
  createTestAccount,
  listRowIds,
} from "../../tests/support/services";
import { setTimeZone } from "../../tests/support/timeZone";
import { createRowKey } from "../context";
import { completeTask } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { getGanttWindow } from "./getGanttWindow";

async function getWindowOfTasks(context, taskIds) {
  return getGanttWindow(context, await listRowIds(context, taskIds));
}

test("gives each bar the status of its task", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const overdueId = await addTask(context, "Overdue", { dueDate: "2027-01-11" });
  const doneId = await addTask(context, "Done", { dueDate: "2027-01-11" });
  await completeTask(context, doneId);

  const { bars } = await getWindowOfTasks(context, [predecessorId, successorId, overdueId, doneId]);

  expect(bars.map((bar) => bar.status)).toEqual(["open", "blocked", "overdue", "done"]);
});

test("a bar has the progress of its subtasks", async () => {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Pack");
  await completeTask(context, await addTask(context, "Socks", { parentId: taskId }));
  await addTask(context, "Shoes", { parentId: taskId });

  expect((await getWindowOfTasks(context, [taskId])).bars).toMatchObject([
    { stepCount: 2, doneStepCount: 1 },
  ]);
});

test("only milestone entries are on a bar, on their local date", async () => {
  setTimeZone("Asia/Shanghai");
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Launch");
  const entries = ["milestone", "note"].map((type) => ({
    ...createRowKey(context),
    taskId,
    type,
    text: type,
    at: "2027-01-10T20:00:00.000Z",
  }));
  await context.database.insertInto("logEntries").values(entries).execute();

  const { bars } = await getWindowOfTasks(context, [taskId]);

  expect(bars[0].milestones).toMatchObject([{ text: "milestone", date: "2027-01-11" }]);
});

test("includes a dependency whose other task is outside the window", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();

  expect((await getWindowOfTasks(context, [successorId])).dependencies).toMatchObject([
    { predecessorId, successorId, isOpen: true },
  ]);
});

test("leaves out a dependency on a deleted task", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await deleteTasks(context, [predecessorId]);

  expect((await getWindowOfTasks(context, [successorId])).dependencies).toEqual([]);
});

test("the rowId of another account's task has no bar", async () => {
  const { context, deviceContext } = await createTestAccount();
  const { context: otherContext } = await addAccount(deviceContext, "Q");
  const rowIds = await listRowIds(otherContext, [await addTask(otherContext, "Private")]);

  expect((await getGanttWindow(context, rowIds)).bars).toEqual([]);
});
