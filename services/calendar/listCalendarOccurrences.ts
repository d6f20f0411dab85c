import { sql } from "kysely";
import { groupBy } from "../../lib/collections";
import { listOccurrenceDates, toRepeatRule } from "../../lib/tasks/recurrence";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import type { Occurrence } from "../tasks/occurrences";
import { selectActiveTasks } from "../tasks/taskRows";
import { selectJsonArray } from "./calendarSql";

interface CalendarOccurrence extends Omit<Occurrence, "status"> {
  status: "open" | "done" | "missed";
}

/**
 * Lists the stored and the computed occurrences from `fromDate` to `toDate`, both inclusive,
 * without skipped ones. Call `loadTimeReference` first.
 */
export async function listCalendarOccurrences(
  context: ServiceContext,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): Promise<CalendarOccurrence[]> {
  const tasks = await selectActiveTasks(context)
    .select(["id", "occurrenceDate"])
    .select(["scheduleKind", "startDate", "repeatWeekday", "repeatInterval"])
    // A range, unlike `is not null`, lets SQLite search the index `tasks_repeating`.
    .where("occurrenceComputedOn", ">", "")
    .execute();
  const storedOccurrences = await selectJsonArray<Occurrence>(
    context,
    sql`select json_group_array(json_object('taskId', taskId, 'date', date, 'status', status))
      from ${toSqlList(tasks.map((task) => task.id))} as task cross join occurrences
      where accountId = ${context.accountId} and taskId = task.value
        and date between ${fromDate} and ${toDate}`,
  );
  const storedByTaskId = groupBy(storedOccurrences, (occurrence) => occurrence.taskId);

  const occurrences: CalendarOccurrence[] = [];
  for (const { taskId, date, status } of storedOccurrences) {
    if (status !== "skipped") occurrences.push({ taskId, date, status });
  }
  for (const task of tasks) {
    const rule = toRepeatRule(task);
    if (!rule || !task.occurrenceDate) continue;
    const storedDates = new Set(storedByTaskId.get(task.id)?.map(({ date }) => date));
    const firstOpenDate = task.occurrenceDate > fromDate ? task.occurrenceDate : fromDate;
    for (const date of listOccurrenceDates(rule, firstOpenDate, toDate)) {
      if (!storedDates.has(date)) occurrences.push({ taskId: task.id, date, status: "open" });
    }
  }
  return occurrences;
}
