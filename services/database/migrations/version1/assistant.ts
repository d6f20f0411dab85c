import { defineAccountTable, defineForeignKey } from "./definitions";

export const ASSISTANT_STATEMENTS = [
  `create table assistantConfigs (
    accountId text primary key references accounts (id) on delete cascade,
    providerType text not null check (providerType in ('gemini', 'openaiCompatible', 'ollama')),
    endpoint text not null,
    model text not null,
    keyRef text
  ) strict`,
  defineAccountTable("conversations", "title text not null, updatedAt text not null"),
  defineAccountTable(
    "chatMessages",
    `conversationId text not null,
    role text not null check (role in ('user', 'assistant')),
    at text not null,
    text text not null,
    ${defineForeignKey("conversationId", "conversations")}`,
  ),
  "create index chatMessages_conversation on chatMessages (accountId, conversationId, at)",
];
