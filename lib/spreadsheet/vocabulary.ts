import type { Category, Priority, ScheduleKind, TaskStatus } from "../../types/tasks";
import { normalizeText } from "../text";

/** Drops letter case, width, spaces and punctuation: ` Due_Date:` gives `duedate`. */
export function toKeyword(text: string): string {
  return normalizeText(text).replace(/[\s\p{P}\u200B\uFE0F]/gu, "");
}

/** Maps each value's own name, and its space-separated synonyms, to the value. */
function defineVocabulary<Value extends string>(synonymsByValue: Record<Value, string>) {
  const entries = Object.entries(synonymsByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, synonyms]) =>
      [value.toLowerCase(), ...synonyms.split(" ")].map((keyword) => [keyword, value] as const),
    ),
  );
}

export function findWord<Value>(vocabulary: ReadonlyMap<string, Value>, text: string) {
  return vocabulary.get(text) ?? vocabulary.get(toKeyword(text));
}

/** Of two headers that name one column, the earlier synonym wins. */
export const COLUMN_WORDS = defineVocabulary({
  title:
    "标题 標題 tasktitle taskname 任务标题 任务名称 任务名 task 任务 subject 主题 summary todo tasks 待办事项 待办 工作事项 事项 name 名称",
  body: "notes note 内容 正文 笔记 description details content 描述 任务描述 任务内容 详情 说明 备注 comments comment remarks",
  scheduleKind: "schedule 计划类型 时间安排 日程类型 repeat recurrence 重复",
  dueDate:
    "due dueon dueby 截止日期 到期日 到期日期 deadline 截止时间 截止 enddate 结束日期 date 日期",
  priority: "优先级 优先度 重要性 重要程度",
  category: "分类 类别",
  status: "状态 任务状态 完成状态 完成情况 state done completed complete 是否完成 已完成 完成",
  tags: "tag labels label 标签",
  startDate: "start starts 开始日期 起始日期 开始时间",
  dueTime: "time 时间",
  repeatWeekday: "重复星期",
  repeatInterval: "interval 重复间隔 间隔",
  id: "taskid 编号 任务编号 序号",
  parent: "parentid parenttask subtaskof 父任务 上级任务",
  predecessors: "predecessor dependson waitsfor blockedby 前置任务 依赖",
  linkedTasks: "关联任务",
  reminderMinutes: "提前提醒分钟",
  pinned: "置顶",
  completedAt: "completedon completeddate datecompleted 完成时间 完成日期",
});

export type ColumnName = NonNullable<ReturnType<typeof COLUMN_WORDS.get>>;

export const SCHEDULE_KIND_WORDS = defineVocabulary<ScheduleKind>({
  today: "今天 今日",
  tomorrow: "明天 明日",
  thisWeek: "本周 这周",
  date: "once pickadate chosendate nodate none never no 日期 指定日期 选择日期 单次 不重复 无日期 无 否",
  daily: "everyday 每天 每日",
  weekdays: "everyweekday workdays workingdays 工作日 每个工作日",
  weekly: "everyweek 每周",
  monthly: "everymonth 每月",
  yearly: "everyyear annually 每年",
});

export const PRIORITY_WORDS = defineVocabulary<Priority>({
  high: "h highest urgent critical important p0 p1 1 高 高优先级 最高 紧急 重要",
  medium: "m med normal none p2 2 中 中优先级 中等 普通 一般 无",
  low: "l lowest p3 3 低 低优先级 最低",
});

export const CATEGORY_WORDS = defineVocabulary<Category>({
  work: "工作",
  study: "学习 學習",
  life: "personal 生活 个人",
});

const YES_SYNONYMS = "true y 1 x ✓ ✔ √ ☑ ✅ 是";
const NO_SYNONYMS = "false n 0 ☐ 否";

export const BOOLEAN_WORDS = defineVocabulary({ yes: YES_SYNONYMS, no: `off 关 ${NO_SYNONYMS}` });

export const STATUS_WORDS = defineVocabulary<TaskStatus>({
  open: `todo new pending active notstarted inprogress doing waiting blocked onhold incomplete notdone 未完成 待办 未开始 进行中 待处理 no ${NO_SYNONYMS}`,
  done: `completed complete finished closed 已完成 完成 已办 yes ${YES_SYNONYMS}`,
});

/** By weekday number. */
export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

export const WEEKDAY_WORDS = defineVocabulary<(typeof WEEKDAY_NAMES)[number]>({
  Sunday: "sun 0 7 周日 周天 星期日 星期天",
  Monday: "mon 1 周一 星期一",
  Tuesday: "tue tues 2 周二 星期二",
  Wednesday: "wed 3 周三 星期三",
  Thursday: "thu thur thurs 4 周四 星期四",
  Friday: "fri 5 周五 星期五",
  Saturday: "sat 6 周六 星期六",
});
