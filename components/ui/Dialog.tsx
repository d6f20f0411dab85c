import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { Card } from "./Card";
import { layout } from "./layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** The buttons, which are stacked. */
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps) {
  return (
    <Overlay onClose={onClose}>
      <View style={[layout.center, styles.container]}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading" style={layout.centerText}>
              {title}
            </Text>
            {!!message && (
              <Text color="secondary" style={layout.centerText}>
                {message}
              </Text>
            )}
          </ScrollView>
          {children}
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: SPACING.xl, pointerEvents: "box-none" },
  dialog: {
    width: "100%",
    maxWidth: 340,
    maxHeight: "85%",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  texts: { gap: SPACING.sm, padding: SPACING.sm },
});
