import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import {
  useEnabledKinds,
  useNotificationPermission,
} from "../../hooks/notifications/notificationQueries";
import { ListRow } from "../ui/ListRow";

export function NotificationsRow() {
  const { t } = useTranslation();
  const permission = useNotificationPermission().data;
  const enabledKinds = useEnabledKinds().data;
  const isOn = permission === "granted" && Object.values(enabledKinds ?? {}).includes(true);
  return (
    <ListRow
      icon={Bell}
      title={t("notifications.title")}
      value={permission && enabledKinds && t(isOn ? "settings.on" : "settings.off")}
      hasChevron
      onPress={() => router.navigate("/settings/notifications")}
    />
  );
}
