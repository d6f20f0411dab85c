import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useDayTasks, useMonthCounts } from "../../hooks/calendar/calendarQueries";
import { openNewTaskEditor } from "../../hooks/navigation";
import { useTaskCompletion } from "../../hooks/tasks/useTaskCompletion";
import { useRowLimit } from "../../hooks/useRowLimit";
import { getMonthStart } from "../../lib/dates/calendarDate";
import type { CalendarDate } from "../../types/dates";
import { QueryContent, QueryError } from "../shared/QueryContent";
import { AnimatedList } from "../ui/AnimatedList";
import { ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SectionTitle } from "../ui/SectionTitle";
import { DayTaskCard } from "./DayTaskCard";
import { MonthPager } from "./MonthPager";

interface MonthViewProps {
  viewSwitch: ReactNode;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthView({ viewSwitch, selectedDate, onSelectDate }: MonthViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const { toggleDone } = useTaskCompletion();
  const { rowLimit, loadNextPage } = useRowLimit(selectedDate);
  const countsQuery = useMonthCounts(getMonthStart(selectedDate));
  const dayQuery = useDayTasks(selectedDate, rowLimit);
  const day = dayQuery.isSuccess ? dayQuery.data : undefined;

  function loadMoreTasks() {
    if (day && day.taskCount > rowLimit && !dayQuery.isPlaceholderData) loadNextPage();
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <MonthPager selectedDate={selectedDate} onSelectDate={onSelectDate} />
      {countsQuery.isError && day && <QueryError query={countsQuery} />}
      <SectionTitle
        title={formatDate(selectedDate, "weekdayShortMonthDay")}
        count={day?.taskCount || undefined}
        action={{
          label: t("tasks.addTask"),
          onPress: () => openNewTaskEditor({ scheduleKind: "date", dueDate: selectedDate }),
        }}
      />
    </View>
  );
  const emptyContent = dayQuery.isError ? (
    <QueryError query={dayQuery} />
  ) : (
    <QueryContent query={dayQuery}>
      {() => (
        <View style={layout.screenMargin}>
          <ListCard>
            <ListRow
              icon={CalendarCheck}
              iconColor="accent"
              title={t("calendar.month.emptyTitle")}
              subtitle={t("calendar.month.emptyMessage")}
            />
          </ListCard>
        </View>
      )}
    </QueryContent>
  );

  return (
    <>
      <ScreenHeader
        title={t("common.tabs.calendar")}
        subtitle={
          countsQuery.data
            ? t("calendar.month.total", { count: countsQuery.data.taskCount })
            : formatDate(selectedDate, "monthYear")
        }
      >
        {viewSwitch}
      </ScreenHeader>
      <AnimatedList
        data={day?.tasks ?? []}
        renderItem={({ item }) => <DayTaskCard task={item} onToggleDone={toggleDone} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyContent}
        onEndReached={loadMoreTasks}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  listHeader: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
