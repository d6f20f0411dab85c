import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listTasks, openTasks, pressReturn } from "../support/capture";
import { pressButton, pressControl, typeText } from "../support/screens";

async function submitLine(text) {
  await typeText("Add a task", text);
  await pressReturn();
}

test("creates a task with a date, time and tag on Return", async () => {
  const { context } = await openTasks();

  await submitLine("Pay rent Friday 9am #home");

  expect(await listTasks(context)).toMatchObject([
    { title: "Pay rent", dueDate: "2027-01-15", dueTime: "09:00", tags: ["home"] },
  ]);
});

test("creates one task when Return is pressed twice", async () => {
  const { context } = await openTasks();
  await typeText("Add a task", "Buy milk");

  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");
  await pressReturn();

  expect(await listTasks(context)).toHaveLength(1);
});

test("returns a dismissed chip's words to the title", async () => {
  const { context } = await openTasks();
  await typeText("Add a task", "Watch Freaky Friday");

  await pressButton("When: Fri. Keep as part of the title");
  await pressReturn();

  expect(await listTasks(context)).toMatchObject([
    { title: "Watch Freaky Friday", dueDate: "2027-01-12" },
  ]);
});

test("takes its defaults from the active filter", async () => {
  await openTasks();
  await submitLine("Report");
  await pressControl("checkbox", "Life");

  await submitLine("Laundry");

  expect(screen.getByLabelText(/^Laundry, .*Life/)).toBeOnTheScreen();
});

test("removes the tag that came from the active filter", async () => {
  const { context } = await openTasks();
  await submitLine("Paint #home");
  await pressButton("Filter by tag");
  await pressControl("checkbox", "home");
  await typeText("Add a task", "Report");

  await pressButton("Remove Tag: home");
  await pressReturn();

  expect(await listTasks(context)).toContainEqual(
    expect.objectContaining({ title: "Report", tags: [] }),
  );
});

test("expands into the editor with its values", async () => {
  await openTasks();
  await typeText("Add a task", "Pay rent !high");

  await pressButton("Open in the editor");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Pay rent");
  expect(screen.getByRole("button", { name: "Priority: High" })).toBeOnTheScreen();
});

test("asks before it discards a line that was expanded into the editor", async () => {
  await openTasks();
  await typeText("Add a task", "Pay rent");
  await pressButton("Open in the editor");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("keeps an expanded line as a draft after the back gesture", async () => {
  await openTasks();
  await typeText("Add a task", "Pay rent");
  await pressButton("Open in the editor");

  act(() => router.back());
  await pressButton("New task");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Pay rent");
});

test("keeps the text when the write fails", async () => {
  const { standIns } = await openTasks();
  standIns.failures.setFailingNames(["sqlite.write"]);

  await submitLine("Buy milk");

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Add a task")).toHaveDisplayValue("Buy milk");
});

test("asks for a title when the line has only a date", async () => {
  await openTasks();

  await submitLine("tomorrow 9am");

  expect(screen.getByText("Give the task a title")).toBeOnTheScreen();
});

test("offers one task per pasted line", async () => {
  const { context } = await openTasks();
  await submitLine("- Milk\n- Eggs tomorrow");

  await pressButton("Add 2 tasks");

  expect(await listTasks(context)).toMatchObject([{ title: "Milk" }, { title: "Eggs" }]);
});
