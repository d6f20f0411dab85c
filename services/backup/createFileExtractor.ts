import { createInvalidBackupError, parseBackupPart } from "../../lib/backup/backupFormat";
import { getAttachmentUri } from "../attachments/accountDirectory";
import { createAttachmentPath } from "../attachments/attachmentFiles";
import type { ServiceContext } from "../context";

/**
 * Writes a backup's files into the account's directory. Each gets a new path, so no path from the
 * backup reaches the file system and no existing file is overwritten.
 */
export function createFileExtractor(context: ServiceContext) {
  const { fileSystem, fileExchange } = context.adapters;
  /** New paths by backup path, for the files that a row refers to and that have not come yet. */
  const pendingPaths = new Map<string, string>();
  const fileUris: string[] = [];
  let currentUri = "";
  let remainingByteCount = 0;

  function assertFileComplete(): void {
    if (remainingByteCount === 0) return;
    throw createInvalidBackupError(`a file lacks ${remainingByteCount} bytes`);
  }

  return {
    fileUris,

    mapPath(backupPath: string): string {
      const relativePath =
        pendingPaths.get(backupPath) ?? createAttachmentPath(context, backupPath);
      pendingPaths.set(backupPath, relativePath);
      return relativePath;
    },

    async startFile(backupPath: string, sizeBytes: number | null): Promise<void> {
      assertFileComplete();
      const relativePath = pendingPaths.get(backupPath);
      if (!relativePath) throw createInvalidBackupError(`no row refers to file ${backupPath}`);
      pendingPaths.delete(backupPath);
      if (sizeBytes === null) return;

      currentUri = getAttachmentUri(context, { relativePath });
      remainingByteCount = sizeBytes;
      fileUris.push(currentUri);
      await fileSystem.writeFile(currentUri, "");
    },

    async appendChunk(base64: string): Promise<void> {
      const bytes = parseBackupPart("base64", () => fileExchange.decodeBase64(base64));
      if (bytes.length === 0 || bytes.length > remainingByteCount) {
        const message = `a chunk has ${bytes.length} bytes where ${remainingByteCount} remain`;
        throw createInvalidBackupError(message);
      }
      remainingByteCount -= bytes.length;
      await fileSystem.appendFile(currentUri, bytes);
    },

    assertAllFilesComplete(): void {
      assertFileComplete();
      const [backupPath] = pendingPaths.keys();
      if (backupPath) throw createInvalidBackupError(`file ${backupPath} has no record`);
    },
  };
}
