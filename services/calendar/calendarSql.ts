import { sql, type RawBuilder } from "kysely";
import type { ServiceContext } from "../context";

/** Matches the account's tasks that have a due date, as `tasks_due` and `tasks_timeline` do. */
export function buildIsDatedSql({ accountId }: ServiceContext) {
  return sql<boolean>`tasks.accountId = ${accountId}
    and tasks.dueDate is not null and tasks.deletedAt is null`;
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
