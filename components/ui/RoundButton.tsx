import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  /** The diameter of the circle. */
  size: number;
  variant?: "filled" | "outlined";
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function RoundButton(props: RoundButtonProps) {
  const { icon, label, size, variant = "filled", isDisabled, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.target]}
    >
      <View style={[layout.center, styles.circle, styles[variant], { width: size, height: size }]}>
        <Icon
          icon={icon}
          size={Math.max(20, size * 0.42)}
          color={variant === "filled" ? "onPrimary" : "secondary"}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  circle: { borderRadius: RADIUS.pill },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
