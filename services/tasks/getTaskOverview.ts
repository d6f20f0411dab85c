import type { TaskFilter } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { getTaskList, type TaskList, type TaskListRequest } from "./getTaskList";
import { getTodayProgress, type TodayProgress } from "./getTodayProgress";
import { hasActiveTasks } from "./taskRows";

export interface TaskOverview extends TaskList {
  /** The filter that `sections` were loaded with. */
  filter: TaskFilter;
  /** Null for a search. */
  progress: TodayProgress | null;
  /** Whether the account has a task, whatever the filter. */
  hasTasks: boolean;
}

/** Loads everything that the Tasks tab shows, so that it appears in one render. */
export async function getTaskOverview(
  context: ServiceContext,
  request: TaskListRequest,
): Promise<TaskOverview> {
  const { filter = {} } = request;
  const list = await getTaskList(context, request);
  return {
    ...list,
    filter,
    progress: filter.searchText ? null : await getTodayProgress(context),
    hasTasks: list.sections.length > 0 || (await hasActiveTasks(context)),
  };
}
