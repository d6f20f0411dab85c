import { sql } from "kysely";
import type { SummaryList } from "../../../lib/assistant/formatSummary";
import { toCalendarDate } from "../../../lib/dates/localTime";
import { isRepeatKind } from "../../../lib/tasks/schedule";
import type { TaskSummary } from "../../../types/tasks";
import { toSqlList } from "../../database/statements";
import { buildSortOrderSql } from "../../tasks/taskSql";
import { listTaskSummaries } from "../../tasks/taskSummaries";
import { buildIsCountedFocusSql, FOCUS_MINUTES_SQL } from "./counts";
import { createNoteRedactor } from "./redactNotes";
import type { SummaryContext, TaskSet } from "./taskSets";

export const MAX_LIST_LENGTH = 30;
const MAX_TAG_COUNT = 5;

/** `JSON.stringify` leaves out the fields that are undefined. */
function describeTask(task: TaskSummary) {
  const isRepeating = isRepeatKind(task.scheduleKind);
  const openStatus = task.dueState === "overdue" ? "overdue" : "open";
  const dueText = [task.effectiveDate, task.dueTime].filter(Boolean).join(" ");
  return {
    title: task.title,
    status: task.isDone ? "done" : openStatus,
    priority: task.priority,
    category: task.category,
    [isRepeating ? "nextDue" : "due"]: dueText || undefined,
    repeats: isRepeating ? task.scheduleKind : undefined,
    repeatInterval: task.repeatInterval > 1 ? task.repeatInterval : undefined,
    completedOn: task.completedAt ? toCalendarDate(task.completedAt) : undefined,
    subtaskOf: task.parentTitle ?? undefined,
    waitsFor: task.blockerTitle ?? undefined,
    stepsDone: task.stepCount > 0 ? `${task.doneStepCount}/${task.stepCount}` : undefined,
    tags: task.tags.length > 0 ? task.tags.slice(0, MAX_TAG_COUNT) : undefined,
  };
}

/** Lists the most pressing tasks of `taskSet`. A repeating task is one item. */
export async function listTasks(
  context: SummaryContext,
  name: string,
  taskSet: TaskSet,
): Promise<SummaryList> {
  const members = taskSet.map(
    ({ clauses, weight }) => sql`select tasks.rowid as taskRowId, ${weight} as weight ${clauses}`,
  );
  const { rows } = await sql<{ id: string; weight: number; totalCount: number }>`
    with members as materialized (select taskRowId, sum(weight) as weight
      from (${sql.join(members, sql` union all `)}) group by taskRowId)
    select tasks.id, weight, (select count(*) from members) as totalCount
    from members cross join tasks on tasks.rowid = taskRowId
    order by ${buildSortOrderSql(context.time)} limit ${MAX_LIST_LENGTH}
  `.execute(context.database);

  const weights = new Map(rows.map((row) => [row.id, row.weight]));
  const tasks = await listTaskSummaries(context, [...weights.keys()], context.time);
  const items = tasks.map((task) => {
    const occurrenceCount = isRepeatKind(task.scheduleKind) ? weights.get(task.id) : undefined;
    return { taskId: task.id, fields: { ...describeTask(task), occurrenceCount } };
  });
  return { name, totalCount: rows[0]?.totalCount ?? 0, items };
}

/** Describes each task with its focus time and the start of its notes. */
export async function describeTasksInDetail(
  context: SummaryContext,
  taskIds: string[],
  maxNoteLength: number,
): Promise<SummaryList["items"]> {
  const { rows } = await sql<{ id: string; body: string; focusMinutes: number }>`
    select tasks.id, body, (select ${FOCUS_MINUTES_SQL} from focusSessions
      where ${buildIsCountedFocusSql(context)} and taskId = tasks.id) as focusMinutes
    from ${toSqlList(taskIds)} as requested
    cross join tasks on tasks.accountId = ${context.accountId} and tasks.id = requested.value
  `.execute(context.database);
  const redactNote = await createNoteRedactor(context, taskIds);

  return (await listTaskSummaries(context, taskIds, context.time)).map((task) => {
    const row = rows.find(({ id }) => id === task.id);
    const details = {
      focusMinutes: row?.focusMinutes || undefined,
      notes: redactNote(row?.body ?? "", maxNoteLength) || undefined,
    };
    return { taskId: task.id, fields: { ...describeTask(task), ...details } };
  });
}
