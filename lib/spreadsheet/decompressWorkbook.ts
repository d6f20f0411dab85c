import { Inflate } from "pako";
import { CFB } from "xlsx";
import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT } from "../../constants/spreadsheet";
import { AppError } from "../AppError";
import { listZipEntries, type ZipEntry } from "./zipDirectory";

const MEGABYTE = 1024 * 1024;
/** From this much XML on, rows are counted while they are decompressed. */
const LARGE_CONTENT_BYTES = 8 * MEGABYTE;
/** The same for the XML of the cells alone, which is the slowest to parse. */
const LARGE_WORKSHEET_BYTES = 4 * MEGABYTE;
/** More XML than this would exhaust a phone's memory. */
const MAX_CONTENT_BYTES = 200 * MEGABYTE;
const MAX_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT;
const CHUNK_BYTES = 256 * 1024;
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** From the end of a row's first value to the end of that row. */
const FILLED_ROW_PATTERN = /[^>]<\/[vt]>.*?<\/row>/gs;

type ChunkListener = (chunk: Uint8Array) => void;

/** Leaves out empty entries, and pictures and embedded files, which can be most of a workbook. */
function isNeededEntry({ name, contentSize }: ZipEntry): boolean {
  return contentSize > 0 && !/^xl\/(?:media|embeddings)\//.test(name);
}

function sumContentSizes(entries: readonly ZipEntry[]): number {
  return entries.reduce((byteCount, entry) => byteCount + entry.contentSize, 0);
}

/** The listener throws past `MAX_ROW_COUNT`. It can miss a row that spans two chunks. */
function createRowCounter(): ChunkListener {
  let rowCount = 0;
  return (chunk) => {
    const xml = new TextDecoder().decode(chunk);
    const completeRows = xml.slice(0, xml.lastIndexOf("</row>") + "</row>".length);
    rowCount += completeRows.match(FILLED_ROW_PATTERN)?.length ?? 0;
    if (rowCount <= MAX_ROW_COUNT) return;
    const message = `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`;
    throw new AppError("spreadsheet.errors.tooManyRows", message);
  };
}

/** Never returns more than `contentSize` bytes, however far `data` would expand. */
function readContent({ name, data, contentSize, isCompressed }: ZipEntry, onChunk?: ChunkListener) {
  if (!isCompressed) {
    for (let offset = 0; offset < data.length; offset += CHUNK_BYTES) {
      onChunk?.(data.subarray(offset, offset + CHUNK_BYTES));
    }
    return data.subarray(0, contentSize);
  }

  const content = new Uint8Array(contentSize);
  let offset = 0;
  const inflater = new Inflate({ raw: true, chunkSize: CHUNK_BYTES });
  inflater.onData = (chunk) => {
    content.set(chunk, offset);
    offset += chunk.length;
    onChunk?.(chunk);
  };
  if (!inflater.push(data, true)) throw new Error(`Cannot inflate entry ${name}: ${inflater.msg}`);
  return content;
}

/** `archive` has computed checksums. SheetJS verifies none on reading. */
function assertDeclaredChecksums(archive: Uint8Array, sourceEntries: readonly ZipEntry[]): void {
  const declaredChecksums = new Set(sourceEntries.map((entry) => entry.checksum));
  for (const { name, checksum } of listZipEntries(archive)) {
    if (declaredChecksums.has(checksum)) continue;
    throw new Error(`Entry ${name} has the undeclared checksum ${checksum}`);
  }
}

/**
 * Returns the .xlsx file `bytes` with no compression. The decompressor of SheetJS cannot stop early
 * in a long file, and never returns from some damaged ones.
 */
export function decompressWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = listZipEntries(bytes).filter(isNeededEntry);
  const contentBytes = sumContentSizes(entries);
  if (contentBytes > MAX_CONTENT_BYTES) {
    const message = `contentBytes ${contentBytes} exceeds ${MAX_CONTENT_BYTES}`;
    throw new AppError("spreadsheet.errors.tooMuchContent", message);
  }

  const worksheets = entries.filter(({ name }) => WORKSHEET_PATH_PATTERN.test(name));
  const otherEntries = entries.filter(({ name }) => !WORKSHEET_PATH_PATTERN.test(name));
  const isLarge =
    contentBytes > LARGE_CONTENT_BYTES || sumContentSizes(worksheets) > LARGE_WORKSHEET_BYTES;
  const countRows = isLarge ? createRowCounter() : undefined;

  const container: unknown = CFB.utils.cfb_new();
  // `unsafe` skips a search for an entry of the same name.
  const addEntry = (entry: ZipEntry, onChunk?: ChunkListener) =>
    CFB.utils.cfb_add(container, entry.name, readContent(entry, onChunk), { unsafe: true });
  for (const entry of worksheets) addEntry(entry, countRows);
  for (const entry of otherEntries) addEntry(entry);

  const archive: Uint8Array = CFB.write(container, { fileType: "zip", type: "buffer" });
  assertDeclaredChecksums(archive, entries);
  return archive;
}
