import { screen } from "@testing-library/react-native";
import { createSignedInDevice, pressButton, pressControl, renderApp } from "../support/screens";
import { addTask } from "../support/services";

test("completing a task renders no unchanged row again", async () => {
  const device = await createSignedInDevice();
  const completedId = await addTask(device.context, "Completed task", { priority: "high" });
  await addTask(device.context, "Successor", { predecessorIds: [completedId] });
  await addTask(device.context, "Above", { dueDate: "2027-01-01" });
  await addTask(device.context, "Below", { priority: "low" });
  await renderApp(device);
  const titles = ["Above", "Successor", "Below"];
  // Rendering an element gives it a new props object.
  const previousProps = new Set(titles.map((title) => screen.getByText(title).props));

  await pressControl("checkbox", "Completed task");

  expect(titles.filter((title) => !previousProps.has(screen.getByText(title).props))).toEqual([
    "Successor",
  ]);
});

test.each([
  ["completing a task", () => pressControl("checkbox", "Task A")],
  ["a visit to Settings", () => pressButton("Settings").then(() => pressButton("Back"))],
])("%s does not render the filters again", async (_description, runAction) => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Task A");
  await renderApp(device);
  const previousProps = screen.getByText("Ready").props;

  await runAction();

  expect(screen.getByText("Ready").props).toBe(previousProps);
});

test("a tab shows a change that was made while another tab was open", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Task A");
  await renderApp(device, "/calendar");
  await pressControl("tab", "Tasks");
  await pressControl("checkbox", "Task A");

  await pressControl("tab", "Calendar");

  expect(screen.getByRole("checkbox", { name: "Task A" })).toBeChecked();
});
