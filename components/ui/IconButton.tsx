import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  outlined: "secondary",
  plain: "secondary",
  active: "accent",
  filled: "onPrimary",
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** Makes the button a circle, with an icon in proportion. */
  diameter?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = "outlined", color, diameter, isDisabled } = props;
  const styles = useStyles();
  const circle = diameter ? { width: diameter, height: diameter, borderRadius: RADIUS.pill } : null;
  const defaultIconSize = variant === "filled" ? 24 : 20;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.target]}
    >
      <View style={[layout.center, styles[variant], circle]}>
        <Icon
          icon={icon}
          size={diameter ? Math.max(20, diameter * 0.42) : defaultIconSize}
          color={color ?? ICON_COLORS[variant]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => {
  const box = { width: 40, height: 40, borderWidth: 1, borderRadius: RADIUS.control };
  return {
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    plain: {},
    outlined: { ...box, backgroundColor: colors.card, borderColor: colors.border },
    active: { ...box, backgroundColor: colors.accentTint, borderColor: colors.accent },
    filled: { width: 48, height: 48, borderRadius: RADIUS.card, backgroundColor: colors.primary },
  };
});
