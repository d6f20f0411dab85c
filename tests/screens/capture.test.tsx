import { act, fireEvent, screen } from "@testing-library/react-native";
import { getTaskList } from "../../services/tasks/getTaskList";
import {
  advanceTimers,
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";

async function openTasks() {
  const device = await createSignedInDevice();
  await renderApp(device);
  return device;
}

async function listTasks(context) {
  return (await getTaskList(context)).sections.flatMap((section) => section.tasks);
}

async function pressReturn() {
  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");
  await advanceTimers();
}

async function submitLine(text) {
  await typeText("Add a task", text);
  await pressReturn();
}

describe("one-line entry", () => {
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

  test("expands into the editor with its values", async () => {
    await openTasks();
    await typeText("Add a task", "Pay rent !high");

    await pressButton("Open in the editor");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Pay rent");
    expect(screen.getByRole("button", { name: "Priority: High" })).toBeOnTheScreen();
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
});

describe("voice", () => {
  async function dictateTask() {
    await pressButton("Voice input");
    await advanceTimers(1500);
  }

  test("shows partial text while the user speaks", async () => {
    await openTasks();

    await pressButton("Voice input");

    expect(await screen.findByText("Call the dentist")).toBeOnTheScreen();
  });

  test("fills the editor's empty title", async () => {
    await openTasks();
    await pressButton("New task");
    await dictateTask();

    await pressButton("Use this text");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call the dentist tomorrow at 3pm");
  });

  test("keeps the text so far after an interruption", async () => {
    const { context, standIns } = await openTasks();
    await dictateTask();

    await act(async () => standIns.speech.endRecording("interrupted"));
    await pressButton("Use this text");
    await pressReturn();

    expect(await listTasks(context)).toMatchObject([
      { title: "Call the dentist", dueTime: "15:00" },
    ]);
  });

  test("stops recording in the background", async () => {
    const { standIns } = await openTasks();
    await dictateTask();

    await changeAppState("background");

    expect(standIns.speech.endRecording).toBeNull();
  });

  test("remembers the spoken language", async () => {
    await openTasks();
    await pressButton("Voice input");
    await pressControl("radio", "中文");
    await pressButton("Cancel");

    await dictateTask();

    expect(screen.getByText("明天下午三点给牙医打电话")).toBeOnTheScreen();
  });

  test("links to Settings when the microphone is refused", async () => {
    const { standIns } = await openTasks();
    standIns.speech.refusal = "denied";

    await pressButton("Voice input");
    await pressButton("Open Settings");

    expect(screen.getByText("Microphone access is off")).toBeOnTheScreen();
    expect(standIns.system.calls).toContainEqual({ method: "openSettings" });
  });

  test("says how to install a missing model", async () => {
    const { standIns } = await openTasks();
    standIns.speech.refusal = "unavailable";

    await pressButton("Voice input");

    expect(screen.getByText("Speech recognition unavailable")).toBeOnTheScreen();
    expect(screen.getByText(/offline model.*Settings/)).toBeOnTheScreen();
  });
});

describe("camera", () => {
  async function takePhoto() {
    await pressButton("Scan text");
    await pressButton("Take photo");
  }

  function listPhotos({ fileSystem }) {
    return fileSystem.listEntryNames(`${fileSystem.cacheDirectoryUri}/Camera`);
  }

  test("creates a task for each chosen line, as corrected", async () => {
    const { context, standIns } = await openTasks();
    standIns.textRecognition.lines = ["Shopping", "Buy rnilk", "明天取蛋糕"];
    await takePhoto();

    await pressControl("checkbox", "Keep line 1");
    await typeText("Line 2", "Buy milk");
    await pressButton("Add 2 tasks");

    expect(await listTasks(context)).toMatchObject([{ title: "Buy milk" }, { title: "取蛋糕" }]);
  });

  test("fills one task from an existing photo when the camera is refused", async () => {
    const { standIns } = await openTasks();
    standIns.camera.isAllowed = false;
    standIns.fileExchange.filesToPick.push({ fileName: "a.jpg", mime: "image/jpeg", content: "a" });
    await pressButton("Scan text");
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();

    await pressButton("Choose a photo");
    await pressButton("Fill one task");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Book the venue");
  });

  test("reports a photo with no text", async () => {
    const { standIns } = await openTasks();
    standIns.textRecognition.lines = [" "];

    await takePhoto();

    expect(await screen.findByText("No text found")).toBeOnTheScreen();
  });

  test("reports a photo that cannot be read", async () => {
    const { standIns } = await openTasks();
    standIns.failures.setFailingNames(["textRecognition"]);

    await takePhoto();

    expect(await screen.findByText("Couldn’t read this photo")).toBeOnTheScreen();
  });

  test("asks before it discards corrections", async () => {
    await openTasks();
    await takePhoto();
    await typeText("Line 1", "Corrected");

    await pressButton("Retake");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("deletes the temporary photos, a retaken one included", async () => {
    const { standIns } = await openTasks();
    await takePhoto();
    await pressButton("Retake");
    await pressButton("Take photo");
    await screen.findByText("4 lines");
    expect(await listPhotos(standIns)).toHaveLength(2);

    await pressButton("Add 4 tasks");

    expect(await listPhotos(standIns)).toEqual([]);
  });
});
