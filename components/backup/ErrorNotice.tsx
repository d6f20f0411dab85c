import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { MessageKey } from "../../locales/types";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

const NEXT_STEP_KEYS: Partial<Record<MessageKey, MessageKey>> = {
  "backup.errors.notRecognised": "backup.nextSteps.notRecognised",
  "backup.errors.tooNew": "backup.nextSteps.tooNew",
  "backup.errors.readFailed": "backup.nextSteps.readFailed",
  "backup.errors.saveFailed": "backup.nextSteps.saveFailed",
  "backup.errors.shareFailed": "backup.nextSteps.shareFailed",
};

export function ErrorNotice({ errorKey }: { errorKey: MessageKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nextStepKey = NEXT_STEP_KEYS[errorKey];
  useAnnouncement(t(errorKey));
  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon icon={CircleAlert} color="danger" />
      <View style={layout.fill}>
        <Text variant="bodyStrong" color="danger">
          {t(errorKey)}
        </Text>
        {nextStepKey && <Text variant="caption">{t(nextStepKey)}</Text>}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
}));
