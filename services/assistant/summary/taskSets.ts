import { sql, type RawBuilder } from "kysely";
import { groupBy } from "../../../lib/collections";
import { addDays } from "../../../lib/dates/calendarDate";
import { getDayStartInstant } from "../../../lib/dates/localTime";
import type { Period } from "../../../types/assistant";
import { buildIsDatedSql } from "../../calendar/calendarSql";
import { listCalendarOccurrences } from "../../calendar/listCalendarOccurrences";
import type { ServiceContext } from "../../context";
import { IS_COMPLETED_SQL, IS_OPEN_SQL } from "../../tasks/taskSql";
import type { TimeReference } from "../../tasks/timeReference";

export interface SummaryContext extends ServiceContext {
  time: TimeReference;
}

/** Rows of `tasks`, each of which counts `weight` times. */
interface TaskSource {
  /** The `from` and `where` clauses. */
  clauses: RawBuilder<unknown>;
  weight: RawBuilder<unknown>;
}

/** The union of its sources. Both the counts and the lists of a summary are read from these sets. */
export type TaskSet = TaskSource[];

export function buildIsInPeriodSql(column: string, { fromDate, toDate }: Period) {
  return sql<boolean>`${sql.ref(column)} >= ${getDayStartInstant(fromDate)}
    and ${sql.ref(column)} < ${getDayStartInstant(addDays(toDate, 1))}`;
}

/** `condition` must exclude deleted tasks. */
export function buildTaskSet({ accountId }: ServiceContext, condition: RawBuilder<unknown>) {
  return [
    {
      clauses: sql`from tasks where tasks.accountId = ${accountId} and ${condition}`,
      weight: sql`1`,
    },
  ];
}

export function buildOverdueSet(context: SummaryContext): TaskSet {
  return buildTaskSet(context, sql`${IS_OPEN_SQL} and effectiveDate < ${context.time.today}`);
}

/** The `from` and `where` clauses of the completed occurrences that the progress card counts. */
export function buildCompletedOccurrencesSql({ accountId }: ServiceContext) {
  return sql`from occurrences
    cross join tasks on tasks.accountId = occurrences.accountId and tasks.id = occurrences.taskId
    where occurrences.accountId = ${accountId} and occurrences.completedAt is not null
      and ${IS_OPEN_SQL}`;
}

/** The tasks and occurrences that were completed in `period`. */
export function buildCompletedSet(context: ServiceContext, period: Period): TaskSet {
  const isCompleted = sql`${IS_COMPLETED_SQL} and ${buildIsInPeriodSql("completedAt", period)}`;
  const occurrenceClauses = sql`${buildCompletedOccurrencesSql(context)}
    and ${buildIsInPeriodSql("occurrences.completedAt", period)}`;
  return [...buildTaskSet(context, isCompleted), { clauses: occurrenceClauses, weight: sql`1` }];
}

/** The tasks and occurrences that the calendar shows in `period`. */
export async function loadScheduledSets(context: ServiceContext, { fromDate, toDate }: Period) {
  const occurrences = await listCalendarOccurrences(context, fromDate, toDate);
  const isDue = sql`${buildIsDatedSql(context)} and dueDate between ${fromDate} and ${toDate}`;

  function buildOccurrenceSource(status?: "open" | "missed"): TaskSource {
    const matches = status ? occurrences.filter((item) => item.status === status) : occurrences;
    const counts = Array.from(
      groupBy(matches, (occurrence) => occurrence.taskId),
      ([taskId, group]) => [taskId, group.length],
    );
    return {
      clauses: sql`from json_each(${JSON.stringify(counts)}) as counted cross join tasks
        where tasks.accountId = ${context.accountId} and tasks.id = counted.value ->> 0`,
      weight: sql`counted.value ->> 1`,
    };
  }

  // The unary plus keeps SQLite on the index `tasks_due`, which the dates narrow.
  const isStillOpen = sql`${isDue} and +tasks.status = 'open'`;
  return {
    due: [...buildTaskSet(context, isDue), buildOccurrenceSource()],
    stillOpen: [...buildTaskSet(context, isStillOpen), buildOccurrenceSource("open")],
    missed: [buildOccurrenceSource("missed")],
  };
}
