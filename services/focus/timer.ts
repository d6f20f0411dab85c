import { z } from "zod";
import { DEFAULT_PHASE_MINUTES, PHASE_MINUTE_RANGES } from "../../constants/focus";
import {
  advanceTimer,
  createIdleTimer,
  isTimerStale,
  type TimerEnvironment,
} from "../../lib/focus/timer";
import { applyTimerCommand, type TimerCommand } from "../../lib/focus/timerCommands";
import { parseInput } from "../../lib/validation";
import type { FocusPhase, FocusTimer, PhaseMinutes } from "../../types/focus";
import { createRowKey, type ServiceContext } from "../context";
import { insertRows, toSqlBoolean } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { getAccountSetting, setAccountSetting, type Setting } from "../settings/settings";

function createMinutesSchema(phase: FocusPhase) {
  return z.int().min(PHASE_MINUTE_RANGES[phase].min).max(PHASE_MINUTE_RANGES[phase].max);
}

const phaseMinutesSchema = z.object({
  focus: createMinutesSchema("focus"),
  shortBreak: createMinutesSchema("shortBreak"),
  longBreak: createMinutesSchema("longBreak"),
});

const PHASE_MINUTES_SETTING: Setting<PhaseMinutes> = {
  key: "phaseMinutes",
  schema: phaseMinutesSchema.catch(DEFAULT_PHASE_MINUTES),
};

export function getPhaseMinutes(context: ServiceContext): Promise<PhaseMinutes> {
  return getAccountSetting(context, PHASE_MINUTES_SETTING);
}

/** Returns the timer as it was last written. Its phase may have ended since. */
export async function loadStoredTimer(
  context: ServiceContext,
): Promise<{ timer: FocusTimer; environment: TimerEnvironment }> {
  const row = await context.database
    .selectFrom("focusTimers")
    .select(["status", "phase", "taskId", "completedFocusCount"])
    .select(["startedAt", "durationMs", "elapsedMs", "checkpointAt"])
    .where("accountId", "=", context.accountId)
    .executeTakeFirst();
  const phaseMinutes = await getPhaseMinutes(context);
  const environment = { phaseMinutes, now: context.adapters.clock.getNow() };
  const timer = row ?? createIdleTimer({ taskId: null, completedFocusCount: 0 }, environment);
  return { timer, environment };
}

/** Stores the phases that have ended by themselves, then applies `command`. */
export function runTimerCommand(
  context: ServiceContext,
  command: TimerCommand,
): Promise<FocusTimer> {
  return runTransaction(context, async (context) => {
    const { database, accountId } = context;
    const { timer: storedTimer, environment } = await loadStoredTimer(context);
    const advanced = advanceTimer(storedTimer, environment);
    const { timer, sessions } = applyTimerCommand(advanced.timer, command, environment);

    const sessionRows = [...advanced.sessions, ...sessions].map((session) => ({
      ...createRowKey(context),
      ...session,
      completed: toSqlBoolean(session.completed),
    }));
    await insertRows(database, "focusSessions", sessionRows);
    await database
      .replaceInto("focusTimers")
      .values({ accountId, id: accountId, ...timer })
      .execute();
    return timer;
  });
}

/** Stores the elapsed time, which a clock that is set back later cannot take away. */
export function storeCheckpoint(context: ServiceContext): Promise<FocusTimer> {
  return runTimerCommand(context, { type: "checkpoint" });
}

/** Returns the current timer. Call it before reading `focusSessions`: it stores ended phases. */
export async function loadFocusTimer(context: ServiceContext): Promise<FocusTimer> {
  const { timer, environment } = await loadStoredTimer(context);
  if (isTimerStale(timer, environment.now)) return storeCheckpoint(context);
  return advanceTimer(timer, environment).timer;
}

/** A phase that has already started keeps its length. */
export function updatePhaseMinutes(context: ServiceContext, changes: Partial<PhaseMinutes>) {
  return runTransaction(context, async (context) => {
    await loadFocusTimer(context);
    const input = { ...(await getPhaseMinutes(context)), ...changes };
    await setAccountSetting(context, PHASE_MINUTES_SETTING, parseInput(phaseMinutesSchema, input));
  });
}
