import { sql, type RawBuilder } from "kysely";
import type { ColumnDefinition } from "../../types/backup";
import type { ServiceContext } from "../context";
import { BACKUP_TABLE_NAMES, listBackupColumns, type BackupTableName } from "./backupTables";

/** A record holds the account's rows in one range of `rowid`. */
const ROWID_RANGE_LENGTH = 200;

/** `quote` writes every digit of a real, which `json_object` would round. */
function formatJsonMember({ name, type }: ColumnDefinition): string {
  return `'${name}', ${type === "REAL" ? `json(lower(quote("${name}")))` : `"${name}"`}`;
}

/** Returns the first `rowid` of each range that holds a row of the account, in ascending order. */
async function listRangeStarts(
  { database, accountId }: ServiceContext,
  tableName: BackupTableName,
) {
  const rows = await database
    .selectFrom(tableName)
    .select(sql<number>`rowid - rowid % ${sql.lit(ROWID_RANGE_LENGTH)}`.as("rangeStart"))
    .distinct()
    .where("accountId", "=", accountId)
    .execute();
  // With `order by`, SQLite would sort all rows before it drops the duplicates.
  return rows.map((row) => row.rangeStart).sort((first, second) => first - second);
}

/**
 * Returns an SQL expression for the JSON text of each of the account's table records. Rows are in
 * `rowid` order, which lists use to break ties. Evaluate the expressions in the same transaction.
 */
export async function listRecordExpressions(context: ServiceContext) {
  const expressions: RawBuilder<string>[] = [];
  for (const tableName of BACKUP_TABLE_NAMES) {
    const columns = await listBackupColumns(context.database, tableName);
    const members = sql.raw(columns.map(formatJsonMember).join());
    for (const rangeStart of await listRangeStarts(context, tableName)) {
      // The plus sign keeps the planner from choosing the index on `accountId`.
      expressions.push(sql<string>`(
        select json_object(
          'type', 'table', 'name', ${tableName}, 'rows', json_group_array(json_object(${members})))
        from (
          select * from ${sql.table(tableName)}
          where rowid >= ${rangeStart} and rowid < ${rangeStart + ROWID_RANGE_LENGTH}
            and +accountId = ${context.accountId}
          order by rowid))`);
    }
  }
  return expressions;
}
