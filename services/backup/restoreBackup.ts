import { AppError } from "../../lib/AppError";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { discardUndoStep } from "../database/undo";
import { recordUnsavedChange } from "./backupStatus";
import { discardPreparedRestore, type PreparedRestore } from "./prepareRestore";
import { replaceAccountRows } from "./replaceAccountRows";
import { stageRestoreCopy, storeRestoreCopy } from "./restoreCopy";
import { listStagingNames } from "./stagingDatabase";

function commitStagedRows(context: ServiceContext, stagingName: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await discardUndoStep(context);
    await storeRestoreCopy(context);
    await replaceAccountRows(context, stagingName);
    await recordUnsavedChange(context);
  });
}

async function assertStillPrepared(context: ServiceContext, prepared: PreparedRestore) {
  if (!(await listStagingNames(context)).includes(prepared.stagingName)) {
    const message = `Staging database ${prepared.stagingName} no longer exists`;
    throw new AppError("backup.errors.interrupted", message);
  }
  for (const uri of prepared.fileUris) {
    if ((await context.adapters.fileSystem.getFileSize(uri)) !== null) continue;
    throw new AppError("backup.errors.interrupted", `Extracted file ${uri} no longer exists`);
  }
}

/**
 * Replaces the account's data in one transaction, which also stores the restore copy.
 * After a failed write, `prepared` can be used again.
 */
export async function restoreBackup(context: ServiceContext, prepared: PreparedRestore) {
  await assertStillPrepared(context, prepared);
  await commitStagedRows(context, prepared.stagingName);
  await discardPreparedRestore(context);
}

/** Swaps the account's data with the restore copy, so work done since the restore is kept too. */
export async function undoRestore(context: ServiceContext): Promise<void> {
  try {
    await commitStagedRows(context, await stageRestoreCopy(context));
  } finally {
    await discardPreparedRestore(context);
  }
}
