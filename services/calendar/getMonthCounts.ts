import { sql } from "kysely";
import { getMonthEnd, getMonthStart, getWeekEnd, getWeekStart } from "../../lib/dates/calendarDate";
import type { DayCounts } from "../../types/calendar";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { loadTimeReference } from "../tasks/timeReference";
import { buildIsDatedSql } from "./calendarSql";
import { listCalendarOccurrences } from "./listCalendarOccurrences";

interface MonthCounts {
  /** Covers the whole weeks of the month's grid. A day with no task has no entry. */
  countsByDate: Record<CalendarDate, DayCounts>;
  /** The sum over the days of the month itself. */
  taskCount: number;
}

/** `month` is the first day of the month. */
export async function getMonthCounts(
  context: ServiceContext,
  month: CalendarDate,
): Promise<MonthCounts> {
  await loadTimeReference(context);
  const fromDate = getWeekStart(month);
  const toDate = getWeekEnd(getMonthEnd(month));

  const { rows } = await sql<DayCounts & { date: CalendarDate }>`
    select dueDate as date, count(*) as taskCount, sum(status = 'open') as openCount from tasks
    where ${buildIsDatedSql(context)} and dueDate between ${fromDate} and ${toDate}
    group by dueDate
  `.execute(context.database);
  const countsByDate = Object.fromEntries(rows.map(({ date, ...counts }) => [date, counts]));

  for (const { date, status } of await listCalendarOccurrences(context, fromDate, toDate)) {
    const counts = (countsByDate[date] ??= { taskCount: 0, openCount: 0 });
    counts.taskCount += 1;
    if (status === "open") counts.openCount += 1;
  }

  const taskCount = Object.entries(countsByDate)
    .filter(([date]) => getMonthStart(date) === month)
    .reduce((sum, [, counts]) => sum + counts.taskCount, 0);
  return { countsByDate, taskCount };
}
