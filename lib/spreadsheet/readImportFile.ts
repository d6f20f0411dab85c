import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "../../constants/spreadsheet";
import { i18n } from "../../locales/i18n";
import type { ImportFile, Table, TableRow, Worksheet } from "../../types/spreadsheet";
import { AppError } from "../AppError";
import { findHeader, isBlankRow, isGenericHeader, type Header } from "./findHeader";
import { readWorksheets } from "./readWorksheets";

/** Reading this many rows is enough to refuse a long CSV file. */
const FIRST_PASS_ROW_LIMIT = MAX_IMPORT_ROW_COUNT + 1000;
/** Every control character but the tab and the line feed. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0B-\x1F\x7F-\x9F]/g;

/** Turns every line ending into a line feed, and drops ANSI colors and control characters but tabs. */
function cleanText(text: string): string {
  if (text.search(CONTROL_CHARACTER_PATTERN) < 0) return text;
  return text
    .replace(/\r\n?|\v/g, "\n")
    .replace(/\x1B\[[\d;]*m/g, "")
    .replace(CONTROL_CHARACTER_PATTERN, "");
}

/** Repeats a vertically merged value, such as a shared date, in each row that has a title. */
function fillMergedCells({ rows, mergedRanges }: Worksheet, header: Header): void {
  const titleIndex = header.columnKeys.indexOf("title");
  for (const { columnIndex, firstRowIndex, lastRowIndex } of mergedRanges) {
    if (firstRowIndex <= header.rowIndex) continue;
    for (const cells of rows.slice(firstRowIndex + 1, lastRowIndex + 1)) {
      if (cells[titleIndex]) cells[columnIndex] = rows[firstRowIndex]?.[columnIndex] ?? "";
    }
  }
}

function buildTable(sheet: Worksheet, header: Header): Table {
  fillMergedCells(sheet, header);
  const { name: sheetName, epochDate } = sheet;
  const headerCells = sheet.rows[header.rowIndex] ?? [];
  const isRepeatedHeader = (cells: string[]) =>
    header.recognizedCount > 1 && headerCells.every((text, index) => text === cells[index]);

  const headerByKey = new Map<string, string>();
  const rows: TableRow[] = [];
  sheet.rows.forEach((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || isBlankRow(cells) || isRepeatedHeader(cells)) return;
    const values: TableRow["values"] = {};
    cells.forEach((text, columnIndex) => {
      if (text.trim() === "") return;
      const key = header.columnKeys[columnIndex] ?? `column ${columnIndex}`;
      values[key] = cleanText(key === "body" ? text : text.trim());
      if (headerByKey.has(key)) return;
      const defaultHeader = i18n.t("spreadsheet.columnNumber", { number: columnIndex + 1 });
      headerByKey.set(key, headerCells[columnIndex]?.trim() || defaultHeader);
    });
    rows.push({ sheetName, rowNumber: rowIndex + 1, values });
  });
  return { sheetName, source: header.source, epochDate, headerByKey, rows };
}

export function countRows(tables: readonly Table[]): number {
  return tables.reduce((rowCount, table) => rowCount + table.rows.length, 0);
}

/** Throws an `AppError` if the tables exceed `MAX_IMPORT_ROW_COUNT` together. */
function findTables(sheets: readonly Worksheet[]): Table[] {
  const candidates = sheets.flatMap((sheet) => {
    const header = sheet.isHidden ? null : findHeader(sheet.rows);
    return header ? { sheet, header } : [];
  });
  const taskLists = candidates.filter(({ header }) => !isGenericHeader(header));
  const tables = (taskLists.length > 0 ? taskLists : candidates).map(({ sheet, header }) =>
    buildTable(sheet, header),
  );
  if (countRows(tables) > MAX_IMPORT_ROW_COUNT) {
    const message = `The file has more than ${MAX_IMPORT_ROW_COUNT} rows`;
    throw new AppError("spreadsheet.errors.tooManyRows", message);
  }
  return tables;
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  const message = `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`;
  throw new AppError("spreadsheet.errors.tooLarge", message);
}

/** Finds the task table of each sheet. Throws an `AppError` if the whole file is refused. */
export function readImportFile(bytes: Uint8Array): ImportFile {
  const firstPass = readWorksheets(bytes, FIRST_PASS_ROW_LIMIT);
  let { sheets } = firstPass;
  let tables = findTables(sheets);
  // Blank rows can push tasks past the first pass.
  if (firstPass.isTruncated) {
    sheets = readWorksheets(bytes).sheets;
    tables = findTables(sheets);
  }

  const ignoredSheetNames = sheets
    .filter((sheet) => !sheet.rows.every(isBlankRow))
    .map((sheet) => sheet.name)
    .filter((name) => !tables.some((table) => table.sheetName === name));
  if (tables.length === 0 && ignoredSheetNames.length > 0) {
    throw new AppError("spreadsheet.errors.noTitleColumn", "No sheet has a title column");
  }
  if (countRows(tables) === 0)
    throw new AppError("spreadsheet.errors.empty", "The file has 0 rows");
  return { tables, ignoredSheetNames };
}
