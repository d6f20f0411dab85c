import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { ReconciliationOutcomeContext } from "../../contexts/NotificationContext";
import { useEnabledKinds } from "../../hooks/notifications/notificationQueries";
import { Banner } from "../ui/Banner";

/** Warns that the system blocks the alert that the user expects at the end of the phase. */
export function TimerAlertBanner() {
  const { t } = useTranslation();
  const isAlertEnabled = useEnabledKinds().data?.timer;
  const outcome = use(ReconciliationOutcomeContext);
  if (!isAlertEnabled || outcome !== "refused") return null;

  return (
    <Banner
      icon={BellOff}
      tone="urgent"
      message={t("focus.alertsOff.message")}
      action={{
        label: t("focus.alertsOff.action"),
        onPress: () => router.navigate("/settings/notifications"),
      }}
    />
  );
}
