import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ByteRange, FileSystemAdapter } from "../types/adapters/files";

export const DATA_DIRECTORY_NAME = "data";

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, "");
}

function prepareFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(Math.max(0, Math.min(length, file.size - offset)));
  } finally {
    handle.close();
  }
}

/** On a full disk, `File.write` crashes an append on iOS and can drop bytes silently on Android. */
function appendContent(file: File, content: string | Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === "string" ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileSystemAdapter(): FileSystemAdapter {
  return {
    dataDirectoryUri: getDirectoryUri(new Directory(Paths.document, DATA_DIRECTORY_NAME)),
    cacheDirectoryUri: getDirectoryUri(Paths.cache),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    readBytes: async (uri, range) =>
      range ? readRange(new File(uri), range) : new File(uri).bytes(),
    async writeFile(uri, content) {
      const file = prepareFile(uri);
      file.create({ overwrite: true });
      appendContent(file, content);
    },
    appendFile: async (uri, content) => appendContent(new File(uri), content),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareFile(destinationUri), { overwrite: true }),
    deleteFile: async (uri) => deleteEntry(new File(uri)),
    deleteDirectory: async (uri) => deleteEntry(new Directory(uri)),
    async listEntryNames(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    getDisplayUri: async (uri) => uri,
  };
}
