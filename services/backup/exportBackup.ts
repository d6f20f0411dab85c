import type { ProgressListener } from "../../types/backup";
import type { ServiceContext } from "../context";
import { recordBackup } from "./backupStatus";
import { createBackup, getBackupDirectoryUri } from "./createBackup";

/** Saves a verified backup in a directory that the user picks. Returns null if they cancel. */
export async function saveBackup(context: ServiceContext, onProgress?: ProgressListener) {
  const { fileExchange, fileSystem } = context.adapters;
  const directoryUri = await fileExchange.pickDirectory();
  if (!directoryUri) return null;

  const { uri, missingFileCount } = await createBackup(context, onProgress);
  try {
    await fileExchange.saveFile(uri, directoryUri);
  } finally {
    await fileSystem.deleteDirectory(getBackupDirectoryUri(context));
  }
  await recordBackup(context);
  return { missingFileCount };
}

/**
 * Does not count as a backup, because a cancelled share resolves like a finished one. The file
 * stays in the cache until the next backup or start, since the receiving app may read it later.
 */
export async function shareBackup(context: ServiceContext, onProgress?: ProgressListener) {
  const { uri, missingFileCount } = await createBackup(context, onProgress);
  await context.adapters.fileExchange.shareFile(uri, "application/json");
  return { missingFileCount };
}
