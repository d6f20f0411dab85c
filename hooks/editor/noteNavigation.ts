import { router } from "expo-router";
import type { CalendarDate } from "../../types/dates";

/** Returns to the Tasks tab, filtered by the tag and the tags below it. */
export function openTag(tagPath: string): void {
  router.dismissTo({ pathname: "/", params: { tagPath } });
}

export function openDate(date: CalendarDate): void {
  router.dismissTo(`/calendar?date=${date}`);
}
