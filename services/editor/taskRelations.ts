import { sql } from "kysely";
import type { RelationEdge } from "../../types/notes";
import type { Tables } from "../../types/tables";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { buildBlockerTitlesSql } from "../tasks/taskSql";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { loadTimeReference } from "../tasks/timeReference";

export type RelationDirection = "incoming" | "outgoing";

export interface TaskRelation {
  edge: RelationEdge;
  /** The task at the other end. */
  task?: TaskSummary;
  /** Whether that task is a predecessor that blocks this one now. */
  isBlocking?: boolean;
}

export interface RelationPage {
  relations: TaskRelation[];
  totalCount: number;
}

interface EdgeRow {
  kind: Tables["relations"]["kind"];
  /** A task id, a tag path or a date. */
  target: string;
  totalCount: number;
}

async function listBlockerIds(context: ServiceContext, taskId: string, predecessorIds: string[]) {
  if (predecessorIds.length === 0) return [];
  const time = await loadTimeReference(context);
  const { rows } = await sql<{ id: string }>`
    select candidate.value as id from tasks cross join ${toSqlList(predecessorIds)} as candidate
    where tasks.accountId = ${context.accountId} and tasks.id = ${taskId}
      and exists (${buildBlockerTitlesSql(time)} and dependency.fromTaskId = candidate.value)
  `.execute(context.database);
  return rows.map((row) => row.id);
}

/** Lists a page of a task's edges, without its parent, its subtasks and deleted tasks. */
export async function listTaskRelations(
  context: ServiceContext,
  taskId: string,
  direction: RelationDirection,
  rowLimit: number,
): Promise<RelationPage> {
  const isIncoming = direction === "incoming";
  const { rows } = await sql<EdgeRow>`
    select kind, coalesce(tasks.id, tags.path, toDate) as target, count(*) over () as totalCount
    from relations
    left join tasks on tasks.accountId = relations.accountId
      and tasks.id = ${sql.ref(isIncoming ? "fromTaskId" : "toTaskId")}
    left join tags on tags.accountId = relations.accountId and tags.id = toTagId
    where relations.accountId = ${context.accountId} and tasks.deletedAt is null
      and ${sql.ref(isIncoming ? "toTaskId" : "fromTaskId")} = ${taskId}
    group by kind, target
    order by instr('dependency reference log tag dateMention', kind), tasks.title, target
    limit ${rowLimit}
  `.execute(context.database);

  const taskIds = rows
    .filter(({ kind }) => kind !== "tag" && kind !== "dateMention")
    .map((row) => row.target);
  const tasks = await listTaskSummaries(context, taskIds);
  const predecessorIds = rows
    .filter(({ kind }) => isIncoming && kind === "dependency")
    .map((row) => row.target);
  const blockerIds = await listBlockerIds(context, taskId, predecessorIds);

  const relations = rows.map(({ kind, target }): TaskRelation => {
    if (kind === "tag") return { edge: { kind, fromTaskId: taskId, tagPath: target } };
    if (kind === "dateMention") return { edge: { kind, fromTaskId: taskId, toDate: target } };
    return {
      edge: {
        kind,
        fromTaskId: isIncoming ? target : taskId,
        toTaskId: isIncoming ? taskId : target,
      },
      task: tasks.find((task) => task.id === target),
      isBlocking: kind === "dependency" && blockerIds.includes(target),
    };
  });
  return { relations, totalCount: rows[0]?.totalCount ?? 0 };
}
