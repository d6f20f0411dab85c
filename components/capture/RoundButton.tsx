import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Touchable } from "../ui/Touchable";

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  /** The diameter of the filled circle. */
  size: number;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function RoundButton({ icon, label, size, isDisabled, onPress }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, styles.target]}
    >
      <View style={[layout.center, styles.circle, { width: size, height: size }]}>
        <Icon icon={icon} size={Math.max(20, size * 0.42)} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  circle: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
