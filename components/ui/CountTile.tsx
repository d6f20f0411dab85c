import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, TONES, type Tone } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Text } from "./Text";

/** A large number above its label. A count of zero is neutral, whatever the `tone`. */
export function CountTile({ count, label, tone }: { count: number; label: string; tone: Tone }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { color, tint } = TONES[count > 0 ? tone : "neutral"];
  const countText = t("common.number", { value: count });
  return (
    <View
      accessible
      role="group"
      aria-label={`${countText} ${label}`}
      style={[styles.tile, { backgroundColor: colors[tint] }]}
    >
      <Text variant="pageTitle" color={color} maxFontSizeMultiplier={1.5}>
        {countText}
      </Text>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: "stretch", padding: SPACING.md, borderRadius: RADIUS.control },
});
