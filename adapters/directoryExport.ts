import { Directory, File } from "expo-file-system";

/** The codes with which the picker rejects on Android and on iOS when the user cancels. */
const CANCELLATION_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export async function pickDirectory(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/**
 * On Android `directoryUri` is a `content://` tree, whose provider chooses the copy's URI. So the
 * destination is the directory, and the copy is found among its new entries. `copy` and `md5`
 * both stream natively.
 */
export async function saveFile(uri: string, directoryUri: string): Promise<void> {
  const source = new File(uri);
  const directory = new Directory(directoryUri);
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewFiles = () =>
    directory
      .list()
      .filter((entry) => entry instanceof File)
      .filter((file) => !previousUris.has(file.uri));

  try {
    await source.copy(directory);
    const { md5 } = source;
    if (!md5 || !listNewFiles().some((file) => file.md5 === md5)) {
      throw new Error(`No new file in ${directoryUri} has the checksum of ${uri}`);
    }
  } catch (error) {
    // A partial copy must not pass for a backup.
    listNewFiles()
      .find((file) => file.name.endsWith(source.name))
      ?.delete();
    throw error;
  }
}
