import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { Text } from "./Text";

/** Says why a sheet's list is empty. */
export function SheetMessage({ children }: { children: ReactNode }) {
  return (
    <Text color="hint" style={styles.message}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.xl, textAlign: "center" } });
