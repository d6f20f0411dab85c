export const VERSION_2_STATEMENTS = [
  // Covers what a dependency needs of its two tasks, so that following one reads no table row.
  `create index tasks_openById on tasks
    (accountId, id, status, deletedAt, occurrenceDate, startDate, dueDate)
    where status = 'open' and deletedAt is null`,
];
