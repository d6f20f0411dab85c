import { Children, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import type { NoteInput } from "../../hooks/editor/useNoteInput";
import type { Trigger } from "../../lib/editor/triggers";
import { Card, DividedList } from "../ui/Card";

export const SUGGESTION_ROW_LIMIT = 8;
/** Leaves the line that is being typed visible above the card and the keyboard. */
const MAX_WINDOW_FRACTION = 0.2;

export interface SuggestionProps {
  noteInput: NoteInput;
  trigger: Trigger;
}

/** Renders nothing without rows. */
export function SuggestionCard({ children }: { children: ReactNode }) {
  const { height } = useWindowDimensions();
  if (Children.toArray(children).length === 0) return null;
  return (
    <Card isFloating isPadded={false} style={styles.card}>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: height * MAX_WINDOW_FRACTION }}
        contentContainerStyle={styles.rows}
      >
        <DividedList>{children}</DividedList>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  rows: { paddingHorizontal: SPACING.md },
});
