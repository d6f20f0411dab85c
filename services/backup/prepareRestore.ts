import type { BackupSummary, ProgressListener } from "../../types/backup";
import { sweepAfterCommit } from "../attachments/attachmentFiles";
import type { ServiceContext } from "../context";
import { createFileExtractor } from "./createFileExtractor";
import { assertAcyclic, countStagedRows } from "./inspectStagedRows";
import { openBackupFile } from "./openBackupFile";
import { stageRecords } from "./stageRecords";
import { discardStagingDatabase } from "./stagingDatabase";

export interface PreparedRestore {
  summary: BackupSummary;
  /** The staging database that holds the rows. The next `prepareRestore` replaces it. */
  stagingName: string;
  /** The extracted files. No stored row refers to them yet, so any sweep deletes them. */
  fileUris: string[];
}

async function readBackup(context: ServiceContext, uri: string, onProgress?: ProgressListener) {
  const { header, visitRecords } = await openBackupFile(context.adapters.fileSystem, uri);
  const { version, createdAt, username } = header;
  const files = createFileExtractor(context);

  const stagingName = await stageRecords(context, {
    version,
    mapPath: files.mapPath,
    visitTableRecords: (_context, visitTableRecord) =>
      visitRecords(async (record, fraction) => {
        if (record.type === "table") await visitTableRecord(record);
        else if (record.type === "file") await files.startFile(record.path, record.sizeBytes);
        else await files.appendChunk(record.base64);
        await onProgress?.(fraction);
      }),
  });
  files.assertAllFilesComplete();
  await assertAcyclic(context, stagingName);
  const summary = { createdAt, username, ...(await countStagedRows(context, stagingName)) };
  await onProgress?.(1);
  return { summary, stagingName, fileUris: files.fileUris };
}

/** Deletes the staged rows, and the extracted files that no stored row refers to. */
export async function discardPreparedRestore(context: ServiceContext): Promise<void> {
  await discardStagingDatabase(context);
  await sweepAfterCommit(context);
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
