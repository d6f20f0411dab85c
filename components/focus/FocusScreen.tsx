import { router } from "expo-router";
import type { TFunction } from "i18next";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import Settings from "lucide-react-native/icons/settings-2";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { FOCUS_COUNT_PER_CYCLE } from "../../constants/focus";
import { useFocusStatistics, useFocusTimer, useLinkedTask } from "../../hooks/focus/focusQueries";
import { getBreakPhase } from "../../lib/focus/timer";
import type { FocusTimer } from "../../types/focus";
import { QueryContent } from "../shared/QueryContent";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { FinishedFocusCard } from "./FinishedFocusCard";
import { FocusStatisticsCard } from "./FocusStatisticsCard";
import { LinkedTaskChip } from "./LinkedTaskChip";
import { TimerAlertBanner } from "./TimerAlertBanner";
import { TimerControls } from "./TimerControls";
import { TimerDial } from "./TimerDial";

function describeCycle({ phase, completedFocusCount }: FocusTimer, t: TFunction): string {
  const sessionNumber = (completedFocusCount % FOCUS_COUNT_PER_CYCLE) + 1;
  const nextPhase = phase === "focus" ? getBreakPhase(sessionNumber) : "focus";
  return t(`focus.nextPhase.${nextPhase}`, { sessionNumber, sessionCount: FOCUS_COUNT_PER_CYCLE });
}

function FocusContent({ timer }: { timer: FocusTimer }) {
  const { task, finishedFocus } = useLinkedTask().data ?? {};
  const statisticsQuery = useFocusStatistics();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[layout.center, styles.timer]}>
        <TimerDial timer={timer} />
        <LinkedTaskChip task={task} />
        <TimerControls timer={timer} />
      </View>
      {timer.status === "running" && <TimerAlertBanner />}
      {task && finishedFocus && <FinishedFocusCard task={task} {...finishedFocus} />}
      <QueryContent query={statisticsQuery}>
        {(statistics) => <FocusStatisticsCard statistics={statistics} />}
      </QueryContent>
    </ScrollView>
  );
}

export function FocusScreen() {
  const { t } = useTranslation();
  const timerQuery = useFocusTimer();

  return (
    <Screen>
      <ScreenHeader
        title={t("focus.title")}
        subtitle={timerQuery.data && describeCycle(timerQuery.data, t)}
      >
        <IconButton
          icon={Settings}
          label={t("focus.settings.action")}
          onPress={() => router.navigate("/settings/focus")}
        />
        <IconButton
          icon={History}
          label={t("focus.history.title")}
          onPress={() => router.navigate("/focus-history")}
        />
      </ScreenHeader>
      <QueryContent query={timerQuery}>{(timer) => <FocusContent timer={timer} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
  timer: { gap: SPACING.lg, paddingVertical: SPACING.lg },
});
