import { sql } from "kysely";
import type { CalendarDate } from "../../types/dates";
import type { SqlBoolean } from "../../types/tables/columns";
import type { TaskReference } from "../../types/tasks";
import { getCurrentInstant, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { listSubtreeIds } from "./hierarchy";
import { selectOccurrences, storeOccurrences } from "./occurrences";
import { getTaskRow, selectActiveTasks, updateTaskRows } from "./taskRows";
import { buildIsBlockedSql, buildIsDoneSql } from "./taskSql";
import { loadTimeReference, type TimeReference } from "./timeReference";

interface CompletionOptions {
  /** The occurrence of a repeating task to complete. The default is its current occurrence. */
  occurrenceDate?: CalendarDate;
  shouldCompleteSubtasks?: boolean;
}

async function listOpenSuccessors(context: ServiceContext, taskIds: string[], time: TimeReference) {
  const { rows } = await sql<TaskReference & { isBlocked: SqlBoolean }>`
    select distinct tasks.id, tasks.title, ${buildIsBlockedSql(time)} as isBlocked
    from ${toSqlList(taskIds)} as closed
    cross join relations on relations.accountId = ${context.accountId}
      and relations.fromTaskId = closed.value and relations.kind = 'dependency'
    cross join tasks on tasks.accountId = relations.accountId and tasks.id = relations.toTaskId
    where tasks.deletedAt is null and not ${buildIsDoneSql(time)}
  `.execute(context.database);
  return rows;
}

/** Runs `closeTasks`, and returns the successors of `taskIds` that it unblocked. */
async function collectReadyTasks(
  context: ServiceContext,
  taskIds: string[],
  time: TimeReference,
  closeTasks: () => Promise<void>,
): Promise<{ readyTasks: TaskReference[] }> {
  const successors = await listOpenSuccessors(context, taskIds, time);
  const blockedIds = new Set(successors.filter((task) => task.isBlocked).map((task) => task.id));
  await closeTasks();
  if (blockedIds.size === 0) return { readyTasks: [] };

  const readyTasks = (await listOpenSuccessors(context, taskIds, time))
    .filter((task) => blockedIds.has(task.id) && !task.isBlocked)
    .map(({ id, title }) => ({ id, title }));
  return { readyTasks };
}

function listUnfinishedTasks(
  context: ServiceContext,
  taskIds: readonly string[],
  time: TimeReference,
) {
  return selectActiveTasks(context)
    .select(["id", "occurrenceDate"])
    .where("id", "in", toSqlList(taskIds))
    .where(sql<boolean>`not ${buildIsDoneSql(time)}`)
    .execute();
}

/** Counts open subtasks at any depth. */
export async function countOpenSubtasks(context: ServiceContext, taskId: string): Promise<number> {
  const time = await loadTimeReference(context);
  const tasks = await listUnfinishedTasks(context, await listSubtreeIds(context, [taskId]), time);
  return tasks.filter((task) => task.id !== taskId).length;
}

/**
 * Completes each task, or its current occurrence, whether or not it is blocked.
 * A task that already shows as done is left alone, so a repeated call changes nothing.
 */
export function completeTasks(context: ServiceContext, taskIds: readonly string[]) {
  return runUndoableAction(context, async (context) => {
    const time = await loadTimeReference(context);
    const tasks = await listUnfinishedTasks(context, taskIds, time);
    const unfinishedIds = tasks.map((task) => task.id);

    return collectReadyTasks(context, unfinishedIds, time, async () => {
      const oneTimeIds = tasks.filter((task) => !task.occurrenceDate).map((task) => task.id);
      const completedAt = getCurrentInstant(context);
      await updateTaskRows(context, oneTimeIds, { status: "done", completedAt });
      const occurrences = tasks.flatMap(({ id: taskId, occurrenceDate: date }) =>
        date ? { taskId, date, status: "done" as const } : [],
      );
      await storeOccurrences(context, occurrences, time.today);
    });
  });
}

function closeOccurrence(
  context: ServiceContext,
  occurrence: { taskId: string; date: CalendarDate; status: "done" | "skipped" },
) {
  return runUndoableAction(context, async (context) => {
    const time = await loadTimeReference(context);
    return collectReadyTasks(context, [occurrence.taskId], time, () =>
      storeOccurrences(context, [occurrence], time.today),
    );
  });
}

export function completeTask(
  context: ServiceContext,
  taskId: string,
  { occurrenceDate, shouldCompleteSubtasks }: CompletionOptions = {},
) {
  return runUndoableAction(context, async (context) => {
    const taskIds = shouldCompleteSubtasks ? await listSubtreeIds(context, [taskId]) : [taskId];
    if (!occurrenceDate) return completeTasks(context, taskIds);

    const subtaskIds = taskIds.filter((id) => id !== taskId);
    const results = [
      await completeTasks(context, subtaskIds),
      await closeOccurrence(context, { taskId, date: occurrenceDate, status: "done" }),
    ];
    return { readyTasks: results.flatMap((result) => result.readyTasks) };
  });
}

export function skipOccurrence(context: ServiceContext, taskId: string, date: CalendarDate) {
  return closeOccurrence(context, { taskId, date, status: "skipped" });
}

/** For a repeating task, reopens `occurrenceDate` or else the occurrence completed last. */
export function reopenTask(context: ServiceContext, taskId: string, occurrenceDate?: CalendarDate) {
  return runUndoableAction(context, async (context) => {
    const { today } = await loadTimeReference(context);
    const task = await getTaskRow(context, taskId);
    if (!task.occurrenceDate) {
      await updateTaskRows(context, [taskId], { status: "open", completedAt: null });
      return;
    }

    const lastCompleted = await selectOccurrences(context, taskId)
      .where("status", "=", "done")
      .orderBy("completedAt", "desc")
      .executeTakeFirst();
    const date = occurrenceDate ?? lastCompleted?.date;
    if (date) await storeOccurrences(context, [{ taskId, date, status: "missed" }], today);
  });
}
