import type { DeviceContext } from "../context";

/**
 * Runs `action` in a transaction, or in the one that `context` is already in. `action` must use
 * the context that it receives: a query on the outer one waits for the commit, and so deadlocks.
 */
export function runTransaction<Context extends DeviceContext, Result>(
  context: Context,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return action(context);
  return context.database.transaction().execute((database) => action({ ...context, database }));
}
