import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACING, type ColorName } from "../../constants/design/tokens";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

interface StateMessageProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, no-results, denied or error state. */
export function StateMessage({
  icon,
  iconColor = "accent",
  title,
  message,
  children,
}: StateMessageProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.center, styles.content]}
    >
      <Card style={[layout.center, styles.iconTile]}>
        <Icon icon={icon} size={30} color={iconColor} />
      </Card>
      <Text role="heading" variant="heading" style={layout.centerText}>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" style={[layout.centerText, styles.message]}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.xl },
  iconTile: { width: 64, height: 64, marginBottom: SPACING.sm, borderRadius: RADIUS.sheet },
  message: { maxWidth: 300 },
  actions: { maxWidth: "100%", alignItems: "center", gap: SPACING.xs, marginTop: SPACING.md },
});
