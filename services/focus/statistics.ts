import { sql } from "kysely";
import { CHART_DAY_COUNT } from "../../constants/focus";
import { addDays, getWeekStart } from "../../lib/dates/calendarDate";
import { getDayStartInstant, toCalendarDate } from "../../lib/dates/localTime";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { loadFocusTimer } from "./timer";

/** The completed focus periods that started on `date`. */
export interface DailyTotal {
  date: CalendarDate;
  totalSeconds: number;
  sessionCount: number;
}

export interface FocusStatistics {
  todaySeconds: number;
  weekSeconds: number;
  streakDayCount: number;
  /** `CHART_DAY_COUNT` days, of which today is the last. */
  dailyTotals: DailyTotal[];
}

async function listDailyTotals({ database, accountId }: ServiceContext, lastDate: CalendarDate) {
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    addDays(lastDate, index + 1 - CHART_DAY_COUNT),
  );
  const bounds = [...dates, addDays(lastDate, 1)].map(getDayStartInstant);
  const days = dates.map((date, index) => ({ date, start: bounds[index], end: bounds[index + 1] }));
  const { rows } = await sql<DailyTotal>`
    select day.value ->> 'date' as date,
      coalesce(sum(durationSeconds), 0) as totalSeconds, count(durationSeconds) as sessionCount
    from json_each(${JSON.stringify(days)}) as day
    left join focusSessions on accountId = ${accountId} and kind = 'focus' and completed
      and startedAt >= day.value ->> 'start' and startedAt < day.value ->> 'end'
    group by day.key order by day.key
  `.execute(database);
  return rows;
}

/** Counts the consecutive days with a focus that end on the last day of `totals`. */
async function countStreakDays(context: ServiceContext, totals: DailyTotal[]): Promise<number> {
  const gapIndex = totals.map((total) => total.sessionCount).lastIndexOf(0);
  const [firstTotal] = totals;
  if (gapIndex >= 0 || !firstTotal) return totals.length - 1 - gapIndex;
  const earlierTotals = await listDailyTotals(context, addDays(firstTotal.date, -1));
  return totals.length + (await countStreakDays(context, earlierTotals));
}

export async function getFocusStatistics(context: ServiceContext): Promise<FocusStatistics> {
  await loadFocusTimer(context);
  const today = toCalendarDate(context.adapters.clock.getNow());
  const dailyTotals = await listDailyTotals(context, today);
  const sumSecondsFrom = (firstDate: CalendarDate) =>
    dailyTotals
      .filter((total) => total.date >= firstDate)
      .reduce((sum, total) => sum + total.totalSeconds, 0);

  const todaySeconds = sumSecondsFrom(today);
  // A day with no focus ends the streak only once it is over.
  const streakTotals = todaySeconds > 0 ? dailyTotals : dailyTotals.slice(0, -1);
  return {
    todaySeconds,
    weekSeconds: sumSecondsFrom(getWeekStart(today)),
    streakDayCount: await countStreakDays(context, streakTotals),
    dailyTotals,
  };
}
