import { AppError } from "../../lib/AppError";
import { recordUnsavedChange } from "../backup/backupStatus";
import type { DeviceContext, ServiceContext } from "../context";
import { runTransaction } from "./transaction";
import { hasRecordedStep, resetUndoLog, revertRecordedChanges, stopRecording } from "./undoLog";

export interface Undoable {
  undoStepId: string;
}

/**
 * Runs `action` as one transaction and one undo step, and adds `undoStepId` to its result.
 * An undoable service that is called from inside `action` joins the same step.
 */
export async function runUndoableAction<Result extends object | void>(
  context: ServiceContext & Partial<Undoable>,
  action: (context: ServiceContext) => Promise<Result>,
): Promise<Result & Undoable> {
  if (context.undoStepId) return { ...(await action(context)), undoStepId: context.undoStepId };

  const undoStepId = context.adapters.crypto.createId();
  return runTransaction({ ...context, undoStepId }, async (context) => {
    await resetUndoLog(context.database, undoStepId);
    const result = await action(context);
    await stopRecording(context.database);
    await recordUnsavedChange(context);
    return { ...result, undoStepId };
  });
}

/** Forgets the last step. Call it from a write that an undo must not cross, such as a purge. */
export function discardUndoStep(context: DeviceContext): Promise<void> {
  return runTransaction(context, ({ database }) => resetUndoLog(database, null));
}

/** Reverts the step `undoStepId`. Only the latest step can be reverted. */
export function undoAction(context: ServiceContext, undoStepId: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    if (!(await hasRecordedStep(database, undoStepId))) {
      throw new AppError("common.errors.undoExpired", `undoStepId ${undoStepId} is not the latest`);
    }
    await revertRecordedChanges(database);
    await resetUndoLog(database, null);
  });
}
