import { useCalendars } from "expo-localization";
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { createDateFormatter, type DateFormatter } from "../lib/dates/dateFormatter";
import { toCalendarDate } from "../lib/dates/localTime";
import type { ClockAdapter } from "../types/adapters";
import type { CalendarDate } from "../types/dates";
import { createRequiredContext } from "./createRequiredContext";
import { usePlatform } from "./PlatformContext";

const MINUTE_MS = 60_000;

interface Dates extends DateFormatter {
  today: CalendarDate;
  timeZoneOffset: number;
}

const [DateContext, useDates] = createRequiredContext<Dates>("DateContext");

export { useDates };

/** Calls `listener` at the start of each minute and when the app's state changes. */
function subscribeToClock(clock: ClockAdapter, listener: () => void) {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      listener();
      scheduleTick();
    }, delayMs);
  }
  scheduleTick();
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Provides today's date, and formatters for the current language and clock style. */
export function DateProvider({ children }: { children: ReactNode }) {
  const { clock } = usePlatform().adapters;
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const is24HourClock = useCalendars()[0].uses24hourClock ?? language !== "en";

  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(clock, listener),
    [clock],
  );
  const today = useSyncExternalStore(subscribe, () => toCalendarDate(clock.getNow()));
  const timeZoneOffset = useSyncExternalStore(subscribe, () => clock.getNow().getTimezoneOffset());

  const dates = useMemo(
    () => ({
      today,
      timeZoneOffset,
      ...createDateFormatter({ t, language, today, is24HourClock }),
    }),
    [t, language, today, timeZoneOffset, is24HourClock],
  );
  return <DateContext value={dates}>{children}</DateContext>;
}
