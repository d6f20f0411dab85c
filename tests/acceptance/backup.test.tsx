import { screen } from "@testing-library/react-native";
import { addLogEntry } from "../../services/editor/logEntries";
import { deleteTasks, emptyRecycleBin } from "../../services/tasks/recycleBin";
import { dumpContent, queuePickedFile } from "../support/backup";
import { createSignedInDevice, pressButton, renderApp, restartApp } from "../support/screens";
import { addTask } from "../support/services";

test("acceptance check 10: a restored backup brings back 10 deleted tasks with their logs", async () => {
  const device = await createSignedInDevice();
  const { context, standIns } = device;
  const taskIds = [];
  for (let index = 0; index < 10; index++) {
    taskIds.push(await addTask(context, `Task ${index}`));
    await addLogEntry(context, taskIds[index], { type: "progress", text: `Log ${index}` });
  }
  const contentBefore = await dumpContent(context);
  standIns.fileExchange.directoriesToPick.push("content://documents");
  await renderApp(device, "/settings");
  await pressButton(/^Back up/);
  await pressButton(/^Save to a folder/);
  await deleteTasks(context, taskIds);
  await emptyRecycleBin(context);
  await restartApp(device);
  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();

  queuePickedFile(context, standIns.fileExchange.savedFiles[0].bytes);
  await pressButton("Settings");
  await pressButton("Restore a backup");
  await pressButton("Choose a file");
  await pressButton("Replace my data");
  await pressButton("Back");

  expect(screen.getAllByText(/^Task \d$/)).toHaveLength(10);
  await pressButton(/^Task 7/);
  expect(screen.getByText("Log 7")).toBeOnTheScreen();
  expect(await dumpContent(context)).toEqual(contentBefore);
});
