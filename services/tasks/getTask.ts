import type { TaskInput } from "../../lib/tasks/taskInput";
import { pickSchedule } from "../../lib/tasks/schedule";
import type { Attachment, LinkBinding } from "../../types/notes";
import type { Task, TaskSummary } from "../../types/tasks";
import { listAttachments } from "../attachments/attachmentRows";
import type { ServiceContext } from "../context";
import { markDeletedLinks } from "../editor/linkTargets";
import { listBodyLinks } from "../editor/storedTexts";
import { listManualTagPaths } from "../editor/taskTags";
import { listDependentIds } from "./dependencies";
import { listSubtaskIds } from "./hierarchy";
import { getTaskRow } from "./taskRows";
import { listTaskSummaries } from "./taskSummaries";

export interface TaskDetail {
  task: Task;
  links: LinkBinding[];
  attachments: Attachment[];
  subtasks: TaskSummary[];
}

/** Returns null if the task does not exist or is in the recycle bin. */
export async function getTask(context: ServiceContext, taskId: string): Promise<Task | null> {
  const [summary] = await listTaskSummaries(context, [taskId]);
  if (!summary) return null;
  const { body, reminderLeadMinutes, createdAt } = await getTaskRow(context, taskId);
  return { ...summary, body, reminderLeadMinutes, createdAt };
}

async function listLinkedTaskIds(context: ServiceContext, taskId: string) {
  return {
    predecessorIds: await listDependentIds(context, taskId, "predecessorIds"),
    successorIds: await listDependentIds(context, taskId, "successorIds"),
    subtaskIds: await listSubtaskIds(context, taskId),
  };
}

export async function getTaskDetail(
  context: ServiceContext,
  taskId: string,
): Promise<TaskDetail | null> {
  const task = await getTask(context, taskId);
  if (!task) return null;
  return {
    task,
    links: await markDeletedLinks(context, await listBodyLinks(context, taskId, task.body)),
    attachments: await listAttachments(context, taskId),
    subtasks: await listTaskSummaries(context, await listSubtaskIds(context, taskId)),
  };
}

/** Returns the stored values of the fields that `updateTask` can change. */
export async function getTaskInput(context: ServiceContext, taskId: string): Promise<TaskInput> {
  const row = await getTaskRow(context, taskId);
  const { title, body, reminderLeadMinutes, priority, category, parentId } = row;
  return {
    title,
    body,
    ...pickSchedule(row),
    reminderLeadMinutes,
    priority,
    category,
    parentId,
    ...(await listLinkedTaskIds(context, taskId)),
    tags: await listManualTagPaths(context, taskId),
    links: await listBodyLinks(context, taskId, body),
    attachments: await listAttachments(context, taskId),
  };
}
