import { addTask, createTestAccount } from "../../tests/support/services";
import { completeTask } from "../tasks/completion";
import { getDayTasks } from "./getDayTasks";

test("lists open tasks by priority, then done ones", async () => {
  const { context } = await createTestAccount();
  await completeTask(context, await addTask(context, "Done", { priority: "high" }));
  await addTask(context, "Low", { priority: "low" });
  await addTask(context, "Medium", { scheduleKind: "daily" });
  await addTask(context, "High", { priority: "high" });
  await addTask(context, "Another day", { scheduleKind: "tomorrow" });

  const { tasks } = await getDayTasks(context, "2027-01-12");

  expect(tasks.map((task) => task.title)).toEqual(["High", "Medium", "Low", "Done"]);
});

test("counts the tasks beyond rowLimit", async () => {
  const { context } = await createTestAccount();
  for (const title of ["A", "B", "C"]) await addTask(context, title);

  const { tasks, taskCount } = await getDayTasks(context, "2027-01-12", 2);

  expect([tasks.length, taskCount]).toEqual([2, 3]);
});

test.each([
  ["2027-01-12", true],
  ["2027-01-13", false],
])("a daily task that was completed today has, on %s, isDone %s", async (date, isDone) => {
  const { context } = await createTestAccount();
  await completeTask(context, await addTask(context, "Stretch", { scheduleKind: "daily" }));

  expect((await getDayTasks(context, date)).tasks).toMatchObject([{ effectiveDate: date, isDone }]);
});

test.each([
  ["2027-01-12", "overdue"],
  ["2027-01-19", "normal"],
])("a missed weekly task has, on %s, dueState %s", async (date, dueState) => {
  const { context, standIns } = await createTestAccount();
  await addTask(context, "Gym", { scheduleKind: "weekly" });
  standIns.clock.setNow("2027-01-14T09:00");

  expect((await getDayTasks(context, date)).tasks).toMatchObject([{ dueState }]);
});
