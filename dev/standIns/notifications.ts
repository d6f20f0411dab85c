import type { ClockAdapter } from "../../types/adapters";
import type {
  NotificationAdapter,
  NotificationContent,
  NotificationRequest,
  NotificationResponse,
  NotificationTrigger,
} from "../../types/adapters/notifications";
import type { Instant } from "../../types/dates";

type DeliveredNotification = NotificationContent & { deliveredAt: Instant };

interface FakeNotifications extends NotificationAdapter {
  /** The user's answer to the permission prompt. */
  isPermissionGranted: boolean;
  /** While true, the permission is `requestable`. */
  isPromptAvailable: boolean;
  /** Includes the scheduled requests whose time the clock has reached. */
  readonly delivered: DeliveredNotification[];
  /** The nearest first. */
  readonly scheduled: NotificationRequest[];
  /** Taps a notification or one of its buttons. With no subscriber, this is a cold start. */
  sendResponse(notification: DeliveredNotification, action: NotificationResponse["action"]): void;
}

function getNextFireTime(trigger: NotificationTrigger, afterTime: Date): Date {
  if (trigger.type === "date") return new Date(trigger.at);
  const time = new Date(afterTime);
  time.setHours(trigger.hour, trigger.minute, 0, 0);
  while (time <= afterTime || (trigger.type === "weekly" && time.getDay() !== trigger.weekday)) {
    time.setDate(time.getDate() + 1);
  }
  return time;
}

export function createFakeNotifications(clock: ClockAdapter): FakeNotifications {
  const pendingById = new Map<string, { request: NotificationRequest; fireTime: Date }>();
  let delivered: DeliveredNotification[] = [];
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  function deliverDueRequests() {
    for (const [id, pending] of pendingById) {
      const { content, trigger } = pending.request;
      while (pendingById.has(id) && pending.fireTime <= clock.getNow()) {
        delivered.push({ ...content, deliveredAt: pending.fireTime.toISOString() });
        if (trigger.type === "date") pendingById.delete(id);
        else pending.fireTime = getNextFireTime(trigger, pending.fireTime);
      }
    }
    delivered.sort(
      (first, second) => Date.parse(first.deliveredAt) - Date.parse(second.deliveredAt),
    );
  }

  const fake: FakeNotifications = {
    isPermissionGranted: true,
    isPromptAvailable: false,
    get delivered() {
      deliverDueRequests();
      return delivered;
    },
    get scheduled() {
      deliverDueRequests();
      return [...pendingById.values()]
        .sort((first, second) => first.fireTime.getTime() - second.fireTime.getTime())
        .map(({ request }) => request);
    },
    sendResponse({ target, deliveredAt }, action) {
      if (responseListener) responseListener({ action, target, deliveredAt });
      else launchResponse = { action, target, deliveredAt };
    },
    async getPermission() {
      if (fake.isPromptAvailable) return "requestable";
      return fake.isPermissionGranted ? "granted" : "blocked";
    },
    async requestPermission() {
      fake.isPromptAvailable = false;
      return fake.isPermissionGranted;
    },
    async presentNotification(content) {
      delivered.push({ ...content, deliveredAt: clock.getNow().toISOString() });
    },
    listScheduledNotifications: async () =>
      fake.scheduled.map((request) => ({ id: request.id, request })),
    async scheduleNotification(request) {
      const fireTime = getNextFireTime(request.trigger, clock.getNow());
      pendingById.set(request.id, { request, fireTime });
    },
    async cancelNotification(id) {
      pendingById.delete(id);
    },
    async dismissDeliveredNotifications() {
      deliverDueRequests();
      delivered = [];
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
  };
  return fake;
}
