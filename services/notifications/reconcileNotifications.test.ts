import { MAX_SCHEDULED_COUNT } from "../../constants/notifications";
import { addDays } from "../../lib/dates/calendarDate";
import { createNotificationFixture, toInstant } from "../../tests/support/notifications";
import { addAccount, addTask } from "../../tests/support/services";
import { signOut, startSession } from "../accounts/session";
import { runTimerCommand } from "../focus/timer";
import { updateTask } from "../tasks/saveTask";
import { setKindEnabled } from "./notificationSettings";

/** The task "Dentist" has a reminder at 15:00, and a focus on it started at 09:00. */
async function scheduleFocusAndReminder() {
  const fixture = await createNotificationFixture();
  const taskId = await addTask(fixture.context, "Dentist", { dueTime: "15:00" });
  await runTimerCommand(fixture.context, { type: "start", taskId });
  return { ...fixture, taskId, requests: await fixture.reconcileRequests() };
}

function listTimerTimes(requests) {
  return requests
    .filter(({ content }) => content.kind === "timer")
    .map(({ trigger }) => new Date(trigger.at).toTimeString().slice(0, 5));
}

const listTitles = (requests) => requests.map(({ content }) => content.title);

describe("timer", () => {
  test("schedules the ends of the focus and of its break", async () => {
    const { requests } = await scheduleFocusAndReminder();
    expect(listTimerTimes(requests)).toEqual(["09:25", "09:30"]);
  });

  test.each([
    ["pause", []],
    ["stop", []],
    ["skip", ["09:15"]],
  ])("after a %s at 09:10, schedules %j", async (type, expectedTimes) => {
    const { context, clock, reconcileRequests } = await scheduleFocusAndReminder();
    clock.advanceMinutes(10);
    await runTimerCommand(context, { type, phase: "focus" });
    expect(listTimerTimes(await reconcileRequests())).toEqual(expectedTimes);
  });

  test("delays both ends by the length of a pause", async () => {
    const { context, clock, reconcileRequests } = await scheduleFocusAndReminder();
    await runTimerCommand(context, { type: "pause" });
    clock.advanceMinutes(7);
    await runTimerCommand(context, { type: "resume" });
    expect(listTimerTimes(await reconcileRequests())).toEqual(["09:32", "09:37"]);
  });

  test("does not cancel a due request that the system has yet to deliver", async () => {
    const { clock, notifications, requests, reconcileRequests } = await scheduleFocusAndReminder();
    const pendingList = requests.map((request) => ({ id: request.id, request }));
    jest.spyOn(notifications, "listScheduledNotifications").mockResolvedValue(pendingList);
    const cancelSpy = jest.spyOn(notifications, "cancelNotification");
    clock.advanceMinutes(25);
    await reconcileRequests();
    expect(cancelSpy).not.toHaveBeenCalled();
  });
});

describe("accounts", () => {
  const PRIVATE_TITLES = ["Focus complete", "Break is over", "Reminder for Mei"];

  test("shows task text for the account that signed in last", async () => {
    const { requests } = await scheduleFocusAndReminder();
    expect(listTitles(requests)).toEqual(["Focus complete: Dentist", "Break is over", "Dentist"]);
  });

  test("removes task text after signing out", async () => {
    const { context, reconcileRequests } = await scheduleFocusAndReminder();
    await signOut(context);
    expect(listTitles(await reconcileRequests())).toEqual(PRIVATE_TITLES);
  });

  test("leaves no task text if rescheduling fails after signing out", async () => {
    const { context, standIns, notifications, reconcileRequests } =
      await scheduleFocusAndReminder();
    await signOut(context);
    standIns.failures.setFailingNames(["notifications.scheduleNotification"]);
    await expect(reconcileRequests()).rejects.toThrow();
    expect(listTitles(notifications.scheduled)).toEqual(["Break is over"]);
  });

  test("removes task text when another account signs in", async () => {
    const { deviceContext, reconcileRequests } = await scheduleFocusAndReminder();
    await startSession((await addAccount(deviceContext, "Jun")).context);
    expect(listTitles(await reconcileRequests())).toEqual(PRIVATE_TITLES);
  });

  test("dismisses delivered notifications when another account signs in", async () => {
    const { deviceContext, clock, notifications } = await scheduleFocusAndReminder();
    clock.setNow("2027-01-12T16:00");
    await startSession((await addAccount(deviceContext, "Jun")).context);
    expect(notifications.delivered).toEqual([]);
  });

  test("dismisses the delivered notifications of a deleted account", async () => {
    const { context, clock, notifications, reconcileRequests } = await scheduleFocusAndReminder();
    clock.setNow("2027-01-12T16:00");
    await context.database.deleteFrom("accounts").execute();
    await reconcileRequests();
    expect(notifications.delivered).toEqual([]);
  });

  test("cancels the requests of a deleted account", async () => {
    const { context, reconcileRequests } = await scheduleFocusAndReminder();
    await context.database.deleteFrom("accounts").execute();
    expect(await reconcileRequests()).toEqual([]);
  });
});

describe("request limit", () => {
  const getDueDate = (index) => addDays("2027-01-13", index);

  /** Two accounts alternate in having one reminder a day, and a focus is running. */
  async function scheduleDailyReminders(reminderCount) {
    const { context, deviceContext, reconcileRequests } = await createNotificationFixture();
    const contexts = [context, (await addAccount(deviceContext, "Jun")).context];
    for (let index = reminderCount - 1; index >= 0; index--) {
      await addTask(contexts[index % 2], "Task", { dueDate: getDueDate(index), dueTime: "12:00" });
    }
    await runTimerCommand(context, { type: "start", taskId: null });
    return reconcileRequests();
  }

  test("keeps the timer and the nearest reminders of all accounts", async () => {
    const requests = await scheduleDailyReminders(70);
    const reminderTimes = Array.from({ length: 58 }, (_, index) => `${getDueDate(index)}T12:00`);
    const expectedTimes = ["2027-01-12T09:25", "2027-01-12T09:30", ...reminderTimes];
    expect(requests.map(({ trigger }) => trigger.at)).toEqual(expectedTimes.map(toInstant));
  });

  test("asks the user to open the app if one reminder does not fit", async () => {
    const requests = await scheduleDailyReminders(MAX_SCHEDULED_COUNT - 1);
    expect(requests.at(-1).content.body).toMatch(/^Open Daylace/);
  });

  test("does not ask if the reminders fit exactly", async () => {
    const requests = await scheduleDailyReminders(MAX_SCHEDULED_COUNT - 2);
    expect(requests.at(-1).content.target.type).toBe("reminder");
  });
});

describe("updates", () => {
  test("schedules only the request that differs", async () => {
    const { context, taskId, notifications, reconcileRequests } = await scheduleFocusAndReminder();
    const scheduleSpy = jest.spyOn(notifications, "scheduleNotification");
    await updateTask(context, taskId, { dueTime: "16:00" });
    await reconcileRequests();
    expect(listTitles(scheduleSpy.mock.calls.flat())).toEqual(["Dentist"]);
  });

  test("schedules the other requests when one fails", async () => {
    const { context, notifications, reconcileRequests } = await createNotificationFixture();
    await runTimerCommand(context, { type: "start", taskId: null });
    jest.spyOn(notifications, "scheduleNotification").mockRejectedValueOnce(new Error("Refused"));
    await expect(reconcileRequests()).rejects.toThrow("Refused");
    expect(listTitles(notifications.scheduled)).toEqual(["Break is over"]);
  });

  test.each([
    ["timer", ["reminder"]],
    ["reminder", ["timer", "timer"]],
  ])("cancels the %s kind when its switch is turned off", async (kind, expectedKinds) => {
    const { context, reconcileRequests } = await scheduleFocusAndReminder();
    await setKindEnabled(context, kind, false);
    expect((await reconcileRequests()).map(({ content }) => content.kind)).toEqual(expectedKinds);
  });
});

describe("permission", () => {
  async function createRefusingUser() {
    const fixture = await createNotificationFixture();
    jest.spyOn(fixture.notifications, "getPermission").mockResolvedValue("requestable");
    const promptSpy = jest
      .spyOn(fixture.notifications, "requestPermission")
      .mockResolvedValue(false);
    return { ...fixture, promptSpy };
  }

  test("is not requested while there is nothing to schedule", async () => {
    const { context, promptSpy, reconcileRequests } = await createRefusingUser();
    await addTask(context, "No due time");
    await reconcileRequests();
    expect(promptSpy).not.toHaveBeenCalled();
  });

  test("is requested only once, although the system would prompt again", async () => {
    const { context, promptSpy, reconcileRequests } = await createRefusingUser();
    await addTask(context, "Dentist", { dueTime: "15:00" });
    await reconcileRequests();
    await reconcileRequests();
    expect(promptSpy).toHaveBeenCalledTimes(1);
  });
});
