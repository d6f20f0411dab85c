import { addMilliseconds } from "date-fns/addMilliseconds";
import { MAX_CAPTURE_LINE_COUNT } from "../../constants/capture";
import { AppError } from "../../lib/AppError";
import { parseLines, type CaptureDefaults } from "../../lib/capture/captureFields";
import { toCalendarDate } from "../../lib/dates/localTime";
import { DEFAULT_TASK_INPUT, resolveTaskInput } from "../../lib/tasks/taskInput";
import type { ServiceContext } from "../context";
import { insertRows } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { insertManualTags } from "../editor/taskTags";
import { buildTaskRow } from "../tasks/taskColumns";

/** Creates one task for each line, as one undo step. An invalid line creates none. */
export async function createTasksFromLines(
  context: ServiceContext,
  lines: readonly string[],
  defaults: CaptureDefaults = {},
) {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) {
    const message = `lines has ${lines.length} items; the limit is ${MAX_CAPTURE_LINE_COUNT}`;
    throw new AppError("capture.lines.tooMany", message);
  }

  const now = context.adapters.clock.getNow();
  const today = toCalendarDate(now);
  const tasks = (await parseLines(lines, now, defaults)).map((fields, index) => {
    const input = resolveTaskInput({ ...DEFAULT_TASK_INPUT, ...fields }, today);
    // The list breaks ties by `createdAt`, so distinct values keep the order of `lines`.
    const createdAt = addMilliseconds(now, index).toISOString();
    return { row: { ...buildTaskRow(context, input, today), createdAt }, tags: input.tags };
  });
  const rows = tasks.map(({ row }) => row);
  const taskTags = tasks.flatMap(({ row, tags }) => tags.map((path) => ({ taskId: row.id, path })));

  return runUndoableAction(context, async (context) => {
    await insertRows(context.database, "tasks", rows);
    await insertManualTags(context, taskTags);
    return { taskIds: rows.map((row) => row.id) };
  });
}
