import { fireEvent, screen } from "@testing-library/react-native";
import { PAGE_SIZE } from "../../constants/limits";
import { listSectionTaskIds } from "../../services/bulk/bulkEdit";
import { createTasksFromLines } from "../../services/capture/createTasksFromLines";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

/** Opens the list with "Task A" and "Task B". `getFields` receives A's id and returns B's fields. */
async function openTwoTasks(getFields = () => ({})) {
  const device = await createSignedInDevice();
  await addTask(device.context, "Task B", getFields(await addTask(device.context, "Task A")));
  await renderApp(device);
  return device;
}

async function openOverdueTasks(taskCount) {
  const device = await createSignedInDevice();
  const titles = Array.from({ length: taskCount }, (_, index) => `Task ${index}`);
  await createTasksFromLines(device.context, titles, { dueDate: "2027-01-05" });
  await renderApp(device);
  return device;
}

async function selectTasks(firstTitle, ...otherTitles) {
  fireEvent(screen.getByLabelText(new RegExp(`^${firstTitle},`)), "longPress");
  await advanceTimers();
  for (const title of otherTitles) await pressControl("checkbox", `Select ${title}`);
}

test.each([
  ["Priority", "High"],
  ["Category", "Study"],
])("sets %s on every selected task", async (actionName, optionName) => {
  await openTwoTasks();
  await selectTasks("Task A", "Task B");

  await pressButton(actionName);
  await pressControl("radio", optionName);

  expect(screen.getAllByLabelText(new RegExp(`^Task ., .*${optionName}`))).toHaveLength(2);
});

test("tags every selected task", async () => {
  await openTwoTasks();
  await selectTasks("Task A", "Task B");

  fireEvent.press(screen.getByLabelText("Tag"));
  await typeText("Search or create a tag", "#home");
  await pressButton("New tag “home”");

  expect(screen.getAllByText("home")).toHaveLength(2);
});

test("restores all deleted tasks with one Undo", async () => {
  await openTwoTasks();
  await selectTasks("Task A", "Task B");
  await pressButton("Delete");
  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: "Today, 2" })).toBeOnTheScreen();
});

test("asks before it completes a blocked task", async () => {
  await openTwoTasks((taskId) => ({ predecessorIds: [taskId] }));
  await selectTasks("Task B");

  await pressButton("Complete");

  expect(screen.getByText("1 task is still blocked")).toBeOnTheScreen();
});

test("completes open subtasks on request", async () => {
  await openTwoTasks((taskId) => ({ parentId: taskId }));
  await selectTasks("Task A");

  await pressButton("Complete");
  await pressButton("Complete all");

  expect(screen.getByRole("button", { name: "Completed, 2" })).toBeOnTheScreen();
});

test("announces a task that the completed ones unblock", async () => {
  const { standIns } = await openTwoTasks((taskId) => ({ predecessorIds: [taskId] }));
  await selectTasks("Task A");

  await pressButton("Complete");

  expect(standIns.notifications.delivered).toMatchObject([{ title: "Ready to start: Task B" }]);
});

test("ends the selection when the filter changes", async () => {
  await openTwoTasks();
  await selectTasks("Task A");
  expect(screen.getByText("1 selected")).toBeOnTheScreen();

  await pressControl("checkbox", "Life");

  expect(screen.queryByText("1 selected")).not.toBeOnTheScreen();
});

test("selects a section's rows that are not loaded", async () => {
  await openOverdueTasks(PAGE_SIZE + 5);
  await selectTasks("Task 0");

  await pressButton("Select all");

  expect(screen.getByText(`${PAGE_SIZE + 5} selected`)).toBeOnTheScreen();
});

test("reschedules the whole Overdue section, loaded or not", async () => {
  const { context } = await openOverdueTasks(PAGE_SIZE + 5);

  await pressButton("Reschedule");
  await pressButton("Tomorrow");

  expect(await listSectionTaskIds(context, "tomorrow")).toHaveLength(PAGE_SIZE + 5);
});
