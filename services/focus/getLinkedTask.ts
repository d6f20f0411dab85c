import { CYCLE_TIMEOUT_MS } from "../../constants/focus";
import { isFocusInProgress } from "../../lib/focus/timer";
import type { TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { selectFocusPeriods } from "./history";
import { loadFocusTimer } from "./timer";

export interface FinishedFocus {
  durationSeconds: number;
  /** Whether the task has a log entry from after the focus ended. */
  isLogged: boolean;
}

interface LinkedTask {
  task: TaskSummary;
  /** The latest focus, if it was recently completed on this task. */
  finishedFocus: FinishedFocus | null;
}

async function findFinishedFocus(context: ServiceContext, taskId: string) {
  const session = await selectFocusPeriods(context)
    .select(["taskId", "endedAt", "durationSeconds", "completed"])
    .limit(1)
    .executeTakeFirst();
  if (!session?.completed || session.taskId !== taskId) return null;
  const ageMs = context.adapters.clock.getNow().getTime() - Date.parse(session.endedAt);
  if (ageMs >= CYCLE_TIMEOUT_MS) return null;

  const laterEntries = await context.database
    .selectFrom("logEntries")
    .select("id")
    .where("accountId", "=", context.accountId)
    .where("taskId", "=", taskId)
    .where("at", ">=", session.endedAt)
    .execute();
  return { durationSeconds: session.durationSeconds, isLogged: laterEntries.length > 0 };
}

/** A deleted task is not linked. A completed one stays linked until the focus on it ends. */
export async function getLinkedTask(context: ServiceContext): Promise<LinkedTask | null> {
  const timer = await loadFocusTimer(context);
  const [task] = await listTaskSummaries(context, timer.taskId ? [timer.taskId] : []);
  if (!task) return null;
  if (isFocusInProgress(timer)) return { task, finishedFocus: null };
  return task.isDone ? null : { task, finishedFocus: await findFinishedFocus(context, task.id) };
}
