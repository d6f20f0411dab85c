import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import type { ClockAdapter } from "../types/adapters";

function getSystemTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone, and React Native never resets that cache. So the app reloads when it
 * returns to the foreground in another zone. Drafts and the timer were stored when it left.
 */
export function createClockAdapter(): ClockAdapter {
  const initialTimeZone = getSystemTimeZone();
  AppState.addEventListener("change", (status) => {
    if (status === "active" && getSystemTimeZone() !== initialTimeZone) void reloadAppAsync();
  });
  return { getNow: () => new Date() };
}
