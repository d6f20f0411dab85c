import type { CalendarDate, Instant, TimeOfDay } from "./dates";

export const ONE_TIME_KINDS = ["today", "tomorrow", "thisWeek", "date"] as const;
export const REPEAT_KINDS = ["daily", "weekdays", "weekly", "monthly", "yearly"] as const;
export const SCHEDULE_KINDS = [...ONE_TIME_KINDS, ...REPEAT_KINDS] as const;
export const PRIORITIES = ["high", "medium", "low"] as const;
export const CATEGORIES = ["work", "study", "life"] as const;

/** In display order. */
export const SECTION_IDS = [
  "pinned",
  "overdue",
  "today",
  "tomorrow",
  "thisWeek",
  "later",
  "repeating",
  "noDate",
  "completed",
] as const;

export type RepeatKind = (typeof REPEAT_KINDS)[number];
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];
export type Priority = (typeof PRIORITIES)[number];
export type Category = (typeof CATEGORIES)[number];
export type SectionId = (typeof SECTION_IDS)[number];
export type TaskStatus = "open" | "done";
export type OccurrenceStatus = "done" | "skipped" | "missed";
export type DueState = "overdue" | "urgent" | "normal";

export interface Schedule {
  /** Null for a task with no date. */
  scheduleKind: ScheduleKind | null;
  /** The first day of work, or the anchor of a repeating schedule. */
  startDate: CalendarDate | null;
  /** Null for a repeating task. */
  dueDate: CalendarDate | null;
  dueTime: TimeOfDay | null;
  /** 0 is Sunday. Set for the weekly kind only. */
  repeatWeekday: number | null;
  /** Days, weeks, months or years between occurrences. */
  repeatInterval: number;
}

export interface TaskReference {
  id: string;
  title: string;
}

/** What a row or card shows. */
export interface TaskSummary extends TaskReference, Schedule {
  /** `dueDate`, or the date of a repeating task's current occurrence. */
  effectiveDate: CalendarDate | null;
  priority: Priority;
  category: Category;
  parentId: string | null;
  parentTitle: string | null;
  dueState: DueState;
  /** For a repeating task: an occurrence was completed today and the next is still to come. */
  isDone: boolean;
  isPinned: boolean;
  isBlocked: boolean;
  /** The title of one predecessor that blocks the task. */
  blockerTitle: string | null;
  openSuccessorCount: number;
  /** Subtasks or, for a task with none, checklist items. */
  stepCount: number;
  doneStepCount: number;
  attachmentCount: number;
  tags: string[];
  completedAt: Instant | null;
}

export interface Task extends TaskSummary {
  body: string;
  /** Minutes between the reminder and `dueTime`; null turns the reminder off. */
  reminderLeadMinutes: number | null;
  createdAt: Instant;
}

export interface TaskFilter {
  searchText?: string;
  category?: Category;
  priority?: Priority;
  /** Matches this tag and the tags below it. */
  tagPath?: string;
  /** Keeps only tasks that are open and not blocked. */
  isReady?: boolean;
}
