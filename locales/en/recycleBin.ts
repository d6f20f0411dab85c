import { RECYCLE_BIN_RETENTION_DAYS } from "../../constants/limits";

export const recycleBin = {
  title: "Recycle bin",
  retention: `Deleted tasks stay here for ${RECYCLE_BIN_RETENTION_DAYS} days.`,
  retentionShort: `Kept for ${RECYCLE_BIN_RETENTION_DAYS} days`,
  emptyTitle: "The recycle bin is empty",
  deletedOn: "Deleted {{date}}",
  restore: "Restore {{title}}",
  restored: "Task restored",
  purge: {
    action: "Delete {{title}} permanently",
    title: "Delete permanently?",
    message: "“{{title}}” and any subtasks deleted with it will be gone for good.",
    done: "Deleted permanently",
  },
  emptyBin: {
    action: "Empty bin",
    title: "Empty the recycle bin?",
    message_one: "{{count, number}} task will be gone for good.",
    message_other: "{{count, number}} tasks will be gone for good.",
    confirm: "Empty bin",
    done: "Recycle bin emptied",
  },
};
