import { sql } from "kysely";
import { createInvalidBackupError } from "../../lib/backup/backupFormat";
import type { RowsByTable } from "../../types/backup";
import { getAccountRow } from "../accounts/accountRows";
import type { ServiceContext } from "../context";
import { executeStatements, insertUntypedRows } from "../database/statements";
import { runTransaction } from "../database/transaction";

/** These columns have no constraint, and are most of the bytes to insert. */
const DRY_RUN_OVERRIDES = { tasks: { body: "", searchText: "" } };

export async function insertBackupRows(
  { database, accountId }: ServiceContext,
  rowsByTable: RowsByTable,
  overridesByTable: Record<string, Record<string, string>> = {},
) {
  for (const [tableName, rows] of rowsByTable) {
    await insertUntypedRows(database, tableName, rows, {
      accountId,
      ...overridesByTable[tableName],
    });
  }
}

async function insertEmptyAccount(context: ServiceContext): Promise<ServiceContext> {
  const { database, adapters } = context;
  const id = adapters.crypto.createId();
  const account = await getAccountRow(context);
  await database
    .insertInto("accounts")
    .values({ ...account, id, usernameKey: id })
    .execute();
  return { ...context, accountId: id };
}

/** Has SQLite check the schema's keys and constraints, with an insert that is rolled back. */
export function checkConstraints(context: ServiceContext, rowsByTable: RowsByTable): Promise<void> {
  return runTransaction(context, async (context) => {
    const { database } = context;
    await executeStatements(database, ["savepoint dryRun"]);
    try {
      await insertBackupRows(await insertEmptyAccount(context), rowsByTable, DRY_RUN_OVERRIDES);
    } catch (error) {
      if (!String(error).includes("constraint failed")) throw error;
      throw createInvalidBackupError("a row violates a constraint", error);
    }

    const violations = await sql<{ table: string }>`pragma foreign_key_check`.execute(database);
    const [violation] = violations.rows;
    if (violation) throw createInvalidBackupError(`${violation.table} has a broken reference`);
    await executeStatements(database, ["rollback to dryRun"]);
  });
}
