import { addMinutes } from "date-fns/addMinutes";
import { SNOOZE_MINUTES } from "../../constants/notifications";
import { AppError } from "../../lib/AppError";
import { getNextOccurrenceDate, toRepeatRule } from "../../lib/tasks/recurrence";
import type { CalendarDate } from "../../types/dates";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { selectOccurrences } from "../tasks/occurrences";
import { selectActiveTasks } from "../tasks/taskRows";

/** Returns the task if it, or one of its occurrences, is still open and due on `dueDate`. */
export async function findTaskDueOn(
  context: ServiceContext,
  taskId: string,
  dueDate: CalendarDate,
) {
  const task = await selectActiveTasks(context)
    .selectAll()
    .where("id", "=", taskId)
    .executeTakeFirst();
  if (task?.status !== "open") return null;

  const rule = toRepeatRule(task);
  if (!rule) return task.dueDate === dueDate ? task : null;
  const closedOccurrence = await selectOccurrences(context, taskId)
    .where("date", "=", dueDate)
    .where("status", "<>", "missed")
    .executeTakeFirst();
  return !closedOccurrence && getNextOccurrenceDate(rule, dueDate) === dueDate ? task : null;
}

/** Repeats a reminder after `SNOOZE_MINUTES`. It reveals nothing, so it needs no sign-in. */
export function snoozeReminder(context: ServiceContext, taskId: string, dueDate: CalendarDate) {
  return runTransaction(context, async (context) => {
    const task = await findTaskDueOn(context, taskId, dueDate);
    if (!task?.dueTime || task.reminderLeadMinutes === null) {
      throw new AppError(
        "notifications.responses.outdated",
        `taskId ${taskId} has no reminder for dueDate ${dueDate}`,
      );
    }
    const remindAt = addMinutes(context.adapters.clock.getNow(), SNOOZE_MINUTES).toISOString();
    await context.database
      .replaceInto("reminderSnoozes")
      .values({
        accountId: context.accountId,
        id: taskId,
        dueDate,
        dueTime: task.dueTime,
        remindAt,
      })
      .execute();
  });
}
