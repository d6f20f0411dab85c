import { View, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  /** Not called for the option that is already selected. */
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onSelect(value)}
            style={styles.target}
          >
            <View style={[layout.center, styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? "text" : "secondary"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADIUS.control,
    backgroundColor: colors.muted,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: RADIUS.control - 3 },
  selected: { backgroundColor: colors.card, boxShadow: `0 1px 3px 1px ${colors.shadow}` },
}));
