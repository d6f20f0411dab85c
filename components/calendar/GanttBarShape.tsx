import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { RADIUS, type ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { BAR_HEIGHT, BAR_TOP, ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { countTaskDays, getFirstDate } from "../../lib/calendar/taskDates";
import { countDaysBetween } from "../../lib/dates/calendarDate";
import type { GanttBar } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { Icon } from "../ui/Icon";

const STATUS_COLORS: Record<GanttBar["status"], ColorName> = {
  open: "accent",
  blocked: "outline",
  overdue: "danger",
  done: "done",
};
const CENTER_Y = BAR_TOP + BAR_HEIGHT / 2;
const LOCK_SIZE = 12;
const LOCK_MARGIN = 6;
const RING_GAP = 2.5;
/** A narrower bar needs a stronger color to be seen, and smaller milestones. */
const NARROW_BAR_WIDTH = 16;

function buildDiamondPath(x: number, y: number, radius: number): string {
  return `M ${x} ${y - radius} L ${x + radius} ${y} L ${x} ${y + radius} L ${x - radius} ${y} Z`;
}

export type BarEmphasis = "normal" | "critical" | "dimmed";

interface GanttBarShapeProps {
  bar: GanttBar;
  /** The bar's frame on the canvas, which clips it. */
  left: number;
  width: number;
  canvasWidth: number;
  emphasis: BarEmphasis;
  isDragged: boolean;
}

export function GanttBarShape({
  bar,
  left,
  width,
  canvasWidth,
  emphasis,
  isDragged,
}: GanttBarShapeProps) {
  const colors = useColors();
  const color = colors[STATUS_COLORS[bar.status]];
  const progress = bar.status === "done" ? 1 : bar.doneStepCount / Math.max(1, bar.stepCount);
  const isNarrow = width < NARROW_BAR_WIDTH;
  const radius = Math.min(RADIUS.badge, width / 2);
  const frame = { x: left, y: BAR_TOP, width, height: BAR_HEIGHT, rx: radius };

  /** A milestone from outside the task's dates sits on the nearest day of the bar. */
  function getMilestoneX(date: CalendarDate): number {
    const dayCount = countTaskDays(bar);
    const dayIndex = clamp(countDaysBetween(getFirstDate(bar), date), 0, dayCount - 1);
    return left + ((dayIndex + 0.5) / dayCount) * width;
  }

  return (
    <View style={styles.shape}>
      <Svg width={canvasWidth} height={ROW_HEIGHT}>
        {/* Hides the grid and the arrow's end below the translucent track. */}
        <Rect {...frame} fill={colors.card} />
        <G opacity={emphasis === "dimmed" && !isDragged ? 0.3 : 1}>
          <Rect
            {...frame}
            fill={color}
            fillOpacity={isNarrow ? 0.6 : 0.2}
            stroke={color}
            strokeOpacity={isDragged ? 1 : 0.6}
            strokeWidth={isDragged ? 2 : 1}
          />
          {progress > 0 && <Rect {...frame} width={width * progress} fill={color} />}
          {bar.milestones.map(({ id, date }) => (
            <Path
              key={id}
              d={buildDiamondPath(getMilestoneX(date), CENTER_Y, isNarrow ? 5 : 7)}
              fill={colors.medium}
              stroke={colors.card}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          ))}
        </G>
        {emphasis === "critical" && (
          <Rect
            x={left - RING_GAP}
            y={BAR_TOP - RING_GAP}
            width={width + 2 * RING_GAP}
            height={BAR_HEIGHT + 2 * RING_GAP}
            rx={radius + RING_GAP}
            fill="none"
            stroke={colors.urgent}
            strokeWidth={2}
          />
        )}
        {isDragged &&
          [left, left + width].map((x, index) => (
            <Circle
              key={index}
              cx={x}
              cy={CENTER_Y}
              r={5}
              fill={colors.card}
              stroke={color}
              strokeWidth={2}
            />
          ))}
      </Svg>
      {bar.blockerTitle !== null && width >= LOCK_SIZE + 2 * LOCK_MARGIN && (
        <View style={[styles.lock, { left: left + LOCK_MARGIN }]}>
          <Icon
            icon={Lock}
            size={LOCK_SIZE}
            color={emphasis === "dimmed" ? "outline" : "secondary"}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { pointerEvents: "none" },
  lock: { position: "absolute", top: CENTER_Y - LOCK_SIZE / 2 },
});
