import AlarmClock from "lucide-react-native/icons/alarm-clock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goBack } from "../../hooks/navigation";
import { useEnabledKinds } from "../../hooks/notifications/notificationQueries";
import { useRunAction } from "../../hooks/useRunAction";
import { setKindEnabled } from "../../services/notifications/notificationSettings";
import { NOTIFICATION_KINDS } from "../../types/adapters/notifications";
import { QueryContent } from "../shared/QueryContent";
import { ListCard } from "../ui/Card";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { PermissionCard } from "./PermissionCard";

const KIND_ICONS = { reminder: AlarmClock, timer: Timer, ready: LockOpen };

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const kindsQuery = useEnabledKinds();

  return (
    <Screen>
      <ScreenHeader title={t("notifications.title")} onBack={goBack} />
      <QueryContent query={kindsQuery}>
        {(enabledKinds) => (
          <ScreenScrollView>
            <PermissionCard />
            <View>
              <SectionTitle title={t("notifications.kindsTitle")} />
              <ListCard>
                {NOTIFICATION_KINDS.map((kind) => (
                  <SwitchRow
                    key={kind}
                    icon={KIND_ICONS[kind]}
                    title={t(`notifications.kinds.${kind}.title`)}
                    subtitle={t(`notifications.kinds.${kind}.summary`)}
                    isOn={enabledKinds[kind]}
                    onChange={(isOn) => runAction((context) => setKindEnabled(context, kind, isOn))}
                  />
                ))}
              </ListCard>
            </View>
            <Text variant="caption" color="hint">
              {t("notifications.privacyNote")}
            </Text>
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
