import { MAX_TITLE_LENGTH } from "../../constants/limits";
import type { Step } from "../../lib/assistant/parseSteps";
import { truncateText } from "../../lib/assistant/textSize";
import { unlinkTokens } from "../../lib/markdown/rewriteNote";
import type { ChatTurn } from "../../types/assistant";
import type { ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { createTask } from "../tasks/saveTask";
import { getTaskRow } from "../tasks/taskRows";

interface SubtaskRequest {
  turnId: string;
  parentId: string;
  steps: readonly Step[];
  /** Makes each subtask wait for the one before it. */
  isSequential: boolean;
}

/** Keeps a model's "#1" or "#urgent" from creating a tag. */
function removeTags(text: string): string {
  return unlinkTokens(text, (token) => token.kind === "tag");
}

async function recordCreatedTasks(context: ServiceContext, turnId: string, taskIds: string[]) {
  await context.database
    .updateTable("chatMessages")
    .set({ createdTaskIds: JSON.stringify(taskIds) })
    .where("accountId", "=", context.accountId)
    .where("replyToId", "=", turnId)
    .execute();
}

/** Creates the subtasks as one undo step, with their parent's category and priority. */
export function createSubtasks(context: ServiceContext, request: SubtaskRequest) {
  const { turnId, parentId, steps, isSequential } = request;
  return runUndoableAction(context, async (context) => {
    const { category, priority } = await getTaskRow(context, parentId);
    const taskIds: string[] = [];
    for (const { title, notes } of steps) {
      const { taskId } = await createTask(context, {
        title,
        body: removeTags(notes),
        scheduleKind: null,
        category,
        priority,
        parentId,
        predecessorIds: isSequential ? taskIds.slice(-1) : [],
      });
      taskIds.push(taskId);
    }
    await recordCreatedTasks(context, turnId, taskIds);
    return { taskIds };
  });
}

/** Creates a task with no date, whose title is the user's message and whose body is the reply. */
export function saveReplyAsTask(context: ServiceContext, turn: ChatTurn) {
  return runUndoableAction(context, async (context) => {
    const { taskId } = await createTask(context, {
      title: truncateText(turn.text, MAX_TITLE_LENGTH),
      body: removeTags(turn.replyText),
      scheduleKind: null,
    });
    await recordCreatedTasks(context, turn.id, [taskId]);
    return { taskId };
  });
}
