import { addAccount, addTask, createTestAccount } from "../../tests/support/services";
import { completeTask, skipOccurrence } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { getMonthCounts } from "./getMonthCounts";

async function getJanuaryCounts(context) {
  return (await getMonthCounts(context, "2027-01-01")).countsByDate;
}

test("counts open and done tasks on their due date", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Open", { startDate: "2027-01-10" });
  await completeTask(context, await addTask(context, "Done"));

  expect(await getJanuaryCounts(context)).toEqual({ "2027-01-12": { taskCount: 2, openCount: 1 } });
});

test("leaves out undated tasks, deleted tasks and other accounts", async () => {
  const { context, deviceContext } = await createTestAccount();
  const otherAccount = await addAccount(deviceContext, "Q");
  await addTask(context, "Undated", { scheduleKind: null });
  for (const scheduleKind of ["today", "daily"]) {
    await deleteTasks(context, [await addTask(context, "Deleted", { scheduleKind })]);
    await addTask(otherAccount.context, "Private", { scheduleKind });
  }

  expect(await getJanuaryCounts(context)).toEqual({});
});

test("a grid day of the previous month has a count, outside the month's total", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "December", { dueDate: "2026-12-28" });

  expect(await getMonthCounts(context, "2027-01-01")).toEqual({
    countsByDate: { "2026-12-28": { taskCount: 1, openCount: 1 } },
    taskCount: 0,
  });
});

test("counts each future occurrence that is not skipped", async () => {
  const { context } = await createTestAccount();
  await skipOccurrence(
    context,
    await addTask(context, "Gym", { scheduleKind: "weekly" }),
    "2027-01-19",
  );

  expect(Object.keys(await getJanuaryCounts(context))).toEqual(["2027-01-12", "2027-01-26"]);
});

test("counts an occurrence that was completed in advance once", async () => {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Stretch", { scheduleKind: "daily" });
  await completeTask(context, taskId, { occurrenceDate: "2027-01-20" });

  expect((await getJanuaryCounts(context))["2027-01-20"]).toEqual({ taskCount: 1, openCount: 0 });
});

test.each([
  ["daily", 0],
  ["weekly", 1],
])("a missed %s occurrence has openCount %i", async (scheduleKind, openCount) => {
  const { context, standIns } = await createTestAccount();
  await addTask(context, "Repeating", { scheduleKind });
  standIns.clock.setNow("2027-01-14T09:00");

  expect((await getJanuaryCounts(context))["2027-01-12"]).toEqual({ taskCount: 1, openCount });
});
