import type { Instant } from "./dates";

export const FOCUS_PHASES = ["focus", "shortBreak", "longBreak"] as const;

export type FocusPhase = (typeof FOCUS_PHASES)[number];
export type PhaseMinutes = Record<FocusPhase, number>;

export interface FocusTimer {
  status: "idle" | "running" | "paused";
  /** `focus` while the timer is idle. */
  phase: FocusPhase;
  taskId: string | null;
  /** Completed focus periods since the last long break. */
  completedFocusCount: number;
  startedAt: Instant;
  durationMs: number;
  /** The time on the timer at `checkpointAt`, without pauses. */
  elapsedMs: number;
  checkpointAt: Instant;
}

/** A phase that has ended. */
export interface FocusSession {
  taskId: string | null;
  kind: FocusPhase;
  startedAt: Instant;
  endedAt: Instant;
  /** Time on the timer, without pauses. */
  durationSeconds: number;
  completed: boolean;
}
