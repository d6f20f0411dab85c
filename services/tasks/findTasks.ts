import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import { normalizeText } from "../../lib/text";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import {
  buildFilterSql,
  buildIsBlockedSql,
  buildIsDoneSql,
  buildSortOrderSql,
  IS_OPEN_SQL,
} from "./taskSql";
import { listTaskSummaries } from "./taskSummaries";
import { loadTimeReference } from "./timeReference";

export interface TaskSearch {
  searchText: string;
  excludedTaskIds?: readonly string[];
  rowLimit?: number;
}

/**
 * Returns candidates for a task picker: title matches first, then open before done and ready
 * before blocked. With no `searchText`, it returns open tasks only.
 */
export async function findTasks(
  context: ServiceContext,
  { searchText, excludedTaskIds = [], rowLimit = PAGE_SIZE }: TaskSearch,
): Promise<TaskSummary[]> {
  const time = await loadTimeReference(context);
  const phrase = normalizeText(searchText).trim();
  const { rows } = await sql<{ id: string }>`
    select id from tasks
    ${phrase ? sql`not indexed where deletedAt is null` : sql`where ${IS_OPEN_SQL}`}
      and ${buildFilterSql(context.accountId, { searchText }, time)}
      and id not in ${toSqlList(excludedTaskIds)}
    order by
      ${phrase ? sql`instr(searchText, ${phrase}) not between 1 and length(title),` : sql``}
      ${buildIsDoneSql(time)}, ${buildIsBlockedSql(time)}, ${buildSortOrderSql(time)}
    limit ${rowLimit}
  `.execute(context.database);
  const taskIds = rows.map((row) => row.id);
  return listTaskSummaries(context, taskIds, time);
}
