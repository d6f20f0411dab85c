import type { Messages, Translation } from "../types";

export const editor: Translation<Messages["editor"]> = {
  editTask: "编辑任务",
  titleLabel: "标题",
  titlePlaceholder: "要做什么？",
  bodyLabel: "备注",
  bodyPlaceholder: "添加备注",
  created: "任务已添加",
  saved: "修改已保存",
  draftRestored: "已恢复未保存的草稿",
  links: {
    predecessorIds: "前置任务",
    successorIds: "后续任务",
    subtaskIds: "子任务",
    parentId: "父任务",
  },
  linkHints: {
    predecessorIds: "这些任务完成后，本任务才可以开始。",
    successorIds: "本任务完成后，这些任务才可以开始。",
    subtaskIds: "这些任务将成为本任务的一部分。",
    parentId: "本任务将成为所选任务的一部分。",
  },
  discard: {
    title: "放弃修改？",
    message: "这里的修改还没有保存。",
    confirm: "放弃",
    cancel: "继续编辑",
  },
};
