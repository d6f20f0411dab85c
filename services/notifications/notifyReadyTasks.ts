import { i18n } from "../../locales/i18n";
import type { TaskReference } from "../../types/tasks";
import type { ServiceContext } from "../context";

/** Sends "Ready to start" for each task. Returns false if notifications are not allowed. */
export async function notifyReadyTasks(
  { adapters: { notifications }, accountId }: ServiceContext,
  readyTasks: readonly TaskReference[],
): Promise<boolean> {
  if (!(await notifications.requestPermission())) return false;
  for (const task of readyTasks) {
    await notifications.presentNotification({
      title: i18n.t("notifications.readyToStart", { title: task.title }),
      data: { accountId, taskId: task.id },
    });
  }
  return true;
}
