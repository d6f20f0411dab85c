import { screen } from "@testing-library/react-native";
import { saveAssistantConfig } from "../../services/assistant/config";
import { TEST_CONFIG } from "../support/assistant";
import { createSignedInDevice, pressButton, renderApp } from "../support/screens";
import { addTask, dumpAccount } from "../support/services";

test("acceptance check 9: a weekly report while offline shows the message and changes no data", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Draft slides");
  await saveAssistantConfig(device.context, TEST_CONFIG);
  device.standIns.model.behavior = "offline";
  await renderApp(device);
  const expectedRows = await dumpAccount(device.context);

  await pressButton("Assistant");
  await pressButton("Weekly report");

  expect(screen.getByText("No connection – assistant needs network")).toBeOnTheScreen();
  expect(await dumpAccount(device.context)).toEqual(expectedRows);
  expect(device.standIns.model.requests).toEqual([]);
});
