import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { TimelineViewport } from "../../hooks/calendar/useTimeline";
import { BAR_TOP, ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import type { RangePosition } from "../../lib/calendar/timeline";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { MAX_CHART_FONT_SCALE, toViewportX } from "./TimelineLayer";

const EDGE_MARGIN = SPACING.sm;
const TEXT_COLORS = { normal: "text", muted: "secondary", tooltip: "onToast" } as const;

interface GanttRowTitleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
  /** The chart coordinate of the bar's start. */
  barLeft: number;
  /** Where the bar is relative to the viewport. */
  barPosition: RangePosition;
  viewport: TimelineViewport;
}

/** Sits above the start of its bar, and stops at the viewport's edges while the bar scrolls on. */
export function GanttRowTitle({
  text,
  variant,
  barLeft,
  barPosition,
  viewport,
}: GanttRowTitleProps) {
  const styles = useStyles();
  const titleWidth = useSharedValue(0);
  const stickyStyle = useAnimatedStyle(() => {
    const barX = toViewportX(barLeft, viewport);
    const maxX = viewport.width - titleWidth.get() - EDGE_MARGIN;
    return { transform: [{ translateX: Math.max(EDGE_MARGIN, Math.min(barX, maxX)) }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => titleWidth.set(nativeEvent.layout.width)}
      style={[styles.title, variant === "tooltip" && styles.tooltip, stickyStyle]}
    >
      {variant !== "tooltip" && <View style={styles.backdrop} />}
      {barPosition === "before" && <Icon icon={ChevronLeft} size={14} color="hint" />}
      <Text
        variant="label"
        color={TEXT_COLORS[variant]}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={layout.shrink}
      >
        {text}
      </Text>
      {barPosition === "after" && <Icon icon={ChevronRight} size={14} color="hint" />}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  title: {
    position: "absolute",
    left: 0,
    bottom: ROW_HEIGHT - BAR_TOP + 3,
    maxWidth: "75%",
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  /** Fades the lines and arrows that pass behind the text. */
  backdrop: {
    position: "absolute",
    inset: 0,
    zIndex: -1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.card,
    opacity: 0.7,
  },
  tooltip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.toast,
  },
}));
