import { defineAccountTable, defineForeignKey } from "./definitions";

export const EDITOR_STATEMENTS = [
  defineAccountTable(
    "tags",
    "path text not null, pathKey text not null, unique (accountId, pathKey)",
  ),
  defineAccountTable(
    "logEntries",
    `taskId text not null,
    type text not null
      check (type in ('progress', 'blocker', 'milestone', 'decision', 'note', 'review')),
    at text not null,
    text text not null,
    ${defineForeignKey("taskId", "tasks")}`,
  ),
  "create index logEntries_task on logEntries (accountId, taskId, at)",
  defineAccountTable(
    "relations",
    `kind text not null check (kind in ('dependency', 'reference', 'tag', 'log', 'dateMention')),
    fromTaskId text not null,
    toTaskId text check ((toTaskId is not null) = (kind in ('dependency', 'reference', 'log'))),
    toTagId text check ((toTagId is not null) = (kind = 'tag')),
    toDate text check ((toDate is not null) = (kind = 'dateMention') and toDate is date(toDate)),
    origin text not null check (origin in ('text', 'manual')),
    logEntryId text,
    tokenIndex integer,
    createdAt text not null,
    ${defineForeignKey("fromTaskId", "tasks")},
    ${defineForeignKey("toTaskId", "tasks")},
    ${defineForeignKey("toTagId", "tags")},
    ${defineForeignKey("logEntryId", "logEntries")}`,
  ),
  "create index relations_from on relations (accountId, fromTaskId, kind, toTaskId, toTagId)",
  `create index relations_toTask on relations (accountId, toTaskId, kind, fromTaskId)
    where toTaskId is not null`,
  `create index relations_toTag on relations (accountId, toTagId, fromTaskId)
    where toTagId is not null`,
  `create index relations_logEntry on relations (accountId, logEntryId)
    where logEntryId is not null`,
  defineAccountTable(
    "attachments",
    `taskId text not null,
    fileName text not null,
    relativePath text not null,
    mime text not null,
    sizeBytes integer not null check (sizeBytes >= 0),
    createdAt text not null,
    ${defineForeignKey("taskId", "tasks")}`,
  ),
  "create index attachments_task on attachments (accountId, taskId)",
  // Resolves `[[title]]`. With `accountId` second, no other query is planned on it.
  "create index tasks_title on tasks (title collate nocase, accountId)",
];
