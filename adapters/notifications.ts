import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../locales/i18n";
import type { NotificationAdapter } from "../types/adapters/notifications";

const READY_CHANNEL_ID = "ready";

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(READY_CHANNEL_ID, {
    name: i18n.t("notifications.channels.ready"),
    importance: Notifications.AndroidImportance.HIGH,
  });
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

  return {
    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await createChannel();
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted || !permission.canAskAgain) return permission.granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async presentNotification(content) {
      const trigger = Platform.OS === "android" ? { channelId: READY_CHANNEL_ID } : null;
      await Notifications.scheduleNotificationAsync({ content, trigger });
    },
    dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
