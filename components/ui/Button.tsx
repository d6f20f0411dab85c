import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { usePendingPress } from "./usePendingPress";

const VARIANTS = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "card", border: "border", content: "text" },
  destructive: { fill: "destructive", border: "destructive", content: "onPrimary" },
  plain: { fill: "transparent", border: "transparent", content: "accent" },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", icon, isCompact, isLoading, isDisabled, style } = props;
  const colors = useColors();
  const { isPending, runPress } = usePendingPress(props.onPress);
  const { fill, border, content } = VARIANTS[variant];
  const isBusy = isPending || isLoading;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isLoading ? undefined : runPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[layout.row, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={18} color={content} />}
        <Text variant="bodyStrong" color={content} style={[layout.shrink, layout.centerText]}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  hidden: { opacity: 0 },
});
