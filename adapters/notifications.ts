import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../locales/i18n";
import {
  NOTIFICATION_KINDS,
  type NotificationAdapter,
  type NotificationContent,
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTarget,
} from "../types/adapters/notifications";

const REMINDER_CATEGORY_ID = "reminder";
const REMINDER_ACTIONS = ["complete", "snooze"] as const;

async function registerChannelsAndActions(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    REMINDER_CATEGORY_ID,
    REMINDER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: i18n.t(`notifications.actions.${action}`),
      // An app that is not running never learns of a button that does not open it.
      options: { opensAppToForeground: true },
    })),
  );
  if (Platform.OS !== "android") return;
  for (const kind of NOTIFICATION_KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`notifications.kinds.${kind}.title`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toNativeContent({ title, body, target }: NotificationContent) {
  const category = target.type === "reminder" && { categoryIdentifier: REMINDER_CATEGORY_ID };
  return { title, body, data: target, sound: true, ...category };
}

function toNativeTrigger(request: NotificationRequest): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const { trigger } = request;
  const channelId = request.content.kind;
  if (trigger.type === "date") {
    // iOS drops the milliseconds, which would deliver the notification early.
    return { type: DATE, channelId, date: Math.ceil(Date.parse(trigger.at) / 1000) * 1000 };
  }
  const { hour, minute } = trigger;
  if (trigger.type === "daily") return { type: DAILY, channelId, hour, minute };
  // The library's weekday 1 is Sunday.
  return { type: WEEKLY, channelId, weekday: trigger.weekday + 1, hour, minute };
}

function subscribeToResponses(listener: (response: NotificationResponse) => void) {
  function reportResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in place when one of its buttons is pressed.
    Notifications.dismissNotificationAsync(notification.request.identifier).catch(console.warn);
    // `notification.date` is in seconds on iOS and in milliseconds on Android.
    const deliveredMs = notification.date * (Platform.OS === "ios" ? 1000 : 1);
    listener({
      action: REMINDER_ACTIONS.find((action) => action === actionIdentifier) ?? "open",
      target: notification.request.content.data as NotificationTarget,
      deliveredAt: new Date(deliveredMs).toISOString(),
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationAdapter(): NotificationAdapter {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Only this process's requests count as intact. A force stop on Android cancels the alarms of
  // earlier ones, which the library still lists.
  const requestById = new Map<string, NotificationRequest>();
  let registration: { language: string; completion: Promise<void> } | null = null;

  /** Registers once for each language, also for concurrent callers. A failure is not cached. */
  async function ensureRegistration() {
    const { language } = i18n;
    if (registration?.language !== language) {
      registration = { language, completion: registerChannelsAndActions() };
    }
    try {
      await registration.completion;
    } catch (error) {
      registration = null;
      throw error;
    }
  }

  return {
    async getPermission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === "granted") return "granted";
      // Android sets `granted` for the permission even when the app's notifications are disabled.
      return canAskAgain && !granted ? "requestable" : "blocked";
    },
    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await ensureRegistration();
      return (await Notifications.requestPermissionsAsync()).status === "granted";
    },
    async presentNotification(content) {
      await ensureRegistration();
      const trigger = Platform.OS === "android" ? { channelId: content.kind } : null;
      await Notifications.scheduleNotificationAsync({ content: toNativeContent(content), trigger });
    },
    async listScheduledNotifications() {
      const nativeRequests = await Notifications.getAllScheduledNotificationsAsync();
      return nativeRequests.map(({ identifier: id }) => ({
        id,
        request: requestById.get(id) ?? null,
      }));
    },
    async scheduleNotification(request) {
      await ensureRegistration();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: toNativeContent(request.content),
        trigger: toNativeTrigger(request),
      });
      requestById.set(request.id, request);
    },
    async cancelNotification(id) {
      requestById.delete(id);
      await Notifications.cancelScheduledNotificationAsync(id);
    },
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToResponses,
  };
}
