import { sql } from "kysely";
import type { BackupRow } from "../../types/backup";
import type { Database, DeviceContext } from "../context";
import { executeStatements, insertUntypedRows, toSqlList } from "../database/statements";
import { BACKUP_TABLE_NAMES } from "./backupTables";

// A staging database holds a backup's rows from their validation until the restore. It is attached
// in memory and has the backed-up tables with their constraints, so SQLite checks each row.

const NAME_PREFIX = "staging_";
const STAGED_ACCOUNT_ID = "";

export async function listStagingNames({ database }: DeviceContext): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`pragma database_list`.execute(database);
  return rows.map((row) => row.name).filter((name) => name.startsWith(NAME_PREFIX));
}

async function listTableStatements(database: Database, stagingName: string) {
  const { rows } = await sql<{ sql: string }>`
    select sql from main.sqlite_master where name in ${toSqlList(BACKUP_TABLE_NAMES)}
  `.execute(database);
  return rows.map((row) => row.sql.replace("CREATE TABLE ", `create table ${stagingName}.`));
}

/** While a reference is unresolved, SQLite searches each new row's table for rows that refer to it. */
async function listSelfReferenceIndexStatements(database: Database, stagingName: string) {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select value as tableName, "from" as columnName
    from ${toSqlList(BACKUP_TABLE_NAMES)} cross join pragma_foreign_key_list(value)
    where "table" = value and "from" <> 'accountId'
  `.execute(database);
  return rows.map(
    ({ tableName, columnName }) => `create index ${stagingName}.${tableName}_${columnName}
      on ${tableName} (accountId, ${columnName}) where ${columnName} is not null`,
  );
}

async function detachStagingDatabases(context: DeviceContext): Promise<void> {
  const statements = (await listStagingNames(context)).map((name) => `detach ${name}`);
  await executeStatements(context.database, statements);
}

/** Replaces any earlier staging database. The returned name is unique, so a stale one is noticed. */
export async function createStagingDatabase(context: DeviceContext): Promise<string> {
  const { database, adapters } = context;
  const stagingName = NAME_PREFIX + adapters.crypto.createId().replaceAll("-", "");
  await detachStagingDatabases(context);
  await executeStatements(database, [
    `attach ':memory:' as ${stagingName}`,
    `create table ${stagingName}.accounts (id text primary key)`,
    `insert into ${stagingName}.accounts values ('${STAGED_ACCOUNT_ID}')`,
    ...(await listTableStatements(database, stagingName)),
    ...(await listSelfReferenceIndexStatements(database, stagingName)),
  ]);
  return stagingName;
}

/** Frees the memory. A failure must not change the outcome of a restore; the next one retries. */
export function discardStagingDatabase(context: DeviceContext): Promise<void> {
  return detachStagingDatabases(context).catch(console.warn);
}

export function insertStagedRows(
  { database }: DeviceContext,
  stagingName: string,
  tableName: string,
  rows: readonly BackupRow[],
): Promise<void> {
  const sharedColumns = { accountId: STAGED_ACCOUNT_ID };
  return insertUntypedRows(database, `${stagingName}.${tableName}`, rows, sharedColumns);
}
