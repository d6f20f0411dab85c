/**
 * Returns `adapters` that await `beforeOperation(description, connection)` before each SQL statement
 * and file operation. If it throws, the operation fails.
 */
export function interceptOperations(adapters, beforeOperation) {
  const fileSystem = new Proxy(adapters.fileSystem, {
    get(target, name) {
      if (typeof target[name] !== "function") return target[name];
      return async (...parameters) => {
        await beforeOperation(name);
        return target[name](...parameters);
      };
    },
  });

  async function openConnection() {
    const connection = await adapters.sqlite.openConnection();
    async function executeQuery(sql, parameters) {
      await beforeOperation(sql, connection);
      return connection.executeQuery(sql, parameters);
    }
    return { ...connection, executeQuery };
  }

  return { ...adapters, fileSystem, sqlite: { openConnection } };
}
