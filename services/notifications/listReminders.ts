import { sql } from "kysely";
import { MAX_SCHEDULED_COUNT } from "../../constants/notifications";
import { toCalendarDate, toTimeOfDay } from "../../lib/dates/localTime";
import {
  createSingleReminderTime,
  getReminderOffset,
  getReminderTime,
  listRepeatingReminderTimes,
  type ReminderTime,
} from "../../lib/notifications/reminderTimes";
import { toRepeatRule } from "../../lib/tasks/recurrence";
import type { CalendarDate, TimeOfDay } from "../../types/dates";
import type { Schedule, TaskReference } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { findTaskDueOn } from "./reminderActions";

export interface Reminder {
  task: TaskReference & { dueTime: TimeOfDay };
  time: ReminderTime;
  isSnoozed?: boolean;
}

type ReminderRow = Reminder["task"] & { reminderLeadMinutes: number };

/** A longer lead is ignored, which keeps the date arithmetic in range. */
const MAX_LEAD_MINUTES = 366 * 24 * 60;

function buildReminderTasksSql(accountId: string) {
  return sql`tasks indexed by tasks_reminder
    where accountId = ${accountId} and status = 'open' and deletedAt is null
      and dueTime is not null and reminderLeadMinutes <= ${MAX_LEAD_MINUTES}`;
}

async function listOneTimeReminders(context: ServiceContext, now: Date): Promise<Reminder[]> {
  const today = toCalendarDate(now);
  const fireTimeSql = sql`datetime(dueDate || ' ' || dueTime, -reminderLeadMinutes || ' minutes')`;
  // The row after the last one that fits shows that reminders remain unscheduled.
  const { rows } = await sql<ReminderRow & { dueDate: CalendarDate }>`
    select id, title, dueDate, dueTime, reminderLeadMinutes
    from ${buildReminderTasksSql(context.accountId)}
      and dueDate >= ${today} and ${fireTimeSql} > ${`${today} ${toTimeOfDay(now)}:00`}
    order by ${fireTimeSql}, rowid limit ${MAX_SCHEDULED_COUNT + 1}
  `.execute(context.database);

  return rows.map((task) => {
    const offset = getReminderOffset(task.dueTime, task.reminderLeadMinutes);
    return { task, time: getReminderTime(task.dueDate, offset) };
  });
}

async function listRepeatingReminders(context: ServiceContext, now: Date): Promise<Reminder[]> {
  const { rows } = await sql<ReminderRow & Omit<Schedule, "dueDate"> & { closedDates: string }>`
    select id, title, dueTime, reminderLeadMinutes,
      scheduleKind, startDate, repeatWeekday, repeatInterval,
      (select json_group_array(date) from occurrences
        where occurrences.accountId = tasks.accountId and occurrences.taskId = tasks.id
          and date >= ${toCalendarDate(now)} and occurrences.status <> 'missed') as closedDates
    from ${buildReminderTasksSql(context.accountId)} and dueDate is null
  `.execute(context.database);

  return rows.flatMap((task) => {
    const rule = toRepeatRule(task);
    if (!rule) return [];
    const offset = getReminderOffset(task.dueTime, task.reminderLeadMinutes);
    const closedDates = JSON.parse(task.closedDates) as CalendarDate[];
    const times = listRepeatingReminderTimes({ rule, offset, closedDates }, now);
    return times.map((time) => ({ task, time }));
  });
}

async function listSnoozedReminders(context: ServiceContext, now: Date): Promise<Reminder[]> {
  const snoozes = await context.database
    .selectFrom("reminderSnoozes")
    .selectAll()
    .where("accountId", "=", context.accountId)
    .where("remindAt", ">", now.toISOString())
    .execute();

  const reminders: Reminder[] = [];
  for (const { id, dueDate, dueTime, remindAt } of snoozes) {
    const task = await findTaskDueOn(context, id, dueDate);
    if (task?.dueTime !== dueTime || task.reminderLeadMinutes === null) continue;
    const time = createSingleReminderTime(dueDate, new Date(remindAt));
    reminders.push({ task: { id, title: task.title, dueTime }, time, isSnoozed: true });
  }
  return reminders;
}

/** Returns the account's next reminders, in no order. It writes nothing. */
export async function listReminders(context: ServiceContext): Promise<Reminder[]> {
  const now = context.adapters.clock.getNow();
  const reminders = [
    ...(await listSnoozedReminders(context, now)),
    ...(await listOneTimeReminders(context, now)),
    ...(await listRepeatingReminders(context, now)),
  ];
  // In the hour that daylight saving time repeats, a later wall-clock time can be in the past.
  return reminders.filter(({ time }) => time.fireMs > now.getTime());
}
