import { fireEvent, screen } from "@testing-library/react-native";
import { dumpAccount, addTask } from "../support/services";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
} from "../support/screens";

async function openGantt(device) {
  await renderApp(device, "/calendar");
  await pressControl("radio", "Gantt");
}

/** "Rehearse" on January 13 waits for "Draft" on January 11 to 12. "Dentist" is independent. */
async function openGanttWithChain() {
  const device = await createSignedInDevice();
  const draftId = await addTask(device.context, "Draft", { startDate: "2027-01-11" });
  await addTask(device.context, "Rehearse", { dueDate: "2027-01-13", predecessorIds: [draftId] });
  await addTask(device.context, "Dentist", { dueDate: "2027-01-14" });
  await openGantt(device);
  return device;
}

async function pickDate(rowName, fieldName, dayName) {
  await pressButton(rowName);
  await pressButton(fieldName);
  await pressControl("radio", dayName);
}

function delayDraft() {
  return pickDate(/^Draft, /, /Due date/, "Friday, January 15, 2027");
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

test("an account with no dated task sees the empty state", async () => {
  await openGantt(await createSignedInDevice());

  expect(screen.getByText("No dated tasks yet")).toBeOnTheScreen();
});

test("a later due date previews the successors that would move", async () => {
  await openGanttWithChain();

  await delayDraft();

  expect(screen.getByText("Move what comes after it?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rehearse, from Jan 13 to Jan 15")).toBeOnTheScreen();
});

test("Move all moves the task and its successor", async () => {
  await openGanttWithChain();
  await delayDraft();

  await pressButton("Move all 2");

  expect(getRow(/^Draft, Jan 11 – 15 /)).toBeOnTheScreen();
  expect(getRow(/^Rehearse, Jan 15 /)).toBeOnTheScreen();
});

test("Only this task leaves the successor and marks the conflict", async () => {
  await openGanttWithChain();
  await delayDraft();

  await pressButton("Only this task");

  expect(getRow(/^Rehearse, Jan 13 .*Starts before a task it waits for is due/)).toBeOnTheScreen();
});

test.each(["Move all 2", "Only this task"])("one Undo reverts %s", async (choice) => {
  const { context } = await openGanttWithChain();
  const expectedRows = await dumpAccount(context);
  await delayDraft();
  await pressButton(choice);

  await pressButton("Undo");

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("closing the preview cancels the change", async () => {
  await openGanttWithChain();
  await delayDraft();

  await pressButton("Close");

  expect(getRow(/^Draft, Jan 11 – 12 /)).toBeOnTheScreen();
});

test("a due date before the start date is refused", async () => {
  await openGanttWithChain();

  await pickDate(/^Draft, /, /Due date/, "Tuesday, January 5, 2027");

  expect(screen.getByText("The start date is after the due date")).toBeOnTheScreen();
});

test("a screen reader action moves a bar by one day", async () => {
  await openGanttWithChain();

  fireEvent(getRow(/^Draft, /), "accessibilityAction", {
    nativeEvent: { actionName: "moveLater" },
  });
  await advanceTimers();

  expect(getRow(/^Draft, Jan 12 – 13 /)).toBeOnTheScreen();
});

test("a rescheduled bar stays in its row", async () => {
  await openGanttWithChain();

  await pickDate(/^Dentist, /, /Move to another day/, "Saturday, January 9, 2027");

  expect(screen.getAllByRole("button", { name: / · \d days?, / }).at(-1)).toHaveAccessibleName(
    /^Dentist, Jan 9 /,
  );
});

test("Show marks the tasks of the critical path and no other", async () => {
  await openGanttWithChain();

  await pressButton("Show");

  const rows = screen.getAllByRole("button", { name: /, Critical path$/ });
  expect(rows.map((row) => row.props.accessibilityLabel.split(",")[0])).toEqual([
    "Draft",
    "Rehearse",
  ]);
});
