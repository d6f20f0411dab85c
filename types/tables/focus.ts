import type { Instant } from "../dates";
import type { AccountRowKey, SqlBoolean } from "./columns";

export interface FocusTables {
  focusSessions: AccountRowKey & {
    taskId: string | null;
    kind: "focus" | "shortBreak" | "longBreak";
    startedAt: Instant;
    endedAt: Instant;
    /** Time on the timer, without pauses. */
    durationSeconds: number;
    completed: SqlBoolean;
  };
}
