import { defineAccountTable, defineDetachTrigger, defineForeignKey } from "./definitions";

export const ASSISTANT_STATEMENTS = [
  `create table assistantConfigs (
    accountId text primary key references accounts (id) on delete cascade,
    providerType text not null check (providerType in ('gemini', 'openaiCompatible', 'ollama')),
    endpoint text not null,
    model text not null,
    keyRef text
  ) strict`,
  defineAccountTable("conversations", "title text not null, updatedAt text not null"),
  "create index conversations_updated on conversations (accountId, updatedAt)",
  // `requestBody` comes last, so that listing a conversation never loads its overflow pages.
  defineAccountTable(
    "chatMessages",
    `conversationId text not null,
    role text not null check (role in ('user', 'assistant')),
    at text not null,
    kind text not null default 'question'
      check (kind in ('question', 'split', 'dailyReport', 'weeklyReport', 'monthlyReport')),
    taskId text,
    replyToId text,
    isStopped integer not null default 0 check (isStopped in (0, 1)),
    sharedTaskCount integer not null default 0 check (sharedTaskCount >= 0),
    createdTaskIds text not null default '[]' check (json_type(createdTaskIds) = 'array'),
    text text not null,
    sourceTaskIds text not null default '[]' check (json_type(sourceTaskIds) = 'array'),
    requestUrl text not null default '',
    requestBody text not null default '{}' check (json_valid(requestBody)),
    ${defineForeignKey("taskId", "tasks", "no action")},
    ${defineForeignKey("replyToId", "chatMessages")},
    ${defineForeignKey("conversationId", "conversations")}`,
  ),
  "create index chatMessages_conversation on chatMessages (accountId, conversationId, at)",
  "create index chatMessages_task on chatMessages (accountId, taskId) where taskId is not null",
  `create index chatMessages_reply on chatMessages (accountId, replyToId)
    where replyToId is not null`,
  defineDetachTrigger("chatMessages", "taskId"),
];
