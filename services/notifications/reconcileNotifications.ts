import { MAX_SCHEDULED_COUNT } from "../../constants/notifications";
import type { DateFormatter } from "../../lib/dates/dateFormatter";
import type { NotificationAdapter, NotificationRequest } from "../../types/adapters/notifications";
import { listAccounts } from "../accounts/accountRows";
import { ACTIVE_ACCOUNT_SETTING, endOrphanedSession } from "../accounts/session";
import type { DeviceContext } from "../context";
import { getDeviceSetting } from "../settings/settings";
import { listReminders } from "./listReminders";
import { ensurePermission, getEnabledKinds } from "./notificationSettings";
import { buildReminderRequests, type AccountReminder } from "./reminderRequests";
import { listTimerRequests } from "./timerRequests";

/** The time that the system gets to deliver a due request before it is cancelled. */
const DELIVERY_TIMEOUT_MS = 60_000;

async function listExpectedRequests(deviceContext: DeviceContext, formatter: DateFormatter) {
  const activeAccountId = await getDeviceSetting(deviceContext, ACTIVE_ACCOUNT_SETTING);
  const timerRequests: NotificationRequest[] = [];
  const reminders: AccountReminder[] = [];

  for (const account of await listAccounts(deviceContext)) {
    const context = { ...deviceContext, accountId: account.id };
    const shouldShowTaskText = account.id === activeAccountId;
    const enabledKinds = await getEnabledKinds(context);
    if (enabledKinds.timer) {
      timerRequests.push(...(await listTimerRequests(context, shouldShowTaskText)));
    }
    if (!enabledKinds.reminder) continue;
    for (const reminder of await listReminders(context)) {
      reminders.push({ ...reminder, account, shouldShowTaskText });
    }
  }

  const maxReminderCount = MAX_SCHEDULED_COUNT - timerRequests.length;
  return [...timerRequests, ...buildReminderRequests(reminders, maxReminderCount, formatter)];
}

function isAwaitingDelivery(request: NotificationRequest | null, now: Date): boolean {
  if (request?.trigger.type !== "date") return false;
  const delayMs = now.getTime() - Date.parse(request.trigger.at);
  return delayMs >= 0 && delayMs < DELIVERY_TIMEOUT_MS;
}

async function replaceRequest(notifications: NotificationAdapter, request: NotificationRequest) {
  try {
    await notifications.scheduleNotification(request);
  } catch (error) {
    // The previous version may have a wrong time, or task text that must no longer show.
    await notifications.cancelNotification(request.id);
    throw error;
  }
}

/** Applies every difference, and then throws the first failure, if there was one. */
async function applyRequests({ adapters }: DeviceContext, requests: NotificationRequest[]) {
  const { notifications, clock } = adapters;
  const missingById = new Map(requests.map((request) => [request.id, request]));
  const obsoleteIds: string[] = [];
  for (const { id, request } of await notifications.listScheduledNotifications()) {
    const expectedRequest = missingById.get(id);
    if (JSON.stringify(request) === JSON.stringify(expectedRequest)) missingById.delete(id);
    if (!expectedRequest && !isAwaitingDelivery(request, clock.getNow())) obsoleteIds.push(id);
  }

  // Cancelling comes first, so that the count never passes the system's limit.
  const cancelResults = await Promise.allSettled(
    obsoleteIds.map((id) => notifications.cancelNotification(id)),
  );
  const scheduleResults = await Promise.allSettled(
    [...missingById.values()].map((request) => replaceRequest(notifications, request)),
  );
  const failure = [...cancelResults, ...scheduleResults].find(
    (result) => result.status === "rejected",
  );
  if (failure) throw failure.reason;
}

/**
 * Makes the scheduled notifications match the stored rows of all accounts, and touches only the
 * requests that differ. Calls must not overlap; `NotificationProvider` serializes them.
 * Resolves to `refused` if there are requests but no permission for them.
 */
export async function reconcileNotifications(
  context: DeviceContext,
  formatter: DateFormatter,
): Promise<"scheduled" | "refused"> {
  await endOrphanedSession(context);
  const requests = await listExpectedRequests(context, formatter);
  const isRefused = requests.length > 0 && !(await ensurePermission(context));
  await applyRequests(context, isRefused ? [] : requests);
  return isRefused ? "refused" : "scheduled";
}
