import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import type { CalendarDate } from "../../types/dates";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { loadTimeReference } from "../tasks/timeReference";
import { buildIsDatedSql } from "./calendarSql";
import { listCalendarOccurrences } from "./listCalendarOccurrences";

interface DayTasks {
  date: CalendarDate;
  /** A repeating task has the date and the state of its occurrence on `date`. */
  tasks: TaskSummary[];
  taskCount: number;
}

/** Lists the first `rowLimit` tasks that are due or repeat on `date`, open ones first. */
export async function getDayTasks(
  context: ServiceContext,
  date: CalendarDate,
  rowLimit = PAGE_SIZE,
): Promise<DayTasks> {
  const time = await loadTimeReference(context);
  const occurrences = await listCalendarOccurrences(context, date, date);
  const repeatingIds = occurrences.map(({ taskId }) => taskId);
  const doneIds = occurrences.filter(({ status }) => status === "done").map(({ taskId }) => taskId);

  const { rows } = await sql<{ id: string; taskCount: number }>`
    select tasks.id, count(*) over () as taskCount
    from (select id from tasks where ${buildIsDatedSql(context)} and dueDate = ${date}
      union all select value from ${toSqlList(repeatingIds)}) as listed
    cross join tasks on tasks.accountId = ${context.accountId} and tasks.id = listed.id
    order by status = 'done' or tasks.id in ${toSqlList(doneIds)}, isPinned desc,
      priority = 'high' desc, priority = 'low', dueTime nulls last, createdAt, tasks.id
    limit ${rowLimit}
  `.execute(context.database);

  function toOccurrenceSummary(task: TaskSummary): TaskSummary {
    const dueState = task.effectiveDate === date ? task.dueState : "normal";
    return { ...task, effectiveDate: date, dueState, isDone: doneIds.includes(task.id) };
  }

  const taskIds = rows.map((row) => row.id);
  const summaries = await listTaskSummaries(context, taskIds, time);
  const tasks = summaries.map((task) => (task.dueDate ? task : toOccurrenceSummary(task)));
  return { date, tasks, taskCount: rows[0]?.taskCount ?? 0 };
}
