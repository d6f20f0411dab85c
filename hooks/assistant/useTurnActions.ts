import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { deleteTurn } from "../../services/assistant/conversations";
import { saveReplyAsTask } from "../../services/assistant/replyTasks";
import type { ChatTurn } from "../../types/assistant";
import { useCopyText } from "../useCopyText";
import { useRunAction } from "../useRunAction";

export function useTurnActions(conversationId: string, turn: ChatTurn) {
  const { t } = useTranslation();
  const { system } = usePlatform().adapters;
  const { showToast, requestConfirmation } = useFeedback();
  const { runAction } = useRunAction();
  const copyText = useCopyText();

  return {
    copyReply: () => copyText(turn.replyText),
    shareReply: () =>
      system
        .shareText(`${turn.text}\n\n${turn.replyText}`)
        .catch(() => showToast({ message: t("assistant.reply.shareFailed"), isError: true })),
    saveAsTask: () =>
      runAction((context) => saveReplyAsTask(context, turn), {
        successMessage: t("assistant.reply.saved"),
      }),
    async confirmAndDeleteTurn() {
      const isConfirmed = await requestConfirmation({
        title: t("assistant.reply.deleteTitle"),
        message: t("assistant.reply.deleteMessage"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isConfirmed) await runAction((context) => deleteTurn(context, conversationId, turn.id));
    },
  };
}
