import { addDays } from "../../lib/dates/calendarDate";
import { toCalendarDate } from "../../lib/dates/localTime";
import { resolveSchedule } from "../../lib/tasks/schedule";
import { DEFAULT_TASK_INPUT } from "../../lib/tasks/taskInput";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../../services/context";
import { insertRows } from "../../services/database/statements";
import { runTransaction } from "../../services/database/transaction";
import { insertManualTags } from "../../services/editor/taskTags";
import { buildTaskRow } from "../../services/tasks/taskColumns";
import type { CalendarDate } from "../../types/dates";
import { CATEGORIES, PRIORITIES, REPEAT_KINDS, type Schedule } from "../../types/tasks";
import { createRandom, type Random } from "./random";
import { seedFocusHistory } from "./seedFocusHistory";

const DONE_FRACTION = 0.7;
const DEPENDENCIES_PER_TASK = 0.3;
const MAX_BODY_LENGTH = 600;
const FOCUS_HISTORY_DAY_COUNT = 365;

const ENGLISH = {
  separator: " ",
  verbs: "Review Draft Send Plan Update Book Check Prepare Order Fix".split(" "),
  nouns:
    "budget report slides invoice contract trip chapter garden roadmap newsletter interview survey launch backlog workshop lease".split(
      " ",
    ),
};
const CHINESE = {
  separator: "",
  verbs: "整理 提交 检查 准备 更新 预订 复习 确认 撰写 安排".split(" "),
  nouns: "预算 周报 合同 发票 行程 论文 访谈 方案 课程 体检 项目 会议 快递 房租 问卷 演讲".split(
    " ",
  ),
};
const TAG_PATHS = [
  "work/reports",
  "work/hiring",
  "home",
  "health",
  "travel",
  "工作/报告",
  "学习/英语",
];

function generateText(random: Random) {
  const { separator, verbs, nouns } = random.getFraction() < 1 / 3 ? CHINESE : ENGLISH;
  const sentence = Array.from({ length: 4 }, () => random.pickItem(nouns)).join(separator);
  return {
    title: [random.pickItem(verbs), random.pickItem(nouns), random.pickItem(nouns)].join(separator),
    body: "".padEnd(random.getInteger(0, MAX_BODY_LENGTH), `${sentence}. `),
  };
}

function generateOpenSchedule(random: Random, today: CalendarDate): Partial<Schedule> {
  const fraction = random.getFraction();
  const dueTime = random.getFraction() < 0.2 ? `${random.getInteger(10, 20)}:30` : null;
  if (fraction < 0.02) return { scheduleKind: random.pickItem(REPEAT_KINDS), dueTime };
  if (fraction < 0.2) return { scheduleKind: null };
  const dueDate = addDays(today, random.getInteger(-10, 120));
  const startDate = fraction < 0.6 ? addDays(dueDate, -random.getInteger(1, 10)) : null;
  return { scheduleKind: "date", startDate, dueDate, dueTime };
}

function generateTaskRow(
  context: ServiceContext,
  random: Random,
  today: CalendarDate,
  isDone: boolean,
) {
  const doneDate = isDone ? addDays(today, -random.getInteger(2, 700)) : null;
  const input = {
    ...DEFAULT_TASK_INPUT,
    ...generateText(random),
    ...(doneDate ? { dueDate: doneDate } : generateOpenSchedule(random, today)),
    priority: random.pickItem(PRIORITIES),
    category: random.pickItem(CATEGORIES),
  };
  const row = buildTaskRow(context, { ...input, ...resolveSchedule(input, today) }, today);
  return doneDate
    ? { ...row, status: "done" as const, completedAt: `${doneDate}T12:00:00.000Z` }
    : row;
}

/** Adds a year of focus and `taskCount` seeded tasks: 70% done, a third in Chinese, a fifth tagged. */
export async function seedGeneratedTasks(context: ServiceContext, taskCount: number, seed = 1) {
  const random = createRandom(seed);
  const today = toCalendarDate(context.adapters.clock.getNow());
  const createdAt = getCurrentInstant(context);
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    generateTaskRow(context, random, today, index < Math.floor(taskCount * DONE_FRACTION)),
  );

  // A predecessor always has a lower index, so there is no cycle.
  const dependencies = tasks.flatMap((task, index) => {
    const predecessor = tasks[index - random.getInteger(1, 6)];
    if (!predecessor || random.getFraction() >= DEPENDENCIES_PER_TASK) return [];
    const ends = { fromTaskId: predecessor.id, toTaskId: task.id };
    return {
      ...createRowKey(context),
      ...ends,
      kind: "dependency",
      origin: "manual",
      createdAt,
    } as const;
  });
  const taskTags = tasks
    .filter(() => random.getFraction() < 0.2)
    .map((task) => ({ taskId: task.id, path: random.pickItem(TAG_PATHS) }));

  await runTransaction(context, async (context) => {
    await insertRows(context.database, "tasks", tasks);
    await insertRows(context.database, "relations", dependencies);
    await insertManualTags(context, taskTags);
    await seedFocusHistory(context, FOCUS_HISTORY_DAY_COUNT);
  });
}
