import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { MAX_LOG_ENTRY_LENGTH } from "../../constants/noteLimits";
import { i18n } from "../../locales/i18n";
import type { Messages } from "../../locales/types";
import type { CalendarDate, Instant } from "../../types/dates";
import type { RowLocation, Table, TableRow } from "../../types/spreadsheet";
import type { Schedule, TaskStatus } from "../../types/tasks";
import { AppError } from "../AppError";
import { resolveRelativeDates } from "../markdown/rewriteNote";
import { escapeMarkdown } from "../markdown/tokenSyntax";
import { normalizeTagPath } from "../tags/tagPath";
import { DEFAULT_TASK_INPUT, resolveTaskInput, type TaskInput } from "../tasks/taskInput";
import { normalizeText } from "../text";
import type { DateOptions } from "./parseDateText";

export interface RowOptions extends DateOptions {
  now: Date;
  headerByKey: Table["headerByKey"];
  /** The results of `parseScheduleText` for this table, by cell text. */
  scheduleCache: Map<string, Partial<Schedule> | null>;
}

/** A valid row. Indexes refer to the list of all the file's tasks. */
export interface ImportTask extends RowLocation {
  input: TaskInput;
  status: TaskStatus;
  isPinned: boolean;
  createdAt: Instant | null;
  completedAt: Instant | null;
  logEntries: { text: string; at: Instant | null }[];
  /** What no field can hold. `appendKeptValues` adds it to the body. */
  keptValues: { label: string; markdown: string }[];
  /** The cells that name this task and others, which `resolveReferences` turns into indexes. */
  references: { id?: string; parent?: string; predecessors?: string; linkedTasks?: string };
  parentIndex: number | null;
  predecessorIndexes: number[];
  linkedIndexes: number[];
}

/** Returns null for a row that is not a task, and throws an `AppError` for one that is skipped. */
export type RowReader = (row: TableRow) => ImportTask | null;

type KeptLabel = keyof Messages["spreadsheet"]["keptLabels"];

/** Matches up to `MAX_LOG_ENTRY_LENGTH` code units, and never ends inside a surrogate pair. */
const LOG_ENTRY_PATTERN = new RegExp(`[^]{1,${MAX_LOG_ENTRY_LENGTH}}(?![\\uDC00-\\uDFFF])`, "g");

/** The pattern spares most bodies a Markdown parse. */
function resolveBodyDates(body: string, today: CalendarDate): string {
  return /[@＠]\D/.test(body) ? resolveRelativeDates(body, today) : body;
}

/** Validates `fields` by the editor's rules. Throws an `AppError` that gives the cause. */
export function createImportTask(
  { sheetName, rowNumber }: RowLocation,
  fields: Partial<TaskInput>,
  { today }: RowOptions,
): ImportTask {
  const title = fields.title?.normalize("NFC").trim();
  if (!title) throw new AppError("spreadsheet.causes.emptyTitle", `Row ${rowNumber} has no title`);
  const paths = (fields.tags ?? []).map(normalizeTagPath).filter(Boolean);
  const tags = [...new Map(paths.map((path) => [normalizeText(path), path])).values()];
  const body = resolveBodyDates(fields.body ?? "", today);
  const input = { ...DEFAULT_TASK_INPUT, scheduleKind: null, ...fields, title, body, tags };
  return {
    sheetName,
    rowNumber,
    input: resolveTaskInput(input, today),
    status: "open",
    isPinned: false,
    createdAt: null,
    completedAt: null,
    logEntries: [],
    keptValues: [],
    references: {},
    parentIndex: null,
    predecessorIndexes: [],
    linkedIndexes: [],
  };
}

export function keepValue(task: ImportTask, label: KeptLabel, text: string | undefined): void {
  if (!text) return;
  const markdown = escapeMarkdown(text);
  task.keptValues.push({ label: i18n.t(`spreadsheet.keptLabels.${label}`), markdown });
}

/** Keeps each of the row's values, apart from `usedKeys`, under its column's header. */
export function keepOtherColumns(
  task: ImportTask,
  { values }: TableRow,
  usedKeys: ReadonlySet<string>,
  { headerByKey }: RowOptions,
): void {
  for (const key of Object.keys(values).filter((key) => !usedKeys.has(key))) {
    const markdown = escapeMarkdown(values[key] ?? "");
    task.keptValues.push({ label: headerByKey.get(key) ?? key, markdown });
  }
}

/** Other apps allow longer titles. Such a title is cut, and the whole of it is kept in the body. */
export function createMigratedTask(row: TableRow, fields: Partial<TaskInput>, options: RowOptions) {
  const title = Array.from(fields.title ?? "")
    .slice(0, MAX_TITLE_LENGTH)
    .join("");
  const task = createImportTask(row, { ...fields, title }, options);
  if (title !== fields.title) keepValue(task, "fullTitle", fields.title);
  return task;
}

/** Splits a text that is too long for one log entry. */
export function addLogEntries(task: ImportTask, text: string, at: Instant | null): void {
  for (const part of text.match(LOG_ENTRY_PATTERN) ?? []) task.logEntries.push({ text: part, at });
}

/** If the body has no room for the kept values, they go to the log. */
export function appendKeptValues(task: ImportTask): void {
  if (task.keptValues.length === 0) return;
  const list = task.keptValues
    .map((value) => `- ${i18n.t("spreadsheet.keptValue", value)}`)
    .join("\n");
  const body = [task.input.body, list].filter(Boolean).join("\n\n");
  if (body.length <= MAX_BODY_LENGTH) task.input.body = body;
  else addLogEntries(task, list, null);
}
