import { i18n } from "../../locales/i18n";
import type { CalendarDate } from "../../types/dates";
import type { DateOrder, ImportFile, SkippedRow, Table } from "../../types/spreadsheet";
import { AppError } from "../AppError";
import { toCalendarDate } from "../dates/localTime";
import { getErrorMessage } from "../getErrorMessage";
import { appendKeptValues, type ImportTask, type RowOptions, type RowReader } from "./importTask";
import { detectDateOrder, parseDateText, type DateOptions } from "./parseDateText";
import { countRows } from "./readImportFile";
import { resolveReferences } from "./resolveReferences";
import { readSpreadsheetRow } from "./spreadsheetRows";
import { readTickTickRow } from "./tickTickRows";
import { createTodoistReader } from "./todoistRows";
import { COLUMN_WORDS } from "./vocabulary";

/** The keys of the date columns of every source. */
const DATE_KEYS = [
  ...["dueDate", "startDate", "dueTime", "scheduleKind", "completedAt"],
  ...["date", "deadline", "duedate", "startdate", "createdtime", "completedtime"],
];
const COLUMN_NAMES = new Set<string>(COLUMN_WORDS.values());

/** A date of the file, with its meaning in each order. */
export interface DateQuestion extends Record<DateOrder, CalendarDate> {
  text: string;
}

export interface ParsedImport {
  rowCount: number;
  hasSeveralSheets: boolean;
  tasks: ImportTask[];
  skippedRows: SkippedRow[];
  /** What is ignored or kept in the body, in the user's language. */
  notices: string[];
}

/** Returns the order that the table's dates prove, or the question to ask if they prove none. */
function inferDateOrder(table: Table, today: CalendarDate): DateOrder | DateQuestion {
  const options: DateOptions = { today, epochDate: table.epochDate, dateOrder: "dayFirst" };
  const keys = DATE_KEYS.filter((key) => table.headerByKey.has(key));
  const texts = [...new Set(keys.flatMap((key) => table.rows.map((row) => row.values[key] ?? "")))];
  const orders = texts.map((text) => detectDateOrder(text, options));
  const isMonthFirst = orders.includes("monthFirst");
  if (isMonthFirst !== orders.includes("dayFirst")) return isMonthFirst ? "monthFirst" : "dayFirst";

  const text = texts[orders.indexOf("ambiguous")] ?? "";
  const dayFirst = parseDateText(text, options)?.date;
  const monthFirst = parseDateText(text, { ...options, dateOrder: "monthFirst" })?.date;
  // With no ambiguous date, the order has no effect.
  return dayFirst && monthFirst ? { text, dayFirst, monthFirst } : "dayFirst";
}

function createRowReader({ source }: Table, options: RowOptions): RowReader {
  if (source === "todoist") return createTodoistReader(options);
  const readRow = source === "tickTick" ? readTickTickRow : readSpreadsheetRow;
  return (row) => readRow(row, options);
}

function listNotices({ tables, ignoredSheetNames }: ImportFile, tasks: readonly ImportTask[]) {
  const namesByNotice = {
    keptValues: tasks.flatMap((task) => task.keptValues.map((value) => value.label)),
    ignoredColumns: tables
      .filter((table) => table.source === "spreadsheet")
      .flatMap((table) => [...table.headerByKey])
      .flatMap(([key, header]) => (COLUMN_NAMES.has(key) ? [] : header)),
    ignoredSheets: ignoredSheetNames,
  };
  return (["keptValues", "ignoredColumns", "ignoredSheets"] as const).flatMap((notice) => {
    const names = [...new Set(namesByNotice[notice])].join(i18n.t("common.listSeparator"));
    return names ? i18n.t(`spreadsheet.notices.${notice}`, { names }) : [];
  });
}

/**
 * Turns the file's rows into tasks. If its dates do not show whether the day or the month comes
 * first, returns the question to ask: call it again with the answer as `chosenOrder`.
 */
export function parseImportFile(
  file: ImportFile,
  now: Date,
  chosenOrder?: DateOrder,
): ParsedImport | { dateQuestion: DateQuestion } {
  const today = toCalendarDate(now);
  const tasks: ImportTask[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const table of file.tables) {
    const inferredOrder = inferDateOrder(table, today);
    const dateOrder =
      typeof inferredOrder === "string" ? inferredOrder : (chosenOrder ?? inferredOrder);
    if (typeof dateOrder !== "string") return { dateQuestion: dateOrder };

    const { epochDate, headerByKey } = table;
    const options = { now, today, dateOrder, epochDate, headerByKey, scheduleCache: new Map() };
    const readRow = createRowReader(table, options);
    for (const row of table.rows) {
      try {
        const task = readRow(row);
        if (task) tasks.push(task);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        const { values, ...location } = row;
        const title = (table.source === "todoist" ? values.content : values.title) ?? "";
        skippedRows.push({ ...location, title, cause: getErrorMessage(error) });
      }
    }
  }

  resolveReferences(tasks);
  tasks.forEach(appendKeptValues);
  return {
    rowCount: countRows(file.tables),
    hasSeveralSheets: file.tables.length > 1,
    tasks,
    skippedRows,
    notices: listNotices(file, tasks),
  };
}
