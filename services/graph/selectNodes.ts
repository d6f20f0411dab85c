import { sql, type RawBuilder } from "kysely";
import { MAX_UNCOLLAPSED_TAG_TASK_COUNT } from "../../constants/graph";
import { PAGE_SIZE } from "../../constants/limits";
import { buildAdjacency } from "../../lib/graph/adjacency";
import type { Graph, GraphFilter, StatusFilter } from "../../types/graph";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import {
  buildDueStateSql,
  buildFilterSql,
  buildIsBlockedSql,
  buildSectionIndexSql,
  buildSortOrderSql,
  IS_COMPLETED_SQL,
  IS_OPEN_SQL,
} from "../tasks/taskSql";
import type { TimeReference } from "../tasks/timeReference";
import { listEdges } from "./graphRows";

type Condition = RawBuilder<unknown>;

export interface SelectionRequest {
  filter: GraphFilter;
  nodeLimit: number;
  /** Each of these tags adds a page of its tasks, beyond `nodeLimit`. */
  expandedTagIds: readonly string[];
  /** A task that is shown with its neighbors, whatever the filter and `nodeLimit`. */
  revealedTaskId?: string;
}

export interface NodeSelection extends Omit<Graph, "nodes" | "edges"> {
  nodeIds: string[];
  /** The task counts of the tags that have too many tasks to show their edges, by tag id. */
  largeTagTaskCounts: Map<string, number>;
}

function buildStatusSql(status: StatusFilter, time: TimeReference): Condition {
  if (status === "all") return sql`tasks.deletedAt is null`;
  if (status === "done") return IS_COMPLETED_SQL;
  if (status === "blocked") return sql`${IS_OPEN_SQL} and ${buildIsBlockedSql(time)}`;
  if (status === "overdue") return sql`${IS_OPEN_SQL} and ${buildDueStateSql(time)} = 'overdue'`;
  return IS_OPEN_SQL;
}

async function countTasks({ database }: ServiceContext, matchSql: Condition): Promise<number> {
  const query = sql<{
    taskCount: number;
  }>`select count(*) as taskCount from tasks where ${matchSql}`;
  return (await query.execute(database)).rows[0]?.taskCount ?? 0;
}

async function countLargeTagTasks({ database }: ServiceContext, matchSql: Condition) {
  const { rows } = await sql<{ tagId: string; taskCount: number }>`
    select toTagId as tagId, count(distinct tasks.id) as taskCount from tasks
    cross join relations on relations.accountId = tasks.accountId and fromTaskId = tasks.id and kind = 'tag'
    where ${matchSql} group by toTagId having taskCount > ${MAX_UNCOLLAPSED_TAG_TASK_COUNT}
  `.execute(database);
  return new Map(rows.map((row) => [row.tagId, row.taskCount]));
}

/** An edge to a deleted task or to one of `largeTagIds` does not count. */
function buildIsConnectedSql(accountId: string, largeTagIds: string[]): Condition {
  const deletedIds = sql`(select id from tasks where accountId = ${accountId} and deletedAt is not null)`;
  const fromSubtasks = sql`from tasks indexed by tasks_parent
    where accountId = ${accountId} and parentId is not null and deletedAt is null`;
  return sql`(exists (select 1 from relations where accountId = ${accountId} and fromTaskId = tasks.id
      and coalesce(toTaskId, '') not in ${deletedIds}
      and coalesce(toTagId, '') not in ${toSqlList(largeTagIds)})
    or exists (select 1 from relations where accountId = ${accountId} and toTaskId = tasks.id
      and fromTaskId not in ${deletedIds})
    or tasks.id in (select id ${fromSubtasks} union all select parentId ${fromSubtasks}))`;
}

/** Lists ids in the task list's order: open tasks by section, and then the latest completed. */
async function listTaskIds(
  { database }: ServiceContext,
  matchSql: Condition,
  time: TimeReference,
  rowLimit: number,
) {
  const { rows } = await sql<{ id: string }>`
    select id from tasks where ${matchSql}
    order by iif(tasks.status = 'done', tasks.completedAt, null) desc nulls first,
      ${buildSectionIndexSql(time)}, ${buildSortOrderSql(time)}
    limit ${rowLimit}
  `.execute(database);
  return rows.map((row) => row.id);
}

/** Lists each of `taskIds` followed by its neighbors. */
export async function listWithNeighbors(
  context: ServiceContext,
  taskIds: string[],
  neighborSql?: Condition,
) {
  const adjacency = buildAdjacency(await listEdges(context, taskIds, neighborSql));
  return taskIds.flatMap((id) => [id, ...(adjacency.get(id) ?? [])]);
}

/** Selects connected tasks in the list's order, each with its neighbors, and then unconnected ones. */
export async function selectNodes(
  context: ServiceContext,
  request: SelectionRequest,
  time: TimeReference,
): Promise<NodeSelection> {
  const { accountId } = context;
  const { nodeLimit, expandedTagIds, revealedTaskId } = request;
  const { status, ...taskFilter } = request.filter;
  const filterSql = buildFilterSql(accountId, { ...taskFilter, isReady: status === "ready" }, time);
  const matchSql = sql`${buildStatusSql(status, time)} and ${filterSql}`;
  const listMatchingIds = (condition: Condition, rowLimit: number) =>
    listTaskIds(context, sql`${matchSql} and ${condition}`, time, rowLimit);

  const matchCount = await countTasks(context, matchSql);
  const largeTagTaskCounts = await countLargeTagTasks(context, matchSql);
  const isConnectedSql = buildIsConnectedSql(accountId, [...largeTagTaskCounts.keys()]);
  const taskIds = await listMatchingIds(isConnectedSql, nodeLimit);
  taskIds.push(...(await listMatchingIds(sql`not ${isConnectedSql}`, nodeLimit - taskIds.length)));

  // Open tasks keep their done neighbors. If all the matching tasks fit, no neighbor displaces one.
  const candidateIds = new Set([
    ...(matchCount <= nodeLimit ? taskIds : []),
    ...(await listWithNeighbors(context, taskIds, status === "open" ? filterSql : matchSql)),
  ]);
  const selectedIds = [...candidateIds].slice(0, nodeLimit);
  for (const tagId of expandedTagIds.filter((id) => largeTagTaskCounts.has(id))) {
    const hasTagSql = sql`tasks.id in (select fromTaskId from relations where accountId = ${accountId} and toTagId = ${tagId})`;
    selectedIds.push(tagId, ...(await listMatchingIds(hasTagSql, PAGE_SIZE)));
  }
  if (revealedTaskId)
    selectedIds.push(...(await listWithNeighbors(context, [revealedTaskId])).slice(0, PAGE_SIZE));

  const nodeIds = [...new Set(selectedIds)];
  const omittedTaskCount =
    matchCount -
    (await countTasks(context, sql`${matchSql} and tasks.id in ${toSqlList(nodeIds)}`));
  const isTruncated = omittedTaskCount > 0 || candidateIds.size > nodeLimit;
  return { nodeIds, largeTagTaskCounts, omittedTaskCount, isTruncated, neighborhood: null };
}
