import type { FileExchangeAdapter, FileSystemAdapter } from "../../types/adapters/files";

function showFileChooser(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Picks with the browser's file chooser, and saves and shares as a download. */
export function createBrowserFileExchange(fileSystem: FileSystemAdapter): FileExchangeAdapter {
  async function pickIntoCache(accept: string) {
    const file = await showFileChooser(accept);
    if (!file) return null;
    const uri = `${fileSystem.cacheDirectoryUri}/DocumentPicker/${crypto.randomUUID()}`;
    await fileSystem.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
    return { uri, fileName: file.name, mime: file.type || "application/octet-stream" };
  }

  async function downloadFile(uri: string) {
    const href = await fileSystem.getDisplayUri(uri);
    const download = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
    Object.assign(document.createElement("a"), { href, download }).click();
  }

  return {
    pickFile: () => pickIntoCache(""),
    pickImage: () => pickIntoCache("image/*"),
    pickDirectory: async () => "downloads",
    saveFile: downloadFile,
    shareFile: downloadFile,
    encodeBase64: (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")),
    decodeBase64: (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0)),
  };
}
