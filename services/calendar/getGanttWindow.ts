import { sql } from "kysely";
import { groupBy } from "../../lib/collections";
import { toCalendarDate } from "../../lib/dates/localTime";
import type { GanttBar, GanttDependency, RowId } from "../../types/calendar";
import type { Instant } from "../../types/dates";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { buildDependencyJoinSql, buildTaskDatesSql, selectJsonArray } from "./calendarSql";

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
        'predecessorRowId', predecessor.rowid,
        'successorRowId', successor.rowid,
        'predecessorDates', ${buildTaskDatesSql("predecessor")},
        'successorDates', ${buildTaskDatesSql("successor")},
        'isOpen',
          json(iif(predecessor.status = 'open' and successor.status = 'open', 'true', 'false'))))
      from (${selectEdges("fromTaskId")} union ${selectEdges("toTaskId")})
      ${buildDependencyJoinSql(context)}
      where predecessor.dueDate is not null and predecessor.deletedAt is null
        and successor.dueDate is not null and successor.deletedAt is null`,
  );
}

async function loadRowIdsByTaskId(context: ServiceContext, rowIds: readonly RowId[]) {
  const entries = await selectJsonArray<[string, RowId]>(
    context,
    sql`select json_group_array(json_array(tasks.id, tasks.rowid))
      from ${toSqlList(rowIds)} as requested cross join tasks on tasks.rowid = requested.value
      where accountId = ${context.accountId}`,
  );
  return new Map(entries);
}

/** Loads the bars of `rowIds`, and their dependencies on or from any dated task. */
export async function getGanttWindow(context: ServiceContext, rowIds: readonly RowId[]) {
  const rowIdByTaskId = await loadRowIdsByTaskId(context, rowIds);
  const taskIds = [...rowIdByTaskId.keys()];
  const tasks = await listTaskSummaries(context, taskIds);
  const milestonesByTaskId = groupBy(await listMilestones(context, taskIds), (row) => row.taskId);

  const bars = tasks.flatMap((task): GanttBar[] => {
    const { id, title, startDate, dueDate, blockerTitle, stepCount, doneStepCount } = task;
    const rowId = rowIdByTaskId.get(id);
    if (!dueDate || !rowId) return [];
    const fields = { id, rowId, title, startDate, dueDate, blockerTitle, stepCount, doneStepCount };
    return [
      { ...fields, status: getBarStatus(task), milestones: milestonesByTaskId.get(id) ?? [] },
    ];
  });
  return { bars, dependencies: await listDependencies(context, taskIds) };
}
