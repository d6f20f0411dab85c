import { AppError } from "../../lib/AppError";
import type { RowsByTable } from "../../types/backup";
import { sweepAfterCommit } from "../attachments/attachmentFiles";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { discardUndoStep } from "../database/undo";
import { recordUnsavedChange } from "./backupStatus";
import { deleteAccountContent } from "./backupTables";
import type { PreparedRestore } from "./prepareRestore";
import { loadRestoreCopyRows, storeRestoreCopy } from "./restoreCopy";
import { insertBackupRows } from "./restoreRows";

async function replaceAccountContent(context: ServiceContext, rowsByTable: RowsByTable) {
  await runTransaction(context, async (context) => {
    await discardUndoStep(context);
    await storeRestoreCopy(context);
    await deleteAccountContent(context);
    await insertBackupRows(context, rowsByTable);
    await recordUnsavedChange(context);
  });
  await sweepAfterCommit(context);
}

/** Replaces the account's data in one transaction, which also stores the restore copy. */
export async function restoreBackup(context: ServiceContext, prepared: PreparedRestore) {
  for (const uri of prepared.fileUris) {
    if ((await context.adapters.fileSystem.getFileSize(uri)) !== null) continue;
    throw new AppError("backup.errors.interrupted", `Extracted file ${uri} no longer exists`);
  }
  await replaceAccountContent(context, prepared.rowsByTable);
}

/** Swaps the account's data with the restore copy, so work done since the restore is kept too. */
export async function undoRestore(context: ServiceContext): Promise<void> {
  await replaceAccountContent(context, await loadRestoreCopyRows(context));
}
