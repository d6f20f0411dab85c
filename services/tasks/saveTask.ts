import { toRepeatRule } from "../../lib/tasks/recurrence";
import { isRepeatKind } from "../../lib/tasks/schedule";
import { DEFAULT_TASK_INPUT, resolveTaskInput, type TaskInput } from "../../lib/tasks/taskInput";
import type { CalendarDate } from "../../types/dates";
import type { Schedule } from "../../types/tasks";
import { setAttachments } from "../attachments/attachmentRows";
import type { ServiceContext } from "../context";
import { toSqlBoolean, toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { resolveLinkedText } from "../editor/linkTargets";
import { retitleIncomingLinks } from "../editor/storedTexts";
import { setManualTags } from "../editor/taskTags";
import { insertTextRelations, replaceTextRelations } from "../editor/textRelations";
import { setDependencies } from "./dependencies";
import { getTaskInput } from "./getTask";
import { setHierarchy } from "./hierarchy";
import { refreshOccurrenceDates } from "./occurrenceDates";
import { buildInputColumns, buildRepeatColumns, buildTaskRow } from "./taskColumns";
import { selectActiveTasks, updateTaskRows } from "./taskRows";
import { loadTimeReference } from "./timeReference";

/** Drops the tasks that were deleted after they were picked, for example in an old draft. */
async function keepActiveLinks(context: ServiceContext, input: TaskInput) {
  const { parentId, subtaskIds, predecessorIds, successorIds } = input;
  const linkedIds = [
    ...(parentId ? [parentId] : []),
    ...subtaskIds,
    ...predecessorIds,
    ...successorIds,
  ];
  const rows = await selectActiveTasks(context)
    .select("id")
    .where("id", "in", toSqlList(linkedIds))
    .execute();
  const activeIds = new Set(rows.map((row) => row.id));
  const isActive = (taskId: string) => activeIds.has(taskId);
  return {
    parentId: parentId && isActive(parentId) ? parentId : null,
    subtaskIds: subtaskIds.filter(isActive),
    predecessorIds: predecessorIds.filter(isActive),
    successorIds: successorIds.filter(isActive),
  };
}

function hasRelations(input: TaskInput): boolean {
  const { parentId, subtaskIds, predecessorIds, successorIds, tags, attachments } = input;
  const lists = [subtaskIds, predecessorIds, successorIds, tags, attachments];
  return parentId !== null || lists.some((list) => list.length > 0);
}

async function saveRelations(context: ServiceContext, taskId: string, input: TaskInput) {
  const links = await keepActiveLinks(context, input);
  await setHierarchy(context, taskId, links);
  await setDependencies(context, taskId, links);
  await setManualTags(context, taskId, input.tags);
  await setAttachments(context, taskId, input.attachments);
}

/** Resolving the body's dates and link titles can lengthen it, so a changed body is validated again. */
async function resolveInput(context: ServiceContext, fields: TaskInput, today: CalendarDate) {
  const input = resolveTaskInput(fields, today);
  const { text: body, links } = await resolveLinkedText(context, {
    text: input.body,
    links: input.links,
  });
  return body === input.body
    ? { ...input, links }
    : resolveTaskInput({ ...input, body, links }, today);
}

async function applyRepeatRule(
  context: ServiceContext,
  taskId: string,
  schedule: Schedule,
  today: CalendarDate,
): Promise<void> {
  await updateTaskRows(context, [taskId], buildRepeatColumns(schedule, today));
  if (!isRepeatKind(schedule.scheduleKind)) return;
  // A repeating task is never done as a whole; only its occurrences are.
  await updateTaskRows(context, [taskId], { status: "open", completedAt: null });
  await refreshOccurrenceDates(context, [taskId], today);
}

/** Fields that `fields` leaves out take their value from `DEFAULT_TASK_INPUT`. */
export function createTask(context: ServiceContext, fields: Partial<TaskInput>) {
  return runUndoableAction(context, async (context) => {
    const { today } = await loadTimeReference(context);
    const input = await resolveInput(context, { ...DEFAULT_TASK_INPUT, ...fields }, today);
    const row = buildTaskRow(context, input, today);
    await context.database.insertInto("tasks").values(row).execute();
    if (hasRelations(input)) await saveRelations(context, row.id, input);
    await insertTextRelations(context, [{ taskId: row.id, text: input.body, links: input.links }]);
    return { taskId: row.id };
  });
}

/** To resolve a relative `scheduleKind` such as `tomorrow` again, also pass `dueDate: null`. */
export function updateTask(context: ServiceContext, taskId: string, changes: Partial<TaskInput>) {
  return runUndoableAction(context, async (context) => {
    const { today } = await loadTimeReference(context);
    const storedInput = await getTaskInput(context, taskId);
    const input = await resolveInput(context, { ...storedInput, ...changes }, today);
    await updateTaskRows(context, [taskId], buildInputColumns(input));
    if (JSON.stringify(toRepeatRule(input)) !== JSON.stringify(toRepeatRule(storedInput))) {
      await applyRepeatRule(context, taskId, input, today);
    }
    await saveRelations(context, taskId, input);
    if ("body" in changes || "links" in changes) {
      await replaceTextRelations(context, [{ taskId, text: input.body, links: input.links }]);
    }
    if (input.title !== storedInput.title) await retitleIncomingLinks(context, taskId, input.title);
    return { taskId };
  });
}

export function setTaskPinned(context: ServiceContext, taskId: string, isPinned: boolean) {
  return runUndoableAction(context, (context) =>
    updateTaskRows(context, [taskId], { isPinned: toSqlBoolean(isPinned) }),
  );
}
