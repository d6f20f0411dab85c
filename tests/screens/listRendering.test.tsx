import { screen } from "@testing-library/react-native";
import { createSignedInDevice, pressControl, renderApp } from "../support/screens";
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
