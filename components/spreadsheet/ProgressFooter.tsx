import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** Takes the place of a sheet's buttons, at their height, while the work runs. */
export function ProgressFooter({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View style={styles.footer}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, minHeight: 48, justifyContent: "center", gap: SPACING.sm },
});
