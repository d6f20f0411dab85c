import { addMinutes } from "date-fns/addMinutes";
import { DEFAULT_PHASE_MINUTES } from "../../constants/focus";
import { addDays, getWeekday } from "../../lib/dates/calendarDate";
import { toCalendarDate, toLocalDateTime } from "../../lib/dates/localTime";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../../services/context";
import { insertRows, toSqlBoolean } from "../../services/database/statements";
import { selectActiveTasks } from "../../services/tasks/taskRows";
import type { CalendarDate } from "../../types/dates";
import { createRandom, type Random } from "./random";

const START_TIMES = ["07:50", "08:25", "09:05", "10:30", "14:00", "14:35", "16:10"];
const STREAK_DAY_COUNT = 9;
const TASK_COUNT_PER_DAY = 3;

/** The latest days form a streak. Before it, weekends are mostly free. */
function pickPeriodCount(random: Random, date: CalendarDate, ageInDays: number): number {
  const isWeekend = [0, 6].includes(getWeekday(date));
  if (ageInDays === STREAK_DAY_COUNT) return 0;
  if (!isWeekend) return random.getInteger(3, START_TIMES.length);
  return ageInDays < STREAK_DAY_COUNT ? random.getInteger(1, 2) : random.getInteger(0, 1);
}

/** Adds `dayCount` days of focus periods that end now, on the tasks that were due next. */
export async function seedFocusHistory(context: ServiceContext, dayCount: number): Promise<void> {
  const random = createRandom(7);
  const now = getCurrentInstant(context);
  const today = toCalendarDate(now);
  const tasks = await selectActiveTasks(context)
    .select(["id", "dueDate"])
    .where("category", "<>", "life")
    .where("dueDate", ">", addDays(today, -dayCount))
    .where("dueDate", "<=", today)
    .orderBy("dueDate")
    .orderBy("title")
    .execute();

  function buildDayRows(ageInDays: number) {
    const date = addDays(today, -ageInDays);
    const firstTaskIndex = tasks.findIndex(({ dueDate }) => dueDate !== null && dueDate >= date);
    const dayTasks = tasks.slice(firstTaskIndex, firstTaskIndex + TASK_COUNT_PER_DAY);
    return START_TIMES.slice(0, pickPeriodCount(random, date, ageInDays)).map((time, index) => {
      const isCompleted = index < 3 || random.getFraction() < 0.8;
      const minuteCount = isCompleted ? DEFAULT_PHASE_MINUTES.focus : random.getInteger(4, 18);
      const task = dayTasks[random.getInteger(0, dayTasks.length - 1)];
      const startTime = toLocalDateTime(date, time);
      return {
        ...createRowKey(context),
        taskId: task && random.getFraction() < 0.9 ? task.id : null,
        kind: "focus" as const,
        startedAt: startTime.toISOString(),
        endedAt: addMinutes(startTime, minuteCount).toISOString(),
        durationSeconds: minuteCount * 60,
        completed: toSqlBoolean(isCompleted),
      };
    });
  }

  const rows = Array.from({ length: dayCount }, (_, ageInDays) => buildDayRows(ageInDays)).flat();
  const pastRows = rows.filter((row) => row.endedAt <= now);
  await insertRows(context.database, "focusSessions", pastRows);
}
