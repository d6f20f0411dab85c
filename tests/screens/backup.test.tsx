import { screen } from "@testing-library/react-native";
import { recordBackup } from "../../services/backup/backupStatus";
import { listStagingNames } from "../../services/backup/stagingDatabase";
import {
  createBackupText,
  createSeededAccount,
  listAttachmentFiles,
  queuePickedFile,
  restoreContent,
} from "../support/backup";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  renderApp,
  restartApp,
} from "../support/screens";
import { addTask, getTitlesBySection } from "../support/services";

async function createDeviceWithTask() {
  const device = await createSignedInDevice();
  await addTask(device.context, "Current");
  device.standIns.fileExchange.directoriesToPick.push("content://documents");
  return device;
}

async function createOtherBackup() {
  return createBackupText((await createSeededAccount()).context);
}

async function chooseFile(content) {
  const device = await createDeviceWithTask();
  queuePickedFile(device.context, content);
  await renderApp(device, "/settings");
  await pressButton("Restore a backup");
  await pressButton("Choose a file");
  return device;
}

async function openSheetAfterRestore() {
  const device = await createDeviceWithTask();
  await restoreContent(device.context, await createOtherBackup());
  await renderApp(device, "/settings");
  await pressButton("Restore a backup");
  return device;
}

async function renderSuggestion() {
  const device = await createDeviceWithTask();
  device.standIns.clock.setNow("2027-02-12T09:00");
  await renderApp(device);
  return device;
}

test("Settings shows the account's task count and size", async () => {
  await renderApp(await createDeviceWithTask(), "/settings");

  expect(screen.getByText(/^1 task · \d+ KB on this phone$/)).toBeOnTheScreen();
});

test("Settings shows the age of the last backup", async () => {
  const device = await createDeviceWithTask();
  await recordBackup(device.context);
  device.standIns.clock.setNow("2027-01-15T08:00");

  await renderApp(device, "/settings");

  expect(screen.getByText("3 days ago")).toBeOnTheScreen();
});

test("a failed save says so and keeps the last backup at Never", async () => {
  const device = await createDeviceWithTask();
  device.standIns.failures.setFailingNames(["fileExchange.saveFile"]);
  await renderApp(device, "/settings");

  await pressButton(/^Back up/);
  await pressButton(/^Save to a folder/);

  expect(screen.getByText("The backup wasn’t saved")).toBeOnTheScreen();
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

test("Cancel stops a backup without an error", async () => {
  const device = await createDeviceWithTask();
  const { fileExchange } = device.standIns;
  fileExchange.pickDirectory = () =>
    new Promise((resolve) => setTimeout(resolve, 2000, "directory"));
  await renderApp(device, "/settings");
  await pressButton(/^Back up/);
  await pressButton(/^Save to a folder/);

  await pressButton("Cancel");
  await advanceTimers(2000);

  expect(fileExchange.savedFiles).toEqual([]);
  expect(screen.getByText(/^One file holds your tasks/)).toBeOnTheScreen();
});

test("Share hands a JSON file to the share sheet", async () => {
  const device = await createDeviceWithTask();
  await renderApp(device, "/settings");

  await pressButton(/^Back up/);
  await pressButton(/^Share the file/);

  expect(device.standIns.fileExchange.sharedFiles).toMatchObject([
    {
      uri: expect.stringMatching(/Daylace-backup-2027-01-12-090000\.json$/),
      mime: "application/json",
    },
  ]);
});

test.each([
  ["a malformed file", '{"format":', "Backup file not recognised"],
  ["a newer backup", '{"format":"daylace-backup","version":999}', /^Update the app/],
])("%s gets its message", async (_description, content, expectedMessage) => {
  await chooseFile(content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("cancelling at the preview keeps the tasks and no file of the backup", async () => {
  const { context } = await chooseFile(await createOtherBackup());
  expect(screen.getByText("tasks in the backup")).toBeOnTheScreen();

  await pressButton("Cancel");

  expect(await getTitlesBySection(context)).toEqual({ today: ["Current"] });
  expect(await listAttachmentFiles(context)).toEqual([]);
});

test("closing the screen at the preview discards the staged rows", async () => {
  const { context } = await chooseFile(await createOtherBackup());

  screen.unmount();
  await advanceTimers();

  expect(await listStagingNames(context)).toEqual([]);
});

test("a restore that failed to write can be tried again", async () => {
  const { standIns } = await chooseFile(await createOtherBackup());
  standIns.failures.setFailingNames(["sqlite.write"]);
  await pressButton("Replace my data");
  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  standIns.failures.setFailingNames([]);

  await pressButton("Replace my data");

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
});

test("a restore schedules the backup's reminders", async () => {
  const { standIns } = await chooseFile(await createOtherBackup());

  await pressButton("Replace my data");

  expect(JSON.stringify(standIns.notifications.scheduled)).toContain("Write report");
});

test("Undo in the toast brings back the replaced tasks", async () => {
  const { context } = await chooseFile(await createOtherBackup());
  await pressButton("Replace my data");

  await pressButton("Undo");

  expect(await getTitlesBySection(context)).toEqual({ today: ["Current"] });
});

test("the restore sheet brings back the replaced tasks after a restart", async () => {
  const { context } = await openSheetAfterRestore();

  await pressButton(/^Bring it back/);
  await pressButton("Bring it back");

  expect(await getTitlesBySection(context)).toEqual({ today: ["Current"] });
});

test("the restore sheet deletes the replaced data", async () => {
  await openSheetAfterRestore();

  await pressButton("Delete it now");
  await pressButton("Delete");

  expect(screen.getByText("Choose a file")).toBeOnTheScreen();
  expect(screen.queryByText("Your replaced data")).not.toBeOnTheScreen();
});

test("saving a backup from the suggestion removes it", async () => {
  await renderSuggestion();

  await pressButton(/^Back up your tasks/);
  await pressButton(/^Save to a folder/);

  expect(screen.getByText("Backup saved")).toBeOnTheScreen();
  expect(screen.queryByText("Back up your tasks")).not.toBeOnTheScreen();
});

test("a dismissed suggestion stays away after a restart", async () => {
  const device = await renderSuggestion();

  await pressButton("Remind me later");
  await restartApp(device);

  expect(screen.getByText("Current")).toBeOnTheScreen();
  expect(screen.queryByText("Back up your tasks")).not.toBeOnTheScreen();
});
