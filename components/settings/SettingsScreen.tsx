import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import LogOut from "lucide-react-native/icons/log-out";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { useSession } from "../../contexts/SessionContext";
import { goBack } from "../../hooks/navigation";
import { useDeletedTaskCount } from "../../hooks/tasks/taskQueries";
import { useRunAction } from "../../hooks/useRunAction";
import { signOut } from "../../services/accounts/session";
import { AccountRow } from "../shared/AccountRow";
import { Card, ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { AppearanceRow, LanguageRow } from "./PreferenceRows";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { setAccount } = useSession();
  const { runAction } = useRunAction();
  const deletedCount = useDeletedTaskCount().data;

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} onBack={goBack} />
      <ScreenScrollView>
        <Card>
          <AccountRow
            username={account.username}
            subtitle={t("settings.accountSummary")}
            onPress={() => router.navigate("/settings/account")}
          />
        </Card>
        <View>
          <SectionTitle title={t("settings.general")} />
          <ListCard>
            <ListRow
              icon={Bell}
              title={t("notifications.title")}
              hasChevron
              onPress={() => router.navigate("/settings/notifications")}
            />
            <ListRow
              icon={Timer}
              title={t("focus.settings.title")}
              hasChevron
              onPress={() => router.navigate("/settings/focus")}
            />
            <AppearanceRow />
            <LanguageRow />
          </ListCard>
        </View>
        <View>
          <SectionTitle title={t("settings.data")} />
          <ListCard>
            <ListRow
              icon={Trash}
              title={t("recycleBin.title")}
              value={deletedCount ? String(deletedCount) : undefined}
              hasChevron
              onPress={() => router.navigate("/recycle-bin")}
            />
          </ListCard>
        </View>
        <ListCard>
          <ListRow
            icon={LogOut}
            title={t("accounts.signOut")}
            onPress={() => runAction(signOut, { onSuccess: () => setAccount(null) })}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
