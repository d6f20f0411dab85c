export const bulk = {
  select: "Select",
  selectTask: "Select {{title}}",
  selectAll: "Select all",
  deselectAll: "Deselect all",
  selectedCount: "{{count}} selected",
  taskCount_one: "{{count}} task",
  taskCount_other: "{{count}} tasks",
  reschedule: "Reschedule",
  date: "Date",
  nextWeek: "Next week",
  tag: {
    action: "Tag",
    title: "Add a tag",
  },
  blocked: {
    title_one: "{{count}} task is still blocked",
    title_other: "{{count}} tasks are still blocked",
    message_one: "It waits for a task that isn’t done or selected.",
    message_other: "They wait for tasks that aren’t done or selected.",
  },
  openSubtasks: {
    message_one: "{{count}} open subtask isn’t selected.",
    message_other: "{{count}} open subtasks aren’t selected.",
    onlySelected: "Only the selected tasks",
  },
  toasts: {
    completed_one: "{{count}} task completed",
    completed_other: "{{count}} tasks completed",
    alreadyDone: "These tasks are already done",
    updated_one: "{{count}} task updated",
    updated_other: "{{count}} tasks updated",
    rescheduled_one: "{{count}} task rescheduled",
    rescheduled_other: "{{count}} tasks rescheduled",
    partlyRescheduled:
      "{{count}} of {{totalCount}} rescheduled. Repeating and completed tasks keep their dates.",
    noneRescheduled:
      "Repeating and completed tasks keep their dates. Open one to change or skip it.",
  },
};
