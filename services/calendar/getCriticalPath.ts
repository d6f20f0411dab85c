import { sql } from "kysely";
import { findLongestChain } from "../../lib/calendar/dependencyGraph";
import { countTaskDays } from "../../lib/calendar/taskDates";
import type { DependencyEdge, RowId, TaskDates } from "../../types/calendar";
import type { ServiceContext } from "../context";
import { getTaskRow, selectTasks } from "../tasks/taskRows";
import { buildFromDependenciesSql, buildTaskDatesSql, selectJsonArray } from "./calendarSql";

export interface CriticalPath {
  /** In dependency order. */
  taskIds: string[];
  dayCount: number;
  firstTitle: string;
  firstDatedTask: TaskDates & { rowId: RowId };
}

interface DatedEdge extends DependencyEdge {
  predecessorDates: TaskDates | null;
  successorDates: TaskDates | null;
}

function listOpenEdges(context: ServiceContext) {
  return selectJsonArray<DatedEdge>(
    context,
    sql`select json_group_array(json_object(
        'predecessorId', fromTaskId, 'predecessorDates', ${buildTaskDatesSql("predecessor")},
        'successorId', toTaskId, 'successorDates', ${buildTaskDatesSql("successor")}))
      ${buildFromDependenciesSql(context)}
        and predecessor.status = 'open' and predecessor.deletedAt is null
        and successor.status = 'open' and successor.deletedAt is null
        and predecessor.occurrenceDate is null and successor.occurrenceDate is null`,
  );
}

function getDatedTask(context: ServiceContext, taskId: string) {
  return selectTasks(context)
    .select([sql<RowId>`rowid`.as("rowId"), "startDate", "dueDate"])
    .where("id", "=", taskId)
    .$narrowType<TaskDates>()
    .executeTakeFirstOrThrow();
}

/**
 * Returns the chain of open dependent tasks with the most days, or null if no chain has a date.
 * An undated task links a chain and adds no day. A repeating task never ends, so it is in no chain.
 */
export async function getCriticalPath(context: ServiceContext): Promise<CriticalPath | null> {
  const edges = await listOpenEdges(context);
  const dayCountById = new Map<string, number>();
  for (const { predecessorId, predecessorDates, successorId, successorDates } of edges) {
    if (predecessorDates) dayCountById.set(predecessorId, countTaskDays(predecessorDates));
    if (successorDates) dayCountById.set(successorId, countTaskDays(successorDates));
  }

  const chain = findLongestChain(edges, dayCountById);
  const firstDatedId = chain?.taskIds.find((taskId) => dayCountById.has(taskId));
  if (!chain?.taskIds[0] || !firstDatedId) return null;
  const { title } = await getTaskRow(context, chain.taskIds[0]);
  return { ...chain, firstTitle: title, firstDatedTask: await getDatedTask(context, firstDatedId) };
}
