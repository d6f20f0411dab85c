import { fireEvent, screen } from "@testing-library/react-native";
import { listExportTasks } from "../../services/spreadsheet/listExportTasks";
import {
  advanceTimers,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
} from "../support/screens";
import { addTask } from "../support/services";
import { importContent, parseTitles, queuePickedFile } from "../support/spreadsheet";

async function openFile(device, fileName, content) {
  queuePickedFile(device, fileName, content);
  await renderApp(device, "/import");
  await pressButton("Choose a file");
}

async function openExport(device) {
  await renderApp(device, "/settings");
  await pressButton("Export to Excel");
}

function listSharedTitles({ deviceContext }) {
  return deviceContext.adapters.fileExchange.sharedFiles.map((file) => parseTitles(file.bytes));
}

test("the preview gives a skipped row's number and cause", async () => {
  await openFile(await createSignedInDevice(), "invalid-values.xlsx");

  expect(screen.getByText("Row 3 · Invalid date")).toBeOnTheScreen();
  expect(screen.getByText("“2027-02-30” is not a date")).toBeOnTheScreen();
});

test("cancelling the preview creates nothing", async () => {
  const device = await createSignedInDevice();
  await openFile(device, "clean.xlsx");

  await pressButton("Cancel");

  expect(await listExportTasks(device.context)).toEqual([]);
});

test("a double tap on Import creates each task once", async () => {
  const device = await createSignedInDevice();
  await openFile(device, "clean.xlsx");
  const importButton = screen.getByRole("button", { name: "Import 3 tasks" });

  fireEvent.press(importButton);
  fireEvent.press(importButton);
  await advanceTimers();

  expect(await listExportTasks(device.context)).toHaveLength(3);
});

test("imports ambiguous dates in the order that the user picks", async () => {
  const device = await createSignedInDevice();
  await openFile(device, "ambiguous-dates.xlsx");

  await pressButton(/April 3, 2027/);
  await pressButton("Import 2 tasks");

  expect(await listExportTasks(device.context)).toMatchObject([
    { dueDate: "2027-04-03" },
    { dueDate: "2027-06-05" },
  ]);
});

test("turning the switch off imports a duplicate", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Plan");
  await openFile(device, "plan.csv", "title,due\nPlan,2027-01-12");

  await pressControl("switch", /Leave out 1 task you already have/);
  await pressButton("Import 1 task");

  expect(await listExportTasks(device.context)).toHaveLength(2);
});

test("an import from the empty list can be undone in its summary", async () => {
  const device = await createSignedInDevice();
  queuePickedFile(device, "todoist.csv");
  await renderApp(device);
  await pressButton("Import from a file");
  await pressButton("Choose a file");
  await pressButton("Import 3 tasks");

  await pressButton("Undo");

  expect(await listExportTasks(device.context)).toEqual([]);
});

test("a refusal names its cause", async () => {
  await openFile(await createSignedInDevice(), "gbk.csv");

  expect(screen.getByText(/Save it as \.xlsx or CSV UTF-8/)).toBeOnTheScreen();
});

test("a failed write keeps the preview for another try", async () => {
  const device = await createSignedInDevice();
  await openFile(device, "clean.xlsx");
  device.standIns.failures.setFailingNames(["sqlite.write"]);

  await pressButton("Import 3 tasks");

  expect(screen.getByText(/Couldn’t save, so nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 3 tasks" })).toBeEnabled();
});

test("a single exported file goes straight to the share sheet", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Plan");
  await openExport(device);

  await pressButton("Export 1 task");

  expect(listSharedTitles(device)).toEqual([["Plan"]]);
});

test("each file of a split export is shared from its own row", async () => {
  const device = await createSignedInDevice();
  const rows = Array.from({ length: 5000 }, (_, index) => `Task ${index},done`);
  await importContent(device.context, ["title,status", ...rows].join("\n"));
  await addTask(device.context, "Last");
  await openExport(device);
  await pressButton("Export 5,001 tasks");

  await pressButton(/2-of-2\.xlsx/);

  expect(listSharedTitles(device)).toEqual([["Last"]]);
});

test("a failed export is reported", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Plan");
  await openExport(device);
  device.standIns.failures.setFailingNames(["fileSystem.writeFile"]);

  await pressButton("Export 1 task");

  expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

test("an account with no tasks can get the example file", async () => {
  const device = await createSignedInDevice();
  await openExport(device);

  await pressButton(/Get an example file/);

  expect(listSharedTitles(device)[0]).toContain("Write the quarterly report");
});
