import Database from "libsql";
import type { SqliteAdapter } from "../../types/adapters";

/** Real SQLite for Node. `filePath` may be `:memory:`. */
export function createNodeSqlite(filePath: string): SqliteAdapter {
  return {
    async openConnection() {
      const database = new Database(filePath);
      return {
        async executeQuery<Row>(sql: string, parameters: readonly unknown[]) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) return statement.all([...parameters]) as Row[];
          statement.run([...parameters]);
          return [];
        },
        close: async () => void database.close(),
      };
    },
  };
}
