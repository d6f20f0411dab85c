import { sql, type RawBuilder } from "kysely";
import { addDays, getWeekEnd } from "../../lib/dates/calendarDate";
import { normalizeText, splitSearchTerms } from "../../lib/text";
import { SECTION_IDS, type DueState, type SectionId, type TaskFilter } from "../../types/tasks";
import type { TimeReference } from "./timeReference";

// SQL expressions over a row of `tasks`. Each rule of derived task state is written once, here.

export const IS_OPEN_SQL = sql<boolean>`tasks.status = 'open' and tasks.deletedAt is null`;
export const IS_COMPLETED_SQL = sql<boolean>`tasks.status = 'done' and tasks.deletedAt is null`;

/** A task with no time is due at the end of its day. */
const DUE_TIME_SQL = sql`coalesce(tasks.dueTime, '24:00')`;

/** Selects the titles of the predecessors that block the row. */
export function buildBlockerTitlesSql({ today }: TimeReference) {
  return sql<string>`select predecessor.title
    from relations as dependency
    cross join tasks as predecessor
      on predecessor.accountId = dependency.accountId and predecessor.id = dependency.fromTaskId
    where dependency.accountId = tasks.accountId and dependency.toTaskId = tasks.id
      and dependency.kind = 'dependency' and tasks.status = 'open'
      and predecessor.status = 'open' and predecessor.deletedAt is null
      and case
        when predecessor.occurrenceDate is null then 1
        when tasks.occurrenceDate is not null then predecessor.occurrenceDate <= ${today}
        else not exists (select 1 from occurrences
          where occurrences.accountId = predecessor.accountId
            and occurrences.taskId = predecessor.id
            and occurrences.completedAt >= dependency.createdAt)
      end`;
}

export function buildIsBlockedSql(time: TimeReference) {
  return sql<boolean>`exists (${buildBlockerTitlesSql(time)})`;
}

/** A repeating task shows as done for the rest of the day on which it was completed. */
export function buildIsDoneSql({ today, todayStart, tomorrowStart }: TimeReference) {
  return sql<boolean>`(tasks.status = 'done' or (
    tasks.occurrenceDate is not null and tasks.occurrenceDate > ${today}
    and exists (select 1 from occurrences
      where occurrences.accountId = tasks.accountId and occurrences.taskId = tasks.id
        and occurrences.completedAt >= ${todayStart}
        and occurrences.completedAt < ${tomorrowStart})))`;
}

export function buildDueStateSql({ today, urgentUntilDate, urgentUntilTime }: TimeReference) {
  return sql<DueState>`case
    when tasks.status = 'done' or tasks.effectiveDate is null then 'normal'
    when tasks.effectiveDate < ${today} then 'overdue'
    when tasks.effectiveDate = ${today}
      or (tasks.effectiveDate, ${DUE_TIME_SQL}) <= (${urgentUntilDate}, ${urgentUntilTime})
      then 'urgent'
    else 'normal' end`;
}

/** Evaluates to the index in `SECTION_IDS` of the task's section. */
export function buildSectionIndexSql({ today }: TimeReference) {
  const getIndex = (sectionId: SectionId) => sql.lit(SECTION_IDS.indexOf(sectionId));
  return sql<number>`case
    when tasks.status = 'done' then ${getIndex("completed")}
    when tasks.isPinned then ${getIndex("pinned")}
    when tasks.effectiveDate is null then ${getIndex("noDate")}
    when tasks.effectiveDate < ${today} then ${getIndex("overdue")}
    when tasks.effectiveDate = ${today} then ${getIndex("today")}
    when tasks.occurrenceDate is not null then ${getIndex("repeating")}
    when tasks.effectiveDate = ${addDays(today, 1)} then ${getIndex("tomorrow")}
    when tasks.effectiveDate <= ${getWeekEnd(today)} then ${getIndex("thisWeek")}
    else ${getIndex("later")} end`;
}

/** The `order by` terms: pinned, overdue, urgent, priority, due date and time, creation, id. */
export function buildSortOrderSql(time: TimeReference) {
  return sql`tasks.isPinned desc,
    case ${buildDueStateSql(time)} when 'overdue' then 0 when 'urgent' then 1 else 2 end,
    case tasks.priority when 'high' then 0 when 'medium' then 1 else 2 end,
    tasks.effectiveDate nulls last, ${DUE_TIME_SQL}, tasks.createdAt, tasks.id`;
}

function buildHasTagSql(accountId: string, tagCondition: RawBuilder<unknown>) {
  return sql`tasks.id in (select relations.fromTaskId from tags
    cross join relations on relations.accountId = tags.accountId and relations.toTagId = tags.id
    where tags.accountId = ${accountId} and ${tagCondition})`;
}

/** Matches the tasks of `accountId` that pass `filter`, whatever their status or deletion. */
export function buildFilterSql(accountId: string, filter: TaskFilter, time: TimeReference) {
  const conditions = [sql`tasks.accountId = ${accountId}`];
  if (filter.category) conditions.push(sql`tasks.category = ${filter.category}`);
  if (filter.priority) conditions.push(sql`tasks.priority = ${filter.priority}`);
  if (filter.tagPath) {
    const prefix = `${normalizeText(filter.tagPath)}/`;
    conditions.push(buildHasTagSql(accountId, sql`instr(tags.pathKey || '/', ${prefix}) = 1`));
  }
  for (const term of splitSearchTerms(filter.searchText ?? "")) {
    const hasMatchingTag = buildHasTagSql(accountId, sql`instr('#' || tags.pathKey, ${term})`);
    conditions.push(sql`(instr(tasks.searchText, ${term}) or ${hasMatchingTag})`);
  }
  if (filter.isReady) {
    conditions.push(sql`not ${buildIsDoneSql(time)} and not ${buildIsBlockedSql(time)}`);
  }
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}
