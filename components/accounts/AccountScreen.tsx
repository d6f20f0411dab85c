import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { goBack } from "../../hooks/navigation";
import { AccountRow } from "../shared/AccountRow";
import { Card, ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";

export function AccountScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <Screen>
      <ScreenHeader title={t("settings.account")} onBack={goBack} />
      <ScreenScrollView>
        <Card>
          <AccountRow username={account.username} subtitle={t("accounts.privacyNote")} />
        </Card>
        <ListCard>
          <ListRow
            icon={LockKeyhole}
            title={t("accounts.changePassword")}
            hasChevron
            onPress={() => router.navigate("/settings/password")}
          />
          <ListRow
            icon={KeyRound}
            title={t("accounts.replaceRecoveryCode")}
            hasChevron
            onPress={() => router.navigate("/settings/recovery-code")}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
