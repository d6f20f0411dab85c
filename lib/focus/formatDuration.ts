import type { TFunction } from "i18next";

/** "17:42". */
export function formatCountdown(secondCount: number): string {
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}

/** "25m", "2h" or "1h 15m". */
export function formatDuration(secondCount: number, t: TFunction): string {
  const minuteCount = Math.round(secondCount / 60);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t("focus.duration.minutes", { minutes });
  if (minutes === 0) return t("focus.duration.hours", { hours });
  return t("focus.duration.hoursAndMinutes", { hours, minutes });
}
