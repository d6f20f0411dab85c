import { MAX_WHOLE_PARSE_BYTES } from "../../constants/backup";
import {
  createInvalidBackupError,
  parseBackupPart,
  parseHeader,
  parseRecord,
  type BackupHeader,
  type BackupRecord,
} from "../../lib/backup/backupFormat";
import type { FileSystemAdapter } from "../../types/adapters/files";

// A backup is one JSON document with a line for its header and a line for each record. So a large
// one is read with `JSON.parse` too, which is many times faster than a parser in JavaScript.

const DOCUMENT_END = "]}";
const NEWLINE_BYTE = 0x0a;
const MAX_HEADER_BYTES = 4096;
const READ_BYTE_COUNT = 512 * 1024;
/** Above the length of a record whose rows all have the longest body. */
const MAX_LINE_LENGTH = 48 * 1024 * 1024;

export type BackupWriter = Awaited<ReturnType<typeof createBackupWriter>>;

/** `fraction` is the part of the file that has been read. */
type Visitor<Item> = (item: Item, fraction: number) => Promise<void>;

interface BackupReader {
  header: BackupHeader;
  visitRecords(visitRecord: Visitor<BackupRecord>): Promise<void>;
}

export async function createBackupWriter(
  fileSystem: FileSystemAdapter,
  uri: string,
  header: BackupHeader,
) {
  const emptyDocument = JSON.stringify({ ...header, records: [] });
  await fileSystem.writeFile(uri, emptyDocument.slice(0, -DOCUMENT_END.length));
  let separator = "\n";
  return {
    async appendRecord(json: string) {
      await fileSystem.appendFile(uri, separator + json);
      separator = ",\n";
    },
    finishFile: () => fileSystem.appendFile(uri, `\n${DOCUMENT_END}\n`),
  };
}

function createTextDecoder() {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes: Uint8Array, options?: { stream: boolean }) =>
    parseBackupPart("UTF-8", () => decoder.decode(bytes, options));
}

function parseJson(text: string): unknown {
  return parseBackupPart("JSON", (): unknown => JSON.parse(text));
}

async function openWholeFile(fileSystem: FileSystemAdapter, uri: string): Promise<BackupReader> {
  const decodeText = createTextDecoder();
  const document = parseJson(decodeText(await fileSystem.readBytes(uri)));
  const header = parseHeader(document);
  const { records } = document as { records: unknown };
  if (!Array.isArray(records)) throw createInvalidBackupError("records is not an array");
  return {
    header,
    async visitRecords(visitRecord) {
      for (const [index, record] of records.entries()) {
        await visitRecord(parseRecord(record), index / records.length);
      }
    },
  };
}

async function visitLines(
  fileSystem: FileSystemAdapter,
  uri: string,
  range: { start: number; end: number },
  visitLine: Visitor<string>,
) {
  const decodeText = createTextDecoder();
  let line = "";
  for (let offset = range.start; offset < range.end; offset += READ_BYTE_COUNT) {
    const bytes = await fileSystem.readBytes(uri, { offset, length: READ_BYTE_COUNT });
    const [continuation, ...nextLines] = decodeText(bytes, { stream: true }).split("\n");
    line += continuation;
    if (line.length > MAX_LINE_LENGTH) {
      throw createInvalidBackupError(`the line at offset ${offset} exceeds ${MAX_LINE_LENGTH}`);
    }
    for (const nextLine of nextLines) {
      await visitLine(line, offset / range.end);
      line = nextLine;
    }
  }
  await visitLine(line, 1);
}

async function openLargeFile(
  fileSystem: FileSystemAdapter,
  uri: string,
  sizeBytes: number,
): Promise<BackupReader> {
  const decodeText = createTextDecoder();
  const firstBytes = await fileSystem.readBytes(uri, { offset: 0, length: MAX_HEADER_BYTES });
  const start = firstBytes.indexOf(NEWLINE_BYTE) + 1;
  return {
    header: parseHeader(parseJson(decodeText(firstBytes.subarray(0, start)) + DOCUMENT_END)),
    async visitRecords(visitRecord) {
      let isComplete = false;
      await visitLines(fileSystem, uri, { start, end: sizeBytes }, async (line, fraction) => {
        const text = line.trim();
        if (!text) return;
        if (isComplete) throw createInvalidBackupError("text follows the end of the document");
        isComplete = text === DOCUMENT_END;
        if (isComplete) return;
        const json = text.endsWith(",") ? text.slice(0, -1) : text;
        await visitRecord(parseRecord(parseJson(json)), fraction);
      });
      if (!isComplete) throw createInvalidBackupError("the document is truncated");
    },
  };
}

/** Validates the header at once, and each record as it is visited. */
export async function openBackupFile(fileSystem: FileSystemAdapter, uri: string) {
  const sizeBytes = (await fileSystem.getFileSize(uri)) ?? 0;
  return sizeBytes > MAX_WHOLE_PARSE_BYTES
    ? openLargeFile(fileSystem, uri, sizeBytes)
    : openWholeFile(fileSystem, uri);
}
