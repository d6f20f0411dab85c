import path from "node:path";
import type { SystemAdapter } from "../../types/adapters";
import type { FileExchangeAdapter, FileSystemAdapter } from "../../types/adapters/files";

interface RecordingSystem extends SystemAdapter {
  calls: { method: keyof SystemAdapter; argument?: string }[];
}

export function createRecordingSystem(): RecordingSystem {
  const calls: RecordingSystem["calls"] = [];
  const createRecorder = (method: keyof SystemAdapter) => async (argument?: string) => {
    calls.push({ method, argument });
  };
  return {
    calls,
    setColorScheme: createRecorder("setColorScheme"),
    openSettings: createRecorder("openSettings"),
    openUrl: createRecorder("openUrl"),
    copyText: createRecorder("copyText"),
    shareText: createRecorder("shareText"),
  };
}

interface ScriptedFileExchange extends FileExchangeAdapter {
  /** What the next picks return, in order. With none left, a pick is cancelled. */
  filesToPick: { fileName: string; mime: string; content: string | Uint8Array }[];
  sharedFiles: { uri: string; mime: string; bytes: Uint8Array }[];
  /** What the next directory picks return, in the same way. */
  directoriesToPick: string[];
  savedFiles: { directoryUri: string; fileName: string; bytes: Uint8Array }[];
}

export function createScriptedFileExchange(fileSystem: FileSystemAdapter): ScriptedFileExchange {
  const filesToPick: ScriptedFileExchange["filesToPick"] = [];
  const sharedFiles: ScriptedFileExchange["sharedFiles"] = [];
  const directoriesToPick: string[] = [];
  const savedFiles: ScriptedFileExchange["savedFiles"] = [];

  async function pickNextFile() {
    const file = filesToPick.shift();
    if (!file) return null;
    const uri = `${fileSystem.cacheDirectoryUri}/DocumentPicker/${crypto.randomUUID()}`;
    await fileSystem.writeFile(uri, file.content);
    return { uri, fileName: file.fileName, mime: file.mime };
  }

  return {
    filesToPick,
    sharedFiles,
    directoriesToPick,
    savedFiles,
    pickFile: pickNextFile,
    pickImage: pickNextFile,
    pickDirectory: async () => directoriesToPick.shift() ?? null,
    async saveFile(uri, directoryUri) {
      const bytes = await fileSystem.readBytes(uri);
      savedFiles.push({ directoryUri, fileName: path.basename(uri), bytes });
    },
    encodeBase64: (bytes) => Buffer.from(bytes).toString("base64"),
    decodeBase64: (text) => Buffer.from(text, "base64"),
    async shareFile(uri, mime) {
      sharedFiles.push({ uri, mime, bytes: await fileSystem.readBytes(uri) });
    },
  };
}
