import { addAccount, addTask, createTestAccount, dumpAccount } from "../../tests/support/services";
import { getTask, getTaskInput } from "./getTask";
import { deleteTasks } from "./recycleBin";
import { updateTask } from "./saveTask";

test.each([
  ["today", "2027-01-12"],
  ["tomorrow", "2027-01-13"],
  ["thisWeek", "2027-01-17"],
  [null, null],
])("resolves the schedule kind %s to the due date %s", async (scheduleKind, dueDate) => {
  const { context } = await createTestAccount();

  const taskId = await addTask(context, "A", { scheduleKind });

  expect(await getTask(context, taskId)).toMatchObject({ dueDate });
});

test("resolves thisWeek to today on a Sunday", async () => {
  const { context, standIns } = await createTestAccount();
  standIns.clock.setNow("2027-01-17T10:00");

  const taskId = await addTask(context, "A", { scheduleKind: "thisWeek" });

  expect(await getTask(context, taskId)).toMatchObject({ dueDate: "2027-01-17" });
});

test("keeps the due date when another field is edited on a later day", async () => {
  const { context, standIns } = await createTestAccount();
  const taskId = await addTask(context, "A", { scheduleKind: "tomorrow" });
  standIns.clock.setNow("2027-01-20T10:00");

  await updateTask(context, taskId, { priority: "high" });

  expect(await getTask(context, taskId)).toMatchObject({ dueDate: "2027-01-13" });
});

test.each([
  ["a blank title", { title: " \n" }, "title"],
  ["a title of 201 characters", { title: "字".repeat(201) }, "title"],
  ["a body of 32,001 characters", { body: "x".repeat(32_001) }, "body"],
  ["a date that does not exist", { dueDate: "2027-02-30" }, "dueDate"],
  ["a start after the due date", { startDate: "2027-01-13" }, "startDate"],
])("refuses %s and names the field", async (_description, fields, field) => {
  const { context } = await createTestAccount();

  await expect(addTask(context, "A", fields)).rejects.toMatchObject({ name: "AppError", field });
});

test("counts a title's length in characters, not UTF-16 units", async () => {
  const { context } = await createTestAccount();
  const title = "😀".repeat(200);

  const taskId = await addTask(context, title);

  expect(await getTask(context, taskId)).toMatchObject({ title });
});

test("drops a predecessor that was deleted after it was picked", async () => {
  const { context } = await createTestAccount();
  const predecessorId = await addTask(context, "A");
  await deleteTasks(context, [predecessorId]);

  await addTask(context, "B", { predecessorIds: [predecessorId] });

  expect((await dumpAccount(context)).relations).toEqual([]);
});

test("refuses a parent from the task's own subtree", async () => {
  const { context } = await createTestAccount();
  const rootId = await addTask(context, "Root");
  const childId = await addTask(context, "Child", { parentId: rootId });
  const grandchildId = await addTask(context, "Grandchild", { parentId: childId });

  await expect(updateTask(context, rootId, { parentId: grandchildId })).rejects.toMatchObject({
    messageKey: "tasks.errors.cycle",
  });
});

test("swaps a parent and its subtask in one edit", async () => {
  const { context } = await createTestAccount();
  const firstId = await addTask(context, "First");
  const secondId = await addTask(context, "Second", { parentId: firstId });

  await updateTask(context, firstId, { parentId: secondId, subtaskIds: [] });

  expect(await getTaskInput(context, secondId)).toMatchObject({
    parentId: null,
    subtaskIds: [firstId],
  });
});

test("refuses to update another account's task", async () => {
  const { context, deviceContext } = await createTestAccount();
  const taskId = await addTask(context, "A");
  const otherAccount = await addAccount(deviceContext, "Jun");

  await expect(updateTask(otherAccount.context, taskId, { title: "B" })).rejects.toMatchObject({
    messageKey: "tasks.errors.notFound",
  });
});
