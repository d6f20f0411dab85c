import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Tag from "lucide-react-native/icons/tag";
import Timer from "lucide-react-native/icons/timer";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../contexts/SessionContext";
import { goBack } from "../../hooks/navigation";
import { useRunAction } from "../../hooks/useRunAction";
import { signOut } from "../../services/accounts/session";
import { AccountUsageCard } from "../accounts/AccountUsageCard";
import { AssistantSettingsRow } from "../assistant/AssistantSettingsRow";
import { BackupRow } from "../backup/BackupRow";
import { RestoreRow } from "../backup/RestoreRow";
import { ExportRow } from "../spreadsheet/ExportRow";
import { ImportRow } from "../spreadsheet/ImportRow";
import { RecycleBinRow } from "../tasks/RecycleBinRow";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { NotificationsRow } from "./NotificationsRow";
import { AppearanceRow, LanguageRow } from "./PreferenceRows";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { setAccount } = useSession();
  const { runAction } = useRunAction();

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} onBack={goBack} />
      <ScreenScrollView>
        <AccountUsageCard onPress={() => router.navigate("/settings/account")} />
        <View>
          <SectionTitle title={t("settings.general")} />
          <ListCard>
            <NotificationsRow />
            <AssistantSettingsRow />
            <ListRow
              icon={Timer}
              title={t("focus.settings.title")}
              hasChevron
              onPress={() => router.navigate("/settings/focus")}
            />
            <ListRow
              icon={Tag}
              title={t("tags.title")}
              hasChevron
              onPress={() => router.navigate("/tags")}
            />
            <AppearanceRow />
            <LanguageRow />
          </ListCard>
        </View>
        <View>
          <SectionTitle title={t("settings.data")} />
          <ListCard>
            <BackupRow />
            <RestoreRow />
            <ImportRow />
            <ExportRow />
            <RecycleBinRow />
          </ListCard>
        </View>
        <ListCard>
          <ListRow
            icon={LogOut}
            title={t("accounts.signOut")}
            onPress={() => runAction(signOut, { onSuccess: () => setAccount(null) })}
          />
          <ListRow
            icon={UserX}
            title={t("accounts.deletion.title")}
            titleColor="danger"
            onPress={() => router.navigate("/settings/delete-account")}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
