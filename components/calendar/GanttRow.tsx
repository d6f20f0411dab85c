import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useDates } from "../../contexts/DateContext";
import { useColors } from "../../contexts/ThemeContext";
import { useBarDrag, type BarDragHandlers } from "../../hooks/calendar/useBarDrag";
import type { TimelineViewport } from "../../hooks/calendar/useTimeline";
import { getBarFrame, ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { describeBar, describeTaskDates } from "../../lib/calendar/ganttLabels";
import { shiftDates, toDayRange } from "../../lib/calendar/taskDates";
import type { RangePosition } from "../../lib/calendar/timeline";
import type { DayRange, GanttBar, TaskDates } from "../../types/calendar";
import { hasEqualProps } from "../ui/hasEqualProps";
import { GanttBarShape, type BarEmphasis } from "./GanttBarShape";
import { GanttRowTitle } from "./GanttRowTitle";
import { useScrollStyle } from "./TimelineLayer";

/** A bar can be held this many points beyond each of its ends. */
const DRAG_MARGIN = 24;

export interface GanttRowHandlers extends BarDragHandlers {
  onSelectBar: (bar: GanttBar) => void;
  /** Called instead of `onSelectBar` while the bar is out of view. */
  onRevealBar: (bar: GanttBar) => void;
}

interface GanttRowProps extends GanttRowHandlers {
  bar: GanttBar;
  rowIndex: number;
  viewport: TimelineViewport;
  /** Shown in place of the stored dates during a drag. */
  draftDates: TaskDates | null;
  /** The days of the bar that are in or near the viewport. */
  drawnRange: DayRange | null;
  barPosition: RangePosition;
  emphasis: BarEmphasis;
  hasConflict: boolean;
}

function DraggableBar(props: GanttRowProps & { drawnRange: DayRange }) {
  const { bar, viewport, draftDates, drawnRange, emphasis, onDraftMove, onCommitMove } = props;
  const shownBar = { ...bar, ...draftDates };
  const barFrame = getBarFrame(toDayRange(shownBar), viewport);
  const drawnFrame = getBarFrame(drawnRange, viewport);
  const canvasFrame = {
    left: drawnFrame.left - DRAG_MARGIN,
    width: drawnFrame.width + 2 * DRAG_MARGIN,
  };
  const barLeft = barFrame.left - canvasFrame.left;
  const scrollStyle = useScrollStyle(viewport);
  const dragGesture = useBarDrag({
    bar,
    barLeft,
    barWidth: barFrame.width,
    dayWidth: viewport.dayWidth,
    onDraftMove,
    onCommitMove,
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View testID="gantt-bar" style={[styles.canvas, canvasFrame, scrollStyle]}>
        <GanttBarShape
          bar={shownBar}
          left={barLeft}
          width={barFrame.width}
          canvasWidth={canvasFrame.width}
          emphasis={emphasis}
          isDragged={draftDates !== null}
        />
      </Animated.View>
    </GestureDetector>
  );
}

export const GanttRow = memo(function GanttRow(props: GanttRowProps) {
  const { bar, rowIndex, viewport, draftDates, drawnRange, barPosition, emphasis } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const colors = useColors();
  const isInView = barPosition === "overlapping";
  const titleVariant = isInView && emphasis !== "dimmed" ? "normal" : "muted";

  const labelParts = describeBar(bar, t, dates);
  if (props.hasConflict) labelParts.push(t("calendar.gantt.conflict"));
  if (emphasis === "critical") labelParts.push(t("calendar.criticalPath.title"));

  const moveBar = (dayOffset: number) =>
    props.onCommitMove({ taskId: bar.id, ...shiftDates(bar, "move", dayOffset) });
  const dateActions = [
    { name: "changeDates", label: t("calendar.gantt.changeDates") },
    { name: "moveEarlier", label: t("calendar.gantt.moveEarlier") },
    { name: "moveLater", label: t("calendar.gantt.moveLater") },
  ];

  function runDateAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "moveEarlier") moveBar(-1);
    else if (actionName === "moveLater") moveBar(1);
    else props.onSelectBar(bar);
  }

  // A press shades the row. `Touchable` would fade it, and with it a bar that is being held.
  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(", ")}
      accessibilityActions={bar.status === "done" ? [] : dateActions}
      onAccessibilityAction={runDateAction}
      onPress={() => (isInView ? props.onSelectBar(bar) : props.onRevealBar(bar))}
      style={({ pressed }) => [
        styles.row,
        { top: rowIndex * ROW_HEIGHT },
        pressed && { backgroundColor: colors.shadow },
      ]}
    >
      {drawnRange && <DraggableBar {...props} drawnRange={drawnRange} />}
      <GanttRowTitle
        text={draftDates ? describeTaskDates(draftDates, t, dates) : bar.title}
        variant={draftDates ? "tooltip" : titleVariant}
        barLeft={getBarFrame(toDayRange(draftDates ?? bar), viewport).left}
        barPosition={barPosition}
        viewport={viewport}
      />
    </Pressable>
  );
}, hasEqualProps);

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0, height: ROW_HEIGHT },
  canvas: { position: "absolute", top: 0, height: ROW_HEIGHT },
});
