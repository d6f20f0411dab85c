import { sql, type RawBuilder } from "kysely";
import type { ServiceContext } from "../context";

/** Matches the account's tasks that have a due date, as `tasks_due` and `tasks_timeline` do. */
export function buildIsDatedSql({ accountId }: ServiceContext) {
  return sql<boolean>`tasks.accountId = ${accountId}
    and tasks.dueDate is not null and tasks.deletedAt is null`;
}

/** Joins the tasks of `fromTaskId` and `toTaskId` as `predecessor` and `successor`. */
export function buildDependencyJoinSql({ accountId }: ServiceContext) {
  return sql`cross join tasks as predecessor
      on predecessor.accountId = ${accountId} and predecessor.id = fromTaskId
    cross join tasks as successor on successor.accountId = ${accountId} and successor.id = toTaskId`;
}

/** The `from` and `where` clauses for all of the account's dependencies, with their two tasks. */
export function buildFromDependenciesSql(context: ServiceContext) {
  return sql`from relations ${buildDependencyJoinSql(context)}
    where relations.accountId = ${context.accountId} and toTaskId is not null
      and kind = 'dependency'`;
}

/** Evaluates to the JSON of the task's `TaskDates`, or to null if it has no due date. */
export function buildTaskDatesSql(tableAlias: string) {
  const task = sql.id(tableAlias);
  return sql`iif(${task}.dueDate is null, null,
    json_object('startDate', ${task}.startDate, 'dueDate', ${task}.dueDate))`;
}

/** Runs a query whose only value is a JSON array, which is read far faster than as many rows. */
export async function selectJsonArray<Item>(
  { database }: ServiceContext,
  query: RawBuilder<unknown>,
): Promise<Item[]> {
  const { items } = await database
    .selectNoFrom(sql<string>`(${query})`.as("items"))
    .executeTakeFirstOrThrow();
  return JSON.parse(items) as Item[];
}
