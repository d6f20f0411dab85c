import { lightFormat } from "date-fns/lightFormat";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupRecord,
} from "../../lib/backup/backupFormat";
import type { ProgressListener } from "../../types/backup";
import { getAccountRow } from "../accounts/accountRows";
import { getAttachmentUri } from "../attachments/accountDirectory";
import { listStoredPaths } from "../attachments/attachmentFiles";
import { getAccountCacheUri } from "../attachments/cacheDirectory";
import { getCurrentInstant, type ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { createBackupWriter, type BackupWriter } from "./createBackupWriter";
import { listRecordExpressions } from "./tableRecords";

/** A multiple of 3, so that only a file's last chunk has base64 padding. */
const CHUNK_BYTE_COUNT = 384 * 1024;

export function getBackupDirectoryUri(context: ServiceContext): string {
  return `${getAccountCacheUri(context)}/backup`;
}

async function loadHeader(context: ServiceContext): Promise<BackupHeader> {
  const { username } = await getAccountRow(context);
  const createdAt = getCurrentInstant(context);
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, username };
}

/** Returns whether the file exists. A lost file must not prevent a backup of everything else. */
async function writeAttachment(context: ServiceContext, writer: BackupWriter, path: string) {
  const { fileSystem, fileExchange } = context.adapters;
  const writeRecord = (record: BackupRecord) => writer.appendRecord(JSON.stringify(record));
  const uri = getAttachmentUri(context, { relativePath: path });
  const sizeBytes = await fileSystem.getFileSize(uri);

  await writeRecord({ type: "file", path, sizeBytes });
  if (sizeBytes === null) return false;
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTE_COUNT) {
    const bytes = await fileSystem.readBytes(uri, { offset, length: CHUNK_BYTE_COUNT });
    await writeRecord({ type: "chunk", base64: fileExchange.encodeBase64(bytes) });
  }
  return true;
}

/** Returns the count of missing attachment files. */
async function writeRecords(
  context: ServiceContext,
  writer: BackupWriter,
  onProgress?: ProgressListener,
) {
  const expressions = await listRecordExpressions(context);
  const paths = await listStoredPaths(context);
  const stepCount = expressions.length + paths.length;
  let doneStepCount = 0;
  let missingFileCount = 0;

  for (const expression of expressions) {
    const query = context.database.selectNoFrom(expression.as("json"));
    await writer.appendRecord((await query.executeTakeFirstOrThrow()).json);
    await onProgress?.(++doneStepCount / stepCount);
  }
  for (const path of paths) {
    if (!(await writeAttachment(context, writer, path))) missingFileCount++;
    await onProgress?.(++doneStepCount / stepCount);
  }
  return missingFileCount;
}

/** Writes a snapshot of the account to its cache, in place of the previous one. */
export async function createBackup(context: ServiceContext, onProgress?: ProgressListener) {
  const { fileSystem } = context.adapters;
  const header = await loadHeader(context);
  const directoryUri = getBackupDirectoryUri(context);
  const timestamp = lightFormat(header.createdAt, "yyyy-MM-dd-HHmmss");
  const uri = `${directoryUri}/Daylace-backup-${timestamp}.json`;

  await fileSystem.deleteDirectory(directoryUri);
  try {
    const writer = await createBackupWriter(fileSystem, uri, header);
    const missingFileCount = await runTransaction(context, (context) =>
      writeRecords(context, writer, onProgress),
    );
    await writer.finishFile();
    return { uri, missingFileCount };
  } catch (error) {
    await fileSystem.deleteDirectory(directoryUri);
    throw error;
  }
}
