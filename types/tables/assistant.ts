import type { Generated } from "kysely";
import type { ChatRequest, ProviderType } from "../assistant";
import type { Instant } from "../dates";
import type { AccountRowKey, SqlBoolean } from "./columns";

interface UserMessageColumns {
  kind: Generated<ChatRequest["kind"]>;
  /** The task to split. */
  taskId: string | null;
  requestUrl: Generated<string>;
  requestBody: Generated<string>;
  sharedTaskCount: Generated<number>;
  /** A JSON array of every task whose text the request held, through earlier turns too. */
  sourceTaskIds: Generated<string>;
}

interface ReplyColumns {
  replyToId: string | null;
  isStopped: Generated<SqlBoolean>;
  /** A JSON array. The tasks may no longer exist. */
  createdTaskIds: Generated<string>;
}

interface ChatMessagesTable extends AccountRowKey, UserMessageColumns, ReplyColumns {
  conversationId: string;
  role: "user" | "assistant";
  text: string;
  at: Instant;
}

export interface AssistantTables {
  assistantConfigs: {
    accountId: string;
    providerType: ProviderType;
    endpoint: string;
    model: string;
    keyRef: string | null;
  };
  conversations: AccountRowKey & { title: string; updatedAt: Instant };
  chatMessages: ChatMessagesTable;
}
