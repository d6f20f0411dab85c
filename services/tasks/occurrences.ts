import { PAGE_SIZE } from "../../constants/limits";
import type { CalendarDate } from "../../types/dates";
import type { OccurrenceStatus } from "../../types/tasks";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { refreshOccurrenceDates } from "./occurrenceDates";
import { loadTimeReference } from "./timeReference";

export interface Occurrence {
  taskId: string;
  date: CalendarDate;
  status: OccurrenceStatus;
}

export function selectOccurrences({ database, accountId }: ServiceContext, taskId: string) {
  return database
    .selectFrom("occurrences")
    .select(["taskId", "date", "status"])
    .where("accountId", "=", accountId)
    .where("taskId", "=", taskId);
}

/** Returns the task's history, the latest occurrence first. */
export async function listOccurrences(
  context: ServiceContext,
  taskId: string,
  rowLimit = PAGE_SIZE,
): Promise<Occurrence[]> {
  await loadTimeReference(context);
  return selectOccurrences(context, taskId).orderBy("date", "desc").limit(rowLimit).execute();
}

/** Stores each occurrence's status. A `missed` one that can still be done becomes open. */
export async function storeOccurrences(
  context: ServiceContext,
  occurrences: readonly Occurrence[],
  today: CalendarDate,
): Promise<void> {
  if (occurrences.length === 0) return;
  for (const occurrence of occurrences) {
    const { status } = occurrence;
    const completedAt = status === "done" ? getCurrentInstant(context) : null;
    await context.database
      .insertInto("occurrences")
      .values({ ...createRowKey(context), ...occurrence, completedAt })
      .onConflict((conflict) =>
        conflict.columns(["accountId", "taskId", "date"]).doUpdateSet({ status, completedAt }),
      )
      .execute();
  }
  const taskIds = occurrences.map((occurrence) => occurrence.taskId);
  await refreshOccurrenceDates(context, taskIds, today);
}
