import fs from "node:fs";
import path from "node:path";
import type { ByteRange, FileSystemAdapter } from "../../types/adapters/files";

function prepareFilePath(filePath: string): string {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function readRange(filePath: string, { offset, length }: ByteRange): Uint8Array {
  const descriptor = fs.openSync(filePath, "r");
  const bytes = new Uint8Array(length);
  const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
  fs.closeSync(descriptor);
  return bytes.subarray(0, byteCount);
}

/** Real files below `rootDirectory`, with paths as URIs. The calls are synchronous to suit fake timers. */
export function createNodeFileSystem(rootDirectory: string): FileSystemAdapter {
  return {
    dataDirectoryUri: `${rootDirectory}/data`,
    cacheDirectoryUri: `${rootDirectory}/cache`,
    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri, range) =>
      readRange(uri, range ?? { offset: 0, length: fs.statSync(uri).size }),
    writeFile: async (uri, content) => fs.writeFileSync(prepareFilePath(uri), content),
    appendFile: async (uri, content) => fs.appendFileSync(uri, content),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFileSync(sourceUri, prepareFilePath(destinationUri)),
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    deleteDirectory: async (uri) => fs.rmSync(uri, { force: true, recursive: true }),
    listEntryNames: async (uri) => (fs.existsSync(uri) ? [...fs.readdirSync(uri)] : []),
    getDisplayUri: async (uri) => uri,
  };
}
