import { addTask, createTestAccount } from "../../tests/support/services";
import { completeTasks } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { startLinkedFocus } from "./startLinkedFocus";
import { runTimerCommand } from "./timer";

async function linkNewTask() {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Read");
  await runTimerCommand(context, { type: "link", taskId });
  return { context, taskId };
}

test("starts on the linked task", async () => {
  const { context, taskId } = await linkNewTask();
  expect(await startLinkedFocus(context)).toMatchObject({ status: "running", taskId });
});

test.each([
  ["completed", completeTasks],
  ["deleted", deleteTasks],
])("starts with no task if the linked task is %s", async (_state, closeTasks) => {
  const { context, taskId } = await linkNewTask();
  await closeTasks(context, [taskId]);
  expect(await startLinkedFocus(context)).toMatchObject({ status: "running", taskId: null });
});
