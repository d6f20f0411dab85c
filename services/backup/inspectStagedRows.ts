import { sql } from "kysely";
import { createInvalidBackupError } from "../../lib/backup/backupFormat";
import { sortEdgesTopologically } from "../../lib/calendar/dependencyGraph";
import type { DependencyEdge } from "../../types/calendar";
import type { DeviceContext } from "../context";
import type { BackupTableName } from "./backupTables";

/** A topological order leaves out the edges of a cycle. */
function hasCycle(edges: readonly DependencyEdge[]): boolean {
  return sortEdgesTopologically(edges).length < edges.length;
}

export async function assertAcyclic({ database }: DeviceContext, stagingName: string) {
  const parentEdges = await sql<DependencyEdge>`
    select id as predecessorId, parentId as successorId
    from ${sql.id(stagingName, "tasks")} where parentId is not null
  `.execute(database);
  if (hasCycle(parentEdges.rows)) throw createInvalidBackupError("tasks.parentId has a cycle");

  const dependencies = await sql<DependencyEdge>`
    select fromTaskId as predecessorId, toTaskId as successorId
    from ${sql.id(stagingName, "relations")} where kind = 'dependency'
  `.execute(database);
  if (hasCycle(dependencies.rows)) throw createInvalidBackupError("the dependencies have a cycle");
}

export function countStagedRows({ database }: DeviceContext, stagingName: string) {
  const countRows = (tableName: BackupTableName, condition = sql`true`) =>
    sql<number>`(select count(*) from ${sql.id(stagingName, tableName)} where ${condition})`;
  return database
    .selectNoFrom([
      countRows("tasks", sql`deletedAt is null`).as("taskCount"),
      countRows("tasks", sql`deletedAt is not null`).as("deletedTaskCount"),
      countRows("logEntries").as("logEntryCount"),
      countRows("attachments").as("attachmentCount"),
      countRows("focusSessions", sql`kind = 'focus'`).as("focusSessionCount"),
      countRows("conversations").as("conversationCount"),
    ])
    .executeTakeFirstOrThrow();
}
