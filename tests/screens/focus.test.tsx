import { fireEvent, screen } from "@testing-library/react-native";
import { runTimerCommand } from "../../services/focus/timer";
import { getTask } from "../../services/tasks/getTask";
import {
  advanceTimers,
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from "../support/screens";
import { addTask, dumpAccount } from "../support/services";

/** Opens the app `minuteCount` minutes after a focus on the task "Read" started. */
async function openAppDuringFocus(minuteCount, initialUrl = "/focus") {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Read");
  await runTimerCommand(device.context, { type: "start", taskId });
  device.standIns.clock.advanceMinutes(minuteCount);
  await renderApp(device, initialUrl);
  await advanceTimers();
  return { ...device, taskId, clock: device.standIns.clock };
}

function listHostProps() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === "string").map(
    (node) => node.props,
  );
}

test.each(["/focus", "/"])("a tick renders only the digits on %s", async (initialUrl) => {
  const { clock } = await openAppDuringFocus(0, initialUrl);
  // Rendering an element gives it a new props object.
  const previousProps = new Set(listHostProps());

  clock.setNow("2027-01-12T09:00:01");
  await advanceTimers(1000);

  const renderedProps = listHostProps().filter((props) => !previousProps.has(props));
  expect(renderedProps.map((props) => String(props.children))).toEqual(["24:59"]);
});

test("shows the right time after the app was in the background", async () => {
  const { clock } = await openAppDuringFocus(5);
  await changeAppState("background");
  clock.advanceMinutes(22);
  await changeAppState("active");
  expect(screen.getByRole("timer")).toHaveTextContent("Short break03:00");
});

test("shows 15:00 when the app is killed and reopened after 10 minutes", async () => {
  const device = await openAppDuringFocus(0);
  device.clock.advanceMinutes(10);
  await restartApp(device, "/focus");
  expect(await screen.findByRole("timer")).toHaveTextContent("Focus15:00");
});

test("keeps the elapsed time when the clock is set back in the background", async () => {
  const { clock } = await openAppDuringFocus(10);
  await changeAppState("background");
  clock.advanceMinutes(-60);
  await changeAppState("active");
  expect(screen.getByRole("timer")).toHaveTextContent("Focus15:00");
});

test("shows the countdown in the tab bar on another tab", async () => {
  await openAppDuringFocus(10, "/");
  expect(screen.getByRole("tab", { name: "Focus, timer running" })).toHaveTextContent("15:00");
});

test("asks before a stop discards minutes", async () => {
  await openAppDuringFocus(10);
  await pressButton("Stop");
  expect(
    screen.getByText("The 10 minutes so far won’t count toward your totals."),
  ).toBeOnTheScreen();
});

test("is idle after a confirmed stop", async () => {
  await openAppDuringFocus(10);
  await pressButton("Stop");
  await pressButton("Stop focus");
  expect(screen.getByRole("button", { name: "Start focus" })).toBeOnTheScreen();
});

test("lists ready tasks before blocked ones in the picker", async () => {
  const device = await createSignedInDevice();
  const readyId = await addTask(device.context, "Ready task", { priority: "low" });
  await addTask(device.context, "Blocked task", { priority: "high", predecessorIds: [readyId] });
  await renderApp(device, "/focus");
  await pressButton("Link a task");
  expect(screen.getAllByRole("checkbox")[0]).toHaveTextContent(/^Ready task/);
});

test("completes the task in one tap after a focus", async () => {
  const { context, taskId } = await openAppDuringFocus(26);
  await pressButton("Mark done");
  expect((await getTask(context, taskId)).isDone).toBe(true);
});

test("adds a log entry in one tap after a focus", async () => {
  const { context, taskId } = await openAppDuringFocus(26);
  await pressButton("Log progress");
  expect((await dumpAccount(context)).logEntries).toMatchObject([{ taskId, type: "progress" }]);
});

test("disables the log button once the focus is logged", async () => {
  await openAppDuringFocus(26);
  await pressButton("Log progress");
  expect(screen.getByRole("button", { name: "Logged" })).toBeDisabled();
});

test("lets a screen reader step through the chart's days", async () => {
  await openAppDuringFocus(24 * 60);
  fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "Jan 12 · 25m · 1 session" });
});

test("uses the focus length from Settings", async () => {
  await renderApp(await createSignedInDevice(), "/settings/focus");
  await pressButton("Increase Focus");
  await pressButton("Back");
  await pressControl("tab", "Focus");
  expect(screen.getByRole("timer")).toHaveTextContent("Focus30:00");
});

test("starts a focus from Task detail", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, `/task/${await addTask(device.context, "Read")}`);
  await pressButton("Start focus");
  expect(await screen.findByRole("button", { name: "Linked task: Read" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("asks before it moves a running focus to another task", async () => {
  const device = await createSignedInDevice();
  await runTimerCommand(device.context, { type: "start", taskId: null });
  await renderApp(device, `/task/${await addTask(device.context, "Read")}`);
  await pressButton("Start focus");
  await pressButton("Switch to this task");
  expect(await screen.findByRole("button", { name: "Linked task: Read" })).toBeOnTheScreen();
});
