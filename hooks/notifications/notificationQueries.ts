import { getEnabledKinds } from "../../services/notifications/notificationSettings";
import { useAccountQuery } from "../useAccountQuery";

export function useEnabledKinds() {
  return useAccountQuery(["notifications", "enabledKinds"], getEnabledKinds);
}

/** Like every query, it reloads on returning to the foreground, as from the system settings. */
export function useNotificationPermission() {
  return useAccountQuery(["notifications", "permission"], ({ adapters }) =>
    adapters.notifications.getPermission(),
  );
}
