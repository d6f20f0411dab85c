import { sql } from "kysely";
import { groupBy } from "../../lib/collections";
import { toCalendarDate } from "../../lib/dates/localTime";
import type { GanttBar, GanttDependency } from "../../types/calendar";
import type { Instant } from "../../types/dates";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { selectJsonArray } from "./calendarSql";

function getBarStatus(task: TaskSummary): GanttBar["status"] {
  if (task.isDone) return "done";
  if (task.dueState === "overdue") return "overdue";
  return task.isBlocked ? "blocked" : "open";
}

async function listMilestones({ database, accountId }: ServiceContext, taskIds: readonly string[]) {
  const { rows } = await sql<{ id: string; taskId: string; at: Instant; text: string }>`
    select id, taskId, at, text from ${toSqlList(taskIds)} as task cross join logEntries
    where accountId = ${accountId} and taskId = task.value and type = 'milestone'
    order by at
  `.execute(database);
  return rows.map(({ at, ...milestone }) => ({ ...milestone, date: toCalendarDate(at) }));
}

function listDependencies(context: ServiceContext, taskIds: readonly string[]) {
  const { accountId } = context;
  const selectEdges = (column: "fromTaskId" | "toTaskId") => sql`
    select fromTaskId, toTaskId from ${toSqlList(taskIds)} as task cross join relations
    where accountId = ${accountId} and ${sql.ref(column)} = task.value and kind = 'dependency'`;

  return selectJsonArray<GanttDependency>(
    context,
    sql`select json_group_array(json_object(
        'predecessorId', predecessor.id,
        'successorId', successor.id,
        'predecessorDates',
          json_object('startDate', predecessor.startDate, 'dueDate', predecessor.dueDate),
        'successorDates',
          json_object('startDate', successor.startDate, 'dueDate', successor.dueDate),
        'isOpen',
          json(iif(predecessor.status = 'open' and successor.status = 'open', 'true', 'false'))))
      from (${selectEdges("fromTaskId")} union ${selectEdges("toTaskId")})
      cross join tasks as predecessor
        on predecessor.accountId = ${accountId} and predecessor.id = fromTaskId
      cross join tasks as successor
        on successor.accountId = ${accountId} and successor.id = toTaskId
      where predecessor.dueDate is not null and predecessor.deletedAt is null
        and successor.dueDate is not null and successor.deletedAt is null`,
  );
}

/** Loads the bars of the rows `taskIds`, and their dependencies on or from any dated task. */
export async function getGanttWindow(context: ServiceContext, taskIds: readonly string[]) {
  const tasks = await listTaskSummaries(context, taskIds);
  const milestonesByTaskId = groupBy(await listMilestones(context, taskIds), (row) => row.taskId);

  const bars = tasks.flatMap((task): GanttBar[] => {
    const { id, title, startDate, dueDate, blockerTitle, stepCount, doneStepCount } = task;
    if (!dueDate) return [];
    const fields = { id, title, startDate, dueDate, blockerTitle, stepCount, doneStepCount };
    return [
      { ...fields, status: getBarStatus(task), milestones: milestonesByTaskId.get(id) ?? [] },
    ];
  });
  return { bars, dependencies: await listDependencies(context, taskIds) };
}
