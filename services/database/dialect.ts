import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
} from "kysely";
import type { SqlConnection } from "../../types/adapters";

/** Kysely's `SqliteAdapter` declares one connection, so Kysely serializes all access to it. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await sqlConnection.executeQuery(sql, parameters),
    }),
    streamQuery: () => {
      throw new Error("streamQuery is not supported; page the query with a limit");
    },
  };
  const executeStatement = async (sql: string) => {
    await sqlConnection.executeQuery(sql, []);
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => ({
      init: async () => {},
      acquireConnection: async () => connection,
      releaseConnection: async () => {},
      beginTransaction: () => executeStatement("begin immediate"),
      commitTransaction: () => executeStatement("commit"),
      rollbackTransaction: () => executeStatement("rollback"),
      destroy: () => sqlConnection.close(),
    }),
  };
}
