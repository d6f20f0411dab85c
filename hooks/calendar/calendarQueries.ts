import { useDates } from "../../contexts/DateContext";
import { findRowIndexNearDate, listGanttRowIds } from "../../services/calendar/ganttRows";
import { getCriticalPath } from "../../services/calendar/getCriticalPath";
import { getDayTasks } from "../../services/calendar/getDayTasks";
import { getGanttWindow } from "../../services/calendar/getGanttWindow";
import { getMonthCounts } from "../../services/calendar/getMonthCounts";
import type { RowId } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import { useAccountQuery } from "../useAccountQuery";

export function useMonthCounts(month: CalendarDate) {
  return useAccountQuery(["calendar", "month", month], (context) => getMonthCounts(context, month));
}

export function useDayTasks(date: CalendarDate, rowLimit: number) {
  return useAccountQuery(
    ["calendar", "day", date, rowLimit],
    (context) => getDayTasks(context, date, rowLimit),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
}

export function useGanttRows() {
  const { today } = useDates();
  return useAccountQuery(
    ["calendar", "ganttRows"],
    async (context) => {
      const rowIds = await listGanttRowIds(context);
      return { rowIds, todayRowIndex: await findRowIndexNearDate(context, rowIds, today) };
    },
    { gcTime: 0 },
  );
}

export function useGanttWindow(rowIds: readonly RowId[]) {
  return useAccountQuery(
    ["calendar", "ganttWindow", rowIds],
    (context) => getGanttWindow(context, rowIds),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
}

export function useCriticalPath(isEnabled: boolean) {
  return useAccountQuery(["calendar", "criticalPath"], getCriticalPath, { isEnabled });
}
