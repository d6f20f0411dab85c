import { selectionAsync } from "expo-haptics";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADIUS, TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "titleColor" | "disabled"
> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  function toggleSwitch() {
    void selectionAsync();
    return onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
