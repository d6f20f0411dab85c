import type { ReminderTime } from "./reminderTimes";

/** Returns the first `maxCount` reminders in time order, later occurrences included. */
export function selectNearestReminders<Reminder extends { time: ReminderTime }>(
  reminders: readonly Reminder[],
  maxCount: number,
): Reminder[] {
  const queue = [...reminders].sort((first, second) => first.time.fireMs - second.time.fireMs);
  const selected: Reminder[] = [];
  while (selected.length < maxCount) {
    const reminder = queue.shift();
    if (!reminder) break;
    selected.push(reminder);

    const time = reminder.time.getNextTime?.();
    if (!time) continue;
    const laterIndex = queue.findIndex((other) => other.time.fireMs > time.fireMs);
    queue.splice(laterIndex < 0 ? queue.length : laterIndex, 0, { ...reminder, time });
  }
  return selected;
}
