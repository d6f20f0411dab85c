import { sql } from "kysely";
import { AppError } from "../../lib/AppError";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { selectActiveTasks, updateTaskRows } from "./taskRows";

export async function listSubtaskIds(context: ServiceContext, parentId: string): Promise<string[]> {
  const rows = await selectActiveTasks(context)
    .select("id")
    .where("parentId", "=", parentId)
    .orderBy("createdAt")
    .orderBy(sql`rowid`)
    .execute();
  return rows.map((row) => row.id);
}

/**
 * Returns `rootIds` and the descendants that share their deletion state: active ones below an
 * active root, and those that were deleted by the same action below a deleted root.
 */
export async function listSubtreeIds(
  { database, accountId }: ServiceContext,
  rootIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive subtree (id, deletionId) as (
      select id, deletionId from tasks where accountId = ${accountId} and id in ${toSqlList(rootIds)}
      union
      select tasks.id, tasks.deletionId from subtree cross join tasks
      where tasks.accountId = ${accountId} and tasks.parentId = subtree.id
        and tasks.deletionId is subtree.deletionId)
    select id from subtree
  `.execute(database);
  return rows.map((row) => row.id);
}

/** Refuses a cycle with an `AppError` for `field`. A null `parentId` detaches the task. */
export function setParent(
  context: ServiceContext,
  { taskId, parentId }: { taskId: string; parentId: string | null },
  field: "parentId" | "subtaskIds" = "parentId",
) {
  return runUndoableAction(context, async (context) => {
    if (parentId && (await listSubtreeIds(context, [taskId])).includes(parentId)) {
      const message = `parentId ${parentId} is in the subtree of task ${taskId}`;
      throw new AppError("tasks.errors.cycle", message, { field });
    }
    await updateTaskRows(context, [taskId], { parentId });
  });
}

/** Sets the task's parent and its direct subtasks together. */
export async function setHierarchy(
  context: ServiceContext,
  taskId: string,
  { parentId, subtaskIds }: { parentId: string | null; subtaskIds: readonly string[] },
): Promise<void> {
  const storedIds = await listSubtaskIds(context, taskId);
  const removedIds = storedIds.filter((id) => !subtaskIds.includes(id));
  await updateTaskRows(context, removedIds, { parentId: null });
  await setParent(context, { taskId, parentId });
  for (const subtaskId of subtaskIds.filter((id) => !storedIds.includes(id))) {
    await setParent(context, { taskId: subtaskId, parentId: taskId }, "subtaskIds");
  }
}
