import { sql } from "kysely";
import type { SqlBoolean } from "../../types/tables/columns";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { buildBlockerTitlesSql, buildDueStateSql, buildIsDoneSql } from "./taskSql";
import { loadTimeReference, type TimeReference } from "./timeReference";

interface SummaryRow extends Omit<TaskSummary, "isDone" | "isPinned" | "isBlocked" | "tags"> {
  isDone: SqlBoolean;
  isPinned: SqlBoolean;
  /** A JSON array. */
  tags: string;
}

const FROM_SUBTASKS_SQL = sql`from tasks as subtask
  where subtask.accountId = tasks.accountId and subtask.parentId = tasks.id
    and subtask.deletedAt is null`;

const RELATED_COLUMNS_SQL = sql`
  (select parent.title from tasks as parent
    where parent.accountId = tasks.accountId and parent.id = tasks.parentId) as parentTitle,
  coalesce((select sum(1) ${FROM_SUBTASKS_SQL}), tasks.checklistCount) as stepCount,
  coalesce((select sum(subtask.status = 'done') ${FROM_SUBTASKS_SQL}), tasks.checklistDoneCount)
    as doneStepCount,
  (select count(*) from attachments
    where attachments.accountId = tasks.accountId and attachments.taskId = tasks.id)
    as attachmentCount,
  (select count(*) from relations cross join tasks as successor
      on successor.accountId = relations.accountId and successor.id = relations.toTaskId
    where relations.accountId = tasks.accountId and relations.fromTaskId = tasks.id
      and relations.kind = 'dependency'
      and successor.status = 'open' and successor.deletedAt is null) as openSuccessorCount,
  (select json_group_array(distinct tags.path) from relations cross join tags
      on tags.accountId = relations.accountId and tags.id = relations.toTagId
    where relations.accountId = tasks.accountId and relations.fromTaskId = tasks.id
      and relations.kind = 'tag') as tags`;

function toTaskSummary(row: SummaryRow): TaskSummary {
  return {
    ...row,
    isDone: row.isDone === 1,
    isPinned: row.isPinned === 1,
    isBlocked: row.blockerTitle !== null,
    tags: (JSON.parse(row.tags) as string[]).sort(),
  };
}

/**
 * Returns summaries in the order of `taskIds`, without deleted tasks. Select and page the ids
 * first: the badges are computed here, for these rows only.
 */
export async function listTaskSummaries(
  context: ServiceContext,
  taskIds: readonly string[],
  loadedTime?: TimeReference,
): Promise<TaskSummary[]> {
  if (taskIds.length === 0) return [];
  const time = loadedTime ?? (await loadTimeReference(context));
  const { rows } = await sql<SummaryRow>`
    select tasks.id, title, scheduleKind, startDate, dueDate, dueTime, repeatWeekday,
      repeatInterval, effectiveDate, priority, category, parentId, isPinned, completedAt,
      ${buildDueStateSql(time)} as dueState,
      ${buildIsDoneSql(time)} as isDone,
      (${buildBlockerTitlesSql(time)}) as blockerTitle,
      ${RELATED_COLUMNS_SQL}
    from json_each(${JSON.stringify(taskIds)}) as requested
    cross join tasks on tasks.accountId = ${context.accountId} and tasks.id = requested.value
    where tasks.deletedAt is null
    order by requested.key
  `.execute(context.database);
  return rows.map(toTaskSummary);
}
