import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Flag from "lucide-react-native/icons/flag";
import Sparkles from "lucide-react-native/icons/sparkles";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { openAssistantSettings } from "../../hooks/assistant/assistantNavigation";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { StateMessage } from "../ui/StateMessage";
import { Text } from "../ui/Text";

const EXAMPLES = [
  { name: "next", icon: Flag },
  { name: "finished", icon: CircleCheck },
  { name: "focus", icon: Timer },
] as const;

export function SetupMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={Sparkles}
      title={t("assistant.failures.notConfigured.title")}
      message={t("assistant.failures.notConfigured.hint")}
    >
      <Button label={t("common.openSettings")} onPress={openAssistantSettings} />
    </StateMessage>
  );
}

/** Replaces the composer below an old conversation while no model is set up. */
export function SetupBanner() {
  const { t } = useTranslation();
  return (
    <View style={layout.screenMargin}>
      <Banner
        icon={Sparkles}
        message={t("assistant.failures.notConfigured.title")}
        action={{ label: t("common.openSettings"), onPress: openAssistantSettings }}
      />
    </View>
  );
}

export function ChatWelcome({ origin, onAsk }: { origin: string; onAsk: (text: string) => void }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={Sparkles}
      title={t("assistant.welcome.title")}
      message={t("assistant.welcome.message")}
    >
      <View style={styles.examples}>
        <ListCard>
          {EXAMPLES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="accent"
              title={t(`assistant.welcome.examples.${name}`)}
              trailing={<Icon icon={ArrowUpRight} size={16} color="hint" />}
              onPress={() => onAsk(t(`assistant.welcome.examples.${name}`))}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="hint" style={layout.centerText}>
          {t("assistant.welcome.privacy", { host: new URL(origin).host })}
        </Text>
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({ examples: { width: 360, maxWidth: "100%", gap: SPACING.md } });
