import type { CalendarDate } from "./dates";

export const LOG_ENTRY_TYPES = [
  "progress",
  "blocker",
  "milestone",
  "decision",
  "note",
  "review",
] as const;

export type LogEntryType = (typeof LOG_ENTRY_TYPES)[number];

/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Binds a `[[title]]` token to a task. Tokens with equal titles take their bindings in order. */
export interface LinkBinding {
  title: string;
  taskId: string;
  /** Set for display, when the task is in the recycle bin. */
  isDeleted?: boolean;
}

/** The Markdown of a body or log entry, with the targets of its task links. */
export interface LinkedText {
  text: string;
  links: LinkBinding[];
}

export interface Attachment {
  id: string;
  fileName: string;
  /** Relative to the account's directory. The app generates it, and it needs no URI encoding. */
  relativePath: string;
  mime: string;
  sizeBytes: number;
}

export type TaskRelationKind = "dependency" | "parentChild" | "reference" | "log";

/** One edge of the graph. Several `relations` rows can stand behind it, one for each token. */
export type RelationEdge = { fromTaskId: string } & (
  | { kind: TaskRelationKind; toTaskId: string }
  | { kind: "tag"; tagPath: string }
  | { kind: "dateMention"; toDate: CalendarDate }
);
