import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { getLinkedTask } from "./getLinkedTask";
import { runTimerCommand } from "./timer";

/** Starts a focus on the linked task, or with no task if that one is completed or deleted. */
export function startLinkedFocus(context: ServiceContext) {
  return runTransaction(context, async (context) => {
    const taskId = (await getLinkedTask(context))?.task.id ?? null;
    return runTimerCommand(context, { type: "start", taskId });
  });
}
