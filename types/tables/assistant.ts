import type { Instant } from "../dates";
import type { AccountRowKey } from "./columns";

export interface AssistantTables {
  assistantConfigs: {
    accountId: string;
    providerType: "gemini" | "openaiCompatible" | "ollama";
    endpoint: string;
    model: string;
    keyRef: string | null;
  };
  conversations: AccountRowKey & { title: string; updatedAt: Instant };
  chatMessages: AccountRowKey & {
    conversationId: string;
    role: "user" | "assistant";
    text: string;
    at: Instant;
  };
}
