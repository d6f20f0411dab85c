import { act, screen } from "@testing-library/react-native";
import { signOut } from "../../services/accounts/session";
import { runTimerCommand } from "../../services/focus/timer";
import { completeTask } from "../../services/tasks/completion";
import { getTask } from "../../services/tasks/getTask";
import { listOccurrences } from "../../services/tasks/occurrences";
import { toInstant } from "../support/notifications";
import {
  advanceTimers,
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addAccount, addTask, TEST_PASSWORD } from "../support/services";

/** The task "Dentist" is due at 15:00. */
async function createDeviceWithReminder(fields) {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Dentist", { dueTime: "15:00", ...fields });
  return { ...device, ...device.standIns, taskId };
}

async function respondToFirstNotification(
  { clock, notifications },
  action,
  localTime = "2027-01-12T15:00",
) {
  clock.setNow(localTime);
  await act(async () => notifications.sendResponse(notifications.delivered[0], action));
  await advanceTimers();
}

async function submitPassword() {
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Sign in");
}

describe("scheduling", () => {
  test("cancels a reminder when its task is completed", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device);
    expect(device.notifications.scheduled).toHaveLength(1);
    await pressControl("checkbox", "Dentist");
    expect(device.notifications.scheduled).toEqual([]);
  });

  test("removes task text on signing out", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device, "/settings");
    await pressButton("Sign out");
    expect(device.notifications.scheduled).toMatchObject([
      { content: { title: "Reminder for Mei" } },
    ]);
  });

  test("translates reminders when the language changes", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device, "/settings");
    await pressButton(/^Language/);
    await pressControl("radio", "简体中文");
    expect(device.notifications.scheduled[0].content.body).toMatch(/^今天/);
  });

  test("links to the system settings while the permission is refused", async () => {
    const device = await createDeviceWithReminder();
    device.notifications.isPermissionGranted = false;
    await renderApp(device, "/settings/notifications");
    await pressButton("Open system settings");
    expect(device.system.calls).toContainEqual({ method: "openSettings" });
  });

  test("schedules on returning from the system settings with the permission", async () => {
    const device = await createDeviceWithReminder();
    device.notifications.isPermissionGranted = false;
    await renderApp(device, "/settings/notifications");

    device.notifications.isPermissionGranted = true;
    await changeAppState("active");

    expect(screen.getByText("Notifications are on")).toBeOnTheScreen();
    expect(device.notifications.scheduled).toHaveLength(1);
  });

  test("cancels reminders when their switch is turned off", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device, "/settings/notifications");
    await pressControl("switch", /^Task reminders/);
    expect(device.notifications.scheduled).toEqual([]);
  });
});

describe("responses", () => {
  test("opens the task from a cold start", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device);
    screen.unmount();
    await respondToFirstNotification(device, "open");
    await renderApp(device);
    expect(await screen.findByRole("heading", { name: "Dentist" })).toBeOnTheScreen();
  });

  test("opens the task only after sign-in", async () => {
    const device = await createDeviceWithReminder();
    await signOut(device.context);
    await renderApp(device);
    await respondToFirstNotification(device, "open");
    expect(screen.queryByText("Dentist")).not.toBeOnTheScreen();
    await submitPassword();
    expect(await screen.findByRole("heading", { name: "Dentist" })).toBeOnTheScreen();
  });

  test("drops a response whose account signs in after the timeout", async () => {
    const device = await createDeviceWithReminder();
    await signOut(device.context);
    await renderApp(device);
    await respondToFirstNotification(device, "complete");
    device.clock.advanceMinutes(11);
    await submitPassword();
    await screen.findByRole("heading", { name: "Tasks" });
    expect((await getTask(device.context, device.taskId)).isDone).toBe(false);
  });

  test("does not complete the task when another account signs in", async () => {
    const device = await createDeviceWithReminder();
    await signOut(device.context);
    await addAccount(device.deviceContext, "Jun");
    await renderApp(device);
    await respondToFirstNotification(device, "complete");
    await pressButton(/^Jun, /);
    await submitPassword();
    await screen.findByText("No tasks yet");
    expect((await getTask(device.context, device.taskId)).isDone).toBe(false);
  });

  test("opens the Focus tab for the end of a focus", async () => {
    const device = await createDeviceWithReminder();
    await runTimerCommand(device.context, { type: "start", taskId: null });
    await renderApp(device, "/settings");
    await respondToFirstNotification(device, "open", "2027-01-12T09:26");
    expect(await screen.findByText("Short break")).toBeOnTheScreen();
  });

  test("completes the task", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device);
    await respondToFirstNotification(device, "complete");
    expect(screen.getByText("Task completed")).toBeOnTheScreen();
    expect((await getTask(device.context, device.taskId)).isDone).toBe(true);
  });

  test("does not reopen a task that is already completed", async () => {
    const device = await createDeviceWithReminder();
    await renderApp(device);
    await completeTask(device.context, device.taskId);
    await respondToFirstNotification(device, "complete");
    expect((await getTask(device.context, device.taskId)).isDone).toBe(true);
  });

  test("completes yesterday's occurrence from yesterday's reminder", async () => {
    const device = await createDeviceWithReminder({ scheduleKind: "daily" });
    await renderApp(device);
    await respondToFirstNotification(device, "complete", "2027-01-13T07:00");
    expect(await listOccurrences(device.context, device.taskId)).toMatchObject([
      { date: "2027-01-12", status: "done" },
    ]);
  });

  test("snoozes without a sign-in", async () => {
    const device = await createDeviceWithReminder();
    await signOut(device.context);
    await renderApp(device);
    await respondToFirstNotification(device, "snooze");
    expect(device.notifications.scheduled).toMatchObject([
      { content: { title: "Reminder for Mei" }, trigger: { at: toInstant("2027-01-12T15:10") } },
    ]);
  });
});

describe("without notifications", () => {
  test("shows Ready to start as a toast if the permission is refused", async () => {
    const device = await createDeviceWithReminder();
    await addTask(device.context, "Pay", { predecessorIds: [device.taskId] });
    device.notifications.isPermissionGranted = false;
    await renderApp(device);
    await pressControl("checkbox", "Dentist");
    expect(screen.getByText("Ready to start: Pay")).toBeOnTheScreen();
  });

  test("commits a write while the adapter fails", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const device = await createDeviceWithReminder();
    device.failures.setFailingNames(["notifications"]);
    await renderApp(device);
    await pressControl("checkbox", "Dentist");
    expect(screen.getByText("Task completed")).toBeOnTheScreen();
  });

  test("reports a scheduling failure in Settings, and retries", async () => {
    const device = await createDeviceWithReminder();
    device.failures.setFailingNames(["notifications.scheduleNotification"]);
    await renderApp(device, "/settings/notifications");
    device.failures.setFailingNames([]);
    await pressButton("Try again");
    expect(device.notifications.scheduled).toHaveLength(1);
  });
});
