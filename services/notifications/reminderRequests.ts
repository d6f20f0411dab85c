import { countDaysBetween } from "../../lib/dates/calendarDate";
import type { DateFormatter } from "../../lib/dates/dateFormatter";
import { toCalendarDate } from "../../lib/dates/localTime";
import { selectNearestReminders } from "../../lib/notifications/selectNearestReminders";
import { i18n } from "../../locales/i18n";
import type { Account } from "../../types/accounts";
import type { NotificationRequest } from "../../types/adapters/notifications";
import type { Reminder } from "./listReminders";

export interface AccountReminder extends Reminder {
  account: Account;
  shouldShowTaskText: boolean;
}

function describeDueTime(reminder: Reminder, leadDayCount: number, formatter: DateFormatter) {
  const time = formatter.formatTime(reminder.task.dueTime);
  if (leadDayCount === 0) return i18n.t("notifications.reminder.dueToday", { time });
  if (leadDayCount === 1) return i18n.t("notifications.reminder.dueTomorrow", { time });
  const date = formatter.formatDate(reminder.time.dueDate, "monthDay");
  return i18n.t("notifications.reminder.dueOnDate", { date, time });
}

function buildPrivateText({ username }: Account) {
  return {
    title: i18n.t("notifications.reminder.privateTitle", { username }),
    body: i18n.t("notifications.reminder.privateBody"),
  };
}

/** Tells the requests of one task apart, and stays the same from one day to the next. */
function getRequestKey({ isSnoozed, time: { trigger, dueDate } }: Reminder): string {
  if (isSnoozed) return "snoozed";
  if (trigger.type === "date") return dueDate;
  return trigger.type === "weekly" ? `weekly${trigger.weekday}` : "daily";
}

function buildRequest(reminder: AccountReminder, formatter: DateFormatter): NotificationRequest {
  const { account, task } = reminder;
  const { trigger, dueDate, fireMs } = reminder.time;
  const leadDayCount = countDaysBetween(toCalendarDate(new Date(fireMs)), dueDate);
  const text = reminder.shouldShowTaskText
    ? { title: task.title, body: describeDueTime(reminder, leadDayCount, formatter) }
    : buildPrivateText(account);
  const dueFields = trigger.type === "date" ? { dueDate } : { leadDayCount };
  return {
    id: `reminder.${account.id}.${task.id}.${getRequestKey(reminder)}`,
    content: {
      kind: "reminder",
      ...text,
      target: { type: "reminder", accountId: account.id, taskId: task.id, ...dueFields },
    },
    trigger,
  };
}

function buildOverflowRequest(firstUnscheduled: Reminder): NotificationRequest {
  return {
    id: "overflow",
    content: {
      kind: "reminder",
      title: i18n.t("notifications.overflow.title"),
      body: i18n.t("notifications.overflow.body"),
      target: { type: "app" },
    },
    trigger: { type: "date", at: new Date(firstUnscheduled.time.fireMs).toISOString() },
  };
}

/**
 * Returns at most `maxCount` requests, the nearest first. If more reminders exist, the last
 * request asks the user to open the app, at the time of the first reminder that was left out.
 */
export function buildReminderRequests(
  reminders: readonly AccountReminder[],
  maxCount: number,
  formatter: DateFormatter,
): NotificationRequest[] {
  const nearestReminders = selectNearestReminders(reminders, maxCount + 1);
  const overflowIndex = nearestReminders.length > maxCount ? maxCount - 1 : null;
  return nearestReminders
    .slice(0, maxCount)
    .map((reminder, index) =>
      index === overflowIndex ? buildOverflowRequest(reminder) : buildRequest(reminder, formatter),
    );
}
