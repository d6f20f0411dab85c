import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Timer from "lucide-react-native/icons/timer";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TAB_BAR_HEIGHT } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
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

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "hint";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[layout.center, styles.tab]}
          >
            <Icon icon={icon} size={23} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </Text>
          </Touchable>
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
}));
