import { addDays } from "../../lib/dates/calendarDate";
import { toCalendarDate, toLocalDateTime } from "../../lib/dates/localTime";
import { listOccurrenceDates, toRepeatRule } from "../../lib/tasks/recurrence";
import type { Language } from "../../locales/types";
import { createAccount } from "../../services/accounts/createAccount";
import { createRowKey, type DeviceContext, type ServiceContext } from "../../services/context";
import { insertRows } from "../../services/database/statements";
import { refreshOccurrenceDates } from "../../services/tasks/occurrenceDates";
import { createTask } from "../../services/tasks/saveTask";
import { getTaskRow, updateTaskRows } from "../../services/tasks/taskRows";
import type { CalendarDate } from "../../types/dates";
import { DEMO_TASKS, type DemoTask, type DemoText } from "./demoTasks";
import { DEMO_PASSWORD } from "./logins";
import { seedFocusHistory } from "./seedFocusHistory";

const FOCUS_HISTORY_DAY_COUNT = 30;

interface Seeder {
  context: ServiceContext;
  today: CalendarDate;
  taskIdByKey: Map<string | undefined, string>;
  getText: (text: DemoText) => string;
}

function getMorningInstant(date: CalendarDate) {
  return toLocalDateTime(date, "08:10").toISOString();
}

export async function createDemoAccount(
  context: DeviceContext,
  username: string,
): Promise<ServiceContext> {
  const input = { username, password: DEMO_PASSWORD, passwordConfirmation: DEMO_PASSWORD };
  const { accountId } = await createAccount(context, input);
  return { ...context, accountId };
}

async function createDemoTask({ context, today, taskIdByKey, getText }: Seeder, task: DemoTask) {
  const predecessorId = taskIdByKey.get(task.predecessorKey);
  const { taskId } = await createTask(context, {
    title: getText(task.title),
    body: task.body ? getText(task.body) : "",
    tags: task.tag ? [getText(task.tag)] : [],
    scheduleKind: task.scheduleKind ?? null,
    startDate: task.startDay === undefined ? null : addDays(today, task.startDay),
    dueDate: task.dueDay === undefined ? null : addDays(today, task.dueDay),
    dueTime: task.dueTime ?? null,
    repeatWeekday: task.repeatWeekday ?? null,
    priority: task.priority ?? "medium",
    category: task.category ?? "work",
    parentId: taskIdByKey.get(task.parentKey) ?? null,
    predecessorIds: predecessorId ? [predecessorId] : [],
  });
  return taskId;
}

/** Every occurrence up to today is done, except that the one three days ago was missed. */
async function seedOccurrences({ context, today }: Seeder, taskId: string) {
  const rule = toRepeatRule(await getTaskRow(context, taskId));
  if (!rule) return;
  const occurrences = listOccurrenceDates(rule, rule.firstDate, today).map((date) => ({
    ...createRowKey(context),
    taskId,
    date,
    ...(date === addDays(today, -3)
      ? { status: "missed" as const, completedAt: null }
      : { status: "done" as const, completedAt: getMorningInstant(date) }),
  }));
  await insertRows(context.database, "occurrences", occurrences);
  await updateTaskRows(context, [taskId], { repeatSetOn: rule.firstDate });
  await refreshOccurrenceDates(context, [taskId], today);
}

async function seedHistory(seeder: Seeder, taskId: string, task: DemoTask) {
  const { context, today, getText } = seeder;
  const getInstant = (day: number) => getMorningInstant(addDays(today, day));
  if (task.scheduleKind) await seedOccurrences(seeder, taskId);
  if (task.doneDay !== undefined) {
    await updateTaskRows(context, [taskId], {
      status: "done",
      completedAt: getInstant(task.doneDay),
    });
  }
  if (task.deletedDay !== undefined) {
    await updateTaskRows(context, [taskId], {
      deletedAt: getInstant(task.deletedDay),
      deletionId: taskId,
    });
  }
  const logEntries = (task.log ?? []).map(({ day, type, text }) => ({
    ...createRowKey(context),
    taskId,
    type,
    text: getText(text),
    at: getInstant(day),
  }));
  await insertRows(context.database, "logEntries", logEntries);
}

/** Fills an account with about a month of use, ending today. */
export async function seedDemoData(context: ServiceContext, language: Language): Promise<void> {
  const seeder: Seeder = {
    context,
    today: toCalendarDate(context.adapters.clock.getNow()),
    taskIdByKey: new Map(),
    getText: ([english, chinese]) => (language === "en" ? english : chinese),
  };
  for (const task of DEMO_TASKS) {
    const taskId = await createDemoTask(seeder, task);
    if (task.key) seeder.taskIdByKey.set(task.key, taskId);
    await seedHistory(seeder, taskId, task);
  }
  await seedFocusHistory(context, FOCUS_HISTORY_DAY_COUNT);
}
