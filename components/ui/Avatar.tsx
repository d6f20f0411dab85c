import { View } from "react-native";
import { RADIUS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { layout } from "./layout";
import { Text } from "./Text";

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[layout.center, styles.avatar]}>
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  avatar: { width: 40, height: 40, borderRadius: RADIUS.pill, backgroundColor: colors.accentTint },
}));
