import { sql } from "kysely";
import type { ServiceContext } from "../context";

export async function countActiveTasks({ database, accountId }: ServiceContext): Promise<number> {
  // Each count reads only an index, which a filter on `deletedAt is null` would not.
  const countSql = sql`select count(*) from tasks where accountId = ${accountId}`;
  const { taskCount } = await database
    .selectNoFrom(
      sql<number>`(${countSql}) - (${countSql} and deletedAt is not null)`.as("taskCount"),
    )
    .executeTakeFirstOrThrow();
  return taskCount;
}

export async function sumAttachmentBytes({ database, accountId }: ServiceContext): Promise<number> {
  const { sizeBytes } = await database
    .selectFrom("attachments")
    .select(sql<number>`total(sizeBytes)`.as("sizeBytes"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  return sizeBytes;
}

/** Every table and index has one page while it is empty, which is no account's data. */
const ROOT_PAGE_COUNT_SQL = sql`(select count(*) from sqlite_master where rootpage > 0)`;

/** `sizeBytes` is the account's files plus its share, by task count, of the shared database. */
export async function getAccountUsage(context: ServiceContext) {
  const { database, accountId } = context;
  const { databaseBytes, restoreCopyBytes } = await database
    .selectNoFrom([
      sql<number>`(select (page_count - freelist_count - ${ROOT_PAGE_COUNT_SQL}) * page_size
          from pragma_page_count, pragma_freelist_count, pragma_page_size)
        * (select count(*) from tasks where accountId = ${accountId})
        / max(1, (select count(*) from tasks))`.as("databaseBytes"),
      sql<number>`(select total(fileSizeBytes) from restoreCopies
        where accountId = ${accountId})`.as("restoreCopyBytes"),
    ])
    .executeTakeFirstOrThrow();
  return {
    taskCount: await countActiveTasks(context),
    sizeBytes: databaseBytes + restoreCopyBytes + (await sumAttachmentBytes(context)),
  };
}
