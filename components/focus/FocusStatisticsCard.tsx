import { selectionAsync } from "expo-haptics";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { CHART_DAY_COUNT } from "../../constants/focus";
import { useDates } from "../../contexts/DateContext";
import { addDays } from "../../lib/dates/calendarDate";
import { formatDuration } from "../../lib/focus/formatDuration";
import type { DailyTotal, FocusStatistics } from "../../services/focus/statistics";
import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { FocusChart } from "./FocusChart";

const TODAY_INDEX = CHART_DAY_COUNT - 1;

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={layout.grow}>
      <Text variant="caption" color="hint">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

/** Memoized, so that pausing or resuming the timer does not render the chart. */
export const FocusStatisticsCard = memo(function FocusStatisticsCard({
  statistics,
}: {
  statistics: FocusStatistics;
}) {
  const { todaySeconds, weekSeconds, streakDayCount, dailyTotals } = statistics;
  const { t } = useTranslation();
  const { today, formatDate } = useDates();
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);

  function selectDay(index: number) {
    void selectionAsync();
    setSelectedIndex(index);
  }

  function describeDay({ date, totalSeconds, sessionCount }: DailyTotal) {
    const dateText = formatDate(date, "monthDay");
    if (sessionCount === 0) return `${dateText} · ${t("focus.statistics.noFocus")}`;
    const countText = t("focus.sessionCount", { count: sessionCount });
    return `${dateText} · ${formatDuration(totalSeconds, t)} · ${countText}`;
  }

  const selectedTotal = dailyTotals[selectedIndex];
  const selectionLabel = selectedTotal ? describeDay(selectedTotal) : "";

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Statistic label={t("dates.today")} value={formatDuration(todaySeconds, t)} />
        <Statistic label={t("focus.statistics.week")} value={formatDuration(weekSeconds, t)} />
        <Statistic
          label={t("focus.statistics.streak")}
          value={t("focus.statistics.dayCount", { count: streakDayCount })}
        />
      </View>
      <FocusChart
        dailyTotals={dailyTotals}
        selectedIndex={selectedIndex}
        selectionLabel={selectionLabel}
        onSelect={selectDay}
      />
      {selectedIndex === TODAY_INDEX ? (
        <View aria-hidden style={styles.line}>
          <Text variant="caption" color="hint">
            {formatDate(addDays(today, -TODAY_INDEX), "monthDay")}
          </Text>
          <Text variant="caption" color="hint">
            {t("dates.today")}
          </Text>
        </View>
      ) : (
        <Text variant="label" color="accent" style={layout.centerText}>
          {selectionLabel}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
});
