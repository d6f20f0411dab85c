import { AppError } from "../../lib/AppError";
import { logEntryInputSchema, type LogEntryInput } from "../../lib/editor/logEntryInput";
import { parseInput } from "../../lib/validation";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { getTaskRow } from "../tasks/taskRows";
import { resolveLinkedText } from "./linkTargets";
import { insertTextRelations, replaceTextRelations } from "./textRelations";

async function resolveLogEntryInput(context: ServiceContext, input: LogEntryInput) {
  const { type, ...linkedText } = parseInput(logEntryInputSchema, input);
  return { type, ...(await resolveLinkedText(context, linkedText)) };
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
    const key = { accountId: context.accountId, id: logEntryId };
    const { taskId } = await context.database
      .selectFrom("logEntries")
      .select("taskId")
      .where((builder) => builder.and(key))
      .executeTakeFirstOrThrow(
        () => new AppError("detail.log.errors.notFound", `logEntryId ${logEntryId} does not exist`),
      );
    await context.database
      .updateTable("logEntries")
      .set({ type, text })
      .where((builder) => builder.and(key))
      .execute();
    await replaceTextRelations(context, [{ taskId, logEntryId, text, links }]);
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
