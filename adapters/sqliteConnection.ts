import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";
import type { SqlConnection } from "../types/adapters";

/** On iOS, expo-sqlite drops the text that follows a U+0000. */
function toBindValue(parameter: unknown): SQLiteBindValue {
  return typeof parameter === "string"
    ? parameter.replaceAll("\0", "\uFFFD")
    : (parameter as SQLiteBindValue);
}

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // A cached connection could still be in the transaction of a JavaScript runtime that reloaded.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters.map(toBindValue)),
    close: () => database.closeAsync(),
  };
}
