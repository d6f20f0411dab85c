import { createDateFormatter } from "../../lib/dates/dateFormatter";
import { i18n } from "../../locales/i18n";
import { startSession } from "../../services/accounts/session";
import { reconcileNotifications } from "../../services/notifications/reconcileNotifications";
import { createTestAccount } from "./services";

const formatter = createDateFormatter({
  t: i18n.t,
  language: "en",
  today: "2027-01-12",
  is24HourClock: true,
});

/** `localTime` is such as `2027-01-12T09:00`. */
export function toInstant(localTime) {
  return new Date(localTime).toISOString();
}

/** A signed-in test account. `reconcileRequests` resolves to the scheduled requests, nearest first. */
export async function createNotificationFixture() {
  const account = await createTestAccount();
  await startSession(account.context);
  const { notifications, clock } = account.standIns;

  async function reconcileRequests() {
    await reconcileNotifications(account.deviceContext, formatter);
    return notifications.scheduled;
  }
  return { ...account, notifications, clock, reconcileRequests };
}
