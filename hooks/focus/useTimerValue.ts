import { useCallback, useSyncExternalStore } from "react";
import { usePlatform } from "../../contexts/PlatformContext";
import { getRemainingMs } from "../../lib/focus/timer";
import type { ClockAdapter } from "../../types/adapters";
import type { FocusTimer } from "../../types/focus";

const TICK_MS = 1000;

/** Calls `listener` whenever the remaining time of a running `timer` reaches a whole second. */
export function subscribeToTicks(timer: FocusTimer, clock: ClockAdapter, listener: () => void) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick() {
    const delayMs = getRemainingMs(timer, clock.getNow()) % TICK_MS || TICK_MS;
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  if (timer.status === "running") scheduleTick();
  return () => clearTimeout(timeoutId);
}

/** Evaluates `selectValue` at each tick, and renders the component only when the value changes. */
export function useTimerValue<Value extends number | boolean>(
  timer: FocusTimer,
  selectValue: (timer: FocusTimer, now: Date) => Value,
): Value {
  const { clock } = usePlatform().adapters;
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(timer, clock, listener),
    [timer, clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(timer, clock.getNow()));
}
