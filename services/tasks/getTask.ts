import type { TaskInput } from "../../lib/tasks/taskInput";
import { pickSchedule } from "../../lib/tasks/schedule";
import type { Task, TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { listManualTagPaths } from "../editor/taskTags";
import { listDependentIds } from "./dependencies";
import { listSubtaskIds } from "./hierarchy";
import { getTaskRow } from "./taskRows";
import { listTaskSummaries } from "./taskSummaries";

export interface TaskDetail {
  task: Task;
  predecessors: TaskSummary[];
  successors: TaskSummary[];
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
  const { predecessorIds, successorIds, subtaskIds } = await listLinkedTaskIds(context, taskId);
  return {
    task,
    predecessors: await listTaskSummaries(context, predecessorIds),
    successors: await listTaskSummaries(context, successorIds),
    subtasks: await listTaskSummaries(context, subtaskIds),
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
  };
}
