import type { ClockAdapter } from "../../types/adapters";
import type { NotificationAdapter, NotificationContent } from "../../types/adapters/notifications";

interface FakeNotifications extends NotificationAdapter {
  isPermissionGranted: boolean;
  delivered: NotificationContent[];
}

export function createFakeNotifications(_clock: ClockAdapter): FakeNotifications {
  const fake: FakeNotifications = {
    isPermissionGranted: true,
    delivered: [],
    requestPermission: async () => fake.isPermissionGranted,
    async presentNotification(content) {
      fake.delivered.push(content);
    },
    async dismissDeliveredNotifications() {
      fake.delivered = [];
    },
  };
  return fake;
}
