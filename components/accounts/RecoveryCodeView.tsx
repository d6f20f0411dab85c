import { Stack } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useCopyText } from "../../hooks/useCopyText";
import { MONOSPACE_FONT_FAMILY } from "../shared/MarkdownInlines";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { StateMessage } from "../ui/StateMessage";
import { layout } from "../ui/layout";
import { Screen, ScreenFooter } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useBackButton } from "../ui/useBackButton";

interface RecoveryCodeViewProps {
  recoveryCode: string;
  onConfirm: () => unknown;
}

/** The code cannot be shown again, so only the button leaves this view. */
export function RecoveryCodeView({ recoveryCode, onConfirm }: RecoveryCodeViewProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  useBackButton(() => {});

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StateMessage
        icon={KeyRound}
        title={t("accounts.saveCode.title")}
        message={t("accounts.saveCode.message")}
      >
        <Card>
          <Text selectable variant="heading" style={styles.code}>
            {recoveryCode}
          </Text>
        </Card>
        <Button
          variant="plain"
          icon={Copy}
          label={t("common.copy")}
          onPress={() => copyText(recoveryCode)}
        />
      </StateMessage>
      <ScreenFooter>
        <Button label={t("accounts.saveCode.confirm")} onPress={onConfirm} style={layout.grow} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: SPACING.xs,
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 16,
    textAlign: "center",
  },
});
