import { MAX_CAPTURE_LINE_COUNT } from "../../constants/capture";
import { AppError } from "../../lib/AppError";
import { parseLines } from "../../lib/capture/captureFields";
import type { TaskInput } from "../../lib/tasks/taskInput";
import type { ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { createTask } from "../tasks/saveTask";

/** Creates one task for each line, as one undo step. An invalid line creates none. */
export async function createTasksFromLines(
  context: ServiceContext,
  lines: readonly string[],
  defaults: Partial<TaskInput> = {},
) {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) {
    const message = `lines has ${lines.length} items; the limit is ${MAX_CAPTURE_LINE_COUNT}`;
    throw new AppError("capture.lines.tooMany", message);
  }
  const taskFields = await parseLines(lines, context.adapters.clock.getNow(), defaults);
  return runUndoableAction(context, async (context) => {
    const taskIds: string[] = [];
    for (const fields of taskFields) taskIds.push((await createTask(context, fields)).taskId);
    return { taskIds };
  });
}
