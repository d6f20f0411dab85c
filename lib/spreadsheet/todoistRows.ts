import { i18n } from "../../locales/i18n";
import type { TableRow } from "../../types/spreadsheet";
import type { Priority } from "../../types/tasks";
import { AppError } from "../AppError";
import { escapeMarkdown } from "../markdown/tokenSyntax";
import {
  addLogEntries,
  createMigratedTask,
  keepOtherColumns,
  keepValue,
  type ImportTask,
  type RowOptions,
  type RowReader,
} from "./importTask";
import { parseDateText, parseInstantText } from "./parseDateText";
import { parseScheduleText } from "./parseScheduleText";
import { parseInteger, readCell, readCode, rejectValue } from "./readCell";
import { toKeyword } from "./vocabulary";

/** 4 means no priority. */
const PRIORITY_BY_CODE: Record<number, Priority> = {
  1: "high",
  2: "medium",
  3: "low",
  4: "medium",
};
/** The columns that are read, and those that hold only Todoist's display state and metadata. */
const USED_KEYS = new Set([
  ...["type", "content", "description", "priority", "indent", "date", "deadline", "responsible"],
  ...["duration", "durationunit", "author", "datelang", "deadlinelang", "timezone", "iscollapsed"],
]);
const LABEL_PATTERN = /(?:^|\s)@(\S+)/g;
const ATTACHMENT_PATTERN = /\[\[file\s*(\{.*?\})\s*\]\]/gs;

/** Returns a Markdown link to the file, or `json` as text if it describes none. */
function formatAttachment(json: string): string {
  try {
    const { file_name: name, file_url: url } = JSON.parse(json) as Partial<Record<string, string>>;
    const label = escapeMarkdown(name ?? url ?? json);
    return url ? `[${label}](<${url}>)` : label;
  } catch {
    return escapeMarkdown(json);
  }
}

/** Moves the attachments of `text` to the task's kept values, and returns the remaining text. */
function extractAttachments(task: ImportTask, text: string): string {
  for (const [, json = ""] of text.matchAll(ATTACHMENT_PATTERN)) {
    const label = i18n.t("spreadsheet.keptLabels.attachment");
    task.keptValues.push({ label, markdown: formatAttachment(json) });
  }
  return text.replace(ATTACHMENT_PATTERN, "").trim();
}

function readTask(row: TableRow, sectionName: string, options: RowOptions): ImportTask {
  const { content = "", description = "", priority, date, deadline, duration } = row.values;
  // "every!" repeats from the day of completion. The nearest schedule is the plain "every".
  const schedule = date ? parseScheduleText(date.replace("!", ""), options) : null;
  const deadlineDate = !schedule && deadline ? parseDateText(deadline, options)?.date : undefined;
  const labels = Array.from(content.matchAll(LABEL_PATTERN), ([, label = ""]) => label);
  const fields = {
    ...(schedule ?? { dueDate: deadlineDate ?? null }),
    title: content.replace(LABEL_PATTERN, "").trim() || content,
    body: description,
    priority: readCode(priority, "priority", PRIORITY_BY_CODE) ?? "medium",
    tags: [sectionName, ...labels],
  };

  const task = createMigratedTask(row, fields, options);
  task.input.body = extractAttachments(task, task.input.body);
  if (!schedule || date?.includes("!")) keepValue(task, "date", date);
  if (!deadlineDate) keepValue(task, "deadline", deadline);
  if (duration) keepValue(task, "duration", `${duration} ${row.values.durationunit ?? ""}`.trim());
  keepValue(task, "assignee", row.values.responsible);
  keepOtherColumns(task, row, USED_KEYS, options);
  return task;
}

/** The reader keeps state: a section, a comment and an indent each refer to the rows above. */
export function createTodoistReader(options: RowOptions): RowReader {
  let sectionName = "";
  let previousTask: ImportTask | null = null;
  let ancestors: { indent: number; id: string }[] = [];

  function readTaskRow(row: TableRow): ImportTask {
    // If this row is skipped, its comments must not pass to the task above it.
    previousTask = null;
    const indent = readCell(row.values.indent, "value", parseInteger) ?? 1;
    ancestors = ancestors.filter((ancestor) => ancestor.indent < indent);
    const task = readTask(row, sectionName, options);
    const id = String(row.rowNumber);
    task.references = { id, parent: ancestors.at(-1)?.id };
    ancestors.push({ indent, id });
    previousTask = task;
    return task;
  }

  function getPreviousTask({ rowNumber }: TableRow): ImportTask {
    if (previousTask) return previousTask;
    throw new AppError("spreadsheet.causes.noTaskAbove", `Row ${rowNumber} follows no valid task`);
  }

  return function readRow(row) {
    const { type = "task", content = "", date } = row.values;
    if (!row.values.type && !content) return null;
    switch (toKeyword(type)) {
      case "task":
        return readTaskRow(row);
      case "section":
        sectionName = content;
        previousTask = null;
        ancestors = [];
        return null;
      case "note": {
        const task = getPreviousTask(row);
        addLogEntries(task, extractAttachments(task, content), parseInstantText(date, options));
        return null;
      }
      case "reminder":
        keepValue(getPreviousTask(row), "reminder", date ?? content);
        keepOtherColumns(getPreviousTask(row), row, USED_KEYS, options);
        return null;
      case "meta":
        return null;
      default:
        previousTask = null;
        return rejectValue("value", type);
    }
  };
}
