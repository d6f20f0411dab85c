import { getLinkedTask } from "../../services/focus/getLinkedTask";
import { getFocusHistory } from "../../services/focus/history";
import { getFocusStatistics } from "../../services/focus/statistics";
import { getPhaseMinutes, loadFocusTimer } from "../../services/focus/timer";
import { useAccountQuery } from "../useAccountQuery";

export const TIMER_QUERY_KEY = ["focus", "timer"];

export function useFocusTimer() {
  return useAccountQuery(TIMER_QUERY_KEY, loadFocusTimer);
}

export function useLinkedTask() {
  return useAccountQuery(["focus", "linkedTask"], getLinkedTask);
}

export function usePhaseMinutes() {
  return useAccountQuery(["focus", "phaseMinutes"], getPhaseMinutes);
}

export function useFocusStatistics() {
  return useAccountQuery(["focus", "statistics"], getFocusStatistics);
}

export function useFocusHistory(rowLimit: number) {
  return useAccountQuery(
    ["focus", "history", rowLimit],
    (context) => getFocusHistory(context, rowLimit),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
}
