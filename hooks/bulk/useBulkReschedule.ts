import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { listSectionTaskIds } from "../../services/bulk/bulkEdit";
import { applyBulkDateChanges, computeBulkDateChanges } from "../../services/bulk/bulkReschedule";
import { writeWithMoves } from "../../services/calendar/reschedule";
import type { ServiceContext } from "../../services/context";
import type { CalendarDate } from "../../types/dates";
import type { TaskFilter } from "../../types/tasks";
import { useReschedulePrompt } from "../calendar/useReschedulePrompt";
import { useRunAction } from "../useRunAction";

/** A null `dueDate` removes the tasks' dates. `onSuccess` runs after the commit. */
export function useBulkReschedule(onSuccess?: () => void) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { showToast } = useFeedback();
  const { runAction, showErrorToast } = useRunAction();
  const { requestSuccessorMoves, reschedulePrompt } = useReschedulePrompt();

  async function moveTasks(taskIds: readonly string[], dueDate: CalendarDate | null) {
    const changes = await computeBulkDateChanges(serviceContext, taskIds, dueDate);
    const [count, totalCount] = [changes.length, taskIds.length];
    if (count === 0) return showToast({ message: t("bulk.toasts.noneRescheduled"), isError: true });

    const moves = await requestSuccessorMoves(changes);
    if (!moves) return;

    const writeChanges = (context: ServiceContext) => applyBulkDateChanges(context, changes);
    await runAction((context) => writeWithMoves(context, moves, writeChanges), {
      successMessage:
        count < totalCount
          ? t("bulk.toasts.partlyRescheduled", { count, totalCount })
          : t("bulk.toasts.rescheduled", { count }),
      onSuccess,
    });
  }

  return {
    reschedulePrompt,
    rescheduleTasks: (taskIds: readonly string[], dueDate: CalendarDate | null) =>
      moveTasks(taskIds, dueDate).catch(showErrorToast),
    rescheduleOverdueTasks: (filter: TaskFilter, dueDate: CalendarDate | null) =>
      listSectionTaskIds(serviceContext, "overdue", filter)
        .then((taskIds) => moveTasks(taskIds, dueDate))
        .catch(showErrorToast),
  };
}
