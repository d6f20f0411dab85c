import { sql, type RawBuilder } from "kysely";
import { DATE_NODE_PREFIX, toTaskNode, type TaskNodeSource } from "../../lib/graph/nodes";
import type { GraphEdge, GraphNode } from "../../types/graph";
import type { SqlBoolean } from "../../types/tables/columns";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { buildDueStateSql, buildIsBlockedSql, buildIsDoneSql } from "../tasks/taskSql";
import type { TimeReference } from "../tasks/timeReference";

interface TaskNodeRow extends Omit<TaskNodeSource, "isDone" | "isBlocked"> {
  isDone: SqlBoolean;
  isBlocked: SqlBoolean;
}

/**
 * Lists the distinct edges at `taskIds`. A task at the other end is not deleted, and passes
 * `neighborSql`, which is a condition on `tasks`.
 */
export async function listEdges(
  { database, accountId }: ServiceContext,
  taskIds: readonly string[],
  neighborSql: RawBuilder<unknown> = sql`1`,
): Promise<GraphEdge[]> {
  const isNeighbor = sql`tasks.accountId = ${accountId} and tasks.deletedAt is null and ${neighborSql}`;
  const joinRelations = (columnName: string) => sql`requested cross join relations
    on relations.accountId = ${accountId} and ${sql.ref(columnName)} = requested.value`;
  const { rows } = await sql<GraphEdge>`
    with requested as materialized ${toSqlList(taskIds)}
    select kind, fromTaskId as fromId, toTaskId as toId from ${joinRelations("fromTaskId")}
      cross join tasks on tasks.id = toTaskId and ${isNeighbor}
    union
    select kind, fromTaskId, toTaskId from ${joinRelations("toTaskId")}
      cross join tasks on tasks.id = fromTaskId and ${isNeighbor}
    union
    select kind, fromTaskId, coalesce(toTagId, ${DATE_NODE_PREFIX} || toDate)
      from ${joinRelations("fromTaskId")} where toTaskId is null
    union
    select 'parentChild', tasks.parentId, tasks.id from requested
      cross join tasks indexed by tasks_parent on tasks.parentId = requested.value and ${isNeighbor}
    union
    select 'parentChild', tasks.id, child.id from requested
      cross join tasks as child on child.accountId = ${accountId} and child.id = requested.value
      cross join tasks on tasks.id = child.parentId and ${isNeighbor}
  `.execute(database);
  return rows;
}

/** Returns a node for each of `nodeIds` that is a task outside the recycle bin. */
export async function listTaskNodes(
  { database, accountId }: ServiceContext,
  nodeIds: readonly string[],
  time: TimeReference,
): Promise<GraphNode[]> {
  const { rows } = await sql<TaskNodeRow>`
    select tasks.id, title, category, ${buildDueStateSql(time)} as dueState,
      ${buildIsDoneSql(time)} as isDone, ${buildIsBlockedSql(time)} as isBlocked
    from ${toSqlList(nodeIds)} as requested
    cross join tasks on tasks.accountId = ${accountId} and tasks.id = requested.value
    where tasks.deletedAt is null
    order by tasks.effectiveDate nulls last, title, tasks.id
  `.execute(database);
  return rows.map((row) =>
    toTaskNode({ ...row, isDone: row.isDone === 1, isBlocked: row.isBlocked === 1 }),
  );
}

/** Returns the row of each of `nodeIds` that is a tag. */
export async function listTagRows(
  { database, accountId }: ServiceContext,
  nodeIds: readonly string[],
) {
  const { rows } = await sql<{ id: string; path: string }>`
    select tags.id, tags.path from ${toSqlList(nodeIds)} as requested
    cross join tags on tags.accountId = ${accountId} and tags.id = requested.value
    order by pathKey
  `.execute(database);
  return rows;
}
