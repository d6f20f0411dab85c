import { screen } from "@testing-library/react-native";
import { countActiveTasks } from "../../services/accounts/accountUsage";
import { createSignedInDevice, pressButton, renderApp } from "../support/screens";
import { queuePickedFile } from "../support/spreadsheet";

test("acceptance check 12: importing 3 valid rows and 1 without a title creates 3 tasks and reports 1 skipped row", async () => {
  const device = await createSignedInDevice();
  queuePickedFile(device, "one-row-without-title.xlsx");
  await renderApp(device, "/settings");

  await pressButton("Import from Excel or CSV");
  await pressButton("Choose a file");
  await pressButton("Import 3 tasks");

  expect(await countActiveTasks(device.context)).toBe(3);
  expect(screen.getByLabelText("3 tasks imported")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 row skipped")).toBeOnTheScreen();
});
