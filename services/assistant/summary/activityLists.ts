import { sql, type RawBuilder } from "kysely";
import type { SummaryList } from "../../../lib/assistant/formatSummary";
import { toCalendarDate } from "../../../lib/dates/localTime";
import type { Period } from "../../../types/assistant";
import type { ServiceContext } from "../../context";
import { buildIsCountedFocusSql, FOCUS_MINUTES_SQL } from "./counts";
import { createNoteRedactor } from "./redactNotes";
import { MAX_LIST_LENGTH } from "./taskLists";

const MAX_LOG_TEXT_LENGTH = 160;
const MAX_FOCUS_TASK_COUNT = 5;

interface ActivityRow {
  taskId: string;
  title: string;
  totalCount: number;
}

/** Lists the latest log entries that pass `condition`, without those of deleted tasks. */
export async function listLogEntries(
  context: ServiceContext,
  name: string,
  condition: RawBuilder<unknown>,
): Promise<SummaryList> {
  const { rows } = await sql<ActivityRow & { type: string; at: string; text: string }>`
    select taskId, title, type, at, text, count(*) over () as totalCount from logEntries
    cross join tasks on tasks.accountId = logEntries.accountId and tasks.id = taskId
    where logEntries.accountId = ${context.accountId} and ${condition} and tasks.deletedAt is null
    order by at desc limit ${MAX_LIST_LENGTH}
  `.execute(context.database);
  const taskIds = rows.map((row) => row.taskId);
  const redactNote = await createNoteRedactor(context, taskIds);

  const items = rows.map(({ taskId, title, type, at, text }) => ({
    taskId,
    fields: {
      task: title,
      type,
      date: toCalendarDate(at),
      text: redactNote(text, MAX_LOG_TEXT_LENGTH),
    },
  }));
  return { name, totalCount: rows[0]?.totalCount ?? 0, items };
}

export async function listFocusedTasks(
  context: ServiceContext,
  name: string,
  period: Period,
): Promise<SummaryList> {
  const { rows } = await sql<ActivityRow & { focusMinutes: number }>`
    select taskId, title, focusMinutes, count(*) over () as totalCount
    from (select taskId, ${FOCUS_MINUTES_SQL} as focusMinutes from focusSessions
      where ${buildIsCountedFocusSql(context, period)} group by taskId)
    cross join tasks on tasks.accountId = ${context.accountId} and tasks.id = taskId
    where tasks.deletedAt is null
    order by focusMinutes desc, title limit ${MAX_FOCUS_TASK_COUNT}
  `.execute(context.database);
  const items = rows.map(({ taskId, title, focusMinutes }) => ({
    taskId,
    fields: { title, focusMinutes },
  }));
  return { name, totalCount: rows[0]?.totalCount ?? 0, items };
}
