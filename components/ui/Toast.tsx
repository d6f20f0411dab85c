import CircleAlert from "lucide-react-native/icons/circle-alert";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  TRANSITION_DURATION_MS,
} from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";
import { useAnnouncement } from "./useAnnouncement";

/** Clears the tab bar and the bar that is docked above it. */
const BOTTOM_OFFSET = 128;

interface ToastProps {
  message: string;
  isError?: boolean;
  action?: TextButtonProps;
  /** Keeps the toast off the controls of an open sheet. */
  isAtTop: boolean;
}

export function Toast({ message, isError, action, isAtTop }: ToastProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: bottom }}
      style={[styles.container, isAtTop ? { top } : { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[layout.row, styles.toast]}
      >
        {isError && <Icon icon={CircleAlert} size={18} color="toastError" />}
        <Text color="onToast" numberOfLines={5} style={styles.message}>
          {message}
        </Text>
        {action && <TextButton color="toastAction" {...action} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 420,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
