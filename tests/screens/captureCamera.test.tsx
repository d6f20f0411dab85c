import { screen } from "@testing-library/react-native";
import { listTasks, openTasks } from "../support/capture";
import { pressButton, pressControl, typeText } from "../support/screens";

async function takePhoto() {
  await pressButton("Scan text");
  await pressButton("Take photo");
}

function listPhotos({ fileSystem }) {
  return fileSystem.listEntryNames(`${fileSystem.cacheDirectoryUri}/Camera`);
}

test("creates a task for each selected line, as corrected", async () => {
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

test("starts a new line in the editor's notes", async () => {
  const { standIns } = await openTasks();
  standIns.textRecognition.lines = ["Milk", "Eggs"];
  await pressButton("New task");
  await typeText("Title", "Errands");
  await typeText("Notes", "Bread");
  await takePhoto();

  await pressButton("Fill one task");

  expect(screen.getByLabelText("Notes").props.defaultValue).toBe("Bread\nMilk\nEggs\n");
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
