import { sql } from "kysely";
import { groupConnectedIds } from "../../lib/integerIds";
import type { RowId } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { buildFromDependenciesSql, buildIsDatedSql, selectJsonArray } from "./calendarSql";

/** About the count of rows that a phone shows at once. */
const VIEWPORT_ROW_COUNT = 8;
const SAMPLE_TASK_COUNT = 10;

/** Lists the chart's rows by first day, with the tasks of a dependency chain together. */
export async function listGanttRowIds(context: ServiceContext): Promise<RowId[]> {
  const rowIds = await selectJsonArray<RowId>(
    context,
    sql`select json_group_array(taskRowId) from (
      select rowid as taskRowId from tasks where ${buildIsDatedSql(context)}
      order by coalesce(startDate, dueDate), dueDate, createdAt, id)`,
  );
  const pairs = await selectJsonArray<[RowId, RowId]>(
    context,
    sql`select json_group_array(json_array(predecessor.rowid, successor.rowid))
      ${buildFromDependenciesSql(context)}`,
  );
  return groupConnectedIds(rowIds, pairs);
}

/** Returns the top row of the viewport that shows the most of the tasks due next from `date`. */
export async function findRowIndexNearDate(
  context: ServiceContext,
  rowIds: readonly RowId[],
  date: CalendarDate,
): Promise<number> {
  const { rows } = await sql<{ rowId: RowId }>`
    select rowid as rowId from tasks where ${buildIsDatedSql(context)} and dueDate >= ${date}
    order by dueDate limit ${SAMPLE_TASK_COUNT}
  `.execute(context.database);
  const rowIndexes = rows.map((row) => rowIds.indexOf(row.rowId));
  const countRowsFrom = (topIndex: number) =>
    rowIndexes.filter((index) => index >= topIndex && index < topIndex + VIEWPORT_ROW_COUNT).length;

  const [bestIndex] = [...rowIndexes].sort(
    (first, second) => countRowsFrom(second) - countRowsFrom(first) || first - second,
  );
  // The row above is often the task's predecessor.
  return Math.max(0, bestIndex === undefined ? rowIds.length - VIEWPORT_ROW_COUNT : bestIndex - 1);
}
