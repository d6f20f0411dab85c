import { MAX_WHOLE_PARSE_BYTES } from "../../constants/backup";
import {
  createInvalidBackupError,
  DOCUMENT_END,
  parseBackupPart,
  parseHeader,
  parseRecord,
  type BackupHeader,
  type BackupRecord,
} from "../../lib/backup/backupFormat";
import { createRecordSplitter } from "../../lib/backup/createRecordSplitter";
import type { FileSystemAdapter } from "../../types/adapters/files";

// A large backup is cut where its records start, and each part is read with `JSON.parse`, which is
// many times faster than a streaming parser in JavaScript.

const MAX_HEADER_BYTES = 4096;
const READ_BYTE_COUNT = 512 * 1024;

/** `fraction` is the part of the file that has been read. */
type RecordVisitor = (record: BackupRecord, fraction: number) => Promise<void>;

interface BackupReader {
  header: BackupHeader;
  visitRecords(visitRecord: RecordVisitor): Promise<void>;
}

function createTextDecoder() {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes: Uint8Array, options?: { stream: boolean }) =>
    parseBackupPart("UTF-8", () => decoder.decode(bytes, options));
}

function parseJson(text: string): unknown {
  return parseBackupPart("JSON", (): unknown => JSON.parse(text));
}

function parseDocument(text: string) {
  const document = parseJson(text);
  const header = parseHeader(document);
  const { records } = document as { records: unknown };
  if (!Array.isArray(records)) throw createInvalidBackupError("records is not an array");
  return { header, records: records as unknown[] };
}

async function openWholeFile(fileSystem: FileSystemAdapter, uri: string): Promise<BackupReader> {
  const decodeText = createTextDecoder();
  const { header, records } = parseDocument(decodeText(await fileSystem.readBytes(uri)));
  return {
    header,
    async visitRecords(visitRecord) {
      for (const [index, record] of records.entries()) {
        await visitRecord(parseRecord(record), index / records.length);
      }
    },
  };
}

/** Returns the text before the first record. */
async function readDocumentStart(fileSystem: FileSystemAdapter, uri: string): Promise<string> {
  const decodeText = createTextDecoder();
  const bytes = await fileSystem.readBytes(uri, { offset: 0, length: MAX_HEADER_BYTES });
  const [documentStart] =
    /^.*?"records"\s*:\s*\[\s*/s.exec(decodeText(bytes, { stream: true })) ?? [];
  if (documentStart) return documentStart;
  throw createInvalidBackupError(`records does not start within ${MAX_HEADER_BYTES} bytes`);
}

async function openLargeFile(
  fileSystem: FileSystemAdapter,
  uri: string,
  sizeBytes: number,
): Promise<BackupReader> {
  const documentStart = await readDocumentStart(fileSystem, uri);

  async function visitRecords(visitRecord: RecordVisitor) {
    const decodeText = createTextDecoder();
    const splitter = createRecordSplitter();
    for (let offset = 0; offset < sizeBytes; offset += READ_BYTE_COUNT) {
      const bytes = await fileSystem.readBytes(uri, { offset, length: READ_BYTE_COUNT });
      const text = decodeText(bytes, { stream: true });
      const chunk = offset === 0 ? text.slice(documentStart.length) : text;
      for (const json of splitter.addChunk(chunk)) {
        await visitRecord(parseRecord(parseJson(json)), offset / sizeBytes);
      }
    }
    // The rest is parsed as part of a document, which checks how the file ends.
    const { records } = parseDocument(documentStart + splitter.getRemainingText());
    for (const record of records) await visitRecord(parseRecord(record), 1);
  }

  return { header: parseDocument(documentStart + DOCUMENT_END).header, visitRecords };
}

/** Validates the header at once, and each record as it is visited. */
export async function openBackupFile(fileSystem: FileSystemAdapter, uri: string) {
  const sizeBytes = (await fileSystem.getFileSize(uri)) ?? 0;
  return sizeBytes > MAX_WHOLE_PARSE_BYTES
    ? openLargeFile(fileSystem, uri, sizeBytes)
    : openWholeFile(fileSystem, uri);
}
