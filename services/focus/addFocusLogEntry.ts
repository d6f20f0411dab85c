import { i18n } from "../../locales/i18n";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";

/** Adds a progress entry that records a finished focus. */
export function addFocusLogEntry(context: ServiceContext, taskId: string, durationSeconds: number) {
  const text = i18n.t("focus.finished.logText", { minutes: Math.round(durationSeconds / 60) });
  return runUndoableAction(context, async (context) => {
    const at = getCurrentInstant(context);
    await context.database
      .insertInto("logEntries")
      .values({ ...createRowKey(context), taskId, type: "progress", text, at })
      .execute();
  });
}
