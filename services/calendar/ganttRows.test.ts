import { addDays } from "../../lib/dates/calendarDate";
import { addAccount, addTask, createTestAccount, listRowIds } from "../../tests/support/services";
import { deleteTasks } from "../tasks/recycleBin";
import { findRowIndexNearDate, listGanttRowIds } from "./ganttRows";

test("orders rows by first day, with a successor right below its predecessor", async () => {
  const { context } = await createTestAccount();
  const otherId = await addTask(context, "Other", { dueDate: "2027-01-11" });
  const predecessorId = await addTask(context, "A", { startDate: "2027-01-10" });
  const successorId = await addTask(context, "B", {
    dueDate: "2027-03-01",
    predecessorIds: [predecessorId],
  });

  expect(await listGanttRowIds(context)).toEqual(
    await listRowIds(context, [predecessorId, successorId, otherId]),
  );
});

test("undated, repeating and deleted tasks, and those of other accounts, have no row", async () => {
  const { context, deviceContext } = await createTestAccount();
  await addTask(context, "Undated", { scheduleKind: null, startDate: "2027-01-10" });
  await addTask(context, "Repeating", { scheduleKind: "daily" });
  await deleteTasks(context, [await addTask(context, "Deleted")]);
  await addTask((await addAccount(deviceContext, "Q")).context, "Private");

  expect(await listGanttRowIds(context)).toEqual([]);
});

test.each([
  ["2026-06-01", 0],
  ["2027-01-12", 10],
  ["2027-06-01", 22],
])(
  "with a task on each of January's first 30 days, %s is at row %i",
  async (date, expectedIndex) => {
    const { context } = await createTestAccount();
    for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
      await addTask(context, "Task", { dueDate: addDays("2027-01-01", dayIndex) });
    }

    expect(await findRowIndexNearDate(context, await listGanttRowIds(context), date)).toBe(
      expectedIndex,
    );
  },
);
