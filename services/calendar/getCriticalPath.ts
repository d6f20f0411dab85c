import { sql } from "kysely";
import { findLongestChain } from "../../lib/calendar/dependencyGraph";
import { countTaskDays } from "../../lib/calendar/taskDates";
import type { DependencyEdge, TaskDates } from "../../types/calendar";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { getTaskRow } from "../tasks/taskRows";
import { IS_OPEN_SQL } from "../tasks/taskSql";
import { selectJsonArray } from "./calendarSql";

type DatedTask = TaskDates & { id: string };

export interface CriticalPath {
  /** In dependency order. */
  taskIds: string[];
  dayCount: number;
  firstTitle: string;
  firstDatedTask: DatedTask;
}

function listOpenEdges(context: ServiceContext) {
  return selectJsonArray<DependencyEdge>(
    context,
    sql`select json_group_array(json_object('predecessorId', fromTaskId, 'successorId', toTaskId))
      from tasks
      cross join relations on relations.accountId = tasks.accountId and fromTaskId = tasks.id
        and kind = 'dependency'
      cross join tasks as successor
        on successor.accountId = tasks.accountId and successor.id = toTaskId
      where tasks.accountId = ${context.accountId} and ${IS_OPEN_SQL}
        and successor.status = 'open' and successor.deletedAt is null
        and tasks.occurrenceDate is null and successor.occurrenceDate is null`,
  );
}

function listDatedTasks(context: ServiceContext, taskIds: readonly string[]) {
  return selectJsonArray<DatedTask>(
    context,
    sql`select json_group_array(json_object('id', id, 'startDate', startDate, 'dueDate', dueDate))
      from ${toSqlList(taskIds)} as task cross join tasks
      where accountId = ${context.accountId} and id = task.value and dueDate is not null`,
  );
}

/**
 * Returns the chain of open dependent tasks with the most days, or null if no chain has a date.
 * An undated task links a chain and adds no day. A repeating task never ends, so it is in no chain.
 */
export async function getCriticalPath(context: ServiceContext): Promise<CriticalPath | null> {
  const edges = await listOpenEdges(context);
  const linkedIds = new Set(edges.flatMap((edge) => [edge.predecessorId, edge.successorId]));
  const datedTasks = await listDatedTasks(context, [...linkedIds]);
  const dayCountById = new Map(datedTasks.map((task) => [task.id, countTaskDays(task)]));

  const chain = findLongestChain(edges, dayCountById);
  const firstDatedId = chain?.taskIds.find((taskId) => dayCountById.has(taskId));
  const firstDatedTask = datedTasks.find((task) => task.id === firstDatedId);
  if (!chain?.taskIds[0] || !firstDatedTask) return null;
  const { title } = await getTaskRow(context, chain.taskIds[0]);
  return { ...chain, firstTitle: title, firstDatedTask };
}
