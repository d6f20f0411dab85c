import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../contexts/AccountContext";
import { useFeedback } from "../contexts/FeedbackContext";
import { useRequestReconciliation } from "../contexts/NotificationContext";
import { getErrorMessage } from "../lib/getErrorMessage";
import type { ServiceContext } from "../services/context";
import { undoAction, type Undoable } from "../services/database/undo";

interface ActionOptions<Result> {
  /** A toast for after the commit. It offers Undo if the result is `Undoable`. */
  successMessage?: string | ((result: Result) => string);
  /** Runs after the commit and before the queries reload. */
  onSuccess?: (result: Result) => unknown;
  /** Replaces the error toast, for example to show the message in a form. */
  onError?: (error: unknown) => void;
}

function isUndoable(result: unknown): result is Undoable {
  return typeof result === "object" && result !== null && "undoStepId" in result;
}

/** The way in which screens write. The returned functions are stable. */
export function useRunAction() {
  const { serviceContext } = useAccount();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const requestReconciliation = useRequestReconciliation();
  const { t } = useTranslation();

  return useMemo(() => {
    function showErrorToast(error: unknown) {
      showToast({ message: getErrorMessage(error), isError: true });
    }

    function showSuccessToast(message: string, result: unknown) {
      if (!isUndoable(result)) return showToast({ message });
      const onPress = () => runAction((context) => undoAction(context, result.undoStepId));
      showToast({ message, action: { label: t("common.undo"), onPress } });
    }

    /**
     * Runs `write`, reports its outcome, reloads the queries and updates the scheduled
     * notifications. Resolves to whether it committed.
     */
    async function runAction<Result>(
      write: (context: ServiceContext) => Promise<Result>,
      { successMessage, onSuccess, onError = showErrorToast }: ActionOptions<Result> = {},
    ): Promise<boolean> {
      let result: Result;
      try {
        result = await write(serviceContext);
      } catch (error) {
        onError(error);
        return false;
      }

      const message =
        typeof successMessage === "function" ? successMessage(result) : successMessage;
      if (message) showSuccessToast(message, result);
      await onSuccess?.(result);
      // `invalidateQueries` alone would keep a first load that began before the write.
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
      // This comes last, so that its queries do not wait in front of the screen's.
      requestReconciliation();
      return true;
    }

    return { runAction, showSuccessToast, showErrorToast };
  }, [serviceContext, queryClient, showToast, requestReconciliation, t]);
}
