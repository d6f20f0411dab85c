import { sql } from "kysely";
import type { ServiceContext } from "../context";
import { IS_COMPLETED_SQL, IS_OPEN_SQL } from "./taskSql";
import { loadTimeReference } from "./timeReference";

export interface TodayProgress {
  /** Tasks and occurrences that were completed today. */
  doneCount: number;
  /** Open tasks that are due today or overdue. */
  remainingCount: number;
}

export async function getTodayProgress(context: ServiceContext): Promise<TodayProgress> {
  const { database, accountId } = context;
  const { today, todayStart, tomorrowStart } = await loadTimeReference(context);
  const isToday = (column: string) =>
    sql`${sql.ref(column)} >= ${todayStart} and ${sql.ref(column)} < ${tomorrowStart}`;

  const doneCount = sql<number>`
    (select count(*) from tasks
      where accountId = ${accountId} and ${IS_COMPLETED_SQL} and ${isToday("completedAt")})
    + (select count(*) from occurrences
      cross join tasks on tasks.accountId = occurrences.accountId and tasks.id = occurrences.taskId
      where occurrences.accountId = ${accountId} and ${isToday("occurrences.completedAt")}
        and tasks.deletedAt is null and tasks.status = 'open')`;
  const remainingCount = sql<number>`(select count(*) from tasks
    where accountId = ${accountId} and ${IS_OPEN_SQL} and effectiveDate <= ${today})`;

  return database
    .selectNoFrom([doneCount.as("doneCount"), remainingCount.as("remainingCount")])
    .executeTakeFirstOrThrow();
}
