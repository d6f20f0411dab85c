import { use } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/design/tokens";
import { ColorSchemeContext, createStyleHook } from "../../contexts/ThemeContext";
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
  const scheme = use(ColorSchemeContext);
  return (
    <View role="radiogroup" style={[styles.track, styles[`${scheme}Track`], style]}>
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
            <View
              style={[layout.center, styles.segment, isSelected && styles[`${scheme}Selected`]]}
            >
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
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, paddingHorizontal: 4, borderRadius: RADIUS.control - 3 },
  // In both schemes, the selected segment is lighter than its track.
  lightTrack: { backgroundColor: colors.muted },
  darkTrack: { backgroundColor: colors.card },
  darkSelected: { backgroundColor: colors.border },
  lightSelected: { backgroundColor: colors.card, boxShadow: `0 1px 3px 1px ${colors.shadow}` },
}));
