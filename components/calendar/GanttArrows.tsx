import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import type { RowWindow } from "../../hooks/calendar/useRowWindow";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { getRangeFrame, routeArrow, type ArrowRoute } from "../../lib/calendar/ganttGeometry";
import { hasDateConflict, toDayRange } from "../../lib/calendar/taskDates";
import type { GanttDependency } from "../../types/calendar";
import { TimelineLayer } from "./TimelineLayer";

const ARROW_COLORS = {
  normal: "secondary",
  conflict: "destructive",
  critical: "urgent",
  dimmed: "border",
} satisfies Record<string, ColorName>;

type ArrowKind = keyof typeof ARROW_COLORS;

const Arrow = memo(function Arrow({
  kind,
  linePath,
  headPath,
  ...frame
}: ArrowRoute & { kind: ArrowKind }) {
  const color = useColors()[ARROW_COLORS[kind]];
  return (
    <View testID={`arrow-${kind}`} style={[styles.arrow, frame]}>
      <Svg width={frame.width} height={frame.height}>
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={kind === "normal" ? 1.5 : 2}
          strokeLinejoin="round"
          strokeDasharray={kind === "conflict" ? "5 3" : undefined}
        />
        <Path d={headPath} fill={color} />
      </Svg>
    </View>
  );
});

interface GanttArrowsProps {
  timeline: Timeline;
  rowWindow: RowWindow;
  dependencies: GanttDependency[];
  /** Null unless the critical path is highlighted. */
  criticalTaskIds: readonly string[] | null;
}

export function GanttArrows({
  timeline,
  rowWindow,
  dependencies,
  criticalTaskIds,
}: GanttArrowsProps) {
  const { viewport, renderedRange } = timeline;
  const { left, width } = getRangeFrame(renderedRange, viewport);
  const clipBounds = { left, right: left + width, ...rowWindow.renderedBounds };

  function getArrowKind(dependency: GanttDependency): ArrowKind {
    if (hasDateConflict(dependency)) return "conflict";
    if (!criticalTaskIds) return "normal";
    const previousId = criticalTaskIds[criticalTaskIds.indexOf(dependency.successorId) - 1];
    return previousId === dependency.predecessorId ? "critical" : "dimmed";
  }

  function renderArrow(dependency: GanttDependency) {
    const { predecessorId, successorId } = dependency;
    const fromIndex = rowWindow.findRowIndex(dependency.predecessorRowId);
    const toIndex = rowWindow.findRowIndex(dependency.successorRowId);
    if (fromIndex < 0 || toIndex < 0) return null;

    const from = { rowIndex: fromIndex, range: toDayRange(dependency.predecessorDates) };
    const to = { rowIndex: toIndex, range: toDayRange(dependency.successorDates) };
    const route = routeArrow(from, to, viewport, clipBounds);
    return (
      route && (
        <Arrow key={`${predecessorId}:${successorId}`} kind={getArrowKind(dependency)} {...route} />
      )
    );
  }

  return <TimelineLayer viewport={viewport}>{dependencies.map(renderArrow)}</TimelineLayer>;
}

const styles = StyleSheet.create({ arrow: { position: "absolute" } });
