import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useAccounts } from "../../hooks/accounts/useAccounts";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Logo } from "../ui/Logo";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { Text } from "../ui/Text";
import { AccountCard } from "./AccountCard";
import { WelcomeCard } from "./WelcomeCard";

export function AccountPickerScreen() {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const [selectedAccountId, setSelectedAccountId] = useState<string | null>(null);
  const isFirstRun = accountsQuery.data?.length === 0;

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text role="heading" variant="display" style={styles.name}>
            {t("common.appName")}
          </Text>
          <Text color="secondary">
            {t(isFirstRun ? "accounts.tagline" : "accounts.chooseAccount")}
          </Text>
        </View>
        {isFirstRun && <WelcomeCard />}
        <QueryContent query={accountsQuery}>
          {(accounts) =>
            accounts.map((account) => (
              <AccountCard
                key={account.id}
                account={account}
                isSelected={account.id === selectedAccountId || accounts.length === 1}
                onSelect={() => setSelectedAccountId(account.id)}
              />
            ))
          }
        </QueryContent>
        <Button
          variant={isFirstRun ? "primary" : "secondary"}
          icon={UserPlus}
          label={t("accounts.createAccount")}
          onPress={() => router.navigate("/create-account")}
        />
        <View style={[layout.row, styles.privacyNote]}>
          <Icon icon={ShieldCheck} size={16} color="hint" />
          <Text variant="caption" color="hint" style={layout.shrink}>
            {t("accounts.privacyNote")}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: 2, marginTop: 56, marginBottom: SPACING.lg, paddingHorizontal: SPACING.sm },
  name: { marginTop: SPACING.lg },
  privacyNote: { justifyContent: "center", marginTop: "auto", paddingTop: SPACING.xl },
});
