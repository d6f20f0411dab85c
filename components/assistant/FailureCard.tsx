import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Clock from "lucide-react-native/icons/clock";
import KeyRound from "lucide-react-native/icons/key-round";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { ModelError, type ModelErrorKind } from "../../lib/assistant/ModelError";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

const ICONS: Partial<Record<ModelErrorKind, LucideIcon>> = {
  offline: WifiOff,
  timeout: Clock,
  keyRejected: KeyRound,
  stopped: CircleStop,
};

/** The cause of a failed request and its next step. `children` are the buttons. */
export function FailureCard({ error, children }: { error: unknown; children?: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const modelError = error instanceof ModelError ? error : null;
  const { color, tint } = TONES[modelError?.kind === "stopped" ? "neutral" : "danger"];
  const title = getErrorMessage(error);
  useAnnouncement(title);

  return (
    <Card style={layout.stack}>
      <View role="alert" style={styles.content}>
        <View style={[layout.center, styles.iconTile, { backgroundColor: colors[tint] }]}>
          <Icon
            icon={(modelError && ICONS[modelError.kind]) ?? CircleAlert}
            size={18}
            color={color}
          />
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {modelError && (
            <Text variant="caption" color="secondary">
              {t(`assistant.failures.${modelError.kind}.hint`)}
            </Text>
          )}
          {!!modelError?.providerMessage && (
            <Text selectable variant="caption" color="hint">
              “{modelError.providerMessage}”
            </Text>
          )}
        </View>
      </View>
      {children && <View style={layout.buttonGroup}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: SPACING.md },
  iconTile: { width: 40, height: 40, borderRadius: RADIUS.control },
  texts: { flex: 1, justifyContent: "center", gap: 2 },
});
