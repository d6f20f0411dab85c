import type { Insertable } from "kysely";
import { deriveTextColumns } from "../../lib/tasks/deriveTextColumns";
import { getNextOccurrenceDate, toRepeatRule } from "../../lib/tasks/recurrence";
import { pickSchedule } from "../../lib/tasks/schedule";
import type { TaskInput } from "../../lib/tasks/taskInput";
import type { CalendarDate } from "../../types/dates";
import type { Tables } from "../../types/tables";
import type { Schedule } from "../../types/tasks";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";

/** Returns the columns that hold the fields of a resolved `input`, apart from its relations. */
export function buildInputColumns(input: TaskInput) {
  return {
    reminderLeadMinutes: input.reminderLeadMinutes,
    priority: input.priority,
    category: input.category,
    ...deriveTextColumns(input.title, input.body),
    ...pickSchedule(input),
  };
}

/** Returns the occurrence columns of a schedule that takes effect `today`. */
export function buildRepeatColumns(schedule: Schedule, today: CalendarDate) {
  const rule = toRepeatRule(schedule);
  return {
    repeatSetOn: rule && today,
    occurrenceDate: rule && getNextOccurrenceDate(rule, today),
    occurrenceComputedOn: rule && today,
  };
}

/** Returns the row of a new open task with no parent, for a resolved `input`. */
export function buildTaskRow(
  context: ServiceContext,
  input: TaskInput,
  today: CalendarDate,
): Insertable<Tables["tasks"]> {
  const now = getCurrentInstant(context);
  return {
    parentId: null,
    status: "open",
    isPinned: 0,
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    ...createRowKey(context),
    ...buildInputColumns(input),
    ...buildRepeatColumns(input, today),
  };
}
