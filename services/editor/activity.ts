import { sql } from "kysely";
import type { Instant } from "../../types/dates";
import type { LinkedText, LogEntryType } from "../../types/notes";
import type { ServiceContext } from "../context";
import { markDeletedLinks } from "./linkTargets";
import { buildLinkTargetsSql, toLinkBindings } from "./storedTexts";

export interface LogEntry extends LinkedText {
  id: string;
  type: LogEntryType;
  at: Instant;
}

export interface FocusActivity {
  id: string;
  type: "focus";
  at: Instant;
  durationSeconds: number;
  isCompleted: boolean;
}

async function listLogEntries(context: ServiceContext, taskId: string, rowLimit: number) {
  const { database, accountId } = context;
  const rows = await database
    .selectFrom("logEntries")
    .select(["id", "type", "at", "text"])
    .select(buildLinkTargetsSql(accountId, taskId, sql`logEntries.id`).as("linkTargets"))
    .where((builder) => builder.and({ accountId, taskId }))
    .orderBy("at", "desc")
    .orderBy(sql`rowid`, "desc")
    .limit(rowLimit)
    .execute();
  const entries: LogEntry[] = [];
  for (const { linkTargets, ...row } of rows) {
    const links = await markDeletedLinks(context, toLinkBindings(row.text, linkTargets));
    entries.push({ ...row, links });
  }
  return entries;
}

async function listFocusActivity(
  { database, accountId }: ServiceContext,
  taskId: string,
  rowLimit: number,
): Promise<FocusActivity[]> {
  const rows = await database
    .selectFrom("focusSessions")
    .select(["id", "startedAt as at", "durationSeconds", "completed"])
    .where((builder) => builder.and({ accountId, taskId, kind: "focus" }))
    // The unary plus keeps SQLite from scanning the account's sessions in time order.
    .orderBy(sql`+startedAt`, "desc")
    .limit(rowLimit)
    .execute();
  return rows.map(({ completed, ...row }) => ({
    ...row,
    type: "focus",
    isCompleted: completed === 1,
  }));
}

/** Returns the task's log entries and focus sessions, the latest first. */
export async function listActivity(context: ServiceContext, taskId: string, rowLimit: number) {
  const items = [
    ...(await listLogEntries(context, taskId, rowLimit)),
    ...(await listFocusActivity(context, taskId, rowLimit)),
  ];
  return items
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, rowLimit);
}
