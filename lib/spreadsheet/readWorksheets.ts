import { read, SSF, utils, type CellObject, type ParsingOptions, type WorkBook } from "xlsx";
import { HEADER_SEARCH_ROW_COUNT } from "../../constants/spreadsheet";
import type { CalendarDate } from "../../types/dates";
import type { Worksheet } from "../../types/spreadsheet";
import { AppError } from "../AppError";
import { decompressWorkbook } from "./decompressWorkbook";
import { findHeader } from "./findHeader";
import { EPOCH_1900, EPOCH_1904, formatSerialNumber } from "./serialNumber";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** The first one applies to a file with one column, whose titles may hold unquoted commas. */
const DELIMITERS = ["\t", ",", ";"];
/** Excel's `sep=;` line, and a Markdown code fence around the table. */
const WRAPPER_LINE_PATTERN = /^(?:sep=.|```\w*)(?:\r\n?|\n)|[\r\n]```\s*$/g;

// `cellDates` stays off, because it shifts dates by the device's time zone.
const READ_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** SheetJS counts delimiters in all rows, where commas in the text can outnumber the real one. */
function findHeaderDelimiter(text: string): string {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  const header = findHeader(lines.map((line) => line.split(/[\t,;]/)));
  const headerLine = lines[header?.rowIndex ?? 0] ?? "";
  return DELIMITERS.reduce((best, delimiter) =>
    headerLine.split(delimiter).length > headerLine.split(best).length ? delimiter : best,
  );
}

function readCsv(bytes: Uint8Array, rowLimit: number | undefined) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const text = decoder.decode(bytes).replace(WRAPPER_LINE_PATTERN, "");
  const csv = `sep=${findHeaderDelimiter(text)}\n${text}\n`;
  const workbook = read(csv, { ...READ_OPTIONS, type: "string", sheetRows: rowLimit });
  const [sheet] = Object.values(workbook.Sheets);

  // SheetJS returns everything after an unclosed quotation mark as one cell.
  const rows = sheet?.["!data"] ?? [];
  const lastText = String(rows.at(-1)?.at(-1)?.v);
  if (lastText.startsWith('"') && csv.endsWith(lastText)) {
    throw new AppError("spreadsheet.errors.unclosedQuote", `Unclosed quote in row ${rows.length}`, {
      values: { rowNumber: rows.length },
    });
  }
  const readRowCount = utils.decode_range(sheet?.["!ref"] ?? "A1").e.r + 1;
  return { workbook, isTruncated: readRowCount === rowLimit };
}

function formatCell(cell: CellObject | undefined, epochDate: CalendarDate): string {
  if (cell?.v === undefined) return "";
  if (cell.t === "e") return utils.format_cell(cell);
  if (typeof cell.v !== "number" || !cell.z || cell.z === "General") return String(cell.v);
  return SSF.is_date(cell.z) ? formatSerialNumber(cell.v, epochDate) : utils.format_cell(cell);
}

function convertWorkbook(
  workbook: WorkBook,
  { shouldTrimCells }: { shouldTrimCells: boolean },
): Worksheet[] {
  const epochDate = workbook.Workbook?.WBProps?.date1904 ? EPOCH_1904 : EPOCH_1900;
  function readCell(cell: CellObject | undefined): string {
    const text = formatCell(cell, epochDate);
    return shouldTrimCells ? text.trim() : text;
  }

  return workbook.SheetNames.map((name, sheetIndex) => {
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new Error(`Sheet ${name} is listed but cannot be parsed`);
    const cellRows: (CellObject[] | undefined)[] = sheet["!data"] ?? [];
    return {
      name,
      epochDate,
      isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
      rows: Array.from(cellRows, (cells = []) => Array.from(cells, readCell)),
      mergedRanges: (sheet["!merges"] ?? []).map(({ s: start, e: end }) => ({
        columnIndex: start.c,
        firstRowIndex: start.r,
        lastRowIndex: end.r,
      })),
    };
  });
}

/**
 * Reads an .xlsx, .xls or UTF-8 CSV file. `isTruncated` is set if it stopped at `csvRowLimit`.
 * A workbook is always read whole, because the row count that it declares can be wrong.
 */
export function readWorksheets(bytes: Uint8Array, csvRowLimit?: number) {
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  try {
    const isZip = hasSignature(ZIP_SIGNATURE);
    if (!isZip && !hasSignature(XLS_SIGNATURE)) {
      const { workbook, isTruncated } = readCsv(bytes, csvRowLimit);
      return { sheets: convertWorkbook(workbook, { shouldTrimCells: true }), isTruncated };
    }
    const workbook = read(isZip ? decompressWorkbook(bytes) : bytes, {
      ...READ_OPTIONS,
      type: "array",
    });
    return { sheets: convertWorkbook(workbook, { shouldTrimCells: false }), isTruncated: false };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    const message = "bytes is neither a readable workbook nor UTF-8 text";
    throw new AppError("spreadsheet.errors.unreadable", message, { cause });
  }
}
