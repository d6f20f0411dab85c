import type { Adapters, SqlConnection } from "../../types/adapters";

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace)/i;
const TRANSACTION_STATEMENT_PATTERN = /^(begin|commit|rollback)/;

/** Calls to these throw. Every other failing method returns a rejected promise. */
const SYNCHRONOUS_METHOD_PATTERN =
  /^(getNow|createId|createRandomBytes|setColorScheme|subscribe\w*)$/;

/**
 * Makes adapters fail on demand. A name is an adapter (`notifications`), one of its methods
 * (`fileSystem.copyFile`), or `sqlite.read` or `sqlite.write` for statements of that kind.
 */
export function createFailureSwitch() {
  let failingNames: readonly string[] = [];
  const createError = (name: string) => new Error(`Stand-in ${name} is set to fail`);

  function wrapMethods<Adapter extends object>(adapterName: string, adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get(target, property) {
        const member: unknown = Reflect.get(target, property);
        const name = `${adapterName}.${String(property)}`;
        const isFailing = failingNames.includes(adapterName) || failingNames.includes(name);
        if (typeof member !== "function" || !isFailing) return member;
        return () => {
          if (SYNCHRONOUS_METHOD_PATTERN.test(String(property))) throw createError(name);
          return Promise.reject(createError(name));
        };
      },
    });
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      ...connection,
      async executeQuery(sql, parameters) {
        const name = WRITE_STATEMENT_PATTERN.test(sql) ? "sqlite.write" : "sqlite.read";
        if (failingNames.includes(name) && !TRANSACTION_STATEMENT_PATTERN.test(sql))
          throw createError(name);
        return connection.executeQuery(sql, parameters);
      },
    };
  }

  return {
    setFailingNames(names: readonly string[]) {
      failingNames = names;
    },
    wrapAdapters(adapters: Adapters): Adapters {
      const sqlite = {
        openConnection: async () => wrapConnection(await adapters.sqlite.openConnection()),
      };
      const wrappedEntries = Object.entries({ ...adapters, sqlite }).map(
        ([name, adapter]) => [name, wrapMethods(name, adapter)] as const,
      );
      return { ...adapters, ...Object.fromEntries(wrappedEntries) };
    },
  };
}
