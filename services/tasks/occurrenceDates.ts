import { sql } from "kysely";
import { groupBy } from "../../lib/collections";
import { addDays } from "../../lib/dates/calendarDate";
import {
  getCurrentOccurrenceDate,
  listOccurrenceDates,
  toRepeatRule,
} from "../../lib/tasks/recurrence";
import type { CalendarDate } from "../../types/dates";
import { createRowKey, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { selectActiveTasks } from "./taskRows";

/** Bounds the history that one long absence, or a wrong clock, can add to a task. */
const MAX_MISSED_DAY_COUNT = 366;

/** Loads each task's closed occurrences from `today` on, and the latest one before it. */
async function listRecentClosedOccurrences(
  { database, accountId }: ServiceContext,
  taskIds: readonly string[],
  today: CalendarDate,
) {
  const isClosedOccurrence = sql`accountId = ${accountId} and taskId = task.value
    and status <> 'missed'`;
  const { rows } = await sql<{ taskId: string; date: CalendarDate }>`
    select taskId, date from ${toSqlList(taskIds)} as task cross join occurrences
    where ${isClosedOccurrence} and date >= coalesce(
      (select max(date) from occurrences where ${isClosedOccurrence} and date < ${today}), ${today})
  `.execute(database);
  return groupBy(rows, (row) => row.taskId);
}

async function computeOccurrenceDates(
  context: ServiceContext,
  taskIds: readonly string[],
  today: CalendarDate,
) {
  const tasks = await selectActiveTasks(context)
    .select(["id", "scheduleKind", "startDate", "repeatWeekday", "repeatInterval"])
    .select(["repeatSetOn", "occurrenceDate"])
    .where("id", "in", toSqlList(taskIds))
    .execute();
  const closedByTaskId = await listRecentClosedOccurrences(context, taskIds, today);
  const earliestMissedDate = addDays(today, -MAX_MISSED_DAY_COUNT);

  return tasks.flatMap(({ id, repeatSetOn, occurrenceDate: previousDate, ...schedule }) => {
    const rule = toRepeatRule(schedule);
    if (!rule || !repeatSetOn || !previousDate) return [];

    const closedDates = new Set(closedByTaskId.get(id)?.map((row) => row.date));
    const date = getCurrentOccurrenceDate(rule, { today, repeatSetOn, closedDates });
    const passedDates = listOccurrenceDates(
      rule,
      previousDate > earliestMissedDate ? previousDate : earliestMissedDate,
      addDays(date < today ? date : today, -1),
    );
    return { taskId: id, date, passedDates };
  });
}

/**
 * Recomputes `occurrenceDate` for the repeating tasks among `taskIds`, and stores the occurrences
 * that passed unclosed as missed. Call it in the transaction that changes their occurrences.
 */
export async function refreshOccurrenceDates(
  context: ServiceContext,
  taskIds: readonly string[],
  today: CalendarDate,
): Promise<void> {
  const { database, accountId } = context;
  const updates = await computeOccurrenceDates(context, taskIds, today);
  const currentDates = JSON.stringify(updates.map(({ taskId, date }) => [taskId, date]));
  const missedRows = updates.flatMap(({ taskId, passedDates }) =>
    passedDates.map((date) => [createRowKey(context).id, taskId, date]),
  );

  // Without `materialized`, SQLite parses `currentDates` once for each task of the account.
  await sql`with refreshed as materialized (
      select tasks.rowid as taskRowId, current.value ->> 1 as date
      from json_each(${currentDates}) as current cross join tasks
        on tasks.accountId = ${accountId} and tasks.id = current.value ->> 0)
    update tasks set occurrenceDate = refreshed.date, occurrenceComputedOn = ${today}
    from refreshed where tasks.rowid = refreshed.taskRowId`.execute(database);
  await sql`insert into occurrences (accountId, id, taskId, date, status)
    select ${accountId}, value ->> 0, value ->> 1, value ->> 2, 'missed'
    from json_each(${JSON.stringify(missedRows)}) where true
    on conflict (accountId, taskId, date) do nothing`.execute(database);
  // A clock that was set back, or a reopened occurrence, leaves missed rows that are open again.
  await sql`delete from occurrences where rowid in (
    select occurrences.rowid from json_each(${currentDates}) as current cross join occurrences
    where accountId = ${accountId} and taskId = current.value ->> 0
      and date >= current.value ->> 1 and status = 'missed')`.execute(database);
}

export async function refreshStaleOccurrenceDates(context: ServiceContext, today: CalendarDate) {
  // Two ranges, unlike `<>`, let SQLite search the index `tasks_repeating`.
  const isRepeatingTask = sql`accountId = ${context.accountId} and deletedAt is null`;
  const { rows } = await sql<{ id: string }>`
    select id from tasks where ${isRepeatingTask} and occurrenceComputedOn < ${today} union all
    select id from tasks where ${isRepeatingTask} and occurrenceComputedOn > ${today}
  `.execute(context.database);
  if (rows.length === 0) return;

  const taskIds = rows.map((row) => row.id);
  await runTransaction(context, (context) => refreshOccurrenceDates(context, taskIds, today));
}
