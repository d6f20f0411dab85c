import { StyleSheet } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  center: { alignItems: "center", justifyContent: "center" },
  centerText: { textAlign: "center" },
  strikethrough: { textDecorationLine: "line-through" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stack: { gap: SPACING.md },
  screenMargin: { marginHorizontal: SCREEN_MARGIN },
  /** The space around a card that is a row of a list. */
  listCard: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  /** Chips bring their own vertical space as part of their touch target. */
  chipGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  badgeGroup: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  /** Buttons with `grow` share a line, and stack when their labels do not fit. */
  buttonGroup: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
