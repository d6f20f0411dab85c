import type { CalendarDate, Instant, TimeOfDay } from "../dates";
import type { FocusSession, FocusTimer } from "../focus";
import type { AccountRowKey, SqlBoolean } from "./columns";

export interface FocusTables {
  focusSessions: AccountRowKey & Omit<FocusSession, "completed"> & { completed: SqlBoolean };
  /** An account has at most one row, whose `id` is its `accountId`. */
  focusTimers: AccountRowKey & FocusTimer;
  /** `id` is the task's. A snooze applies only while the task is due at `dueDate` and `dueTime`. */
  reminderSnoozes: AccountRowKey & { dueDate: CalendarDate; dueTime: TimeOfDay; remindAt: Instant };
}
