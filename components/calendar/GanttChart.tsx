import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useCriticalPath } from "../../hooks/calendar/calendarQueries";
import { useBarRescheduling } from "../../hooks/calendar/useBarRescheduling";
import { useGanttNavigation } from "../../hooks/calendar/useGanttNavigation";
import { useRowWindow } from "../../hooks/calendar/useRowWindow";
import type { Timeline } from "../../hooks/calendar/useTimeline";
import { ROW_HEIGHT } from "../../lib/calendar/ganttGeometry";
import { toDayNumber } from "../../lib/dates/calendarDate";
import type { GanttBar, RowId } from "../../types/calendar";
import { QueryError } from "../shared/QueryContent";
import { RescheduleSheet } from "../shared/RescheduleSheet";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { CriticalPathCard } from "./CriticalPathCard";
import { GanttAxis } from "./GanttAxis";
import { GanttBarSheet } from "./GanttBarSheet";
import { GanttGrid } from "./GanttGrid";
import { GanttRows } from "./GanttRows";

/** "Today" appears when the chart is more than this many rows from today's tasks. */
const NEAR_ROW_COUNT = 20;

interface GanttChartProps {
  timeline: Timeline;
  rowIds: readonly RowId[];
  todayRowIndex: number;
}

export function GanttChart({ timeline, rowIds, todayRowIndex }: GanttChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const todayDay = toDayNumber(useDates().today);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasInitialOffsetRef = useRef(false);
  const rowWindow = useRowWindow(rowIds, todayRowIndex);
  const navigation = useGanttNavigation(timeline, rowWindow, scrollViewRef);
  const { draftMove, setDraftMove, commitMove, reschedulePrompt } = useBarRescheduling();
  // The bars load first, because both queries share one connection.
  const criticalPath = useCriticalPath(rowWindow.windowQuery.isSuccess).data;
  const [isPathShown, setIsPathShown] = useState(false);
  const [selectedBar, setSelectedBar] = useState<GanttBar | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { zoom, visibleRange } = timeline;
  const isTodayVisible = visibleRange.firstDay <= todayDay && todayDay <= visibleRange.lastDay;
  const isNearTodayRow = Math.abs(rowWindow.topIndex - todayRowIndex) <= NEAR_ROW_COUNT;

  function applyInitialOffset() {
    if (hasInitialOffsetRef.current) return;
    hasInitialOffsetRef.current = true;
    scrollViewRef.current?.scrollTo({ y: todayRowIndex * ROW_HEIGHT, animated: false });
  }

  function toggleCriticalPath() {
    if (criticalPath && !isPathShown) navigation.revealTask(criticalPath.firstDatedTask);
    setIsPathShown(!isPathShown);
  }

  // Each layer is keyed by `zoom`, so that its layout and its transform change in the same frame.
  return (
    <View
      onLayout={({ nativeEvent }) => timeline.setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <GanttGrid key={zoom} timeline={timeline} />
      <GestureDetector gesture={timeline.createScrollGesture(navigation.followDay)}>
        <View collapsable={false}>
          <GanttAxis key={zoom} timeline={timeline} onSelectDay={navigation.revealDay} />
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollViewRef}
        testID="gantt-rows"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => rowWindow.setScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => rowWindow.setHeight(nativeEvent.layout.height)}
        onContentSizeChange={applyInitialOffset}
        contentContainerStyle={layout.grow}
      >
        <GestureDetector
          gesture={timeline.createScrollGesture(navigation.followDay)}
          touchAction="pan-y"
        >
          <View
            collapsable={false}
            style={[styles.rows, { minHeight: rowIds.length * ROW_HEIGHT + footerHeight }]}
          >
            <GanttRows
              key={zoom}
              timeline={timeline}
              rowWindow={rowWindow}
              draftMove={draftMove}
              criticalTaskIds={isPathShown && criticalPath ? criticalPath.taskIds : null}
              onDraftMove={setDraftMove}
              onCommitMove={commitMove}
              onSelectBar={setSelectedBar}
              onRevealBar={navigation.revealBar}
            />
          </View>
        </GestureDetector>
      </ScrollView>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        {!(isTodayVisible && isNearTodayRow) && (
          <View style={styles.todayButton}>
            <Chip
              isSelected
              icon={LocateFixed}
              label={t("dates.today")}
              onPress={navigation.revealToday}
            />
          </View>
        )}
        {criticalPath && (
          <CriticalPathCard
            path={criticalPath}
            isShown={isPathShown}
            onToggle={toggleCriticalPath}
          />
        )}
      </View>
      {rowWindow.windowQuery.isError && (
        <View style={styles.error}>
          <QueryError query={rowWindow.windowQuery} />
        </View>
      )}
      {selectedBar && (
        <GanttBarSheet
          bar={selectedBar}
          onCommitMove={commitMove}
          onClose={() => setSelectedBar(null)}
        />
      )}
      {reschedulePrompt && <RescheduleSheet {...reschedulePrompt} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chart: { flex: 1, overflow: "hidden", backgroundColor: colors.card },
  rows: { flexGrow: 1, overflow: "hidden" },
  footer: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    pointerEvents: "box-none",
  },
  todayButton: { alignSelf: "flex-end" },
  error: { position: "absolute", inset: 0, backgroundColor: colors.background },
}));
