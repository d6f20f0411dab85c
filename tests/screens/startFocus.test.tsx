import { screen } from "@testing-library/react-native";
import { runTimerCommand } from "../../services/focus/timer";
import { createSignedInDevice, pressButton, renderApp } from "../support/screens";
import { addTask } from "../support/services";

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
