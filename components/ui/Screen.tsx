import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { layout } from "./layout";

/** Room below the focused field for its error and the button after it. */
const KEYBOARD_CLEARANCE = 112;

/** The background, the top and side safe areas, and the maximum width on a tablet. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface ScreenScrollViewProps {
  /** The distance that is kept between the cursor and the keyboard. */
  keyboardClearance?: number;
  children: ReactNode;
}

/** Scrolling content with screen margins, clear of the keyboard and the home indicator. */
export function ScreenScrollView({
  keyboardClearance = KEYBOARD_CLEARANCE,
  children,
}: ScreenScrollViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A bar of actions at the bottom of a screen that has no tab bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[layout.buttonGroup, styles.footer, { paddingBottom: Math.max(bottom, SPACING.md) }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, alignItems: "center", backgroundColor: colors.background },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
