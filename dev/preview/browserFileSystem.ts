import type { FileSystemAdapter } from "../../types/adapters/files";

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserFileSystem(storageName: string): FileSystemAdapter {
  const cachePromise = caches.open(storageName);

  async function findBlob(uri: string) {
    return (await (await cachePromise).match(uri))?.blob();
  }

  async function readBlob(uri: string) {
    const blob = await findBlob(uri);
    if (!blob) throw new Error(`File ${uri} does not exist`);
    return blob;
  }

  async function writeParts(uri: string, parts: (Blob | string | Uint8Array)[]) {
    await (await cachePromise).put(uri, new Response(new Blob(parts as BlobPart[])));
  }

  async function deleteFile(uri: string) {
    await (await cachePromise).delete(uri);
  }

  async function listRelativePaths(directoryUri: string) {
    const requests = await (await cachePromise).keys();
    return requests
      .filter((request) => request.url.startsWith(`${directoryUri}/`))
      .map((request) => request.url.slice(directoryUri.length + 1));
  }

  return {
    dataDirectoryUri: `${location.origin}/files/data`,
    cacheDirectoryUri: `${location.origin}/files/cache`,
    getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
    async readBytes(uri, range) {
      const blob = await readBlob(uri);
      const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },
    writeFile: (uri, content) => writeParts(uri, [content]),
    appendFile: async (uri, content) => writeParts(uri, [await readBlob(uri), content]),
    copyFile: async (sourceUri, destinationUri) =>
      writeParts(destinationUri, [await readBlob(sourceUri)]),
    deleteFile,
    async deleteDirectory(uri) {
      for (const relativePath of await listRelativePaths(uri))
        await deleteFile(`${uri}/${relativePath}`);
    },
    async listEntryNames(uri) {
      const relativePaths = await listRelativePaths(uri);
      return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, "")))];
    },
    getDisplayUri: async (uri) => URL.createObjectURL(await readBlob(uri)),
  };
}
