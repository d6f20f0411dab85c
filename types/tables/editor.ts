import type { CalendarDate, Instant } from "../dates";
import type { Attachment, LogEntryType } from "../notes";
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
    /** The index in `parseNote(text).tokens`. Each token has its own row. */
    tokenIndex: number | null;
    createdAt: Instant;
  };
  /** `pathKey` is `path` after `normalizeText`. */
  tags: AccountRowKey & { path: string; pathKey: string };
  attachments: AccountRowKey & Attachment & { taskId: string; createdAt: Instant };
  logEntries: AccountRowKey & {
    taskId: string;
    type: LogEntryType;
    text: string;
    at: Instant;
  };
}
