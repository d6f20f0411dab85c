import { defineAccountTable, defineDetachTrigger, defineForeignKey } from "./definitions";

export const FOCUS_STATEMENTS = [
  defineAccountTable(
    "focusSessions",
    `taskId text,
    kind text not null check (kind in ('focus', 'shortBreak', 'longBreak')),
    startedAt text not null,
    endedAt text not null,
    durationSeconds integer not null check (durationSeconds >= 0),
    completed integer not null check (completed in (0, 1)),
    ${defineForeignKey("taskId", "tasks", "no action")}`,
  ),
  defineDetachTrigger("focusSessions", "taskId"),
  "create index focusSessions_started on focusSessions (accountId, startedAt)",
  "create index focusSessions_task on focusSessions (accountId, taskId) where taskId is not null",
];
