import { screen } from "@testing-library/react-native";
import { listTaskSummaries } from "../../services/tasks/taskSummaries";
import { createSignedInDevice, pressButton, pressControl, renderApp } from "../support/screens";
import { addTask } from "../support/services";

/** "First" is overdue, and "Second" waits for it and is due today. */
async function createChain() {
  const device = await createSignedInDevice();
  const firstId = await addTask(device.context, "First", { dueDate: "2027-01-11" });
  const secondId = await addTask(device.context, "Second", { predecessorIds: [firstId] });
  const listDueDates = async () =>
    (await listTaskSummaries(device.context, [firstId, secondId])).map((task) => task.dueDate);
  return { device, firstId, listDueDates };
}

async function postponeInEditor({ device, firstId }) {
  await renderApp(device, `/task/edit?taskId=${firstId}`);
  await pressButton("When: Yesterday");
  await pressControl("radio", "Friday, January 15, 2027");
  await pressButton("Done");
  await pressButton("Save");
}

async function postponeOverdueSection({ device }) {
  await renderApp(device);
  await pressButton("Reschedule");
  await pressControl("radio", "Friday, January 15, 2027");
}

describe.each([
  ["in the editor", postponeInEditor],
  ["in bulk", postponeOverdueSection],
])("postponing a predecessor %s", (_description, postponeFirstTask) => {
  test.each([
    ["Move all 2", ["2027-01-15", "2027-01-15"]],
    ["Only this task", ["2027-01-15", "2027-01-12"]],
  ])("and answering %s gives the due dates %j", async (answer, expectedDates) => {
    const chain = await createChain();
    await postponeFirstTask(chain);

    await pressButton(answer);

    expect(await chain.listDueDates()).toEqual(expectedDates);
  });

  test("and moving its successor is one undo step", async () => {
    const chain = await createChain();
    await postponeFirstTask(chain);
    await pressButton("Move all 2");

    await pressButton("Undo");

    expect(await chain.listDueDates()).toEqual(["2027-01-11", "2027-01-12"]);
  });
});

test("a date in a note opens that day in the calendar", async () => {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Plan", { body: "Decide by @2027-03-05" });
  await renderApp(device, `/task/${taskId}`);

  await pressControl("link", /Mar 5/);

  expect(screen.getByRole("radio", { name: /^Friday, March 5, 2027/ })).toBeChecked();
});
