import type { Selectable } from "kysely";
import type { BackupSummary, RowsByTable } from "../../types/backup";
import type { DependencyEdge } from "../../types/calendar";
import type { Tables } from "../../types/tables";
import { sortEdgesTopologically } from "../calendar/dependencyGraph";
import { createInvalidBackupError, type BackupHeader } from "./backupFormat";

function getRows<TableName extends keyof Tables>(rowsByTable: RowsByTable, tableName: TableName) {
  return (rowsByTable.get(tableName) ?? []) as Selectable<Tables[TableName]>[];
}

/** A topological order leaves out the edges of a cycle. */
function hasCycle(edges: readonly DependencyEdge[]): boolean {
  return sortEdgesTopologically(edges).length < edges.length;
}

export function assertAcyclic(rowsByTable: RowsByTable): void {
  const parentEdges = getRows(rowsByTable, "tasks").flatMap(({ id, parentId }) =>
    parentId ? { predecessorId: id, successorId: parentId } : [],
  );
  if (hasCycle(parentEdges)) throw createInvalidBackupError("tasks.parentId has a cycle");

  const dependencies = getRows(rowsByTable, "relations").flatMap(
    ({ kind, fromTaskId, toTaskId }) =>
      kind === "dependency" && toTaskId ? { predecessorId: fromTaskId, successorId: toTaskId } : [],
  );
  if (hasCycle(dependencies)) throw createInvalidBackupError("the dependencies have a cycle");
}

export function summarizeBackup(header: BackupHeader, rowsByTable: RowsByTable): BackupSummary {
  const tasks = getRows(rowsByTable, "tasks");
  const deletedTaskCount = tasks.filter((task) => task.deletedAt).length;
  const focusSessions = getRows(rowsByTable, "focusSessions");
  return {
    createdAt: header.createdAt,
    username: header.username,
    taskCount: tasks.length - deletedTaskCount,
    deletedTaskCount,
    logEntryCount: getRows(rowsByTable, "logEntries").length,
    attachmentCount: getRows(rowsByTable, "attachments").length,
    focusSessionCount: focusSessions.filter((session) => session.kind === "focus").length,
    conversationCount: getRows(rowsByTable, "conversations").length,
  };
}
