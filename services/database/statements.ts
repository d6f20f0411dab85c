import { CompiledQuery, sql, type Insertable } from "kysely";
import type { Tables } from "../../types/tables";
import type { SqlBoolean } from "../../types/tables/columns";
import type { Database } from "../context";

const INSERT_BATCH_SIZE = 500;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}

/** Returns the right side of `in`. It binds one parameter, so `values` may have any length. */
export function toSqlList<Value extends string | number>(values: readonly Value[]) {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Runs statements that have no parameters, in order. */
export async function executeStatements(database: Database, statements: readonly string[]) {
  for (const statement of statements) await database.executeQuery(CompiledQuery.raw(statement));
}

/** `insertRows` for a table that is known only at run time. Every row gets `sharedColumns`. */
export async function insertUntypedRows<Row extends object>(
  database: Database,
  tableName: string,
  rows: readonly Row[],
  sharedColumns: Record<string, string> = {},
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columnNames = Object.keys(firstRow) as (keyof Row & string)[];
  const columnList = sql.join(
    [...Object.keys(sharedColumns), ...columnNames].map((columnName) => sql.id(columnName)),
  );
  const valueList = sql.join([
    ...Object.values(sharedColumns),
    ...columnNames.map((_, index) => sql`value ->> ${sql.lit(index)}`),
  ]);
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows
      .slice(offset, offset + INSERT_BATCH_SIZE)
      .map((row) => columnNames.map((columnName) => row[columnName]));
    // Without `materialized`, SQLite serializes and parses each row once for each column.
    await sql`insert into ${sql.table(tableName)} (${columnList})
      with batch as materialized (
        select jsonb(value) as value from json_each(${JSON.stringify(batch)}))
      select ${valueList} from batch`.execute(database);
  }
}

/** Inserts any number of rows, which all have the keys of the first. */
export function insertRows<TableName extends keyof Tables>(
  database: Database,
  tableName: TableName,
  rows: readonly Insertable<Tables[TableName]>[],
): Promise<void> {
  return insertUntypedRows(database, tableName, rows);
}
