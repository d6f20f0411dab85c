import { sql } from "kysely";
import { AppError } from "../../lib/AppError";
import { planSuccessorMoves, type OpenTask } from "../../lib/calendar/planSuccessorMoves";
import type { DateChange, DependencyEdge, SuccessorMove, TaskMove } from "../../types/calendar";
import { getCurrentInstant, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { IS_OPEN_SQL } from "../tasks/taskSql";

export interface ReschedulePreview {
  /** The open tasks among the changes, with their new dates. */
  changedTasks: OpenTask[];
  moves: SuccessorMove[];
}

function toEdges(predecessorId: string, successorIds: readonly string[]): DependencyEdge[] {
  return successorIds.map((successorId) => ({ predecessorId, successorId }));
}

/** Loads the open tasks among `taskIds`, and every successor that open tasks lead to from them. */
async function loadDownstreamGraph(context: ServiceContext, taskIds: readonly string[]) {
  const fromOpenTasks = sql`from downstream cross join tasks
    on tasks.accountId = ${context.accountId} and tasks.id = downstream.taskId and ${IS_OPEN_SQL}`;
  const isOutgoingDependency = sql`relations.accountId = tasks.accountId
    and fromTaskId = tasks.id and kind = 'dependency'`;
  const { rows } = await sql<OpenTask & { successorIds: string }>`
    with recursive downstream (taskId) as (
      select value from ${toSqlList(taskIds)}
      union
      select toTaskId ${fromOpenTasks} cross join relations on ${isOutgoingDependency})
    select taskId, title, startDate, dueDate,
      (select json_group_array(toTaskId) from relations where ${isOutgoingDependency})
        as successorIds
    ${fromOpenTasks}
  `.execute(context.database);

  const edges = rows.flatMap((row) =>
    toEdges(row.taskId, JSON.parse(row.successorIds) as string[]),
  );
  return { openTasks: rows.map(({ successorIds, ...task }) => task), edges };
}

/** Replaces the stored edges of each task whose change has `successorIds`. */
function applyEditedEdges(storedEdges: DependencyEdge[], changes: readonly DateChange[]) {
  const editedIds = new Set(
    changes.flatMap((change) => (change.successorIds ? change.taskId : [])),
  );
  return [
    ...storedEdges.filter(
      (edge) => !editedIds.has(edge.predecessorId) && !editedIds.has(edge.successorId),
    ),
    ...changes.flatMap(({ taskId, successorIds = [] }) => toEdges(taskId, successorIds)),
  ];
}

/** Computes the successor moves that `changes` call for. Call it before they are written. */
export async function previewReschedule(
  context: ServiceContext,
  changes: readonly DateChange[],
): Promise<ReschedulePreview> {
  const changeById = new Map(changes.map((change) => [change.taskId, change]));
  const rootIds = changes.flatMap(({ taskId, successorIds = [] }) => [taskId, ...successorIds]);
  const { openTasks, edges } = await loadDownstreamGraph(context, rootIds);
  return {
    changedTasks: openTasks
      .filter((task) => changeById.has(task.taskId))
      .map((task) => ({ ...task, ...changeById.get(task.taskId) })),
    moves: planSuccessorMoves(openTasks, applyEditedEdges(edges, changes), changes),
  };
}

/** Writes the dates of `moves`, and skips done, undated, repeating and deleted tasks. */
export function applyTaskMoves(context: ServiceContext, moves: readonly TaskMove[]) {
  return runUndoableAction(context, async (context) => {
    for (const { taskId, startDate, dueDate } of moves) {
      if (startDate && startDate > dueDate) {
        const message = `startDate ${startDate} is after dueDate ${dueDate} for taskId ${taskId}`;
        throw new AppError("tasks.errors.startAfterDue", message);
      }
    }

    // Without `materialized`, SQLite parses the list of moves once for each task of the account.
    await sql`with moved as materialized (
        select tasks.rowid as taskRowId,
          move.value ->> 'startDate' as startDate, move.value ->> 'dueDate' as dueDate
        from json_each(${JSON.stringify(moves)}) as move cross join tasks
          on tasks.accountId = ${context.accountId} and tasks.id = move.value ->> 'taskId'
        where ${IS_OPEN_SQL} and tasks.dueDate is not null)
      update tasks set scheduleKind = 'date', startDate = moved.startDate, dueDate = moved.dueDate,
        updatedAt = ${getCurrentInstant(context)}
      from moved where tasks.rowid = moved.taskRowId`.execute(context.database);
  });
}

/** Runs `write` and then applies `moves`, as one undo step. */
export function writeWithMoves(
  context: ServiceContext,
  moves: readonly TaskMove[],
  write: (context: ServiceContext) => Promise<unknown>,
) {
  return runUndoableAction(context, async (context) => {
    await write(context);
    await applyTaskMoves(context, moves);
  });
}
