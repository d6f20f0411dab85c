import type { Instant } from "./dates";

export interface ColumnDefinition {
  name: string;
  type: "TEXT" | "INTEGER" | "REAL";
  isNullable: boolean;
}

/** A validated row, with its derived columns and without `accountId`. */
export type BackupRow = Record<string, unknown>;

/** `fraction` runs from 0 to 1. The operation waits for the listener, and stops if it throws. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export interface BackupSummary {
  createdAt: Instant;
  username: string;
  /** Without the tasks in the recycle bin. */
  taskCount: number;
  deletedTaskCount: number;
  logEntryCount: number;
  attachmentCount: number;
  focusSessionCount: number;
  conversationCount: number;
}
