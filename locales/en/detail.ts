export const detail = {
  notFoundMessage: "If you deleted it recently, it’s in the recycle bin.",
  incoming: "Incoming",
  outgoing: "Outgoing",
  relations: { waitsFor: "Waits for", waitedFor: "Waited for", unblocks: "Unblocks" },
  subtasks: "Subtasks",
  addSubtask: "Add a subtask",
  history: "History",
  occurrenceStatuses: { done: "Done", skipped: "Skipped", missed: "Missed" },
};
