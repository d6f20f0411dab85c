import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { usePendingPress } from "./usePendingPress";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** A returned promise blocks further presses until it settles. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, press feedback and a guard against double taps. */
export function Touchable({ onPress, style, role = "button", ...props }: TouchableProps) {
  const { runPress } = usePendingPress(onPress);
  return (
    <Pressable
      role={role}
      onPress={runPress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
