import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useBackupStatus } from "../../hooks/backup/backupQueries";
import { useRunAction } from "../../hooks/useRunAction";
import { dismissBackupSuggestion } from "../../services/backup/backupStatus";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { BackupSheet } from "./BackupSheet";

export function BackupSuggestion() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runAction } = useRunAction();
  const isSuggested = useBackupStatus().data?.isBackupSuggested;
  const [isOpen, setIsOpen] = useState(false);
  if (!isSuggested) return null;

  return (
    <View style={[layout.row, layout.screenMargin, styles.notice]}>
      <Touchable onPress={() => setIsOpen(true)} style={[layout.row, styles.content]}>
        <Icon icon={HardDriveDownload} color="accent" />
        <View style={layout.fill}>
          <Text variant="label" color="accent">
            {t("backup.suggestion.title")}
          </Text>
          <Text variant="caption" color="secondary">
            {t("backup.suggestion.message")}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t("backup.suggestion.dismiss")}
        onPress={() => runAction(dismissBackupSuggestion)}
      />
      {isOpen && <BackupSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
  content: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md, paddingLeft: SPACING.md },
}));
