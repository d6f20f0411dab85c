import type { CalendarDate, Instant } from "../dates";
import type { AccountRowKey } from "./columns";

export interface EditorTables {
  /** `parentChild` edges are derived from `tasks.parentId` and have no row. */
  relations: AccountRowKey & {
    kind: "dependency" | "reference" | "tag" | "log" | "dateMention";
    fromTaskId: string;
    toTaskId: string | null;
    toTagId: string | null;
    toDate: CalendarDate | null;
    /** `text` relations mirror a token in a body or log entry. */
    origin: "text" | "manual";
    logEntryId: string | null;
    tokenIndex: number | null;
    createdAt: Instant;
  };
  /** `pathKey` is `path` after `normalizeText`. */
  tags: AccountRowKey & { path: string; pathKey: string };
  attachments: AccountRowKey & {
    taskId: string;
    fileName: string;
    /** Relative to the account's directory. */
    relativePath: string;
    mime: string;
    sizeBytes: number;
    createdAt: Instant;
  };
  logEntries: AccountRowKey & {
    taskId: string;
    type: "progress" | "blocker" | "milestone" | "decision" | "note" | "review";
    text: string;
    at: Instant;
  };
}
