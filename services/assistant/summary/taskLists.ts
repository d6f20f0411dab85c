import { sql } from "kysely";
import type { SummaryList } from "../../../lib/assistant/formatSummary";
import type { QuestionScope } from "../../../lib/assistant/parseQuestion";
import { toCalendarDate } from "../../../lib/dates/localTime";
import { isRepeatKind } from "../../../lib/tasks/schedule";
import type { TaskSummary } from "../../../types/tasks";
import { toSqlList } from "../../database/statements";
import { buildFilterSql, buildIsBlockedSql, buildSortOrderSql } from "../../tasks/taskSql";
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

/**
 * Finds the tasks that have a word of the question, or all the attributes that it names. A whole
 * keyword outranks a fragment, and a match in the title outranks one in the notes.
 */
export async function findMatchingTasks(context: SummaryContext, scope: QuestionScope) {
  const { accountId, time } = context;
  const { keywords, fragments, category, priority, isAboutBlockedTasks } = scope;
  const scores = [
    ...keywords.map(
      (searchText) => sql`case when ${buildFilterSql(accountId, { searchText }, time)}
        then 3 + 3 * (instr(searchText, ${searchText}) between 1 and length(title)) else 0 end`,
    ),
    ...fragments.map((fragment) => sql`(instr(searchText, ${fragment}) > 0)`),
  ];
  if (category || priority || isAboutBlockedTasks) {
    scores.push(sql`case when status = 'open'
      and ${buildFilterSql(accountId, { category, priority }, time)}
      and ${isAboutBlockedTasks ? buildIsBlockedSql(time) : sql`true`} then 2 else 0 end`);
  }
  if (scores.length === 0) return { taskIds: [], totalCount: 0 };

  const { rows } = await sql<{ id: string; totalCount: number }>`
    with matches as materialized (
      select rowid as taskRowId, ${sql.join(scores, sql` + `)} as score from tasks
      where accountId = ${accountId} and deletedAt is null and score > 0)
    select tasks.id, (select count(*) from matches) as totalCount
    from matches cross join tasks on tasks.rowid = taskRowId
    order by score desc, status = 'done', completedAt desc, ${buildSortOrderSql(time)}
    limit ${MAX_LIST_LENGTH}
  `.execute(context.database);
  return { taskIds: rows.map((row) => row.id), totalCount: rows[0]?.totalCount ?? 0 };
}
