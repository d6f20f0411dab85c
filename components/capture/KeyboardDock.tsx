import type { ViewProps } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT } from "../../constants/design/tokens";

/** Sits on the tab bar and, while `isRaised`, on the keyboard if that is taller. */
export function KeyboardDock({ isRaised, style, children }: ViewProps & { isRaised: boolean }) {
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  // The library reports the keyboard's height as a negative number.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isRaised ? Math.min(0, keyboardOffset.value + tabBarHeight) : 0 }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
