import { strFromU8, Unzip, UnzipInflate } from "fflate";
import PizZip from "pizzip";
import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_ROW_COUNT } from "../../constants/spreadsheet";
import { AppError } from "../AppError";
import { assertValidChecksums, listEntries } from "./zipDirectory";

const MEGABYTE = 1024 * 1024;
/** From this much XML on, rows are counted before the workbook is decompressed as a whole. */
const LARGE_CONTENT_BYTES = 8 * MEGABYTE;
/** The same for the XML of the cells alone, which is the slowest to parse. */
const LARGE_WORKSHEET_BYTES = 4 * MEGABYTE;
/** More XML than this would exhaust a phone's memory. */
const MAX_CONTENT_BYTES = 200 * MEGABYTE;
const CHUNK_BYTES = 16 * 1024;
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
/** From the end of a row's first value to the end of that row. */
const FILLED_ROW_PATTERN = /[^>]<\/[vt]>.*?<\/row>/gs;
/** Pictures and embedded files can be most of a workbook, and no cell's value is in them. */
const UNUSED_PATH_PATTERN = /^xl\/(?:media|embeddings)\//;

function measureContent(bytes: Uint8Array) {
  let contentBytes = 0;
  let worksheetBytes = 0;
  for (const entry of listEntries(bytes)) {
    if (!UNUSED_PATH_PATTERN.test(entry.name)) contentBytes += entry.originalSize;
    if (WORKSHEET_PATH_PATTERN.test(entry.name)) worksheetBytes += entry.originalSize;
  }
  return { contentBytes, worksheetBytes };
}

/** Decompresses only as far as it must. It can miss a row that spans two chunks. */
function hasMoreRows(bytes: Uint8Array, rowLimit: number): boolean {
  let rowCount = 0;
  const unzip = new Unzip((entry) => {
    if (!WORKSHEET_PATH_PATTERN.test(entry.name)) return;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      const xml = strFromU8(chunk);
      const completeRows = xml.slice(0, xml.lastIndexOf("</row>") + "</row>".length);
      rowCount += completeRows.match(FILLED_ROW_PATTERN)?.length ?? 0;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length && rowCount <= rowLimit; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  return rowCount > rowLimit;
}

/**
 * Returns the .xlsx file `bytes` with no compression. The decompressor of SheetJS cannot stop early
 * in a long file, and never returns from some damaged ones.
 */
export function decompressWorkbook(bytes: Uint8Array): Uint8Array {
  const { contentBytes, worksheetBytes } = measureContent(bytes);
  const isLarge = contentBytes > LARGE_CONTENT_BYTES || worksheetBytes > LARGE_WORKSHEET_BYTES;
  const rowLimit = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT;
  if (isLarge && hasMoreRows(bytes, rowLimit)) {
    throw new AppError("spreadsheet.errors.tooManyRows", `The workbook has over ${rowLimit} rows`);
  }
  if (contentBytes > MAX_CONTENT_BYTES) {
    const message = `contentBytes ${contentBytes} exceeds ${MAX_CONTENT_BYTES}`;
    throw new AppError("spreadsheet.errors.tooMuchContent", message);
  }

  // PizZip copies each entry's checksum. fflate computes it again, at half the speed of crc-32.
  const archive = new PizZip(bytes);
  for (const { name } of archive.file(UNUSED_PATH_PATTERN)) archive.remove(name);
  const decompressedBytes = archive.generate({ type: "uint8array", compression: "STORE" });
  assertValidChecksums(decompressedBytes);
  return decompressedBytes;
}
