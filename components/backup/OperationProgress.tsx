import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

interface OperationProgressProps {
  label: string;
  /** Left out for a step that can be neither measured nor cancelled. */
  fraction?: number;
  onCancel?: () => void;
}

export function OperationProgress({ label, fraction, onCancel }: OperationProgressProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="hint">
            {t("backup.keepOpen")}
          </Text>
        </View>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      {fraction !== undefined && <ProgressBar label={label} fraction={fraction} />}
      {onCancel && (
        <Button
          label={t("common.cancel")}
          variant="secondary"
          isDisabled={fraction === 1}
          onPress={onCancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg, paddingTop: SPACING.sm } });
