import { sql } from "kysely";
import { formatSummary, type Summary } from "../../../lib/assistant/formatSummary";
import type { QuestionScope } from "../../../lib/assistant/parseQuestion";
import { resolveScope } from "../../../lib/assistant/resolveScope";
import { countDaysBetween, getWeekday } from "../../../lib/dates/calendarDate";
import type { ChatRequest, Period } from "../../../types/assistant";
import type { ServiceContext } from "../../context";
import { toSqlList } from "../../database/statements";
import { getTaskRow } from "../../tasks/taskRows";
import { buildIsBlockedSql, IS_COMPLETED_SQL, IS_OPEN_SQL } from "../../tasks/taskSql";
import { loadTimeReference } from "../../tasks/timeReference";
import { listFocusedTasks, listLogEntries } from "./activityLists";
import { countByDay, countTasks, sumFocusTime, type CountConditions } from "./counts";
import { findMatchingTasks, type TaskMatches } from "./findMatchingTasks";
import { describeTasksInDetail, listTasks } from "./taskLists";
import {
  buildCompletedOccurrencesSql,
  buildCompletedSet,
  buildIsInPeriodSql,
  buildOverdueSet,
  buildTaskSet,
  loadScheduledSets,
  type SummaryContext,
} from "./taskSets";

const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
/** Counts by day are sent if all periods together are no longer than this. */
const MAX_ITEMIZED_DAY_COUNT = 31;
const MAX_MATCH_NOTE_LENGTH = 160;
const MAX_SPLIT_NOTE_LENGTH = 1500;

async function summarizePeriod(
  context: SummaryContext,
  period: Period,
  conditions: CountConditions,
) {
  const completedSet = buildCompletedSet(context, period);
  const scheduledSets = await loadScheduledSets(context, period);
  const dates = `from ${period.fromDate} to ${period.toDate}`;
  return {
    counts: {
      ...period,
      completed: await countTasks(context, completedSet, conditions),
      due: await countTasks(context, scheduledSets.due, conditions),
      dueAndStillOpen: await countTasks(context, scheduledSets.stillOpen, conditions),
      missedRepeats: await countTasks(context, scheduledSets.missed, conditions),
      ...(await sumFocusTime(context, period)),
    },
    lists: [
      await listTasks(context, `Tasks completed ${dates}`, completedSet),
      await listTasks(context, `Open tasks due ${dates}`, scheduledSets.stillOpen),
      await listLogEntries(context, `Log entries ${dates}`, buildIsInPeriodSql("at", period)),
      await listFocusedTasks(context, `Tasks by focus time ${dates}`, period),
    ],
  };
}

async function countTotals(context: SummaryContext, conditions: CountConditions) {
  const isBlocked = sql`${IS_OPEN_SQL} and ${buildIsBlockedSql(context.time)}`;
  const completedOccurrenceSet = [
    { clauses: buildCompletedOccurrencesSql(context), weight: sql`1` },
  ];
  return {
    open: await countTasks(context, buildTaskSet(context, IS_OPEN_SQL), conditions),
    overdue: await countTasks(context, buildOverdueSet(context), conditions),
    blocked: await countTasks(context, buildTaskSet(context, isBlocked), conditions),
    completedTasks: await countTasks(context, buildTaskSet(context, IS_COMPLETED_SQL), conditions),
    completedRepeats: await countTasks(context, completedOccurrenceSet, conditions),
    ...(await sumFocusTime(context)),
  };
}

async function listMatches(context: SummaryContext, { taskIds, totalCount }: TaskMatches) {
  if (totalCount === 0) return [];
  const items = await describeTasksInDetail(context, taskIds, MAX_MATCH_NOTE_LENGTH);
  const isOfMatch = sql`taskId in ${toSqlList(taskIds)}`;
  return [
    { name: "Tasks that may match the question, best first", totalCount, items },
    await listLogEntries(context, "Log entries of the best matches", isOfMatch),
  ];
}

async function summarizeScope(context: SummaryContext, scope: QuestionScope) {
  const matches = await findMatchingTasks(context, scope);
  const lists = [
    ...(await listMatches(context, matches)),
    await listTasks(context, "Overdue tasks", buildOverdueSet(context)),
  ];
  const dayCount = scope.periods.reduce(
    (sum, { fromDate, toDate }) => sum + countDaysBetween(fromDate, toDate) + 1,
    0,
  );
  const periods = [];
  for (const period of scope.periods) {
    const summary = await summarizePeriod(context, period, matches.keywordConditions);
    const isItemized = dayCount <= MAX_ITEMIZED_DAY_COUNT && period.fromDate < period.toDate;
    periods.push({ ...summary.counts, ...(isItemized && (await countByDay(context, period))) });
    lists.push(...summary.lists);
  }
  const totals = await countTotals(context, matches.keywordConditions);
  return { facts: { countedWords: scope.keywords, totals, periods }, lists };
}

async function summarizeTask(context: SummaryContext, taskId: string) {
  await getTaskRow(context, taskId);
  const items = await describeTasksInDetail(context, [taskId], MAX_SPLIT_NOTE_LENGTH);
  const subtaskSet = buildTaskSet(context, sql`parentId = ${taskId} and deletedAt is null`);
  const subtaskList = await listTasks(context, "Its existing subtasks", subtaskSet);
  return { facts: {}, lists: [{ name: "The task to split", totalCount: 1, items }, subtaskList] };
}

/** Compiles the data that is sent with `request`. `earlierRequests` has the latest first. */
export async function buildSummary(
  serviceContext: ServiceContext,
  request: ChatRequest,
  earlierRequests: Pick<ChatRequest, "kind" | "text">[] = [],
): Promise<Summary> {
  const context = { ...serviceContext, time: await loadTimeReference(serviceContext) };
  const { today } = context.time;
  const { facts, lists } =
    request.kind === "split"
      ? await summarizeTask(context, request.taskId)
      : await summarizeScope(context, resolveScope(request, earlierRequests, today));
  return formatSummary({ today, weekday: WEEKDAY_NAMES[getWeekday(today)], ...facts }, lists);
}
