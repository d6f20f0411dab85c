import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";
import type { SqlConnection } from "../types/adapters";

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // A cached connection could still be in the transaction of a JavaScript runtime that reloaded.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeQuery: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
