import type { PhaseMinutes } from "../types/focus";

export const DEFAULT_PHASE_MINUTES: PhaseMinutes = { focus: 25, shortBreak: 5, longBreak: 15 };

export const PHASE_MINUTE_RANGES = {
  focus: { min: 5, max: 120, step: 5 },
  shortBreak: { min: 1, max: 30, step: 1 },
  longBreak: { min: 5, max: 60, step: 5 },
};

/** A long break follows this many completed focus periods. */
export const FOCUS_COUNT_PER_CYCLE = 4;
/** After this much idle time, the next focus starts a new cycle. */
export const CYCLE_TIMEOUT_MS = 8 * 60 * 60_000;
export const CHART_DAY_COUNT = 30;
