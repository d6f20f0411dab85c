import { sql } from "kysely";
import type { ColumnDefinition } from "../../types/backup";
import type { Database } from "../context";

/** Generated columns are not listed. */
export async function listColumns(
  database: Database,
  tableName: string,
): Promise<ColumnDefinition[]> {
  const { rows } = await sql<Pick<ColumnDefinition, "name" | "type"> & { notnull: number }>`
    select name, type, "notnull" from pragma_table_info(${tableName})
  `.execute(database);
  return rows.map(({ name, type, notnull }) => ({ name, type, isNullable: notnull === 0 }));
}
