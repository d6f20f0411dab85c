import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { MIN_TOUCH_SIZE, RADIUS, TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

interface CheckMarkProps {
  isChecked: boolean;
  /** Round marks completion; square marks selection. */
  shape?: "round" | "square";
}

/** The mark alone, for a row that is itself the control. */
export function CheckMark({ isChecked, shape = "round" }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View
      style={[layout.center, styles.mark, styles[shape], isChecked && styles[`${shape}Checked`]]}
    >
      {isChecked && <Icon icon={Check} size={14} strokeWidth={3} color="card" />}
    </View>
  );
}

interface CheckboxProps extends CheckMarkProps {
  label: string;
  /** The box shows the toggled state at once, and until a returned promise settles. */
  onToggle: () => unknown;
}

export function Checkbox({ label, isChecked, shape, onToggle }: CheckboxProps) {
  const styles = useStyles();
  // A list can recycle this box for another row, so the pending state names its label.
  const [pending, setPending] = useState<{ label: string; isChecked: boolean } | null>(null);
  const isShownChecked = pending?.label === label ? pending.isChecked : isChecked;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  async function toggleCheckbox() {
    void impactAsync(ImpactFeedbackStyle.Light);
    scale.set(
      withSequence(
        withTiming(0.75, { duration: 60 }),
        withSpring(1, { duration: 220, dampingRatio: 0.45 }),
      ),
    );
    const toggled = { label, isChecked: !isChecked };
    setPending(toggled);
    await onToggle();
    // A row that has left its list keeps its previous `isChecked` while it fades out.
    setTimeout(
      () => setPending((current) => (current === toggled ? null : current)),
      TRANSITION_DURATION_MS,
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isShownChecked}
      onPress={toggleCheckbox}
      style={[layout.center, styles.target]}
    >
      <Animated.View style={scaleStyle}>
        <CheckMark isChecked={isShownChecked} shape={shape} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  mark: { width: 22, height: 22, borderWidth: 1.5, borderColor: colors.outline },
  round: { borderRadius: RADIUS.pill },
  square: { borderRadius: RADIUS.badge },
  roundChecked: { borderColor: colors.done, backgroundColor: colors.done },
  squareChecked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
