import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES, type ColorName, type Tone } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Dot } from "./Dot";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  iconColor?: ColorName;
  dotColor?: ColorName;
}

export const Badge = memo(function Badge(props: BadgeProps) {
  const { label, tone = "neutral", icon, iconColor, dotColor } = props;
  const colors = useColors();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={12} strokeWidth={2.25} color={iconColor ?? color} />}
      {dotColor && <Dot color={dotColor} />}
      <Text variant="badge" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
