import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { deleteTasks } from "../../services/tasks/recycleBin";
import { setTaskPinned } from "../../services/tasks/saveTask";
import type { TaskSummary } from "../../types/tasks";
import { useRunAction } from "../useRunAction";
import { useTaskCompletion } from "./useTaskCompletion";

/** The actions on one task. The returned object is stable, so memoized rows can take it. */
export function useTaskActions() {
  const { runAction } = useRunAction();
  const completion = useTaskCompletion();
  const { t } = useTranslation();

  return useMemo(
    () => ({
      ...completion,
      togglePinned: (task: TaskSummary) =>
        runAction((context) => setTaskPinned(context, task.id, !task.isPinned), {
          successMessage: t(task.isPinned ? "tasks.toasts.unpinned" : "tasks.toasts.pinned"),
        }),
      deleteTask: (task: TaskSummary, onDeleted?: () => void) =>
        runAction((context) => deleteTasks(context, [task.id]), {
          successMessage: ({ deletedCount }) => t("tasks.toasts.deleted", { count: deletedCount }),
          onSuccess: onDeleted,
        }),
    }),
    [completion, runAction, t],
  );
}

export type TaskActions = ReturnType<typeof useTaskActions>;
