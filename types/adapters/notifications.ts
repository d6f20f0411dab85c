export interface NotificationContent {
  title: string;
  data: { accountId: string; taskId: string };
}

export interface NotificationAdapter {
  /** Asks the user if they have not decided yet, and returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  presentNotification(content: NotificationContent): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
}
