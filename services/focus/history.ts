import { groupBy } from "../../lib/collections";
import { getDayStartInstant, toCalendarDate } from "../../lib/dates/localTime";
import type { CalendarDate, Instant } from "../../types/dates";
import type { TaskReference } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { loadFocusTimer } from "./timer";

export interface TaskFocusTotal {
  /** Null for the periods that have no task, or whose task was deleted. */
  task: TaskReference | null;
  /** Of completed periods only. */
  totalSeconds: number;
  completedCount: number;
  stoppedCount: number;
}

export interface FocusDay {
  date: CalendarDate;
  totalSeconds: number;
  /** The longest total first. */
  taskTotals: TaskFocusTotal[];
}

/** Starts a query of the account's sessions that are not breaks, the latest first. */
export function selectFocusPeriods({ database, accountId }: ServiceContext) {
  return database
    .selectFrom("focusSessions")
    .where("focusSessions.accountId", "=", accountId)
    .where("kind", "=", "focus")
    .orderBy("startedAt", "desc");
}

function listPeriodsFrom(context: ServiceContext, firstInstant: Instant) {
  return selectFocusPeriods(context)
    .leftJoin("tasks", (join) =>
      join
        .onRef("tasks.accountId", "=", "focusSessions.accountId")
        .onRef("tasks.id", "=", "focusSessions.taskId")
        .on("tasks.deletedAt", "is", null),
    )
    .select(["startedAt", "durationSeconds", "completed", "tasks.id as taskId", "tasks.title"])
    .where("startedAt", ">=", firstInstant)
    .execute();
}

function sumTaskPeriods(periods: Awaited<ReturnType<typeof listPeriodsFrom>>): TaskFocusTotal {
  const { taskId, title } = periods[0] ?? {};
  const completedPeriods = periods.filter((period) => period.completed);
  return {
    task: taskId && title ? { id: taskId, title } : null,
    totalSeconds: completedPeriods.reduce((sum, period) => sum + period.durationSeconds, 0),
    completedCount: completedPeriods.length,
    stoppedCount: periods.length - completedPeriods.length,
  };
}

/** Returns the whole days that hold the latest `rowLimit` focus periods, the latest first. */
export async function getFocusHistory(context: ServiceContext, rowLimit: number) {
  await loadFocusTimer(context);
  const page = await selectFocusPeriods(context).select("startedAt").limit(rowLimit).execute();
  const oldestPeriod = page.at(-1);
  if (!oldestPeriod) return { days: [], hasMore: false };

  const firstInstant = getDayStartInstant(toCalendarDate(oldestPeriod.startedAt));
  const periods = await listPeriodsFrom(context, firstInstant);
  const periodsByDate = groupBy(periods, (period) => toCalendarDate(period.startedAt));
  const days = [...periodsByDate].map(([date, dayPeriods]): FocusDay => {
    const taskTotals = [...groupBy(dayPeriods, (period) => period.taskId).values()]
      .map(sumTaskPeriods)
      .sort((first, second) => second.totalSeconds - first.totalSeconds);
    const totalSeconds = taskTotals.reduce((sum, total) => sum + total.totalSeconds, 0);
    return { date, totalSeconds, taskTotals };
  });
  return { days, hasMore: page.length === rowLimit };
}
