import type { CalendarDate, Instant } from "./dates";
import type { Category, Priority, Schedule, TaskStatus } from "./tasks";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type ImportSource = "spreadsheet" | "todoist" | "tickTick";

/** A sheet as text. A date cell reads `YYYY-MM-DD`, `HH:mm:ss` or both. */
export interface Worksheet {
  name: string;
  rows: string[][];
  mergedRanges: { columnIndex: number; firstRowIndex: number; lastRowIndex: number }[];
  isHidden: boolean;
  /** The date of serial number 0. */
  epochDate: CalendarDate;
}

export interface RowLocation {
  sheetName: string;
  /** Starts at 1, as in a spreadsheet program. */
  rowNumber: number;
}

export interface TableRow extends RowLocation {
  /** The cells that are not blank, by column key. */
  values: Partial<Record<string, string>>;
}

/** The rows below a sheet's header. */
export interface Table {
  sheetName: string;
  source: ImportSource;
  epochDate: CalendarDate;
  headerByKey: Map<string, string>;
  rows: TableRow[];
}

export interface ImportFile {
  tables: Table[];
  ignoredSheetNames: string[];
}

export interface SkippedRow extends RowLocation {
  title: string;
  /** In the user's language. */
  cause: string;
}

export interface ExportTask extends Schedule {
  id: string;
  title: string;
  body: string;
  priority: Priority;
  category: Category;
  status: TaskStatus;
  tags: string[];
  reminderLeadMinutes: number | null;
  isPinned: boolean;
  completedAt: Instant | null;
  parentId: string | null;
  predecessorIds: string[];
  /** The targets of the body's `[[title]]` tokens, in text order. */
  linkedIds: string[];
}

export interface ExportedFile {
  uri: string;
  fileName: string;
  taskCount: number;
}
