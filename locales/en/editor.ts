export const editor = {
  editTask: "Edit task",
  titleLabel: "Title",
  titlePlaceholder: "What needs doing?",
  bodyLabel: "Notes",
  bodyPlaceholder: "Add notes",
  created: "Task added",
  saved: "Changes saved",
  draftRestored: "Your unsaved draft is back",
  links: {
    predecessorIds: "Waits for",
    successorIds: "Unblocks",
    subtaskIds: "Subtasks",
    parentId: "Parent",
  },
  linkHints: {
    predecessorIds: "This task stays blocked until these are done.",
    successorIds: "These stay blocked until this task is done.",
    subtaskIds: "These become parts of this task.",
    parentId: "This task becomes a part of the one you pick.",
  },
  discard: {
    title: "Discard your changes?",
    message: "What you changed here hasn’t been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
};
