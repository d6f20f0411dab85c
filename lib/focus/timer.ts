import { CYCLE_TIMEOUT_MS, FOCUS_COUNT_PER_CYCLE } from "../../constants/focus";
import type { FocusPhase, FocusSession, FocusTimer, PhaseMinutes } from "../../types/focus";

export interface TimerEnvironment {
  now: Date;
  phaseMinutes: PhaseMinutes;
}

/** The next state of the timer, and the phases that ended on the way to it. */
export interface TimerTransition {
  timer: FocusTimer;
  sessions: FocusSession[];
}

type Cycle = Pick<FocusTimer, "taskId" | "completedFocusCount">;

export function createRunningTimer(
  { taskId, completedFocusCount }: Cycle,
  phase: FocusPhase,
  { now, phaseMinutes }: TimerEnvironment,
): FocusTimer {
  return {
    status: "running",
    phase,
    taskId,
    completedFocusCount,
    startedAt: now.toISOString(),
    durationMs: phaseMinutes[phase] * 60_000,
    elapsedMs: 0,
    checkpointAt: now.toISOString(),
  };
}

export function createIdleTimer(cycle: Cycle, environment: TimerEnvironment): FocusTimer {
  return { ...createRunningTimer(cycle, "focus", environment), status: "idle" };
}

export function isFocusInProgress(timer: FocusTimer): boolean {
  return timer.phase === "focus" && timer.status !== "idle";
}

/** Negative if the clock was set back. */
function getMsSinceCheckpoint(timer: FocusTimer, now: Date): number {
  return now.getTime() - Date.parse(timer.checkpointAt);
}

export function getElapsedMs(timer: FocusTimer, now: Date): number {
  const runningMs = timer.status === "running" ? Math.max(0, getMsSinceCheckpoint(timer, now)) : 0;
  return Math.min(timer.durationMs, timer.elapsedMs + runningMs);
}

export function getRemainingMs(timer: FocusTimer, now: Date): number {
  return timer.durationMs - getElapsedMs(timer, now);
}

/** Whether the running phase has ended, or the clock was set back past the checkpoint. */
export function isTimerStale(timer: FocusTimer, now: Date): boolean {
  if (timer.status !== "running") return false;
  return getRemainingMs(timer, now) === 0 || getMsSinceCheckpoint(timer, now) < 0;
}

export function moveCheckpoint(timer: FocusTimer, now: Date): FocusTimer {
  return { ...timer, elapsedMs: getElapsedMs(timer, now), checkpointAt: now.toISOString() };
}

export function getBreakPhase(completedFocusCount: number): "shortBreak" | "longBreak" {
  return completedFocusCount >= FOCUS_COUNT_PER_CYCLE ? "longBreak" : "shortBreak";
}

function createSession(timer: FocusTimer, now: Date): FocusSession {
  const elapsedMs = getElapsedMs(timer, now);
  // After the clock was set back, the stored start can be later than the end.
  const startMs = Math.min(Date.parse(timer.startedAt), now.getTime() - elapsedMs);
  return {
    taskId: timer.phase === "focus" ? timer.taskId : null,
    kind: timer.phase,
    startedAt: new Date(startMs).toISOString(),
    endedAt: now.toISOString(),
    durationSeconds: Math.floor(elapsedMs / 1000),
    completed: elapsedMs === timer.durationMs,
  };
}

/** Ends the phase at `environment.now`. A break follows a focus; after a break the timer is idle. */
export function endPhase(timer: FocusTimer, environment: TimerEnvironment): TimerTransition {
  const session = createSession(timer, environment.now);
  const sessions = [session];
  if (timer.phase !== "focus") {
    const completedFocusCount = timer.phase === "longBreak" ? 0 : timer.completedFocusCount;
    return { timer: createIdleTimer({ ...timer, completedFocusCount }, environment), sessions };
  }

  const completedFocusCount = timer.completedFocusCount + (session.completed ? 1 : 0);
  const phase = getBreakPhase(completedFocusCount);
  return {
    timer: createRunningTimer({ ...timer, completedFocusCount }, phase, environment),
    sessions,
  };
}

function endPhaseOnSchedule(timer: FocusTimer, phaseMinutes: PhaseMinutes): TimerTransition {
  const endTime = new Date(Date.parse(timer.checkpointAt) + timer.durationMs - timer.elapsedMs);
  return endPhase(timer, { now: endTime, phaseMinutes });
}

/** Returns the state that a stored `timer` has reached by `environment.now` with no user input. */
export function advanceTimer(timer: FocusTimer, environment: TimerEnvironment): TimerTransition {
  const { now, phaseMinutes } = environment;
  if (timer.status === "idle") {
    const isCycleExpired = getMsSinceCheckpoint(timer, now) >= CYCLE_TIMEOUT_MS;
    const completedFocusCount = isCycleExpired ? 0 : timer.completedFocusCount;
    const durationMs = phaseMinutes.focus * 60_000;
    return { timer: { ...timer, completedFocusCount, durationMs }, sessions: [] };
  }
  if (!isTimerStale(timer, now)) return { timer, sessions: [] };
  if (getRemainingMs(timer, now) > 0) return { timer: moveCheckpoint(timer, now), sessions: [] };

  const ended = endPhaseOnSchedule(timer, phaseMinutes);
  const advanced = advanceTimer(ended.timer, environment);
  return { timer: advanced.timer, sessions: [...ended.sessions, ...advanced.sessions] };
}

/** Returns the sessions that `timer` will complete with no user input, in order. */
export function predictSessions(timer: FocusTimer, phaseMinutes: PhaseMinutes): FocusSession[] {
  if (timer.status !== "running") return [];
  const ended = endPhaseOnSchedule(timer, phaseMinutes);
  return [...ended.sessions, ...predictSessions(ended.timer, phaseMinutes)];
}
