import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listOccurrences } from "../../services/tasks/occurrences";
import { getTaskRow } from "../../services/tasks/taskRows";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

function getDay(name) {
  return screen.getByRole("radio", { name });
}

async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTimers();
}

test("a day's label has its task count and overdue count", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Late", { dueDate: "2027-01-11" });

  await renderApp(device, "/calendar");

  expect(getDay("Monday, January 11, 2027, 1 task, 1 overdue")).toBeOnTheScreen();
});

test("a tapped day's task can be completed", async () => {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Dentist", { dueDate: "2027-01-20" });
  await renderApp(device, "/calendar");

  await pressControl("radio", /January 20, 2027/);
  await pressControl("checkbox", "Dentist");

  expect(await getTaskRow(device.context, taskId)).toMatchObject({ status: "done" });
});

test("completing a repeating task completes only the selected day's occurrence", async () => {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Stretch", { scheduleKind: "daily" });
  await renderApp(device, "/calendar?date=2027-01-20");

  await pressControl("checkbox", "Stretch");

  expect(await listOccurrences(device.context, taskId)).toMatchObject([
    { date: "2027-01-20", status: "done" },
  ]);
});

test("Add task creates a task on the selected day", async () => {
  await renderApp(await createSignedInDevice(), "/calendar?date=2027-03-05");

  await pressButton("Add task");
  await typeText("Title", "Pay rent");
  await pressButton("Save");

  expect(getDay("Friday, March 5, 2027, 1 task")).toBeChecked();
});

test("Today returns from another month", async () => {
  await renderApp(await createSignedInDevice(), "/calendar?date=2028-06-05");

  await pressButton("Today");

  expect(getDay("Tuesday, January 12, 2027")).toBeChecked();
});

test("a link with an invalid date shows today", async () => {
  await renderApp(await createSignedInDevice(), "/calendar?date=2027-02-30");

  expect(getDay("Tuesday, January 12, 2027")).toBeChecked();
});

test("a second link to the same date returns from the Gantt view to that day", async () => {
  await renderApp(await createSignedInDevice());
  await openLink("/calendar?date=2027-03-05");
  await pressControl("radio", "Gantt");

  await openLink("/calendar?date=2027-03-05");

  expect(getDay("Friday, March 5, 2027")).toBeChecked();
});

test("with the Ready chip on, a card says how many tasks it unblocks", async () => {
  const device = await createSignedInDevice();
  const predecessorIds = [await addTask(device.context, "Draft")];
  await addTask(device.context, "Review", { predecessorIds });
  await addTask(device.context, "Print", { predecessorIds });
  await renderApp(device);
  expect(screen.queryByText("Unblocks 2")).not.toBeOnTheScreen();

  await pressControl("checkbox", "Ready");

  expect(screen.getByText("Unblocks 2")).toBeOnTheScreen();
});
