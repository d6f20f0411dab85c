import { sql } from "kysely";
import type { Database, ServiceContext } from "../context";
import { listColumns } from "../database/listColumns";
import { executeStatements } from "../database/statements";
import { BACKUP_TABLE_NAMES, deleteAccountContent } from "./backupTables";

/** 128 MiB, which holds the index pages of 100,000 tasks. SQLite allocates only what it uses. */
const LARGE_CACHE_SIZE = -128 * 1024;

async function runWithLargeCache(database: Database, action: () => Promise<void>): Promise<void> {
  const { cacheSize } = await database
    .selectNoFrom(sql<number>`(select cache_size from pragma_cache_size)`.as("cacheSize"))
    .executeTakeFirstOrThrow();
  await executeStatements(database, [`pragma cache_size = ${LARGE_CACHE_SIZE}`]);
  try {
    await action();
  } finally {
    await executeStatements(database, [`pragma cache_size = ${cacheSize}`]);
  }
}

/**
 * Uses one statement, because every statement journals the existing index pages that it changes,
 * so batches get slower as the indexes grow.
 */
async function copyStagedTable(context: ServiceContext, stagingName: string, tableName: string) {
  const { database, accountId } = context;
  const columns = await listColumns(database, tableName);
  const columnList = sql.join(
    columns.filter(({ name }) => name !== "accountId").map(({ name }) => sql.id(name)),
  );
  await sql`insert into ${sql.id("main", tableName)} (accountId, ${columnList})
    select ${accountId}, ${columnList} from ${sql.id(stagingName, tableName)} order by rowid
  `.execute(database);
}

/** Replaces the account's rows with those of a staging database. Call it in a transaction. */
export function replaceAccountRows(context: ServiceContext, stagingName: string): Promise<void> {
  return runWithLargeCache(context.database, async () => {
    await deleteAccountContent(context);
    for (const tableName of BACKUP_TABLE_NAMES) {
      await copyStagedTable(context, stagingName, tableName);
    }
  });
}
