import type { Generated, GeneratedAlways } from "kysely";
import type { CalendarDate, Instant } from "../dates";
import type { Category, OccurrenceStatus, Priority, Schedule, TaskStatus } from "../tasks";
import type { AccountRowKey, SqlBoolean } from "./columns";

interface TasksTable extends AccountRowKey, Schedule {
  title: string;
  body: string;
  reminderLeadMinutes: number | null;
  priority: Priority;
  category: Category;
  parentId: string | null;
  status: TaskStatus;
  isPinned: SqlBoolean;
  completedAt: Instant | null;
  deletedAt: Instant | null;
  /** Shared by the tasks that one action moved to the recycle bin. */
  deletionId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
  /** The day on which the repeat rule was set. No earlier occurrence counts as missed. */
  repeatSetOn: CalendarDate | null;
  /** Cache of `getCurrentOccurrenceDate`, valid on the day in `occurrenceComputedOn`. */
  occurrenceDate: CalendarDate | null;
  occurrenceComputedOn: CalendarDate | null;
  /** `dueDate`, or `occurrenceDate` for a repeating task. */
  effectiveDate: GeneratedAlways<CalendarDate | null>;
  /** From `deriveTextColumns`, as are the two checklist counts. */
  searchText: string;
  checklistCount: Generated<number>;
  checklistDoneCount: Generated<number>;
}

export interface TaskTables {
  tasks: TasksTable;
  occurrences: AccountRowKey & {
    taskId: string;
    date: CalendarDate;
    status: OccurrenceStatus;
    completedAt: Instant | null;
  };
  /** `id` names what is being edited and `content` is JSON. */
  drafts: AccountRowKey & { taskId: string | null; content: string };
}
