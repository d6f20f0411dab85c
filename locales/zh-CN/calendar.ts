import type { Messages, Translation } from "../types";

export const calendar: Translation<Messages["calendar"]> = {
  views: { month: "月历", gantt: "甘特图" },
  month: {
    total_other: "本月 {{count, number}} 项任务",
    taskCount_other: "{{count, number}} 项任务",
    overdueCount: "{{count, number}} 项已逾期",
    emptyTitle: "这一天没有任务",
    emptyMessage: "添加一项任务，或看看别的日期。",
  },
  gantt: {
    zoomLevels: { day: "日", week: "周", month: "月", quarter: "季", year: "年" },
    statuses: { open: "待办", blocked: "等待中", overdue: "已逾期", done: "已完成" },
    dayCount_other: "{{count, number}} 天",
    milestone: "里程碑，{{date}}",
    conflict: "开始日期早于前置任务的截止日期",
    emptyTitle: "还没有带日期的任务",
    emptyMessage: "有截止日期的任务会出现在时间轴上。",
    openTask: "打开任务",
    changeDates: "修改日期",
    moveTo: "移到另一天",
    moveToHint: "从所选日期开始，天数不变",
    dueDate: "截止日期",
    moveEarlier: "提前一天",
    moveLater: "推迟一天",
    dragHint: "也可以长按任务条或它的任意一端，然后拖动。",
  },
  criticalPath: {
    title: "关键路径",
    summary_other: "{{count, number}} 项任务在等待“{{title}}”",
    show: "显示",
    hide: "隐藏",
  },
  reschedule: {
    title_other: "顺延后续任务吗？",
    taskChanged_other: "“{{title}}”改为{{date}}截止，有 {{count, number}} 项任务在等它。",
    tasksChanged_other: "{{changedCount}} 项任务的日期有变，有 {{count, number}} 项任务在等它们。",
    move: "{{title}}，从{{fromDate}}改为{{toDate}}",
    onlyChanged_other: "不顺延",
    moveAll: "全部移动（{{count, number}} 项）",
    moved_other: "已调整 {{count, number}} 项任务的日期",
  },
};
