import type { Messages, Translation } from "../types";

export const detail: Translation<Messages["detail"]> = {
  notFoundMessage: "如果是最近删除的，可以在回收站里找到。",
  incoming: "指向本任务",
  outgoing: "由本任务指向",
  relations: { waitsFor: "等待中", waitedFor: "已就绪", unblocks: "后续任务" },
  subtasks: "子任务",
  addSubtask: "添加子任务",
  history: "历史记录",
  occurrenceStatuses: { done: "已完成", skipped: "已跳过", missed: "已错过" },
};
