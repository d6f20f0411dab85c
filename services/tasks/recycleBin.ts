import { subDays } from "date-fns/subDays";
import { PAGE_SIZE, RECYCLE_BIN_RETENTION_DAYS } from "../../constants/limits";
import type { Instant } from "../../types/dates";
import type { TaskReference } from "../../types/tasks";
import { listAccounts } from "../accounts/accountRows";
import { sweepAfterCommit } from "../attachments/attachmentFiles";
import { getCurrentInstant, type DeviceContext, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { discardUndoStep, runUndoableAction } from "../database/undo";
import { unlinkIncomingLinks } from "../editor/storedTexts";
import { listSubtreeIds } from "./hierarchy";
import { selectActiveTasks, selectTasks, updateTaskRows } from "./taskRows";

export interface DeletedTask extends TaskReference {
  deletedAt: Instant;
}

function selectDeletedTasks(context: ServiceContext) {
  return selectTasks(context).where("deletedAt", "is not", null);
}

async function listIds(query: ReturnType<typeof selectTasks>): Promise<string[]> {
  const rows = await query.select("id").execute();
  return rows.map((row) => row.id);
}

/** Moves the tasks and their subtasks to the recycle bin. Their relations are kept. */
export function deleteTasks(context: ServiceContext, taskIds: readonly string[]) {
  return runUndoableAction(context, async (context) => {
    const rootIds = await listIds(selectActiveTasks(context).where("id", "in", toSqlList(taskIds)));
    const deletedIds = await listSubtreeIds(context, rootIds);
    await updateTaskRows(context, deletedIds, {
      deletedAt: getCurrentInstant(context),
      deletionId: context.adapters.crypto.createId(),
    });
    return { deletedCount: deletedIds.length };
  });
}

/** Restores a task with the subtasks that were deleted with it. It leaves a deleted parent. */
export function restoreTask(context: ServiceContext, taskId: string) {
  return runUndoableAction(context, async (context) => {
    const restoredIds = await listSubtreeIds(context, [taskId]);
    await updateTaskRows(context, restoredIds, { deletedAt: null, deletionId: null });

    const parentId = selectTasks(context).select("parentId").where("id", "=", taskId);
    const deletedParentIds = await listIds(selectDeletedTasks(context).where("id", "=", parentId));
    if (deletedParentIds.length > 0) await updateTaskRows(context, [taskId], { parentId: null });
  });
}

export async function countDeletedTasks(context: ServiceContext): Promise<number> {
  const { taskCount } = await selectDeletedTasks(context)
    .select((builder) => builder.fn.countAll<number>().as("taskCount"))
    .executeTakeFirstOrThrow();
  return taskCount;
}

/** Returns the most recently deleted tasks first. */
export function listDeletedTasks(
  context: ServiceContext,
  rowLimit = PAGE_SIZE,
): Promise<DeletedTask[]> {
  return selectDeletedTasks(context)
    .select(["id", "title", "deletedAt"])
    .$narrowType<{ deletedAt: Instant }>()
    .orderBy("deletedAt", "desc")
    .orderBy("createdAt")
    .orderBy("id")
    .limit(rowLimit)
    .execute();
}

/** Removes the tasks for good. A task that is not in the recycle bin is never removed. */
async function purgeTasks(context: ServiceContext, taskIds: readonly string[]): Promise<void> {
  if (taskIds.length === 0) return;
  await runTransaction(context, async (context) => {
    await discardUndoStep(context);
    const purgedIds = await listIds(
      selectDeletedTasks(context).where("id", "in", toSqlList(taskIds)),
    );
    await unlinkIncomingLinks(context, purgedIds);
    await context.database
      .deleteFrom("tasks")
      .where("accountId", "=", context.accountId)
      .where("id", "in", toSqlList(purgedIds))
      .execute();
  });
  await sweepAfterCommit(context);
}

export async function deleteTaskPermanently(context: ServiceContext, taskId: string) {
  await purgeTasks(context, await listSubtreeIds(context, [taskId]));
}

export async function emptyRecycleBin(context: ServiceContext): Promise<void> {
  await purgeTasks(context, await listIds(selectDeletedTasks(context)));
}

/** Purges, in every account, the tasks that were deleted before the retention period. */
export async function purgeExpiredTasks(deviceContext: DeviceContext): Promise<void> {
  const { adapters } = deviceContext;
  const cutoff = subDays(adapters.clock.getNow(), RECYCLE_BIN_RETENTION_DAYS).toISOString();
  for (const account of await listAccounts(deviceContext)) {
    const context = { ...deviceContext, accountId: account.id };
    await purgeTasks(context, await listIds(selectTasks(context).where("deletedAt", "<", cutoff)));
  }
}
