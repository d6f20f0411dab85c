import type { Messages, Translation } from "../types";

export const bulk: Translation<Messages["bulk"]> = {
  select: "选择",
  selectTask: "选择“{{title}}”",
  selectAll: "全选",
  deselectAll: "取消全选",
  selectedCount: "已选 {{count, number}} 项",
  taskCount_other: "{{count, number}} 项任务",
  reschedule: "改期",
  date: "日期",
  nextWeek: "下周",
  tag: {
    action: "标签",
    title: "添加标签",
  },
  blocked: {
    title_other: "{{count, number}} 项任务的前置任务还没完成",
    message_other: "它们等待的任务尚未完成，也没有被选中。",
  },
  openSubtasks: {
    message_other: "还有 {{count, number}} 项未完成的子任务没有被选中。",
    onlySelected: "仅所选任务",
  },
  toasts: {
    completed_other: "已完成 {{count, number}} 项任务",
    alreadyDone: "这些任务都已完成",
    updated_other: "已更新 {{count, number}} 项任务",
    rescheduled_other: "已为 {{count, number}} 项任务改期",
    partlyRescheduled:
      "{{totalCount}} 项中有 {{count, number}} 项已改期。重复任务和已完成任务的日期不变。",
    noneRescheduled: "重复任务和已完成任务的日期不变。打开任务可以修改或跳过。",
  },
};
