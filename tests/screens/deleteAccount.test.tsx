import { screen } from "@testing-library/react-native";
import { listAccounts } from "../../services/accounts/accountRows";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask, TEST_PASSWORD } from "../support/services";

async function submitPassword(device, password) {
  await renderApp(device, "/settings");
  await pressButton("Delete account");
  await typeText("Password", password);
  await pressButton("Delete account");
}

test("a wrong password gets a message", async () => {
  await submitPassword(await createSignedInDevice(), "incorrect");

  expect(await screen.findByRole("alert")).toHaveTextContent("Wrong password");
});

test("cancelling the confirmation keeps the account", async () => {
  const device = await createSignedInDevice();
  await submitPassword(device, TEST_PASSWORD);

  await pressButton("Cancel");

  expect(await listAccounts(device.deviceContext)).toHaveLength(1);
});

test("deleting the only account leads to the welcome screen", async () => {
  await submitPassword(await createSignedInDevice(), TEST_PASSWORD);

  await pressButton("Delete forever");

  expect(await screen.findByText("Works offline")).toBeOnTheScreen();
});

test("deletion removes the account's scheduled and delivered notifications", async () => {
  const device = await createSignedInDevice();
  const { notifications, clock } = device.standIns;
  await addTask(device.context, "Delivered", { dueTime: "09:30" });
  await addTask(device.context, "Scheduled", { dueTime: "15:00" });
  await submitPassword(device, TEST_PASSWORD);
  clock.advanceMinutes(60);
  expect([notifications.scheduled.length, notifications.delivered.length]).toEqual([1, 1]);

  await pressButton("Delete forever");
  await screen.findByText("Works offline");
  await advanceTimers();

  expect([...notifications.scheduled, ...notifications.delivered]).toEqual([]);
});
