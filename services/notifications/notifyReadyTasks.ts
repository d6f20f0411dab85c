import { MAX_READY_NOTIFICATION_COUNT } from "../../constants/notifications";
import { i18n } from "../../locales/i18n";
import type { NotificationTarget } from "../../types/adapters/notifications";
import type { TaskReference } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { ensurePermission, getEnabledKinds } from "./notificationSettings";

/** "Ready to start: A, B, C and 4 more". */
export function describeReadyTasks(readyTasks: readonly TaskReference[]): string {
  const namedTasks = readyTasks.slice(0, MAX_READY_NOTIFICATION_COUNT);
  const title = namedTasks.map((task) => task.title).join(i18n.t("common.listSeparator"));
  const otherCount = readyTasks.length - namedTasks.length;
  if (otherCount === 0) return i18n.t("notifications.readyToStart", { title });
  return i18n.t("notifications.readyToStartMany", { title, otherCount });
}

/** Sends "Ready to start", unless its switch is off. Returns false if the permission is refused. */
export async function notifyReadyTasks(
  context: ServiceContext,
  readyTasks: readonly TaskReference[],
): Promise<boolean> {
  if (!(await getEnabledKinds(context)).ready) return true;
  if (!(await ensurePermission(context))) return false;

  const { accountId, adapters } = context;
  function presentTasks(tasks: readonly TaskReference[], target: NotificationTarget) {
    const title = describeReadyTasks(tasks);
    return adapters.notifications.presentNotification({ kind: "ready", title, target });
  }

  if (readyTasks.length > MAX_READY_NOTIFICATION_COUNT) {
    await presentTasks(readyTasks, { type: "taskList", accountId });
    return true;
  }
  for (const task of readyTasks) {
    await presentTasks([task], { type: "task", accountId, taskId: task.id });
  }
  return true;
}
