import { screen } from "@testing-library/react-native";
import { COLORS } from "../../constants/design/tokens";
import { getTaskInput } from "../../services/tasks/getTask";
import {
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addAccount, addTask, createTestDevice, TEST_PASSWORD } from "../support/services";

async function createDeviceWithDependency() {
  const device = await createSignedInDevice();
  const predecessorId = await addTask(device.context, "Task A");
  await addTask(device.context, "Task B", { predecessorIds: [predecessorId] });
  return { device, predecessorId };
}

test("acceptance check 1: a high-priority task for today appears under Today with a red dot", async () => {
  await renderApp(await createSignedInDevice());

  await pressButton("New task");
  await typeText("Title", "Draft slides");
  await pressButton("Priority: Medium");
  await pressControl("radio", "High");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Today, 1" })).toBeOnTheScreen();
  expect(screen.getByText("Draft slides")).toBeOnTheScreen();
  expect(screen.getByTestId("priority-dot")).toHaveStyle({ backgroundColor: COLORS.light.high });
});

test("acceptance check 2: completing a predecessor unlocks its successor and notifies", async () => {
  const { device } = await createDeviceWithDependency();
  await renderApp(device);
  expect(screen.getByLabelText(/^Task B, .*Waits for Task A/)).toBeOnTheScreen();

  await pressControl("checkbox", "Task A");

  expect(screen.queryByLabelText(/Waits for/)).not.toBeOnTheScreen();
  expect(device.standIns.notifications.delivered).toMatchObject([
    { title: "Ready to start: Task B" },
  ]);
});

test("acceptance check 3: a dependency cycle is refused", async () => {
  const { device, predecessorId } = await createDeviceWithDependency();
  await renderApp(device, `/task/edit?taskId=${predecessorId}`);

  await pressButton("Waits for");
  await pressControl("checkbox", "Task B");
  await pressButton("Done");
  await pressButton("Save");

  expect(screen.getByText("This would create a loop")).toBeOnTheScreen();
  expect((await getTaskInput(device.context, predecessorId)).predecessorIds).toEqual([]);
});

test("acceptance check 4: a task restored from the recycle bin keeps its relations", async () => {
  const { device, predecessorId } = await createDeviceWithDependency();
  await renderApp(device, `/task/${predecessorId}`);

  await pressButton("More");
  await pressButton("Delete");
  await pressButton("Settings");
  await pressButton("Recycle bin");
  await pressButton("Restore Task A");
  await pressButton("Back");
  await pressButton("Back");

  expect(screen.getByRole("checkbox", { name: "Task A" })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Task B, .*Waits for Task A/)).toBeOnTheScreen();
});

test("acceptance check 8: a daily task completed today is open again tomorrow", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Stretch", { scheduleKind: "daily" });
  await renderApp(device);
  await pressControl("checkbox", "Stretch");
  expect(screen.getByRole("checkbox", { name: "Stretch" })).toBeChecked();

  device.standIns.clock.setNow("2027-01-13T07:00");
  await changeAppState("active");

  expect(screen.getByRole("button", { name: "Today, 1" })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
});

test("acceptance check 11: an account sees none of another account's tasks", async () => {
  const device = await createTestDevice({ isFileBacked: true });
  const { context } = await addAccount(device.deviceContext, "P");
  await addAccount(device.deviceContext, "Q");
  await addTask(context, "Private to P");
  await renderApp(device);

  await pressButton(/^Q, /);
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Sign in");

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
  expect(screen.queryByText("Private to P")).not.toBeOnTheScreen();
});
