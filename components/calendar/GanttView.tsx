import ChartGantt from "lucide-react-native/icons/chart-gantt";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useGanttRows } from "../../hooks/calendar/calendarQueries";
import { useTimeline } from "../../hooks/calendar/useTimeline";
import { openNewTaskEditor } from "../../hooks/navigation";
import { describeVisibleRange } from "../../lib/calendar/ganttLabels";
import { ZOOM_LEVELS } from "../../lib/calendar/timeline";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SegmentedControl } from "../ui/SegmentedControl";
import { StateMessage } from "../ui/StateMessage";
import { GanttChart } from "./GanttChart";

export function GanttView({ viewSwitch }: { viewSwitch: ReactNode }) {
  const { t } = useTranslation();
  const dates = useDates();
  const timeline = useTimeline();
  const rowsQuery = useGanttRows();

  return (
    <>
      <ScreenHeader
        title={t("common.tabs.calendar")}
        subtitle={describeVisibleRange(timeline.visibleRange, timeline.zoom, dates)}
      >
        {viewSwitch}
      </ScreenHeader>
      <SegmentedControl
        options={ZOOM_LEVELS.map((value) => ({
          value,
          label: t(`calendar.gantt.zoomLevels.${value}`),
        }))}
        selectedValue={timeline.zoom}
        onSelect={timeline.setZoom}
        style={styles.zoomControl}
      />
      <QueryContent query={rowsQuery}>
        {({ rowIds, todayRowIndex }) =>
          rowIds.length > 0 ? (
            <GanttChart timeline={timeline} rowIds={rowIds} todayRowIndex={todayRowIndex} />
          ) : (
            <StateMessage
              icon={ChartGantt}
              title={t("calendar.gantt.emptyTitle")}
              message={t("calendar.gantt.emptyMessage")}
            >
              <Button icon={Plus} label={t("tasks.addTask")} onPress={() => openNewTaskEditor()} />
            </StateMessage>
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  zoomControl: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
