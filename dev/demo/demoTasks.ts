import type { TaskInput } from "../../lib/tasks/taskInput";
import type { Tables } from "../../types/tables";

/** English, then Chinese. */
export type DemoText = [string, string];

/** Day fields are offsets from today. */
export interface DemoTask extends Partial<
  Pick<TaskInput, "scheduleKind" | "dueTime" | "repeatWeekday" | "priority" | "category">
> {
  key?: string;
  title: DemoText;
  body?: DemoText;
  tag?: DemoText;
  startDay?: number;
  dueDay?: number;
  doneDay?: number;
  deletedDay?: number;
  parentKey?: string;
  predecessorKey?: string;
  log?: { day: number; type: Tables["logEntries"]["type"]; text: DemoText }[];
}

const REPORTS: DemoText = ["work/reports", "工作/报告"];
const STATISTICS: DemoText = ["statistics", "统计学"];
const TRAVEL: DemoText = ["travel", "旅行"];
const HOME: DemoText = ["home", "家务"];

/** A task comes after the tasks that it refers to. */
// prettier-ignore
export const DEMO_TASKS: DemoTask[] = [
  { key: "offsite", title: ["Team offsite notes", "团队研讨会纪要"], priority: "low",
    body: ["## Themes\n- Faster onboarding\n- Fewer, larger launches", "## 主题\n- 缩短上手时间\n- 少发布，发大版本"] },
  { key: "review", title: ["Quarterly review", "季度复盘"], startDay: -4, dueDay: 4, priority: "high", tag: REPORTS },
  { key: "figures", title: ["Collect sales figures", "汇总销售数据"], startDay: -4, dueDay: -2, doneDay: -2, parentKey: "review",
    log: [{ day: -3, type: "blocker", text: ["December numbers aren’t in yet", "十二月的数据还没到"] }] },
  { key: "slides", title: ["Draft slides", "制作汇报幻灯片"], startDay: -1, dueDay: 0, dueTime: "15:00", priority: "high",
    parentKey: "review", predecessorKey: "figures", tag: REPORTS,
    body: ["Twelve slides at most. Follow the outline in [[Team offsite notes]] and share by @tomorrow.\n\n- [x] Pick the three key charts\n- [ ] Write speaker notes",
      "不超过十二页，按照 [[团队研讨会纪要]] 里的提纲来写，@明天 之前发出。\n\n- [x] 选出三张关键图表\n- [ ] 写演讲备注"],
    log: [{ day: -1, type: "milestone", text: ["Outline approved", "提纲已通过"] }] },
  { key: "rehearse", title: ["Rehearse the talk", "排练演讲"], dueDay: 1, parentKey: "review", predecessorKey: "slides" },
  { title: ["Present to the team", "向团队汇报"], startDay: 2, dueDay: 3, priority: "high", parentKey: "review", predecessorKey: "rehearse" },
  { title: ["Book a room", "预订会议室"], dueDay: 2, priority: "low" },
  { title: ["Send Q4 expense report", "提交第四季度报销单"], startDay: -3, dueDay: -1, priority: "high", tag: REPORTS },
  { key: "chapter", title: ["Read chapter 6", "阅读第六章"], startDay: -2, dueDay: 0, category: "study", tag: STATISTICS,
    log: [{ day: -1, type: "progress", text: ["Up to confidence intervals", "读到置信区间"] }] },
  { key: "problems", title: ["Problem set 4", "第四次习题"], startDay: 1, dueDay: 4, category: "study", predecessorKey: "chapter", tag: STATISTICS },
  { title: ["Review sampling methods", "复习抽样方法"], startDay: 6, dueDay: 10, category: "study", predecessorKey: "problems" },
  { title: ["Dentist", "看牙医"], dueDay: 1, dueTime: "10:30", priority: "high", category: "life" },
  { key: "trip", title: ["Plan the spring trip", "计划春季旅行"], startDay: -1, dueDay: 20, category: "life", tag: TRAVEL,
    log: [{ day: -1, type: "decision", text: ["Train, not plane", "坐高铁，不坐飞机"] }] },
  { key: "dates", title: ["Agree on the dates", "确定出行日期"], dueDay: 0, doneDay: 0, category: "life", parentKey: "trip" },
  { title: ["Book the hotel", "预订酒店"], dueDay: 14, category: "life", parentKey: "trip", predecessorKey: "dates", tag: TRAVEL },
  { title: ["Renew passport", "换发护照"], dueDay: 9, priority: "high", category: "life", parentKey: "trip" },
  { title: ["Sell the old sofa", "卖掉旧沙发"], priority: "low", category: "life", tag: HOME },
  { title: ["Morning stretch", "晨间拉伸"], scheduleKind: "daily", startDay: -12, priority: "low", category: "life" },
  { title: ["Clear the inbox", "处理收件箱"], scheduleKind: "weekdays", startDay: -8 },
  { title: ["Review flashcards", "复习单词卡"], scheduleKind: "weekly", repeatWeekday: 3, startDay: -28, priority: "low", category: "study" },
  { title: ["Reply to the landlord", "回复房东"], dueDay: 0, doneDay: 0, category: "life", tag: HOME },
  { title: ["Interview a new customer", "访谈新客户"], dueDay: -4, doneDay: -4 },
  { title: ["Problem set 3", "第三次习题"], startDay: -9, dueDay: -5, doneDay: -5, category: "study", tag: STATISTICS },
  { title: ["Pay the electricity bill", "交电费"], dueDay: -7, doneDay: -7, category: "life", tag: HOME },
  { title: ["Update the roadmap", "更新产品路线图"], startDay: -13, dueDay: -8, doneDay: -8, priority: "high" },
  { title: ["Read chapter 5", "阅读第五章"], dueDay: -12, doneDay: -11, category: "study" },
  { title: ["Service the bike", "保养自行车"], dueDay: -16, doneDay: -16, priority: "low", category: "life" },
  { title: ["Write the year-end summary", "写年终总结"], startDay: -24, dueDay: -20, doneDay: -20, tag: REPORTS },
  { title: ["Order a birthday present", "订生日礼物"], dueDay: -23, doneDay: -24, category: "life" },
  { title: ["Close the hiring round", "结束本轮招聘"], dueDay: -28, doneDay: -28 },
  { title: ["Compare phone plans", "比较手机套餐"], category: "life", deletedDay: -2 },
  { title: ["Old launch checklist", "旧版发布清单"], deletedDay: -9 },
];
