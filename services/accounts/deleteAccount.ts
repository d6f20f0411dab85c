import { sql } from "kysely";
import { getKeyRef } from "../../lib/assistant/getKeyRef";
import { getAccountDirectoryUri } from "../attachments/accountDirectory";
import { clearTemporaryFiles } from "../attachments/cacheDirectory";
import { deleteAccountContent } from "../backup/backupTables";
import type { Database, DeviceContext, ServiceContext } from "../context";
import { executeStatements } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { discardUndoStep } from "../database/undo";
import { verifyPassword } from "./verifySecret";

async function truncateWriteAheadLog(database: Database): Promise<void> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(database);
  if (rows[0]?.busy) throw new Error("wal_checkpoint is blocked by another connection");
}

/** `secure_delete` reaches neither the log nor the copies of cells that page splits left behind. */
function eraseDeletedRows(database: Database): Promise<void> {
  return executeStatements(database, ["vacuum"]).finally(() => truncateWriteAheadLog(database));
}

/** Runs every step even if one fails, and then throws the first failure. */
async function eraseAccountData(context: ServiceContext): Promise<void> {
  const { database, adapters, accountId } = context;
  const results = await Promise.allSettled([
    adapters.secureStore.deleteSecret(getKeyRef(accountId)),
    adapters.fileSystem.deleteDirectory(getAccountDirectoryUri(context)),
    clearTemporaryFiles(context),
    eraseDeletedRows(database),
  ]);
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}

/** Erases what deleted accounts left outside their rows. A deletion stays pending until it ends. */
export async function finishAccountDeletions(deviceContext: DeviceContext): Promise<void> {
  const { database } = deviceContext;
  const deletions = await database.selectFrom("pendingAccountDeletions").select("id").execute();
  for (const { id } of deletions) {
    await eraseAccountData({ ...deviceContext, accountId: id });
    await database.deleteFrom("pendingAccountDeletions").where("id", "=", id).execute();
  }
}

/**
 * The account is gone once the transaction commits, and the next start retries a later failure.
 * The next notification reconciliation ends its session and removes its notifications.
 */
export async function deleteAccount(context: ServiceContext, password: string): Promise<void> {
  await verifyPassword(context, password);
  await runTransaction(context, async (context) => {
    const { database, accountId } = context;
    await discardUndoStep(context);
    await deleteAccountContent(context);
    await database.deleteFrom("accounts").where("id", "=", accountId).execute();
    await database.insertInto("pendingAccountDeletions").values({ id: accountId }).execute();
  });
  await finishAccountDeletions(context).catch(console.warn);
}
