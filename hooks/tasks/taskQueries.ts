import { findTasks, type TaskSearch } from "../../services/tasks/findTasks";
import type { TaskListRequest } from "../../services/tasks/getTaskList";
import { getTaskOverview } from "../../services/tasks/getTaskOverview";
import { countDeletedTasks, listDeletedTasks } from "../../services/tasks/recycleBin";
import { listTaskSummaries } from "../../services/tasks/taskSummaries";
import { useAccountQuery } from "../useAccountQuery";

/** A task turns urgent 24 hours before its due time, with no write to announce it. */
const URGENCY_REFRESH_INTERVAL_MS = 60_000;

export function useTaskOverview(request: TaskListRequest) {
  return useAccountQuery(
    ["tasks", "overview", request],
    (context) => getTaskOverview(context, request),
    {
      shouldKeepPreviousData: true,
      refetchInterval: URGENCY_REFRESH_INTERVAL_MS,
      gcTime: 0,
    },
  );
}

export function useTaskSummaries(taskIds: readonly string[]) {
  return useAccountQuery(
    ["tasks", "summaries", taskIds],
    (context) => listTaskSummaries(context, taskIds),
    { shouldKeepPreviousData: true },
  );
}

export function useTaskSearch(search: TaskSearch) {
  return useAccountQuery(["tasks", "search", search], (context) => findTasks(context, search), {
    shouldKeepPreviousData: true,
    gcTime: 0,
  });
}

export function useDeletedTasks(rowLimit: number) {
  return useAccountQuery(
    ["tasks", "deleted", rowLimit],
    (context) => listDeletedTasks(context, rowLimit),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
}

export function useDeletedTaskCount() {
  return useAccountQuery(["tasks", "deletedCount"], countDeletedTasks);
}
