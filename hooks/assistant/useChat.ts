import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { usePlatform } from "../../contexts/PlatformContext";
import { matchLanguage } from "../../locales/i18n";
import { sendChatRequest } from "../../services/assistant/sendChatRequest";
import type { ChatRequest } from "../../types/assistant";
import { useRunAction } from "../useRunAction";
import { useRequestSignal } from "./useRequestSignal";

/** Each update parses the reply's Markdown again, so tokens are shown in batches. */
const PROGRESS_INTERVAL_MS = 80;

/** A turn that is not stored, because it is still streaming or because it failed. */
export interface PendingTurn {
  id: string;
  request: ChatRequest;
  replyText: string;
  error?: unknown;
}

export function useChat(conversationId: string) {
  const { t, i18n } = useTranslation();
  const { crypto } = usePlatform().adapters;
  const { runAction } = useRunAction();
  const { createSignal, abortRequest } = useRequestSignal();
  const [pendingTurn, setPendingTurn] = useState<PendingTurn | null>(null);

  async function sendRequest(request: ChatRequest): Promise<void> {
    const turnId = crypto.createId();
    const input = { conversationId, turnId, request, language: matchLanguage([i18n.language]) };
    let replyText = "";
    setPendingTurn({ id: turnId, request, replyText });

    const updateTurn = (getNextTurn: (turn: PendingTurn) => PendingTurn | null) =>
      setPendingTurn((turn) => (turn?.id === turnId ? getNextTurn(turn) : turn));
    const intervalId = setInterval(
      () => updateTurn((turn) => (turn.replyText === replyText ? turn : { ...turn, replyText })),
      PROGRESS_INTERVAL_MS,
    );
    const options = { signal: createSignal(), onProgress: (text: string) => (replyText = text) };
    const isStored = await runAction((context) => sendChatRequest(context, input, options), {
      onSuccess: () => AccessibilityInfo.announceForAccessibility(t("assistant.reply.received")),
      onError: (error) => updateTurn((turn) => ({ ...turn, replyText, error })),
    });

    clearInterval(intervalId);
    if (isStored) updateTurn(() => null);
  }

  return {
    pendingTurn,
    isReplying: pendingTurn !== null && !pendingTurn.error,
    sendRequest,
    stopReply: abortRequest,
    dismissFailure: () => setPendingTurn(null),
  };
}
