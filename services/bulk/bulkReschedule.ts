import { sql } from "kysely";
import { addDays, countDaysBetween } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import type { Schedule } from "../../types/tasks";
import { getCurrentInstant, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { selectActiveTasks } from "../tasks/taskRows";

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

export function applyBulkDateChanges(context: ServiceContext, changes: readonly BulkDateChange[]) {
  const rows = changes.map(({ taskId, startDate, dueDate }) => [taskId, startDate, dueDate]);
  return runUndoableAction(context, async (context) => {
    await sql`update tasks set startDate = change.value ->> 1, dueDate = change.value ->> 2,
        scheduleKind = iif(change.value ->> 2 is null, null, 'date'),
        dueTime = iif(change.value ->> 2 is null, null, dueTime),
        updatedAt = ${getCurrentInstant(context)}
      from json_each(${JSON.stringify(rows)}) as change
      where tasks.accountId = ${context.accountId} and tasks.id = change.value ->> 0
    `.execute(context.database);
  });
}
