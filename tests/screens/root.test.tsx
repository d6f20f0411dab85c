import { screen } from "@testing-library/react-native";
import { sql } from "kysely";
import { COLORS } from "../../constants/design/tokens";
import { PREFERENCES_SETTING } from "../../services/settings/preferences";
import { setDeviceSetting } from "../../services/settings/settings";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from "../support/screens";
import { addTask } from "../support/services";

test("a database that failed to open shows its tasks after Try again", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Still here");
  device.standIns.failures.setFailingNames(["sqlite"]);
  await renderApp(device);
  expect(screen.getByText("Daylace can’t open your data")).toBeOnTheScreen();

  device.standIns.failures.setFailingNames([]);
  await pressButton("Try again");

  expect(screen.getByText("Still here")).toBeOnTheScreen();
});

test("a database from a newer version asks for an app update", async () => {
  const device = await createSignedInDevice();
  await sql`pragma user_version = 999`.execute(device.context.database);

  await renderApp(device);

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test("an error while rendering shows the error screen", async () => {
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  const device = await createSignedInDevice();
  await setDeviceSetting(device.context, PREFERENCES_SETTING, {
    appearance: "dark",
    language: "en",
  });
  device.standIns.failures.setFailingNames(["system.setColorScheme"]);

  await renderApp(device);

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("an unknown route leads back to the tasks", async () => {
  await renderApp(await createSignedInDevice(), "/no-such-page");

  await pressButton("Go to my tasks");

  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
});

test("the chosen appearance survives a restart", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, "/settings");
  await pressButton(/^Appearance/);
  await pressControl("radio", "Dark");

  await restartApp(device);

  expect(screen.getByText("No tasks yet")).toHaveStyle({ color: COLORS.dark.text });
});

test("the chosen language survives a restart", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, "/settings");
  await pressButton(/^Language/);
  await pressControl("radio", "简体中文");

  await restartApp(device);

  expect(screen.getByText("1月12日 星期二")).toBeOnTheScreen();
});
