import { use } from "react";
import { ReconciliationOutcomeContext } from "../../contexts/NotificationContext";
import { getEnabledKinds } from "../../services/notifications/notificationSettings";
import { useAccountQuery } from "../useAccountQuery";

export function useEnabledKinds() {
  return useAccountQuery(["notifications", "enabledKinds"], getEnabledKinds);
}

/** Like every query, it reloads on returning to the foreground, as from the system settings. */
export function useNotificationPermission() {
  // A reconciliation can show the permission prompt.
  const outcome = use(ReconciliationOutcomeContext);
  return useAccountQuery(
    ["notifications", "permission", outcome],
    ({ adapters }) => adapters.notifications.getPermission(),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
}
