import { sql } from "kysely";
import { groupConnectedTasks } from "../../lib/calendar/dependencyGraph";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { buildIsDatedSql, selectJsonArray } from "./calendarSql";

/** About the count of rows that a phone shows at once. */
const VIEWPORT_ROW_COUNT = 8;
const SAMPLE_TASK_COUNT = 10;

/** Returns the task id of each row: by first day, with the tasks of a dependency chain together. */
export async function listGanttRowIds(context: ServiceContext): Promise<string[]> {
  const taskIds = await selectJsonArray<string>(
    context,
    sql`select json_group_array(id) from (select id from tasks where ${buildIsDatedSql(context)}
      order by coalesce(startDate, dueDate), dueDate, createdAt, id)`,
  );
  const idPairs = await selectJsonArray<[string, string]>(
    context,
    sql`select json_group_array(json_array(fromTaskId, toTaskId)) from relations
      where accountId = ${context.accountId} and toTaskId is not null and kind = 'dependency'`,
  );
  return groupConnectedTasks(taskIds, idPairs);
}

/** Returns the top row of the viewport that shows the most of the tasks due next from `date`. */
export async function findRowIndexNearDate(
  context: ServiceContext,
  rowIds: readonly string[],
  date: CalendarDate,
): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    select id from tasks where ${buildIsDatedSql(context)} and dueDate >= ${date}
    order by dueDate limit ${SAMPLE_TASK_COUNT}
  `.execute(context.database);
  const rowIndexes = rows.map((row) => rowIds.indexOf(row.id));
  const countRowsFrom = (topIndex: number) =>
    rowIndexes.filter((index) => index >= topIndex && index < topIndex + VIEWPORT_ROW_COUNT).length;

  const [bestIndex] = [...rowIndexes].sort(
    (first, second) => countRowsFrom(second) - countRowsFrom(first) || first - second,
  );
  // The row above is often the task's predecessor.
  return Math.max(0, bestIndex === undefined ? rowIds.length - VIEWPORT_ROW_COUNT : bestIndex - 1);
}
