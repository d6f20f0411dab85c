import { AppError } from "../../lib/AppError";
import { logEntryInputSchema, type LogEntryInput } from "../../lib/editor/logEntryInput";
import { setChecklistMark } from "../../lib/markdown/rewriteNote";
import { parseInput } from "../../lib/validation";
import type { LogEntryType } from "../../types/notes";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { getTaskRow } from "../tasks/taskRows";
import { resolveLinkedText } from "./linkTargets";
import { insertTextRelations, replaceTextRelations } from "./textRelations";

async function resolveLogEntryInput(context: ServiceContext, input: LogEntryInput) {
  const { type, ...linkedText } = parseInput(logEntryInputSchema, input);
  return { type, ...(await resolveLinkedText(context, linkedText)) };
}

function getLogEntryRow({ database, accountId }: ServiceContext, logEntryId: string) {
  return database
    .selectFrom("logEntries")
    .select(["taskId", "text"])
    .where((builder) => builder.and({ accountId, id: logEntryId }))
    .executeTakeFirstOrThrow(
      () => new AppError("detail.log.errors.notFound", `logEntryId ${logEntryId} does not exist`),
    );
}

async function updateLogEntryRow(
  { database, accountId }: ServiceContext,
  logEntryId: string,
  columns: { type?: LogEntryType; text: string },
) {
  await database
    .updateTable("logEntries")
    .set(columns)
    .where((builder) => builder.and({ accountId, id: logEntryId }))
    .execute();
}

export function addLogEntry(context: ServiceContext, taskId: string, input: LogEntryInput) {
  return runUndoableAction(context, async (context) => {
    await getTaskRow(context, taskId);
    const { type, text, links } = await resolveLogEntryInput(context, input);
    const row = { ...createRowKey(context), taskId, type, text, at: getCurrentInstant(context) };
    await context.database.insertInto("logEntries").values(row).execute();
    await insertTextRelations(context, [{ taskId, logEntryId: row.id, text, links }]);
    return { logEntryId: row.id };
  });
}

/** The entry keeps its time. */
export function updateLogEntry(context: ServiceContext, logEntryId: string, input: LogEntryInput) {
  return runUndoableAction(context, async (context) => {
    const { type, text, links } = await resolveLogEntryInput(context, input);
    const { taskId } = await getLogEntryRow(context, logEntryId);
    await updateLogEntryRow(context, logEntryId, { type, text });
    await replaceTextRelations(context, [{ taskId, logEntryId, text, links }]);
  });
}

export function setLogChecklistItem(
  context: ServiceContext,
  logEntryId: string,
  itemIndex: number,
  isChecked: boolean,
) {
  return runUndoableAction(context, async (context) => {
    const entry = await getLogEntryRow(context, logEntryId);
    const text = setChecklistMark(entry.text, itemIndex, isChecked);
    await updateLogEntryRow(context, logEntryId, { text });
  });
}

export function deleteLogEntry(context: ServiceContext, logEntryId: string) {
  return runUndoableAction(context, async ({ database, accountId }) => {
    await database
      .deleteFrom("logEntries")
      .where("accountId", "=", accountId)
      .where("id", "=", logEntryId)
      .execute();
  });
}
