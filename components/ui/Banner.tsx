import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES, type Tone } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: TextButtonProps;
}

/** A notice that stays in the page. */
export function Banner({ icon, message, tone = "accent", action }: BannerProps) {
  const colors = useColors();
  const { color, tint } = TONES[tone];
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton color={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.md },
});
