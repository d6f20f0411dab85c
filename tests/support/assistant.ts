import { saveAssistantConfig } from "../../services/assistant/config";
import { sendChatRequest } from "../../services/assistant/sendChatRequest";
import { createTestAccount } from "./services";

export const CONVERSATION_ID = "conversation";

export const TEST_CONFIG = {
  providerType: "openaiCompatible",
  endpoint: "https://models.example/v1",
  model: "small",
  apiKey: "test-key",
};

export async function createConfiguredAccount() {
  const account = await createTestAccount();
  await saveAssistantConfig(account.context, TEST_CONFIG);
  return account;
}

/** Sends a question, or the request that `fields` describe, and returns the id of its turn. */
export async function sendMessage(context, text, fields = {}, options = {}) {
  const turnId = context.adapters.crypto.createId();
  const request = { kind: "question", text, ...fields };
  await sendChatRequest(
    context,
    { conversationId: CONVERSATION_ID, turnId, request, language: "en" },
    options,
  );
  return turnId;
}
