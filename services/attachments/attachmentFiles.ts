import { sql } from "kysely";
import { MAX_ATTACHMENT_BYTES } from "../../constants/noteLimits";
import { AppError } from "../../lib/AppError";
import { getFileExtension, toSafeFileName } from "../../lib/attachments/attachment";
import type { PickedFile } from "../../types/adapters/files";
import type { Attachment } from "../../types/notes";
import { listAccounts } from "../accounts/accountRows";
import type { DeviceContext, ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { listRestorableAttachmentPaths } from "../database/undoLog";
import { getAccountDirectoryUri, getAttachmentUri } from "./accountDirectory";

const ATTACHMENT_DIRECTORY_NAME = "attachments";
/** Holds one copy under its original name, for the app that receives it. */
const SHARE_DIRECTORY_NAME = "shared";

/** Returns a new, URI-safe `relativePath`. Only the extension comes from `fileName`. */
export function createAttachmentPath({ adapters }: DeviceContext, fileName: string): string {
  return `${ATTACHMENT_DIRECTORY_NAME}/${adapters.crypto.createId()}${getFileExtension(fileName)}`;
}

/** Returns the size of the file at `uri`, or throws an `AppError` that names `fileName`. */
export async function requireFileSize({ adapters }: DeviceContext, uri: string, fileName: string) {
  const sizeBytes = await adapters.fileSystem.getFileSize(uri);
  if (sizeBytes !== null) return sizeBytes;
  throw new AppError("attachments.errors.missing", `File ${uri} does not exist`, {
    values: { fileName },
  });
}

/** Copies a picked file into the account's directory. Saving a task with the result stores its row. */
export async function copyPickedFile(
  context: ServiceContext,
  { uri, fileName, mime }: PickedFile,
): Promise<Attachment> {
  const { fileSystem, crypto } = context.adapters;
  const relativePath = createAttachmentPath(context, fileName);
  const destinationUri = getAttachmentUri(context, { relativePath });
  try {
    const sizeBytes = await requireFileSize(context, uri, fileName);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        "attachments.errors.tooLarge",
        `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}`,
      );
    }
    await fileSystem.copyFile(uri, destinationUri);
    return { id: crypto.createId(), fileName, relativePath, mime, sizeBytes };
  } catch (error) {
    await fileSystem.deleteFile(destinationUri);
    throw error;
  }
}

/** Like `copyPickedFile`, and deletes the picked file whatever the outcome. */
export function importPickedFile(context: ServiceContext, file: PickedFile): Promise<Attachment> {
  return copyPickedFile(context, file).finally(() =>
    context.adapters.fileSystem.deleteFile(file.uri),
  );
}

/** Opens the share sheet, from which the user opens, saves or sends the file. */
export async function shareAttachment(context: ServiceContext, attachment: Attachment) {
  const { fileSystem, fileExchange } = context.adapters;
  const sourceUri = getAttachmentUri(context, attachment);
  await requireFileSize(context, sourceUri, attachment.fileName);
  const directoryUri = `${getAccountDirectoryUri(context)}/${SHARE_DIRECTORY_NAME}`;
  try {
    const uri = `${directoryUri}/${encodeURIComponent(toSafeFileName(attachment.fileName))}`;
    await fileSystem.deleteDirectory(directoryUri);
    await fileSystem.copyFile(sourceUri, uri);
    await fileExchange.shareFile(uri, attachment.mime);
  } catch (cause) {
    throw new AppError("attachments.errors.shareFailed", `Sharing ${sourceUri} failed`, { cause });
  }
}

/** Lists, once each, the `relativePath` of the account's attachments and of those in its drafts. */
export async function listStoredPaths({ database, accountId }: ServiceContext): Promise<string[]> {
  const { rows } = await sql<{ relativePath: string }>`
    select relativePath from attachments where accountId = ${accountId}
    union
    select attachment.value ->> 'relativePath'
    from drafts cross join json_each(drafts.content, '$.attachments') as attachment
    where drafts.accountId = ${accountId}
  `.execute(database);
  return rows.map((row) => row.relativePath);
}

/** One transaction reads all three sources, because a write moves a path from one to another. */
function listReferencedPaths(context: ServiceContext): Promise<string[]> {
  return runTransaction(context, async (context) => {
    const { database, accountId } = context;
    const restoreCopy = await database
      .selectFrom("restoreCopies")
      .select("filePaths")
      .where("accountId", "=", accountId)
      .executeTakeFirst();
    return [
      ...(await listStoredPaths(context)),
      ...(await listRestorableAttachmentPaths(database)),
      ...(JSON.parse(restoreCopy?.filePaths ?? "[]") as string[]),
    ];
  });
}

/** Deletes the attachment files that no row, stored draft, undo step or restore copy refers to. */
export async function sweepAttachmentFiles(context: ServiceContext): Promise<void> {
  const { fileSystem } = context.adapters;
  const accountUri = getAccountDirectoryUri(context);
  await fileSystem.deleteDirectory(`${accountUri}/${SHARE_DIRECTORY_NAME}`);
  const entryNames = await fileSystem.listEntryNames(`${accountUri}/${ATTACHMENT_DIRECTORY_NAME}`);
  if (entryNames.length === 0) return;

  const referencedPaths = new Set(await listReferencedPaths(context));
  for (const entryName of entryNames) {
    const relativePath = `${ATTACHMENT_DIRECTORY_NAME}/${entryName}`;
    if (!referencedPaths.has(relativePath))
      await fileSystem.deleteFile(`${accountUri}/${relativePath}`);
  }
}

/** Sweeps after a commit. A failure must not report that write as failed; the next start retries. */
export async function sweepAfterCommit(context: ServiceContext): Promise<void> {
  await sweepAttachmentFiles(context).catch(console.warn);
}

export async function sweepAllAccounts(deviceContext: DeviceContext): Promise<void> {
  for (const account of await listAccounts(deviceContext)) {
    await sweepAttachmentFiles({ ...deviceContext, accountId: account.id });
  }
}
