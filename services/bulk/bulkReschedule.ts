import { groupBy } from "../../lib/collections";
import { addDays, countDaysBetween } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import type { Schedule } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { selectActiveTasks, updateTaskRows } from "../tasks/taskRows";

type TaskDates = Pick<Schedule, "startDate" | "dueDate">;

export interface BulkDateChange extends TaskDates {
  taskId: string;
}

/** The start date moves with the due date, so the task keeps its length. */
function shiftStartDate({ startDate, dueDate }: TaskDates, nextDueDate: CalendarDate | null) {
  if (!startDate || !nextDueDate) return startDate;
  if (dueDate) return addDays(startDate, countDaysBetween(dueDate, nextDueDate));
  return startDate < nextDueDate ? startDate : nextDueDate;
}

/** Returns the changes that make the tasks due on `dueDate`. Repeating and done tasks have none. */
export async function computeBulkDateChanges(
  context: ServiceContext,
  taskIds: readonly string[],
  dueDate: CalendarDate | null,
): Promise<BulkDateChange[]> {
  const tasks = await selectActiveTasks(context)
    .select(["id", "startDate", "dueDate"])
    .where("id", "in", toSqlList(taskIds))
    .where("status", "<>", "done")
    .where("occurrenceDate", "is", null)
    .execute();
  return tasks.map((task) => ({
    taskId: task.id,
    startDate: shiftStartDate(task, dueDate),
    dueDate,
  }));
}

/** Writes once for each distinct pair of dates, however many tasks share it. */
export function applyBulkDateChanges(context: ServiceContext, changes: readonly BulkDateChange[]) {
  return runUndoableAction(context, async (context) => {
    for (const [dueDate, dueDateChanges] of groupBy(changes, (change) => change.dueDate)) {
      const schedule: Partial<Schedule> = dueDate
        ? { scheduleKind: "date" }
        : { scheduleKind: null, dueTime: null };
      for (const [startDate, group] of groupBy(dueDateChanges, (change) => change.startDate)) {
        const taskIds = group.map((change) => change.taskId);
        await updateTaskRows(context, taskIds, { ...schedule, startDate, dueDate });
      }
    }
  });
}
