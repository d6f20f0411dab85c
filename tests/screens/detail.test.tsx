import { fireEvent, screen } from "@testing-library/react-native";
import { Image as ExpoImage } from "expo-image";
import { router } from "expo-router";
import { Image } from "react-native";
import { PAGE_SIZE } from "../../constants/limits";
import { createRowKey } from "../../services/context";
import { INITIAL_ROW_LIMITS } from "../../services/editor/getDetailContent";
import { addLogEntry } from "../../services/editor/logEntries";
import { getTask } from "../../services/tasks/getTask";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

async function openDetail(body = "", addData = async () => {}) {
  const device = await createSignedInDevice();
  await addTask(device.context, "Plan");
  const taskId = await addTask(device.context, "Draft slides", { body });
  await addData(device.context, taskId);
  await renderApp(device, `/task/${taskId}`);
  return { ...device, taskId };
}

function addNote(context, taskId) {
  return addLogEntry(context, taskId, { type: "note", text: "First words" });
}

test("renders every kind of Markdown block", async () => {
  await openDetail(
    "# A\n\n##\n\n> **b  \nc** ~~d~~ *e* `f`\n\n---\n\n3. g\n   - h\n\n```\ni\n```\n\n    j\n\nk|l\n-|-\nlast|\n\n[![*m*](x)](https://example.com)",
  );

  expect(screen.getByText("last")).toBeOnTheScreen();
});

test("renders the last item of a long list at the end of a long note", async () => {
  await openDetail(`${"Paragraph\n\n".repeat(30)}${"- Item\n".repeat(30)}- Last item`);

  expect(screen.getByText("Last item")).toBeOnTheScreen();
});

test.each([
  ["subtasks", PAGE_SIZE, (context, parentId) => addTask(context, "Row", { parentId })],
  [
    "relations",
    INITIAL_ROW_LIMITS.outgoing,
    (context, taskId) => addTask(context, "Row", { predecessorIds: [taskId] }),
  ],
  [
    "log entries",
    INITIAL_ROW_LIMITS.activity,
    (context, taskId) => addLogEntry(context, taskId, { type: "note", text: "Row" }),
  ],
])("shows %s one page at a time", async (_sectionName, rowLimit, addRow) => {
  await openDetail("", async (context, taskId) => {
    for (let index = 0; index <= rowLimit; index++) await addRow(context, taskId);
  });
  expect(screen.getAllByText("Row")).toHaveLength(rowLimit);

  await pressButton("Show more");

  expect(screen.getAllByText("Row")).toHaveLength(rowLimit + 1);
});

test("toggles a checklist item in place", async () => {
  const { context, taskId } = await openDetail("- [ ] Charts\n- [ ] Notes");

  await pressControl("checkbox", "Notes");

  expect((await getTask(context, taskId)).body).toBe("- [ ] Charts\n- [x] Notes");
});

test("mounts no image view for a remote image", async () => {
  await openDetail("![Chart](https://example.com/chart.png)");

  expect(screen.getByText("Chart · Web images aren’t loaded")).toBeOnTheScreen();
  expect([Image, ExpoImage].flatMap((type) => screen.UNSAFE_queryAllByType(type))).toEqual([]);
});

test.each(["https://example.com/a#b", "mailto:mei@example.com", "tel:5550100"])(
  "opens the link %s",
  async (url) => {
    const { standIns } = await openDetail(`[Contact](${url})`);

    await pressControl("link", "Contact");

    expect(standIns.system.calls).toContainEqual({ method: "openUrl", argument: url });
  },
);

test("shows links of other schemes as text", async () => {
  await openDetail(
    "[a](daylace://settings) [b](file:///notes.txt) <sms:5550100> ftp://example.com",
  );

  expect(screen.queryAllByRole("link")).toEqual([]);
});

test("opens the calendar at a rendered date", async () => {
  await openDetail("By @2027-01-14");
  const dismissTo = jest.spyOn(router, "dismissTo").mockImplementationOnce(() => {});

  await pressControl("link", /Jan\s14/);

  expect(dismissTo).toHaveBeenCalledWith("/calendar?date=2027-01-14");
});

test("creates the task of a link that has none", async () => {
  await openDetail("[[Book a room]]");

  await pressControl("link", "Book a room");
  await pressButton("Create task");

  expect(screen.getByRole("button", { name: "Book a room" })).toHaveTextContent(/Links to/);
});

test("adds a predecessor", async () => {
  await openDetail();

  await pressButton("Add a relation");
  await pressButton("Waits for a task");
  await pressControl("checkbox", "Plan");

  expect(screen.getByRole("button", { name: "Plan" })).toHaveTextContent(/Waits for/);
});

test("removes a link and keeps its words", async () => {
  const { context, taskId } = await openDetail("See [[Plan]]");

  await pressButton("Manage");
  await pressButton("Remove Links to: Plan");

  expect((await getTask(context, taskId)).body).toBe("See Plan");
});

test.each(["Progress", "Blocker", "Milestone", "Decision", "Note", "Review"])(
  "adds a log entry of type %s",
  async (typeLabel) => {
    await openDetail();

    await pressButton("Add log entry");
    await typeText("What happened", "Outline approved");
    await pressControl("radio", typeLabel);
    await pressButton("Save");

    expect(screen.getByText(new RegExp(`^${typeLabel} · Today`))).toBeOnTheScreen();
  },
);

test("refuses an empty log entry", async () => {
  await openDetail();
  await pressButton("Add log entry");

  await pressButton("Save");

  expect(screen.getByText("Write what happened")).toBeOnTheScreen();
});

test("edits a log entry", async () => {
  await openDetail("", addNote);

  await pressButton(/^Edit log entry/);
  await typeText("What happened", "Better words");
  await pressButton("Save");

  expect(screen.getByText(/words$/)).toHaveTextContent("Better words");
});

test("asks before it discards a log entry's changed type", async () => {
  await openDetail("", addNote);
  await pressButton(/^Edit log entry/);
  await pressControl("radio", "Blocker");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("keeps both of two quick toggles in a log entry's checklist", async () => {
  await openDetail("", (context, taskId) =>
    addLogEntry(context, taskId, { type: "note", text: "- [ ] Charts\n- [ ] Notes" }),
  );

  for (const checkbox of screen.getAllByRole("checkbox")) fireEvent.press(checkbox);
  await advanceTimers();

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("deletes a log entry", async () => {
  await openDetail("", addNote);

  await pressButton(/^Edit log entry/);
  await pressButton("Delete");

  expect(screen.getByText(/^Record progress/)).toBeOnTheScreen();
});

test("shows focus sessions and log entries in one timeline, the latest first", async () => {
  await openDetail("", async (context, taskId) => {
    await addNote(context, taskId);
    const buildSession = (startedAt, fields) => ({
      ...createRowKey(context),
      taskId,
      kind: "focus",
      startedAt,
      endedAt: startedAt,
      durationSeconds: 1500,
      completed: 1,
      ...fields,
    });
    await context.database
      .insertInto("focusSessions")
      .values([
        buildSession("2027-01-10T09:00:00.000Z"),
        buildSession("2027-01-10T09:25:00.000Z", { kind: "shortBreak" }),
        buildSession("2027-01-14T09:00:00.000Z", { durationSeconds: 600, completed: 0 }),
      ])
      .execute();
  });

  const rows = screen.getAllByText(/^Focus|^First words/);
  expect(rows.map((row) => [row.props.children].flat().join(""))).toEqual([
    "Focus stopped after 10 min",
    "First words",
    "Focused for 25 min",
  ]);
});
