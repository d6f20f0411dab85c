import { sql, type RawBuilder } from "kysely";
import type { ColumnDefinition } from "../../types/backup";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { BACKUP_TABLE_NAMES, listBackupColumns, type BackupTableName } from "./backupTables";

const ROW_COUNT_PER_RECORD = 200;

/** `quote` writes every digit of a real, which `json_object` would round. */
function formatJsonMember({ name, type }: ColumnDefinition): string {
  return `'${name}', ${type === "REAL" ? `json(lower(quote("${name}")))` : `"${name}"`}`;
}

async function listRowIds({ database, accountId }: ServiceContext, tableName: BackupTableName) {
  const { rowIds } = await database
    .selectFrom(tableName)
    .select(sql<string>`json_group_array(rowid order by rowid)`.as("rowIds"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  return JSON.parse(rowIds) as number[];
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
    const rowIds = await listRowIds(context, tableName);
    for (let offset = 0; offset < rowIds.length; offset += ROW_COUNT_PER_RECORD) {
      const batch = toSqlList(rowIds.slice(offset, offset + ROW_COUNT_PER_RECORD));
      expressions.push(sql<string>`(
        select json_object(
          'type', 'table', 'name', ${tableName}, 'rows', json_group_array(json_object(${members})))
        from (select * from ${sql.table(tableName)} where rowid in ${batch} order by rowid))`);
    }
  }
  return expressions;
}
