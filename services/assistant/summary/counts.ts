import { sql, type RawBuilder } from "kysely";
import { addDays, countDaysBetween } from "../../../lib/dates/calendarDate";
import { getDayStartInstant } from "../../../lib/dates/localTime";
import type { Period } from "../../../types/assistant";
import { CATEGORIES, PRIORITIES } from "../../../types/tasks";
import type { ServiceContext } from "../../context";
import { IS_COMPLETED_SQL } from "../../tasks/taskSql";
import { buildCompletedOccurrencesSql, buildIsInPeriodSql, type TaskSet } from "./taskSets";

/** Conditions on a row of `tasks`, by the name that the model reads. */
export type CountConditions = Record<string, RawBuilder<unknown>>;

const ATTRIBUTE_CONDITIONS: CountConditions = Object.fromEntries([
  ...PRIORITIES.map((priority) => [`${priority} priority`, sql`priority = ${priority}`] as const),
  ...CATEGORIES.flatMap((category) => [
    [category, sql`category = ${category}`] as const,
    [`high priority ${category}`, sql`category = ${category} and priority = 'high'`] as const,
  ]),
]);

/** Counts `taskSet` in total, by priority, by category and by keyword. Zeros are left out. */
export async function countTasks(
  { database }: ServiceContext,
  taskSet: TaskSet,
  keywordConditions: CountConditions,
): Promise<Record<string, number>> {
  const conditions = { total: sql`true`, ...ATTRIBUTE_CONDITIONS, ...keywordConditions };
  const queries = taskSet.map(({ clauses, weight }) => {
    const columns = Object.entries(conditions).map(
      ([name, condition]) => sql`total(${weight}) filter (where ${condition}) as ${sql.id(name)}`,
    );
    return sql`select ${sql.join(columns)} ${clauses}`;
  });
  const { rows } = await sql<Record<string, number>>`
    ${sql.join(queries, sql` union all `)}
  `.execute(database);

  const counts: Record<string, number> = { total: 0 };
  for (const [name, count] of rows.flatMap((row) => Object.entries(row))) {
    if (count > 0) counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}

/** Matches the sessions that count toward focus time, in `period` or at any time. */
export function buildIsCountedFocusSql({ accountId }: ServiceContext, period?: Period) {
  return sql<boolean>`focusSessions.accountId = ${accountId} and kind = 'focus' and completed = 1
    and ${period ? buildIsInPeriodSql("startedAt", period) : sql`true`}`;
}

export const FOCUS_MINUTES_SQL = sql<number>`round(total(durationSeconds) / 60)`;

export function sumFocusTime(context: ServiceContext, period?: Period) {
  return context.database
    .selectFrom("focusSessions")
    .select([FOCUS_MINUTES_SQL.as("focusMinutes"), sql<number>`count(*)`.as("focusSessionCount")])
    .where(buildIsCountedFocusSql(context, period))
    .executeTakeFirstOrThrow();
}

/** Returns the completions and the focus time of each local day in `period` that has any. */
export async function countByDay(context: ServiceContext, { fromDate, toDate }: Period) {
  const days = Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) => {
    const date = addDays(fromDate, index);
    return [date, getDayStartInstant(date), getDayStartInstant(addDays(date, 1))];
  });
  const buildIsOnDaySql = (column: string) =>
    sql`${sql.ref(column)} >= day.value ->> 1 and ${sql.ref(column)} < day.value ->> 2`;

  const { rows } = await sql<{ date: string; completedCount: number; focusMinutes: number }>`
    select day.value ->> 0 as date,
      (select count(*) from tasks where accountId = ${context.accountId}
        and ${IS_COMPLETED_SQL} and ${buildIsOnDaySql("completedAt")})
      + (select count(*) ${buildCompletedOccurrencesSql(context)}
        and ${buildIsOnDaySql("occurrences.completedAt")}) as completedCount,
      (select ${FOCUS_MINUTES_SQL} from focusSessions
        where ${buildIsCountedFocusSql(context)} and ${buildIsOnDaySql("startedAt")}) as focusMinutes
    from json_each(${JSON.stringify(days)}) as day
  `.execute(context.database);

  const indexByDate = (column: "completedCount" | "focusMinutes") =>
    Object.fromEntries(rows.filter((row) => row[column] > 0).map((row) => [row.date, row[column]]));
  return {
    completedByDay: indexByDate("completedCount"),
    focusMinutesByDay: indexByDate("focusMinutes"),
  };
}
