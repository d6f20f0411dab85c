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
  defineAccountTable(
    "focusTimers",
    `status text not null check (status in ('idle', 'running', 'paused')),
    phase text not null check (phase in ('focus', 'shortBreak', 'longBreak')),
    taskId text,
    completedFocusCount integer not null check (completedFocusCount >= 0),
    startedAt text not null,
    durationMs integer not null check (durationMs > 0),
    elapsedMs integer not null check (elapsedMs between 0 and durationMs),
    checkpointAt text not null,
    check (id = accountId),
    ${defineForeignKey("taskId", "tasks", "no action")}`,
  ),
  defineDetachTrigger("focusTimers", "taskId"),
  defineAccountTable(
    "reminderSnoozes",
    `dueDate text not null check (dueDate is date(dueDate)),
    dueTime text not null check (dueTime is strftime('%H:%M', dueTime)),
    remindAt text not null,
    ${defineForeignKey("id", "tasks")}`,
  ),
  `create index tasks_reminder on tasks (accountId, dueDate, dueTime, reminderLeadMinutes)
    where status = 'open' and deletedAt is null and dueTime is not null`,
];
