import type { Updateable } from "kysely";
import { AppError } from "../../lib/AppError";
import type { Tables } from "../../types/tables";
import { getCurrentInstant, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";

/** Starts a query of the account's tasks, those in the recycle bin included. */
export function selectTasks({ database, accountId }: ServiceContext) {
  return database.selectFrom("tasks").where("tasks.accountId", "=", accountId);
}

/** Starts a query of the account's tasks that are not in the recycle bin. */
export function selectActiveTasks(context: ServiceContext) {
  return selectTasks(context).where("tasks.deletedAt", "is", null);
}

export async function hasActiveTasks(context: ServiceContext): Promise<boolean> {
  return (await selectActiveTasks(context).select("id").limit(1).execute()).length > 0;
}

function createTaskNotFoundError(taskId: string): AppError {
  return new AppError("tasks.errors.notFound", `taskId ${taskId} does not exist or is deleted`);
}

/** Throws an `AppError` if the task does not exist or is in the recycle bin. */
export function getTaskRow(context: ServiceContext, taskId: string) {
  return selectActiveTasks(context)
    .selectAll()
    .where("id", "=", taskId)
    .executeTakeFirstOrThrow(() => createTaskNotFoundError(taskId));
}

/** Sets `columns` and `updatedAt`. */
export async function updateTaskRows(
  context: ServiceContext,
  taskIds: readonly string[],
  columns: Updateable<Tables["tasks"]>,
): Promise<void> {
  if (taskIds.length === 0) return;
  await context.database
    .updateTable("tasks")
    .set({ ...columns, updatedAt: getCurrentInstant(context) })
    .where("accountId", "=", context.accountId)
    .where("id", "in", toSqlList(taskIds))
    .execute();
}
