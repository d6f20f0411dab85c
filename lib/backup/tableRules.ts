import type { Selectable } from "kysely";
import { z } from "zod";
import { MAX_REMINDER_LEAD_MINUTES } from "../../constants/backup";
import { MAX_TITLE_LENGTH } from "../../constants/limits";
import { MAX_LOG_ENTRY_LENGTH } from "../../constants/noteLimits";
import type { BackupRow, ColumnDefinition } from "../../types/backup";
import type { Tables } from "../../types/tables";
import { attachmentSchema } from "../attachments/attachment";
import { tagPathSchema } from "../tags/tagPath";
import { deriveTextColumns } from "../tasks/deriveTextColumns";
import { isRepeatKind } from "../tasks/schedule";
import { taskInputSchema } from "../tasks/taskInput";
import { normalizeText } from "../text";
import { createJsonTextSchema, getColumnSchema } from "./columnSchemas";

/** Renaming a linked task can lengthen a stored entry beyond the limit for typing. */
const MAX_STORED_LOG_ENTRY_LENGTH = MAX_LOG_ENTRY_LENGTH * MAX_TITLE_LENGTH;

/** Returns the `relativePath` under which the backup's file at `relativePath` is restored. */
export type PathMapper = (relativePath: string) => string;

/** What the SQL schema and the column names do not say about a table. */
interface TableRules<Row> {
  /** Derived and secret columns, which a backup neither holds nor can set. */
  omittedColumns?: (keyof Row)[];
  columnSchemas?: Partial<Record<keyof Row, z.ZodType>>;
  isConsistent?(row: Row): boolean;
  deriveColumns?(row: Row, mapPath: PathMapper): Partial<Row>;
}

const reminderLeadSchema = z.int().min(0).max(MAX_REMINDER_LEAD_MINUTES);

/** A draft's text is unfinished, so it may be empty or too long to save. */
const draftChangesSchema = taskInputSchema
  .extend({
    title: z.string(),
    body: z.string(),
    tags: z.array(z.string()),
    reminderLeadMinutes: reminderLeadSchema.nullable(),
  })
  .partial();

function hasConsistentSchedule(task: Selectable<Tables["tasks"]>): boolean {
  const { startDate, dueDate } = task;
  const repeatDates = [task.repeatSetOn, task.occurrenceDate, task.occurrenceComputedOn];
  if (isRepeatKind(task.scheduleKind)) return !!startDate && !dueDate && repeatDates.every(Boolean);
  return !repeatDates.some(Boolean) && (!startDate || !dueDate || startDate <= dueDate);
}

function mapDraftPaths(content: string, mapPath: PathMapper): string {
  const changes = JSON.parse(content) as object;
  const attachments = draftChangesSchema.parse(changes).attachments?.map((attachment) => ({
    ...attachment,
    relativePath: mapPath(attachment.relativePath),
  }));
  return JSON.stringify({ ...changes, attachments });
}

const RULES_BY_TABLE: { [Name in keyof Tables]?: TableRules<Selectable<Tables[Name]>> } = {
  // A setting's own schema replaces a value of the wrong shape with its default on reading.
  accountSettings: { columnSchemas: { value: createJsonTextSchema(z.unknown()) } },
  tasks: {
    omittedColumns: ["searchText", "checklistCount", "checklistDoneCount"],
    columnSchemas: {
      title: taskInputSchema.shape.title,
      body: taskInputSchema.shape.body,
      reminderLeadMinutes: reminderLeadSchema,
    },
    isConsistent: hasConsistentSchedule,
    deriveColumns: ({ title, body }) => deriveTextColumns(title, body),
  },
  drafts: {
    columnSchemas: { content: createJsonTextSchema(draftChangesSchema) },
    deriveColumns: ({ content }, mapPath) => ({ content: mapDraftPaths(content, mapPath) }),
  },
  tags: {
    omittedColumns: ["pathKey"],
    columnSchemas: { path: tagPathSchema },
    deriveColumns: ({ path }) => ({ pathKey: normalizeText(path) }),
  },
  logEntries: { columnSchemas: { text: z.string().max(MAX_STORED_LOG_ENTRY_LENGTH) } },
  attachments: {
    columnSchemas: { relativePath: attachmentSchema.shape.relativePath },
    deriveColumns: ({ relativePath }, mapPath) => ({ relativePath: mapPath(relativePath) }),
  },
  assistantConfigs: {
    omittedColumns: ["keyRef"],
    columnSchemas: { endpoint: z.url({ protocol: /^https?$/ }) },
  },
};

function getTableRules(tableName: keyof Tables) {
  return (RULES_BY_TABLE[tableName] ?? {}) as TableRules<BackupRow>;
}

export function isBackedUpColumn(tableName: keyof Tables, columnName: string): boolean {
  const { omittedColumns = [] } = getTableRules(tableName);
  return columnName !== "accountId" && !omittedColumns.includes(columnName);
}

/** Returns a function that gives the row to store for a backup's value, or throws. */
export function createRowParser(
  tableName: keyof Tables,
  columns: readonly ColumnDefinition[],
  mapPath: PathMapper,
) {
  const { columnSchemas, isConsistent, deriveColumns } = getTableRules(tableName);
  const schemaEntries = columns.map((column) => {
    const schema = columnSchemas?.[column.name] ?? getColumnSchema(column);
    return [column.name, column.isNullable ? schema.nullable() : schema] as const;
  });
  const rowSchema = z.compile(z.object(Object.fromEntries(schemaEntries)));

  return function parseRow(value: unknown): BackupRow {
    const row = rowSchema.parse(value);
    if (isConsistent && !isConsistent(row)) {
      throw new Error(`The columns of ${tableName} row ${row.id} contradict each other`);
    }
    return Object.assign(row, deriveColumns?.(row, mapPath));
  };
}
