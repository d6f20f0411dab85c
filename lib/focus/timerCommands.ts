import type { FocusPhase, FocusTimer } from "../../types/focus";
import {
  createIdleTimer,
  createRunningTimer,
  endPhase,
  isFocusInProgress,
  moveCheckpoint,
  type TimerEnvironment,
  type TimerTransition,
} from "./timer";

export type TimerCommand =
  | { type: "start" | "link"; taskId: string | null }
  | { type: "pause" | "resume" | "checkpoint" }
  // `phase` is the one that the user saw. The command is ignored if it has ended since.
  | { type: "skip" | "stop"; phase: FocusPhase };

function setStatus(timer: FocusTimer, status: FocusTimer["status"], now: Date): TimerTransition {
  if (timer.status === "idle") return { timer, sessions: [] };
  return { timer: { ...moveCheckpoint(timer, now), status }, sessions: [] };
}

/** A focus in progress continues with `taskId`, and a break ends early. */
function startFocus(timer: FocusTimer, taskId: string | null, environment: TimerEnvironment) {
  if (isFocusInProgress(timer)) return setStatus({ ...timer, taskId }, "running", environment.now);
  const idle = timer.status === "idle" ? { timer, sessions: [] } : endPhase(timer, environment);
  return { ...idle, timer: createRunningTimer({ ...idle.timer, taskId }, "focus", environment) };
}

/** `timer` must have been advanced to `environment.now`. */
export function applyTimerCommand(
  timer: FocusTimer,
  command: TimerCommand,
  environment: TimerEnvironment,
): TimerTransition {
  switch (command.type) {
    case "start":
      return startFocus(timer, command.taskId, environment);
    case "link":
      return { timer: { ...timer, taskId: command.taskId }, sessions: [] };
    case "pause":
      return setStatus(timer, "paused", environment.now);
    case "resume":
      return setStatus(timer, "running", environment.now);
    case "checkpoint":
      return setStatus(timer, timer.status, environment.now);
    case "skip":
    case "stop": {
      if (timer.status === "idle" || timer.phase !== command.phase) return { timer, sessions: [] };
      const ended = endPhase(timer, environment);
      if (command.type === "skip") return ended;
      return { ...ended, timer: createIdleTimer(ended.timer, environment) };
    }
  }
}
