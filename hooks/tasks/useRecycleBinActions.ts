import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import {
  deleteTaskPermanently,
  emptyRecycleBin,
  restoreTask,
} from "../../services/tasks/recycleBin";
import type { TaskReference } from "../../types/tasks";
import { useRunAction } from "../useRunAction";

export function useRecycleBinActions() {
  const { runAction } = useRunAction();
  const { requestConfirmation } = useFeedback();
  const { t } = useTranslation();

  function restoreDeletedTask(task: TaskReference) {
    return runAction((context) => restoreTask(context, task.id), {
      successMessage: t("recycleBin.restored"),
    });
  }

  async function confirmAndPurgeTask(task: TaskReference) {
    const isConfirmed = await requestConfirmation({
      title: t("recycleBin.purge.title"),
      message: t("recycleBin.purge.message", { title: task.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction((context) => deleteTaskPermanently(context, task.id), {
      successMessage: t("recycleBin.purge.done"),
    });
  }

  async function confirmAndEmptyBin(taskCount: number) {
    const isConfirmed = await requestConfirmation({
      title: t("recycleBin.emptyBin.title"),
      message: t("recycleBin.emptyBin.message", { count: taskCount }),
      confirmLabel: t("recycleBin.emptyBin.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(emptyRecycleBin, { successMessage: t("recycleBin.emptyBin.done") });
  }

  return { restoreDeletedTask, confirmAndPurgeTask, confirmAndEmptyBin };
}
