import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useFocusTimer } from "../../hooks/focus/focusQueries";
import { useTimerValue } from "../../hooks/focus/useTimerValue";
import { useAppStateListener } from "../../hooks/useAppStateListener";
import { useRunAction } from "../../hooks/useRunAction";
import { isTimerStale } from "../../lib/focus/timer";
import { storeCheckpoint } from "../../services/focus/timer";
import type { FocusTimer } from "../../types/focus";

function RunningTimerObserver({ timer }: { timer: FocusTimer }) {
  const { runAction } = useRunAction();
  const isStale = useTimerValue(timer, isTimerStale);

  useEffect(() => {
    if (!isStale) return;
    void notificationAsync(NotificationFeedbackType.Success);
    void runAction(storeCheckpoint);
  }, [isStale, runAction]);

  // The user leaves the app to set the clock. The checkpoint keeps the time that had run by then.
  useAppStateListener((status) => {
    if (status !== "inactive") void runAction(storeCheckpoint);
  });
  return null;
}

/** Stores the end of each phase and reloads the queries, whichever screen is open. */
export function TimerObserver() {
  const timer = useFocusTimer().data;
  return timer?.status === "running" ? <RunningTimerObserver timer={timer} /> : null;
}
