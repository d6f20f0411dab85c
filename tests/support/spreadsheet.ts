import { readFileSync } from "node:fs";
import path from "node:path";
import { utils, write } from "xlsx";
import { describeImport } from "../../dev/scripts/describeImport";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { parseImportFile } from "../../lib/spreadsheet/parseImportFile";
import { readImportFile } from "../../lib/spreadsheet/readImportFile";
import { importTasks } from "../../services/spreadsheet/importTasks";
import { previewImport } from "../../services/spreadsheet/previewImport";

export function readSample(fileName) {
  return readFileSync(path.join(__dirname, "../fixtures/import", fileName));
}

/** `rowsBySheetName` holds arrays of cell values. `editWorkbook` runs before the file is written. */
export function buildWorkbook(rowsBySheetName, editWorkbook) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  editWorkbook?.(workbook);
  return new Uint8Array(write(workbook, { type: "array" }));
}

function readContent(content) {
  return readImportFile(typeof content === "string" ? new TextEncoder().encode(content) : content);
}

/** Parses CSV text or a file's bytes on Tuesday 2027-01-12. */
export function parseContent(content, dateOrder) {
  const parsed = parseImportFile(readContent(content), new Date("2027-01-12T09:00"), dateOrder);
  return parsed.dateQuestion ? parsed : { ...parsed, ...describeImport(parsed) };
}

export function parseTitles(content) {
  return parseContent(content).tasks.map((task) => task.title);
}

export function getRefusalMessage(content) {
  try {
    readContent(content);
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

/** Returns CSV text with one row for each of `records`, below their keys. */
export function buildCsv(...records) {
  return utils.sheet_to_csv(utils.json_to_sheet(records), { forceQuotes: true });
}

export async function importContent(context, content, options = {}) {
  const preview = await previewImport(context, readContent(content));
  return importTasks(context, preview, { shouldSkipDuplicates: true, ...options });
}

/** Makes the next pick return the sample `fileName`, or `content` under that name. */
export function queuePickedFile({ deviceContext }, fileName, content = readSample(fileName)) {
  const file = { fileName, content, mime: "application/octet-stream" };
  deviceContext.adapters.fileExchange.filesToPick.push(file);
}
