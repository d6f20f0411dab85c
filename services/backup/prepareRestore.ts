import { assertAcyclic, summarizeBackup } from "../../lib/backup/backupRows";
import type { BackupSummary, ProgressListener, RowsByTable } from "../../types/backup";
import { sweepAfterCommit } from "../attachments/attachmentFiles";
import type { ServiceContext } from "../context";
import { openBackupFile } from "./backupFile";
import { createFileExtractor } from "./createFileExtractor";
import { checkConstraints } from "./restoreRows";
import { createRowCollector } from "./tableRecords";

export interface PreparedRestore {
  summary: BackupSummary;
  rowsByTable: RowsByTable;
  /** The extracted files. No stored row refers to them yet, so any sweep deletes them. */
  fileUris: string[];
}

async function readBackup(context: ServiceContext, uri: string, onProgress?: ProgressListener) {
  const { header, visitRecords } = await openBackupFile(context.adapters.fileSystem, uri);
  const files = createFileExtractor(context);
  const { rowsByTable, addRecord } = await createRowCollector(
    context.database,
    header.version,
    files.mapPath,
  );

  await visitRecords(async (record, fraction) => {
    if (record.type === "table") addRecord(record);
    else if (record.type === "file") await files.startFile(record.path, record.sizeBytes);
    else await files.appendChunk(record.base64);
    await onProgress?.(fraction);
  });
  files.assertAllFilesComplete();
  assertAcyclic(rowsByTable);
  await checkConstraints(context, rowsByTable);
  await onProgress?.(1);
  return { summary: summarizeBackup(header, rowsByTable), rowsByTable, fileUris: files.fileUris };
}

/** Deletes the files that `prepareRestore` extracted. */
export function discardPreparedRestore(context: ServiceContext): Promise<void> {
  return sweepAfterCommit(context);
}

/**
 * Validates the whole backup at `uri` and changes none of the account's data.
 * Follow it with `restoreBackup` or `discardPreparedRestore`.
 */
export async function prepareRestore(
  context: ServiceContext,
  uri: string,
  onProgress?: ProgressListener,
): Promise<PreparedRestore> {
  try {
    return await readBackup(context, uri, onProgress);
  } catch (error) {
    await discardPreparedRestore(context);
    throw error;
  }
}

/** Prepares the restore of a file that the user picks. Returns null if they cancel. */
export async function pickBackup(context: ServiceContext, onProgress?: ProgressListener) {
  const { fileExchange, fileSystem } = context.adapters;
  const file = await fileExchange.pickFile();
  if (!file) return null;
  return prepareRestore(context, file.uri, onProgress).finally(() =>
    fileSystem.deleteFile(file.uri),
  );
}
