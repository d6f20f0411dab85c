import type { DateChange, DependencyEdge, SuccessorMove } from "../../types/calendar";
import { countDaysBetween } from "../dates/calendarDate";
import { sortEdgesTopologically } from "./dependencyGraph";
import { getFirstDate, shiftDates } from "./taskDates";

export interface OpenTask extends DateChange {
  title: string;
}

/**
 * Returns the least shifts that keep each successor from starting before a predecessor that
 * `changes` delay, directly or through other moves. Tasks outside `openTasks`, and those with no
 * `dueDate`, neither move nor pass a delay on.
 */
export function planSuccessorMoves(
  openTasks: readonly OpenTask[],
  edges: readonly DependencyEdge[],
  changes: readonly DateChange[],
): SuccessorMove[] {
  const changeById = new Map(changes.map((change) => [change.taskId, change]));
  const planById = new Map<string, SuccessorMove>();
  const delayedIds = new Set<string>();
  for (const task of openTasks) {
    const { taskId, title } = task;
    const { startDate, dueDate } = changeById.get(taskId) ?? task;
    if (!dueDate) continue;
    planById.set(taskId, { taskId, title, startDate, dueDate, previousDueDate: dueDate });
    if (!task.dueDate || dueDate > task.dueDate) delayedIds.add(taskId);
  }

  for (const { predecessorId, successorId } of sortEdgesTopologically(edges)) {
    const predecessor = planById.get(predecessorId);
    const successor = planById.get(successorId);
    if (!predecessor || !successor || !delayedIds.has(predecessorId)) continue;

    const dayOffset = countDaysBetween(getFirstDate(successor), predecessor.dueDate);
    if (dayOffset <= 0) continue;
    planById.set(successorId, { ...successor, ...shiftDates(successor, "move", dayOffset) });
    // Re-inserting the id lists each task after the predecessors that move it.
    delayedIds.delete(successorId);
    delayedIds.add(successorId);
  }

  return [...delayedIds]
    .flatMap((taskId) => planById.get(taskId) ?? [])
    .filter((plan) => plan.dueDate !== plan.previousDueDate);
}
