import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Text } from "../ui/Text";

/** The user's message. */
export function MessageBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingVertical: 9,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
}));
