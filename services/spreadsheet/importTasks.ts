import { getDayStartInstant, toCalendarDate } from "../../lib/dates/localTime";
import { parseNote } from "../../lib/markdown/parseNote";
import type { ImportTask } from "../../lib/spreadsheet/importTask";
import { isSameTag } from "../../lib/tags/tagPath";
import type { CalendarDate } from "../../types/dates";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { insertRows, toSqlBoolean } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { insertManualTags } from "../editor/taskTags";
import { insertTextRelations, type TextSource } from "../editor/textRelations";
import { buildInputColumns, buildRepeatColumns } from "../tasks/taskColumns";
import type { ImportPreview } from "./previewImport";

const PROGRESS_BATCH_SIZE = 500;
/** The part of the progress that the task rows take. Their relations take the rest. */
const TASK_ROWS_FRACTION = 0.7;

interface ImportOptions {
  shouldSkipDuplicates: boolean;
  onProgress?: (fraction: number) => void;
}

/** A task whose `input` holds the ids of its parent, predecessors and links. */
interface NewTask extends ImportTask {
  id: string;
}

/**
 * A reference to a skipped duplicate goes to the existing task. Existing tasks gain no parent and
 * no predecessor, so no cycle can pass through them.
 */
function assignTaskIds(
  { adapters }: ServiceContext,
  tasks: readonly ImportTask[],
  existingIdByIndex: ReadonlyMap<number, string>,
): NewTask[] {
  const targets = tasks.map((task, index) => ({
    title: task.input.title,
    taskId: existingIdByIndex.get(index) ?? adapters.crypto.createId(),
  }));
  const getTarget = (index: number) => targets[index] as (typeof targets)[number];
  const getTaskId = (index: number) => getTarget(index).taskId;

  return tasks.flatMap((task, index) => {
    if (existingIdByIndex.has(index)) return [];
    const input = {
      ...task.input,
      parentId: task.parentIndex === null ? null : getTaskId(task.parentIndex),
      predecessorIds: [...new Set(task.predecessorIndexes.map(getTaskId))],
      links: task.linkedIndexes.map(getTarget),
    };
    return { id: getTaskId(index), ...task, input };
  });
}

/** With no completion time in the file, a past due date keeps old tasks out of today's progress. */
function getCompletedAt({ status, completedAt, input }: NewTask, now: Date, today: CalendarDate) {
  if (status === "open") return null;
  if (completedAt) return completedAt;
  return input.dueDate && input.dueDate < today
    ? getDayStartInstant(input.dueDate)
    : now.toISOString();
}

async function insertTaskRows(
  context: ServiceContext,
  tasks: readonly NewTask[],
  { onProgress }: ImportOptions,
) {
  const now = context.adapters.clock.getNow();
  const today = toCalendarDate(now);
  const updatedAt = now.toISOString();
  for (let offset = 0; offset < tasks.length; offset += PROGRESS_BATCH_SIZE) {
    const rows = tasks.slice(offset, offset + PROGRESS_BATCH_SIZE).map((task, index) => ({
      accountId: context.accountId,
      id: task.id,
      parentId: task.input.parentId,
      status: task.status,
      isPinned: toSqlBoolean(task.isPinned),
      completedAt: getCompletedAt(task, now, today),
      // The list breaks ties by `createdAt`, so distinct values keep the order of the rows.
      createdAt:
        task.createdAt ?? new Date(now.getTime() - tasks.length + offset + index).toISOString(),
      updatedAt,
      ...buildInputColumns(task.input),
      ...buildRepeatColumns(task.input, today),
    }));
    await insertRows(context.database, "tasks", rows);
    onProgress?.((TASK_ROWS_FRACTION * (offset + rows.length)) / tasks.length);
  }
}

function insertDependencies(context: ServiceContext, tasks: readonly NewTask[]) {
  const createdAt = getCurrentInstant(context);
  const rows = tasks.flatMap((task) =>
    task.input.predecessorIds.map((predecessorId) => ({
      ...createRowKey(context),
      kind: "dependency" as const,
      fromTaskId: predecessorId,
      toTaskId: task.id,
      origin: "manual" as const,
      createdAt,
    })),
  );
  return insertRows(context.database, "relations", rows);
}

/** A tag that the body mentions gets its relation from the text alone. */
function listManualTags({ id: taskId, input: { tags, body } }: NewTask) {
  const tokens = tags.length > 0 && /[#＃]\S/.test(body) ? parseNote(body).tokens : [];
  return tags
    .filter((path) => !tokens.some(({ kind, value }) => kind === "tag" && isSameTag(value, path)))
    .map((path) => ({ taskId, path }));
}

async function insertLogEntries(
  context: ServiceContext,
  tasks: readonly NewTask[],
): Promise<TextSource[]> {
  const now = getCurrentInstant(context);
  const rows = tasks.flatMap((task) =>
    task.logEntries.map(({ text, at }) => ({
      ...createRowKey(context),
      taskId: task.id,
      type: "note" as const,
      text,
      at: at ?? now,
    })),
  );
  await insertRows(context.database, "logEntries", rows);
  return rows.map(({ id, taskId, text }) => ({ taskId, logEntryId: id, text }));
}

/** Creates the previewed tasks in one transaction and one undo step. */
export function importTasks(
  context: ServiceContext,
  preview: ImportPreview,
  options: ImportOptions,
) {
  const existingIdByIndex = options.shouldSkipDuplicates
    ? preview.duplicateIdByIndex
    : new Map<number, string>();

  return runUndoableAction(context, async (context) => {
    const tasks = assignTaskIds(context, preview.tasks, existingIdByIndex);
    await insertTaskRows(context, tasks, options);
    await insertDependencies(context, tasks);
    await insertManualTags(context, tasks.flatMap(listManualTags));
    const logTexts = await insertLogEntries(context, tasks);
    const bodies = tasks.map(({ id, input }) => ({
      taskId: id,
      text: input.body,
      links: input.links,
    }));
    await insertTextRelations(context, [...bodies, ...logTexts]);
    options.onProgress?.(1);
    return { createdCount: tasks.length, duplicateCount: existingIdByIndex.size };
  });
}
