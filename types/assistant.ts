import type { CalendarDate } from "./dates";
import type { TaskReference } from "./tasks";

export const PROVIDER_TYPES = ["openaiCompatible", "ollama", "gemini"] as const;
export const REPORT_KINDS = ["dailyReport", "weeklyReport", "monthlyReport"] as const;

export type ProviderType = (typeof PROVIDER_TYPES)[number];
export type ReportKind = (typeof REPORT_KINDS)[number];

/** `text` is the user's message. */
export type ChatRequest =
  { kind: "question" | ReportKind; text: string } | { kind: "split"; text: string; taskId: string };

/** Both dates are inclusive. */
export interface Period {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** A user's message with its reply. `id` is that of the user's message. */
export interface ChatTurn {
  id: string;
  kind: ChatRequest["kind"];
  text: string;
  /** The task to split, unless it was deleted. */
  taskId: string | null;
  sharedTaskCount: number;
  replyText: string;
  isStopped: boolean;
  /** The tasks that were made from the reply and still exist. */
  createdTasks: TaskReference[];
}
