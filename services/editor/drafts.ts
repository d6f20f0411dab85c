import { sql } from "kysely";
import { draftBaseSchema, rebaseDraft, type DraftBase } from "../../lib/editor/rebaseDraft";
import { DEFAULT_TASK_INPUT, type TaskInput } from "../../lib/tasks/taskInput";
import { sweepAfterCommit } from "../attachments/attachmentFiles";
import { createRowKey, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { getTaskInput } from "../tasks/getTask";
import { createTask, updateTask } from "../tasks/saveTask";

export interface TaskDraft {
  id: string;
  /** Null for a new task. */
  taskId: string | null;
  /** Only the fields that differ from the stored task, or from `DEFAULT_TASK_INPUT`. */
  changes: Partial<TaskInput>;
  base?: DraftBase;
}

/** The JSON in `drafts.content`. */
type DraftContent = Partial<TaskInput> & { base?: unknown };

export interface EditorState {
  baseInput: TaskInput;
  draft: TaskDraft;
  /** Whether `draft` was left by an earlier edit. */
  isRestored: boolean;
}

export function hasText({ title, body }: Partial<TaskInput>): boolean {
  return Boolean(title || body);
}

async function findLatestDraft(
  { database, accountId }: ServiceContext,
  taskId: string | null,
  baseInput: TaskInput,
): Promise<TaskDraft | undefined> {
  const row = await database
    .selectFrom("drafts")
    .select(["id", "content"])
    .where("accountId", "=", accountId)
    .where("taskId", "is", taskId)
    .orderBy(sql`rowid`, "desc")
    .executeTakeFirst();
  if (!row) return undefined;
  const { base: storedBase, ...changes } = JSON.parse(row.content) as DraftContent;
  const base = draftBaseSchema.safeParse(storedBase).data;
  return { id: row.id, taskId, changes: base ? rebaseDraft(changes, base, baseInput) : changes };
}

/**
 * Resumes the latest draft of the task. `initialFields` that hold text start a draft of their own,
 * so that neither text replaces the other.
 */
export async function loadEditorState(
  context: ServiceContext,
  taskId: string | null,
  initialFields: Partial<TaskInput> = {},
): Promise<EditorState> {
  const baseInput = taskId ? await getTaskInput(context, taskId) : DEFAULT_TASK_INPUT;
  const storedDraft = hasText(initialFields)
    ? undefined
    : await findLatestDraft(context, taskId, baseInput);
  return {
    baseInput,
    draft: storedDraft ?? { id: createRowKey(context).id, taskId, changes: initialFields },
    isRestored: storedDraft !== undefined,
  };
}

export async function storeDraft(context: ServiceContext, draft: TaskDraft) {
  const { id, taskId, changes, base } = draft;
  const content: DraftContent = { ...changes, base };
  await context.database
    .replaceInto("drafts")
    .values({ accountId: context.accountId, id, taskId, content: JSON.stringify(content) })
    .execute();
}

export async function deleteDraft({ database, accountId }: ServiceContext, draftId: string) {
  await database
    .deleteFrom("drafts")
    .where("accountId", "=", accountId)
    .where("id", "=", draftId)
    .execute();
}

/** Deletes the draft together with the files that only it referred to. */
export async function discardDraft(context: ServiceContext, draftId: string) {
  await deleteDraft(context, draftId);
  await sweepAfterCommit(context);
}

/** Creates or updates the task and deletes its draft, in one transaction. */
export function commitDraft(context: ServiceContext, { id, taskId, changes }: TaskDraft) {
  return runUndoableAction(context, async (context) => {
    await deleteDraft(context, id);
    return taskId ? updateTask(context, taskId, changes) : createTask(context, changes);
  });
}
