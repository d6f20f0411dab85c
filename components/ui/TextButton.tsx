import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, type ColorName } from "../../constants/design/tokens";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

/** A small inline action, as at the end of a section title. */
export function TextButton({ label, onPress, color = "accent" }: TextButtonProps) {
  return (
    <Touchable onPress={onPress} style={[layout.center, styles.target]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
