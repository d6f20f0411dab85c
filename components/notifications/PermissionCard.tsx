import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES } from "../../constants/design/tokens";
import { useFeedback } from "../../contexts/FeedbackContext";
import {
  ReconciliationOutcomeContext,
  useRequestReconciliation,
} from "../../contexts/NotificationContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { useColors } from "../../contexts/ThemeContext";
import { useNotificationPermission } from "../../hooks/notifications/notificationQueries";
import { useRunAction } from "../../hooks/useRunAction";
import { promptForPermission } from "../../services/notifications/notificationSettings";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

const STATE_STYLES = {
  granted: { icon: BellRing, ...TONES.done },
  requestable: { icon: Bell, ...TONES.accent },
  blocked: { icon: BellOff, ...TONES.urgent },
  failed: { icon: TriangleAlert, ...TONES.danger },
};

/** Says whether notifications can be delivered, and offers the next step. */
export function PermissionCard() {
  const { t } = useTranslation();
  const colors = useColors();
  const { system } = usePlatform().adapters;
  const { showToast } = useFeedback();
  const { runAction } = useRunAction();
  const requestReconciliation = useRequestReconciliation();
  const permissionQuery = useNotificationPermission();
  const hasFailed = use(ReconciliationOutcomeContext) === "failed" || permissionQuery.isError;
  const state = hasFailed ? "failed" : permissionQuery.data;
  if (!state) return null;

  function runNextStep() {
    if (state === "requestable") return runAction(promptForPermission);
    if (state === "failed") return permissionQuery.refetch().then(requestReconciliation);
    return system
      .openSettings()
      .catch(() => showToast({ message: t("notifications.settingsUnavailable"), isError: true }));
  }

  const { icon, color, tint } = STATE_STYLES[state];
  return (
    <Card style={layout.stack}>
      <View style={styles.summary}>
        <View style={[layout.center, styles.iconTile, { backgroundColor: colors[tint] }]}>
          <Icon icon={icon} color={color} />
        </View>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t(`notifications.permission.${state}.title`)}</Text>
          <Text variant="caption" color="secondary">
            {t(`notifications.permission.${state}.message`)}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant={state === "granted" ? "secondary" : "primary"}
        label={t(`notifications.permission.${state}.action`)}
        onPress={runNextStep}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: SPACING.md },
  iconTile: { width: 40, height: 40, borderRadius: RADIUS.control },
});
