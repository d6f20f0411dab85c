import { addTask, createTestAccount } from "../../tests/support/services";
import { completeTask } from "../tasks/completion";
import { getTaskInput } from "../tasks/getTask";
import { applyBulkDateChanges, computeBulkDateChanges } from "./bulkReschedule";

async function rescheduleNewTask(fields, dueDate) {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "A", fields);
  await applyBulkDateChanges(context, await computeBulkDateChanges(context, [taskId], dueDate));
  return getTaskInput(context, taskId);
}

test("keeps a task's length and time", async () => {
  const fields = { startDate: "2027-01-03", dueDate: "2027-01-05", dueTime: "15:00" };

  expect(await rescheduleNewTask(fields, "2027-01-20")).toMatchObject({
    startDate: "2027-01-18",
    dueDate: "2027-01-20",
    dueTime: "15:00",
  });
});

test("never leaves the start date after the due date", async () => {
  const fields = { scheduleKind: null, startDate: "2027-03-01" };

  expect(await rescheduleNewTask(fields, "2027-01-20")).toMatchObject({
    scheduleKind: "date",
    startDate: "2027-01-20",
  });
});

test("removes the time with the date", async () => {
  expect(await rescheduleNewTask({ dueTime: "15:00" }, null)).toMatchObject({
    scheduleKind: null,
    dueDate: null,
    dueTime: null,
  });
});

test("has no change for a repeating or done task", async () => {
  const { context } = await createTestAccount();
  const repeatingId = await addTask(context, "A", { scheduleKind: "weekly" });
  const doneId = await addTask(context, "B");
  await completeTask(context, doneId);

  expect(await computeBulkDateChanges(context, [repeatingId, doneId], "2027-01-20")).toEqual([]);
});
