import { SNOOZE_MINUTES } from "../../constants/notifications";

export const notifications = {
  title: "Notifications",
  readyToStart: "Ready to start: {{title}}",
  readyToStartMany: "Ready to start: {{title}} and {{otherCount}} more",
  reminder: {
    dueToday: "Due today at {{time}}",
    dueTomorrow: "Due tomorrow at {{time}}",
    dueOnDate: "Due {{date}} at {{time}}",
    privateTitle: "Reminder for {{username}}",
    privateBody: "Sign in to see the task.",
  },
  overflow: {
    title: "You have more reminders",
    body: "Open Daylace to see what’s due and keep them coming.",
  },
  focusEnd: {
    title: "Focus complete",
    titleWithTask: "Focus complete: {{title}}",
    body: "Your {{minutes}}-minute break has started.",
  },
  breakEnd: { title: "Break is over", body: "Start the next session when you’re ready." },
  actions: { complete: "Complete", snooze: `Snooze ${SNOOZE_MINUTES} min` },
  responses: {
    snoozed: `You’ll be reminded again in ${SNOOZE_MINUTES} minutes`,
    signIn: "Sign in as {{username}} to continue",
    outdated: "That task was completed, changed or deleted after the reminder",
  },
  kindsTitle: "Notify me about",
  kinds: {
    reminder: { title: "Task reminders", summary: "For tasks that have a due time" },
    timer: { title: "Focus timer", summary: "When a session or a break ends" },
    ready: { title: "Ready to start", summary: "When a task has nothing left to wait for" },
  },
  permission: {
    granted: {
      title: "Notifications are on",
      message: "You can change sounds and banners in your phone’s settings.",
      action: "Open system settings",
    },
    requestable: {
      title: "Notifications aren’t on yet",
      message: "Allow them to get reminders and to hear when the timer ends.",
      action: "Allow notifications",
    },
    blocked: {
      title: "Notifications are off",
      message:
        "Everything else works, but you won’t get reminders or timer alerts until you allow them.",
      action: "Open system settings",
    },
    failed: {
      title: "Couldn’t schedule notifications",
      message:
        "Your tasks are saved, but some reminders may not arrive. If this continues, restart your phone.",
      action: "Try again",
    },
  },
  settingsUnavailable: "Couldn’t open the settings. Find Daylace in your phone’s Settings app.",
  privacyNote:
    "Your reminders keep arriving after you sign out or someone else signs in, but without the task’s title.",
};
