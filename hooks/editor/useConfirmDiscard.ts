import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";

/** Returns a function that asks whether to discard unsaved changes, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return function confirmDiscard() {
    return requestConfirmation({
      title: t("editor.discard.title"),
      message: t("editor.discard.message"),
      confirmLabel: t("editor.discard.confirm"),
      cancelLabel: t("editor.discard.cancel"),
      isDestructive: true,
    });
  };
}
