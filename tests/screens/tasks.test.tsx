import { fireEvent, screen } from "@testing-library/react-native";
import { getTask } from "../../services/tasks/getTask";
import { countDeletedTasks, deleteTasks } from "../../services/tasks/recycleBin";
import {
  advanceTimers,
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

async function renderDependentTasks() {
  const device = await createSignedInDevice();
  const predecessorId = await addTask(device.context, "Task A");
  const successorId = await addTask(device.context, "Task B", { predecessorIds: [predecessorId] });
  await renderApp(device);
  return { ...device, predecessorId, successorId };
}

test("Undo reopens a task that was just completed", async () => {
  await renderDependentTasks();
  await pressControl("checkbox", "Task A");

  await pressButton("Undo");

  expect(screen.getByRole("checkbox", { name: "Task A" })).not.toBeChecked();
});

test("a completed task is reopened from the Completed section", async () => {
  await renderDependentTasks();
  await pressControl("checkbox", "Task A");

  await pressButton("Completed, 1");
  await pressControl("checkbox", "Task A");

  expect(screen.getByRole("button", { name: "Today, 2" })).toBeOnTheScreen();
});

test.each([
  ["Complete anyway", true],
  ["Cancel", false],
])("answering %s for a blocked task leaves isDone %s", async (answer, isDone) => {
  const { context, successorId } = await renderDependentTasks();

  await pressControl("checkbox", "Task B");
  await pressButton(answer);

  expect(await getTask(context, successorId)).toMatchObject({ isDone });
});

test("a question that another one replaces leaves its checkbox unchecked", async () => {
  const device = await createSignedInDevice();
  const predecessorIds = [await addTask(device.context, "Task A")];
  await addTask(device.context, "Task B", { predecessorIds });
  await addTask(device.context, "Task C", { predecessorIds });
  await renderApp(device);

  screen.getAllByRole("checkbox", { name: /^Task [BC]$/ }).forEach((box) => fireEvent.press(box));
  await pressButton("Cancel");

  expect(screen.queryByRole("checkbox", { name: /^Task /, checked: true })).not.toBeOnTheScreen();
});

test.each([
  ["2027-01-12", "15:00"],
  ["2027-01-13", "Tomorrow, 15:00"],
])("the card of a task that is due on %s at 15:00 shows %s", async (dueDate, expectedText) => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Call", { dueDate, dueTime: "15:00" });

  await renderApp(device);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("completing a parent offers to complete its open subtasks", async () => {
  const device = await createSignedInDevice();
  const parentId = await addTask(device.context, "Parent");
  const childId = await addTask(device.context, "Child", { parentId });
  await renderApp(device);

  await pressControl("checkbox", "Parent");
  await pressButton("Complete all");

  expect(await getTask(device.context, childId)).toMatchObject({ isDone: true });
});

test("a double tap on a checkbox is one action, which Undo reverts", async () => {
  const { context, predecessorId } = await renderDependentTasks();
  const checkbox = screen.getByRole("checkbox", { name: "Task A" });

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await advanceTimers();
  await pressButton("Undo");

  expect(await getTask(context, predecessorId)).toMatchObject({ isDone: false });
});

test("a failed completion shows an error and leaves the task open", async () => {
  const { standIns } = await renderDependentTasks();
  standIns.failures.setFailingNames(["sqlite.write"]);

  await pressControl("checkbox", "Task A");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Task A" })).not.toBeChecked();
});

describe("when a reload fails", () => {
  async function failReload() {
    const device = await renderDependentTasks();
    device.standIns.failures.setFailingNames(["sqlite.read"]);
    await changeAppState("active");
    return device;
  }

  test("the loaded tasks stay, below a notice", async () => {
    await failReload();

    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Task A" })).toBeOnTheScreen();
  });

  test("Try again removes the notice", async () => {
    const { standIns } = await failReload();
    standIns.failures.setFailingNames([]);

    await pressButton("Try again");

    expect(screen.queryByText(/^Couldn’t refresh/)).not.toBeOnTheScreen();
  });
});

test("the Ready chip hides blocked tasks", async () => {
  await renderDependentTasks();

  await pressControl("checkbox", "Ready");

  expect(screen.getByRole("button", { name: "Today, 1" })).toBeOnTheScreen();
  expect(screen.queryByText("Task B")).not.toBeOnTheScreen();
});

test("a search shows completed matches", async () => {
  await renderDependentTasks();
  await pressControl("checkbox", "Task A");

  await typeText("Search tasks, notes and tags", "task");

  expect(screen.getByRole("checkbox", { name: "Task A" })).toBeChecked();
});

test("a screen reader pins a task without the swipe", async () => {
  await renderDependentTasks();

  fireEvent(screen.getByLabelText(/^Task A, /), "accessibilityAction", {
    nativeEvent: { actionName: "pin" },
  });
  await advanceTimers();

  expect(screen.getByRole("button", { name: "Pinned, 1" })).toBeOnTheScreen();
});

test.each([
  ["the app returns to the foreground on the next day", () => changeAppState("active")],
  ["midnight passes with the app open", () => advanceTimers(61_000)],
])("today's tasks become overdue when %s", async (_description, triggerRefresh) => {
  const { standIns } = await renderDependentTasks();

  standIns.clock.setNow("2027-01-13T00:00");
  await triggerRefresh();

  expect(await screen.findByRole("button", { name: "Overdue, 2" })).toBeOnTheScreen();
});

test.each([
  ["Delete", 0],
  ["Cancel", 1],
])(
  "answering %s to permanent deletion leaves %i tasks in the bin",
  async (answer, expectedCount) => {
    const device = await createSignedInDevice();
    await deleteTasks(device.context, [await addTask(device.context, "Old")]);
    await renderApp(device, "/recycle-bin");

    await pressButton("Delete Old permanently");
    await pressButton(answer);

    expect(await countDeletedTasks(device.context)).toBe(expectedCount);
  },
);
