export const bulk = {
  select: "Select",
  selectTask: "Select {{title}}",
  selectAll: "Select all",
  deselectAll: "Deselect all",
  selectedCount: "{{count, number}} selected",
  taskCount_one: "{{count, number}} task",
  taskCount_other: "{{count, number}} tasks",
  reschedule: "Reschedule",
  date: "Date",
  nextWeek: "Next week",
  tag: {
    action: "Tag",
    title: "Add a tag",
  },
  blocked: {
    title_one: "{{count, number}} task is still blocked",
    title_other: "{{count, number}} tasks are still blocked",
    message_one: "It waits for a task that isn’t done or selected.",
    message_other: "They wait for tasks that aren’t done or selected.",
  },
  openSubtasks: {
    message_one: "{{count, number}} open subtask isn’t selected.",
    message_other: "{{count, number}} open subtasks aren’t selected.",
    onlySelected: "Only the selected tasks",
  },
  toasts: {
    completed_one: "{{count, number}} task completed",
    completed_other: "{{count, number}} tasks completed",
    alreadyDone: "These tasks are already done",
    updated_one: "{{count, number}} task updated",
    updated_other: "{{count, number}} tasks updated",
    rescheduled_one: "{{count, number}} task rescheduled",
    rescheduled_other: "{{count, number}} tasks rescheduled",
    partlyRescheduled:
      "{{count, number}} of {{totalCount}} rescheduled. Repeating and completed tasks keep their dates.",
    noneRescheduled:
      "Repeating and completed tasks keep their dates. Open one to change or skip it.",
  },
};
