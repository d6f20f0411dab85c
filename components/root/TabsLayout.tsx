import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Timer from "lucide-react-native/icons/timer";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TAB_BAR_HEIGHT } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useFocusTimer } from "../../hooks/focus/focusQueries";
import { Countdown } from "../focus/Countdown";
import { getTimerColor } from "../focus/getTimerColor";
import { Dot } from "../ui/Dot";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.tasks", icon: CircleCheck },
  { routeName: "graph", labelKey: "common.tabs.graph", icon: Waypoints },
  { routeName: "calendar", labelKey: "common.tabs.calendar", icon: CalendarDays },
  { routeName: "focus", labelKey: "common.tabs.focus", icon: Timer },
] as const;

const ICON_SIZE = 23;
const LABEL_PROPS = { variant: "badge", numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

interface TabProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ icon, label, isSelected, onPress }: TabProps) {
  const styles = useStyles();
  const color = isSelected ? "accent" : "hint";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.center, styles.tab]}
    >
      <Icon icon={icon} size={ICON_SIZE} color={color} />
      <Text color={color} {...LABEL_PROPS}>
        {label}
      </Text>
    </Touchable>
  );
}

/** While another tab is selected, the countdown of a started timer replaces the label. */
function FocusTab(props: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const timer = useFocusTimer().data;
  if (props.isSelected || !timer || timer.status === "idle") return <Tab {...props} />;

  const color = getTimerColor(timer);
  return (
    <Touchable
      role="tab"
      aria-selected={false}
      aria-label={t(`focus.tabLabels.${timer.status}`)}
      onPress={props.onPress}
      style={[layout.center, styles.tab]}
    >
      <View>
        <Icon icon={props.icon} size={ICON_SIZE} color="hint" />
        <Dot color={color} style={styles.timerDot} />
      </View>
      <Countdown timer={timer} color={color} {...LABEL_PROPS} />
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const TabComponent = routeName === "focus" ? FocusTab : Tab;
        return (
          <TabComponent
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, gap: 2 },
  timerDot: { position: "absolute", top: 0, right: -5 },
}));
