import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  type ColorName,
} from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A `button` opens something; a `checkbox` or `radio` reports `isSelected` as its state. */
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  isInvalid?: boolean;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Drawn before the label, in place of an icon. */
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, role = "button", isSelected = false, ...props }: ChipProps) {
  const styles = useStyles();
  const validColor = isSelected ? "accent" : "text";
  const color = props.isInvalid ? "danger" : validColor;
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={props.onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected, props.isInvalid && styles.invalid]}>
        {props.leading}
        {props.icon && <Icon icon={props.icon} size={14} color={props.iconColor ?? color} />}
        <Text variant="label" color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
        {props.trailingIcon && <Icon icon={props.trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from screen edge to screen edge. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 288,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));
