import { screen } from "@testing-library/react-native";
import { MAX_ATTACHMENT_BYTES } from "../../constants/noteLimits";
import { getTask, getTaskInput } from "../../services/tasks/getTask";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

async function openEditor(fields = {}) {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Draft slides", fields);
  await renderApp(device, `/task/edit?taskId=${taskId}`);
  async function saveAndLoad() {
    await pressButton("Save");
    return getTaskInput(device.context, taskId);
  }
  return { ...device, taskId, saveAndLoad };
}

async function attachFile({ standIns }, file) {
  standIns.fileExchange.filesToPick.push({
    fileName: "outline.pdf",
    mime: "application/pdf",
    content: "pdf",
    ...file,
  });
  await pressButton("Attach");
  await pressButton("File");
}

test.each([
  ["#home/garden", "New tag “home/garden”", "#home/garden "],
  ["By @tom", "Tomorrow", "By @2027-01-13 "],
  ["/", "Checklist", "- [ ] "],
])("completes %j with %s", async (typedText, suggestion, expectedBody) => {
  const { saveAndLoad } = await openEditor();

  await typeText("Notes", typedText);
  await pressButton(suggestion);

  expect((await saveAndLoad()).body).toBe(expectedBody);
});

test("opens the tag picker from the toolbar", async () => {
  const { context, saveAndLoad } = await openEditor({ body: "Notes" });
  await addTask(context, "Tagged", { tags: ["work"] });

  await pressButton("Insert a tag");
  await pressButton(/^work$/);

  expect((await saveAndLoad()).body).toBe("Notes #work ");
});

test("creates and links a task from the [[ picker", async () => {
  const { context, saveAndLoad } = await openEditor();

  await typeText("Notes", "[[Book a room");
  await pressButton("New task “Book a room”");

  const [link] = (await saveAndLoad()).links;
  expect((await getTask(context, link.taskId)).title).toBe("Book a room");
});

test("asks which task a pasted title means when several have it", async () => {
  const { context, saveAndLoad } = await openEditor();
  await addTask(context, "Plan", { category: "life" });
  const expectedTaskId = await addTask(context, "Plan", { category: "study" });

  await typeText("Notes", "See [[Plan]] first");
  await pressButton("Study");

  expect((await saveAndLoad()).links).toEqual([{ title: "Plan", taskId: expectedTaskId }]);
});

test("does not control the input while pinyin is being composed", async () => {
  await openEditor();
  await pressButton("Link a task");

  await typeText("Notes", "[[zhou bao");

  const { value, selection, maxLength, defaultValue } = screen.getByLabelText("Notes").props;
  expect({ value, selection, maxLength, defaultValue }).toEqual({ defaultValue: "[[" });
});

test("updates the full-screen preview as the user types", async () => {
  await openEditor();
  await pressButton("Full screen");

  await typeText("Notes", "## Agenda");

  expect(screen.getByRole("heading", { name: "Agenda" })).toBeOnTheScreen();
});

test.each(["- Tent", "1. Tent"])("renumbers the previewed list %j", async (body) => {
  await openEditor({ body });
  await pressButton("Full screen");

  await typeText("Notes", "3. Tent");

  expect(screen.getByText("3.")).toBeOnTheScreen();
});

test("leaves full screen to show an error in the title", async () => {
  await openEditor();
  await typeText("Title", "");
  await pressButton("Full screen");

  await pressButton("Save");

  expect(screen.getByText("Give the task a title")).toBeOnTheScreen();
});

test("leaves the preview to show the error of an oversized body", async () => {
  await openEditor();
  await typeText("Notes", "a".repeat(32_001));
  await pressButton("Show preview");

  await pressButton("Save");

  expect(screen.getByText("Notes hold at most 32,000 characters")).toBeOnTheScreen();
});

test("toggles a checklist item in the preview", async () => {
  const { saveAndLoad } = await openEditor({ body: "- [ ] Charts" });
  await pressButton("Show preview");

  await pressControl("checkbox", "Charts");

  expect((await saveAndLoad()).body).toBe("- [x] Charts");
});

test("keeps the cursor when a checklist item is toggled in the preview", async () => {
  const { saveAndLoad } = await openEditor({ body: "- [ ] Charts" });
  await pressButton("Full screen");
  await pressControl("checkbox", "Charts");

  await pressButton("Insert a tag");

  expect((await saveAndLoad()).body).toBe("- [x] Charts #");
});

test("creates a tag in the tag field", async () => {
  const { saveAndLoad } = await openEditor();

  await pressButton("Tags");
  await typeText("Search or create a tag", "#work / reports");
  await pressButton("New tag “work/reports”");
  await pressButton("Done");

  expect((await saveAndLoad()).tags).toEqual(["work/reports"]);
});

test.each([
  ["1 day before", 1440],
  ["Off", null],
])("stores the reminder %s", async (label, expectedMinutes) => {
  const { saveAndLoad } = await openEditor({ dueTime: "15:00" });

  await pressButton("Reminder: At the time");
  await pressControl("radio", label);

  expect((await saveAndLoad()).reminderLeadMinutes).toBe(expectedMinutes);
});

test("refuses a file over 20 MB", async () => {
  const editor = await openEditor();

  await attachFile(editor, { content: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) });

  expect(screen.getByText("File too large")).toBeOnTheScreen();
});

test("keeps a draft's attachment across a restart", async () => {
  const editor = await openEditor();
  await attachFile(editor);

  await restartApp(editor, `/task/edit?taskId=${editor.taskId}`);

  expect((await editor.saveAndLoad()).attachments).toMatchObject([{ fileName: "outline.pdf" }]);
});

test("removes an image's reference together with the image", async () => {
  const editor = await openEditor();
  await attachFile(editor, { fileName: "chart.png", mime: "image/png" });

  await pressButton(/^chart\.png/);
  await pressButton("Remove");

  expect(await editor.saveAndLoad()).toMatchObject({ body: "", attachments: [] });
});
