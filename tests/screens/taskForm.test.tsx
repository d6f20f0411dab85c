import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { setChecklistItem } from "../../services/editor/taskBody";
import { addDependency } from "../../services/tasks/dependencies";
import { getTaskInput } from "../../services/tasks/getTask";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/screens";
import { addTask, dumpAccount } from "../support/services";

async function startNewTask(title) {
  const device = await createSignedInDevice();
  await renderApp(device, "/task/edit");
  await typeText("Title", title);
  return device;
}

test("an empty title gets a message", async () => {
  await startNewTask(" ");

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Give the task a title");
});

test("the title input is never limited or rewritten, so composition at character 200 continues", async () => {
  await startNewTask(`${"字".repeat(199)}zhong`);

  const { maxLength, value, defaultValue } = screen.getByLabelText("Title").props;

  expect({ maxLength, value, defaultValue }).toEqual({ defaultValue: "" });
});

test("a double tap on Save creates one task", async () => {
  const { context } = await startNewTask("Once");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect((await dumpAccount(context)).tasks).toHaveLength(1);
});

test("a failed save keeps the text for the next attempt", async () => {
  const { context, standIns } = await startNewTask("Keep me");
  standIns.failures.setFailingNames(["sqlite.write"]);
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);

  standIns.failures.setFailingNames([]);
  await pressButton("Save");

  expect(await dumpAccount(context)).toMatchObject({ tasks: [{ title: "Keep me" }], drafts: [] });
});

test("the draft is stored while the editor is still open", async () => {
  const { context } = await startNewTask("Unsaved");

  expect((await dumpAccount(context)).drafts).toMatchObject([
    { content: expect.stringContaining("Unsaved") },
  ]);
});

test("the editor restores its draft after a restart", async () => {
  const device = await startNewTask("Unsaved");

  await restartApp(device, "/task/edit");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Unsaved");
});

test("saving a restored draft keeps a dependency that was added since", async () => {
  const device = await createSignedInDevice();
  const successorId = await addTask(device.context, "Edited");
  const pickedId = await addTask(device.context, "Picked");
  const predecessorId = await addTask(device.context, "Added since");
  await renderApp(device, `/task/edit?taskId=${successorId}`);
  await pressButton("Waits for");
  await pressControl("checkbox", "Picked");
  await pressButton("Done");
  await addDependency(device.context, { predecessorId, successorId });

  await restartApp(device, `/task/edit?taskId=${successorId}`);
  await pressButton("Save");

  const { predecessorIds } = await getTaskInput(device.context, successorId);
  expect(new Set(predecessorIds)).toEqual(new Set([pickedId, predecessorId]));
});

test("saving a restored draft keeps a checklist item that was checked since", async () => {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Pack", { body: "- [ ] Passport" });
  await renderApp(device, `/task/edit?taskId=${taskId}`);
  await typeText("Notes", "- [ ] Passport\n- [ ] Charger");
  await setChecklistItem(device.context, taskId, 0, true);

  await restartApp(device, `/task/edit?taskId=${taskId}`);
  await pressButton("Save");

  expect((await getTaskInput(device.context, taskId)).body).toBe("- [x] Passport\n- [ ] Charger");
});

test("closing the editor and confirming discards the draft", async () => {
  const { context } = await startNewTask("Unsaved");

  await pressButton("Close");
  await pressButton("Discard");

  expect(await dumpAccount(context)).toMatchObject({ tasks: [], drafts: [] });
});

test("the schedule sheet sets a due date, a time and a start date", async () => {
  const { context } = await startNewTask("Trip");

  await pressButton("When: Today");
  await pressControl("radio", "Friday, January 22, 2027");
  await pressButton(/^Time/);
  await typeText("HH:mm", "15:30");
  if (Platform.OS === "ios") await pressButton("Done");
  await pressButton(/^Start date/);
  await pressControl("radio", "Monday, January 18, 2027");
  await pressButton("Done");
  await pressButton("Save");

  expect((await dumpAccount(context)).tasks).toMatchObject([
    { startDate: "2027-01-18", dueDate: "2027-01-22", dueTime: "15:30" },
  ]);
});

test("the schedule sheet sets a repeat on every second Friday", async () => {
  await startNewTask("Payroll");

  await pressButton("When: Today");
  for (const option of ["Repeat", "Every week", "Fri"]) await pressControl("radio", option);
  await pressButton("Increase Interval");
  await pressButton("Done");
  await pressButton("Save");

  expect(screen.getByText("Every 2 weeks on Fri")).toBeOnTheScreen();
});

test("a new task takes the category of the active filter", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Existing");
  await renderApp(device);

  await pressControl("checkbox", "Study");
  await pressButton("New task");

  expect(screen.getByRole("button", { name: "Category: Study" })).toBeOnTheScreen();
});
