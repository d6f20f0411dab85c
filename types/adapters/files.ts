export interface ByteRange {
  offset: number;
  length: number;
}

/** Directory URIs have no trailing slash. Writes create missing parent directories. */
export interface FileSystemAdapter {
  /** Private to the app and excluded from system backups. It can change with an app update. */
  dataDirectoryUri: string;
  cacheDirectoryUri: string;
  /** Returns null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Reads the whole file, or what it has of `range`. */
  readBytes(uri: string, range?: ByteRange): Promise<Uint8Array>;
  /** Replaces the file. A string is written as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** Adds to a file that exists. */
  appendFile(uri: string, content: string | Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes the directory with its content, and does nothing if it does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns the names of the directory's direct entries, or none if it does not exist. */
  listEntryNames(uri: string): Promise<string[]>;
  /** Returns a URI that an image view can load. */
  getDisplayUri(uri: string): Promise<string>;
}

/** A temporary copy, which the caller deletes. Measure it: pickers may report no size. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
}

/** Moves files between the app and the rest of the phone. A cancelled pick returns null. */
export interface FileExchangeAdapter {
  pickFile(): Promise<PickedFile | null>;
  pickImage(): Promise<PickedFile | null>;
  /** Returns the URI of a directory outside the app, which only `saveFile` can use. */
  pickDirectory(): Promise<string | null>;
  /** Copies the file under its own name, and resolves only if the copy reads back the same. */
  saveFile(uri: string, directoryUri: string): Promise<void>;
  /** Resolves in the same way whether the user shares the file or cancels. */
  shareFile(uri: string, mime: string): Promise<void>;
  /** For bytes that travel inside a text file. */
  encodeBase64(bytes: Uint8Array): string;
  /** For text that is not base64, it throws or returns fewer bytes. */
  decodeBase64(text: string): Uint8Array;
}
