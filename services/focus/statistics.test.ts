import { addDays } from "../../lib/dates/calendarDate";
import { addAccount, addTask, createTestAccount } from "../../tests/support/services";
import { deleteTasks } from "../tasks/recycleBin";
import { getFocusHistory } from "./history";
import { getFocusStatistics } from "./statistics";
import { runTimerCommand } from "./timer";

/** Runs a focus from `localTime`, which is stopped early if `minuteCount` is under 25. */
async function runFocus(
  { context, standIns },
  localTime,
  { minuteCount = 25, taskId = null } = {},
) {
  standIns.clock.setNow(localTime);
  await runTimerCommand(context, { type: "start", taskId });
  standIns.clock.advanceMinutes(minuteCount);
  await runTimerCommand(context, { type: "stop", phase: "focus" });
}

test("does not count a focus that was stopped early", async () => {
  const account = await createTestAccount();
  await runFocus(account, "2027-01-12T09:00", { minuteCount: 24 });
  expect(await getFocusStatistics(account.context)).toMatchObject({
    todaySeconds: 0,
    streakDayCount: 0,
  });
});

test("starts the week's total on Monday", async () => {
  const account = await createTestAccount();
  for (const day of [10, 11, 12]) await runFocus(account, `2027-01-${day}T09:00`);
  expect((await getFocusStatistics(account.context)).weekSeconds).toBe(3000);
});

test.each([
  ["2027-01-12T23:00", 1],
  ["2027-01-13T00:00", 0],
])("after a focus on January 11, the streak at %s is %i", async (localTime, expectedCount) => {
  const account = await createTestAccount();
  await runFocus(account, "2027-01-11T09:00");
  account.standIns.clock.setNow(localTime);
  expect((await getFocusStatistics(account.context)).streakDayCount).toBe(expectedCount);
});

test("counts a streak that is longer than the chart", async () => {
  const account = await createTestAccount();
  for (let index = 0; index < 65; index++)
    await runFocus(account, `${addDays("2027-01-12", index)}T09:00`);
  expect((await getFocusStatistics(account.context)).streakDayCount).toBe(65);
});

test("does not count another account's focus", async () => {
  const account = await createTestAccount();
  await runFocus(account, "2027-01-12T09:00");
  const other = await addAccount(account.deviceContext, "Jun");
  expect((await getFocusStatistics(other.context)).todaySeconds).toBe(0);
});

test("groups the history by day and task", async () => {
  const account = await createTestAccount();
  const taskId = await addTask(account.context, "Read");
  await runFocus(account, "2027-01-12T09:00", { taskId });
  await runFocus(account, "2027-01-13T09:00", { taskId });
  await runFocus(account, "2027-01-13T10:00", { taskId });
  await runFocus(account, "2027-01-13T11:00", { minuteCount: 3 });

  expect((await getFocusHistory(account.context, 40)).days).toMatchObject([
    {
      date: "2027-01-13",
      totalSeconds: 3000,
      taskTotals: [
        { task: { title: "Read" }, completedCount: 2 },
        { task: null, stoppedCount: 1 },
      ],
    },
    { date: "2027-01-12", totalSeconds: 1500 },
  ]);
});

test("never splits a day between history pages", async () => {
  const account = await createTestAccount();
  for (const hour of [10, 11, 12]) await runFocus(account, `2027-01-12T${hour}:00`);
  expect((await getFocusHistory(account.context, 1)).days).toMatchObject([{ totalSeconds: 4500 }]);
});

test("keeps the minutes of a deleted task in the history", async () => {
  const account = await createTestAccount();
  const taskId = await addTask(account.context, "Read");
  await runFocus(account, "2027-01-12T09:00", { taskId });
  await deleteTasks(account.context, [taskId]);
  const { days } = await getFocusHistory(account.context, 40);
  expect(days[0].taskTotals).toMatchObject([{ task: null, totalSeconds: 1500 }]);
});
