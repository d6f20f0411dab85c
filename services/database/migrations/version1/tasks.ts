import { defineAccountTable, defineDetachTrigger, defineForeignKey } from "./definitions";

export const TASK_STATEMENTS = [
  // The long text columns come last, so that reading the others never loads an overflow page.
  defineAccountTable(
    "tasks",
    `status text not null check (status in ('open', 'done')),
    isPinned integer not null check (isPinned in (0, 1)),
    priority text not null check (priority in ('high', 'medium', 'low')),
    category text not null check (category in ('work', 'study', 'life')),
    parentId text,
    scheduleKind text check (scheduleKind in
      ('today', 'tomorrow', 'thisWeek', 'date', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly')),
    startDate text check (startDate is date(startDate)),
    dueDate text check (dueDate is date(dueDate)),
    dueTime text check (dueTime is strftime('%H:%M', dueTime)),
    repeatWeekday integer check (repeatWeekday between 0 and 6),
    repeatInterval integer not null check (repeatInterval between 1 and 99),
    repeatSetOn text check (repeatSetOn is date(repeatSetOn)),
    occurrenceDate text check (occurrenceDate is date(occurrenceDate)),
    occurrenceComputedOn text,
    effectiveDate text generated always as (coalesce(dueDate, occurrenceDate)) stored,
    reminderLeadMinutes integer check (reminderLeadMinutes >= 0),
    checklistCount integer not null default 0,
    checklistDoneCount integer not null default 0,
    completedAt text,
    deletedAt text,
    deletionId text,
    createdAt text not null,
    updatedAt text not null,
    title text not null check (title <> ''),
    searchText text not null,
    body text not null,
    ${defineForeignKey("parentId", "tasks", "no action")}`,
  ),
  defineDetachTrigger("tasks", "parentId"),
  // Covers the list's filters, sections and sort order.
  `create index tasks_open on tasks
    (accountId, status, deletedAt, effectiveDate, dueTime, occurrenceDate, isPinned, priority,
      category, createdAt, id)
    where status = 'open' and deletedAt is null`,
  `create index tasks_done on tasks
    (accountId, status, deletedAt, completedAt, id, priority, category)
    where status = 'done' and deletedAt is null`,
  "create index tasks_deleted on tasks (accountId, deletedAt) where deletedAt is not null",
  "create index tasks_parent on tasks (accountId, parentId) where parentId is not null",
  `create index tasks_repeating on tasks (accountId, occurrenceComputedOn)
    where occurrenceComputedOn is not null`,
  // Covers the calendar's counts and the ids of a day's tasks.
  `create index tasks_due on tasks (accountId, dueDate, status, deletedAt, id)
    where dueDate is not null and deletedAt is null`,
  // Covers the order of the Gantt chart's rows.
  `create index tasks_timeline on tasks
    (accountId, coalesce(startDate, dueDate), dueDate, createdAt, id, startDate, deletedAt)
    where dueDate is not null and deletedAt is null`,
  defineAccountTable(
    "occurrences",
    `taskId text not null,
    date text not null check (date is date(date)),
    status text not null check (status in ('done', 'skipped', 'missed')),
    completedAt text,
    unique (accountId, taskId, date),
    ${defineForeignKey("taskId", "tasks")}`,
  ),
  `create index occurrences_completed on occurrences (accountId, completedAt, taskId)
    where completedAt is not null`,
  defineAccountTable(
    "drafts",
    `taskId text,
    content text not null check (json_valid(content)),
    ${defineForeignKey("taskId", "tasks")}`,
  ),
];
