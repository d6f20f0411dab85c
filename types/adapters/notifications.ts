import type { CalendarDate, Instant } from "../dates";

/** Each kind has a switch in Settings and, on Android, a channel. */
export const NOTIFICATION_KINDS = ["reminder", "timer", "ready"] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `blocked` can be changed only in the system settings. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export type ReminderTarget = { type: "reminder"; accountId: string; taskId: string } & (
  | { dueDate: CalendarDate }
  // A repeating trigger has no fixed date: the task is due `leadDayCount` days after the delivery.
  | { leadDayCount: number }
);

/** What a notification opens. */
export type NotificationTarget =
  | { type: "app" }
  | { type: "taskList" | "timer"; accountId: string }
  | { type: "task"; accountId: string; taskId: string }
  | ReminderTarget;

export interface NotificationContent {
  kind: NotificationKind;
  title: string;
  body?: string;
  /** A `reminder` target adds the Complete and Snooze buttons. */
  target: NotificationTarget;
}

interface WallClockTime {
  hour: number;
  minute: number;
  /** Makes the request differ after a time zone change, which Android's alarms do not follow. */
  timeZoneOffset: number;
}

/** `weekday` 0 is Sunday. */
export type NotificationTrigger =
  | { type: "date"; at: Instant }
  | ({ type: "daily" } & WallClockTime)
  | ({ type: "weekly"; weekday: number } & WallClockTime);

export interface NotificationRequest {
  id: string;
  content: NotificationContent;
  trigger: NotificationTrigger;
}

export interface ScheduledNotification {
  id: string;
  /** Null if the request is not known to be intact, and so must be scheduled again. */
  request: NotificationRequest | null;
}

export interface NotificationResponse {
  action: "open" | "complete" | "snooze";
  target: NotificationTarget;
  deliveredAt: Instant;
}

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, and returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  presentNotification(content: NotificationContent): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled request that has the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Also reports the response that started the app. Returns a function that unsubscribes. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
