import { getAssistantConfig } from "../../services/assistant/config";
import {
  getSentRequest,
  listConversations,
  listTurns,
} from "../../services/assistant/conversations";
import { useAccountQuery } from "../useAccountQuery";

export function useAssistantConfig() {
  return useAccountQuery(["assistant", "config"], getAssistantConfig);
}

export function useConversations(rowLimit: number) {
  return useAccountQuery(
    ["assistant", "conversations", rowLimit],
    (context) => listConversations(context, rowLimit),
    { shouldKeepPreviousData: true },
  );
}

export function useTurns(conversationId: string) {
  return useAccountQuery(["assistant", "turns", conversationId], (context) =>
    listTurns(context, conversationId),
  );
}

export function useSentRequest(turnId: string) {
  return useAccountQuery(["assistant", "request", turnId], (context) =>
    getSentRequest(context, turnId),
  );
}
