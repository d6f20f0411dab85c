import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  TRANSITION_DURATION_MS,
} from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { layout } from "./layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays above the scrolling content, as a search field does. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. Give each `layout.grow`. */
  footer?: ReactNode;
  /** Keeps the sheet at full height, so that it does not jump as its content changes. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  header,
  footer,
  isFullHeight,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  // `entering` ends on the frame that its view had at mount. The panel's frame changes with the
  // keyboard and with loaded content, so the animation belongs on a view that fills the screen.
  return (
    <Animated.View
      entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
      pointerEvents="box-none"
      style={layout.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={SPACING.md - Math.max(insets.bottom, SPACING.md)}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.panel,
            isFullHeight && layout.grow,
            { paddingBottom: Math.max(insets.bottom, SPACING.md) },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.titles}>
              <View style={styles.handle} />
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="caption" color="hint">
                  {subtitle}
                </Text>
              )}
            </View>
          </GestureDetector>
          {header && <View style={layout.screenMargin}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={[layout.buttonGroup, layout.screenMargin]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  titles: { gap: 2, paddingHorizontal: SCREEN_MARGIN },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));
