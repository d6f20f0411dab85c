import { addTask, createDependentTasks } from "../../tests/support/services";
import { completeTask } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { getCriticalPath } from "./getCriticalPath";

test("prefers the chain with more days to the one with more tasks", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await addTask(context, "C", { predecessorIds: [successorId] });
  const longId = await addTask(context, "Long", {
    startDate: "2027-01-13",
    dueDate: "2027-01-17",
    predecessorIds: [predecessorId],
  });

  expect(await getCriticalPath(context)).toMatchObject({
    taskIds: [predecessorId, longId],
    dayCount: 6,
    firstTitle: "A",
  });
});

test("an undated task links a chain and adds no day", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  await updateTask(context, successorId, { scheduleKind: null, dueDate: null });
  const lastId = await addTask(context, "C", { predecessorIds: [successorId] });

  expect(await getCriticalPath(context)).toMatchObject({
    taskIds: [predecessorId, successorId, lastId],
    dayCount: 2,
  });
});

describe.each(["predecessorId", "successorId"])(
  "a chain of two tasks is no path when %s",
  (idName) => {
    test.each([
      ["is done", completeTask],
      ["is deleted", (context, taskId) => deleteTasks(context, [taskId])],
      ["repeats", (context, taskId) => updateTask(context, taskId, { scheduleKind: "daily" })],
    ])("%s", async (_name, changeTask) => {
      const fixture = await createDependentTasks();
      await changeTask(fixture.context, fixture[idName]);

      expect(await getCriticalPath(fixture.context)).toBeNull();
    });
  },
);
