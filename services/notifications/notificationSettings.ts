import { z } from "zod";
import type { NotificationKind } from "../../types/adapters/notifications";
import type { DeviceContext, ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import {
  getAccountSetting,
  getDeviceSetting,
  setAccountSetting,
  setDeviceSetting,
  type Setting,
} from "../settings/settings";

const ENABLED_KINDS_SETTING: Setting<Record<NotificationKind, boolean>> = {
  key: "enabledNotificationKinds",
  schema: z
    .object({ reminder: z.boolean(), timer: z.boolean(), ready: z.boolean() })
    .catch({ reminder: true, timer: true, ready: true }),
};

/** Android reports the same permission state before its first prompt and after one refusal. */
const HAS_PROMPTED_SETTING: Setting<boolean> = {
  key: "hasPromptedForNotifications",
  schema: z.boolean().catch(false),
};

export function getEnabledKinds(context: ServiceContext) {
  return getAccountSetting(context, ENABLED_KINDS_SETTING);
}

export function setKindEnabled(
  context: ServiceContext,
  kind: NotificationKind,
  isEnabled: boolean,
) {
  return runTransaction(context, async (context) => {
    const enabledKinds = { ...(await getEnabledKinds(context)), [kind]: isEnabled };
    await setAccountSetting(context, ENABLED_KINDS_SETTING, enabledKinds);
  });
}

export async function promptForPermission(context: DeviceContext): Promise<boolean> {
  await setDeviceSetting(context, HAS_PROMPTED_SETTING, true);
  return context.adapters.notifications.requestPermission();
}

/** Returns whether notifications are allowed. Prompts if the user has never been asked. */
export async function ensurePermission(context: DeviceContext): Promise<boolean> {
  const permission = await context.adapters.notifications.getPermission();
  if (permission !== "requestable") return permission === "granted";
  if (await getDeviceSetting(context, HAS_PROMPTED_SETTING)) return false;
  return promptForPermission(context);
}
