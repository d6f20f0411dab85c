import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { createClockAdapter } from "./clock";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  ["Asia/Shanghai", 0],
  ["Europe/London", 1],
])("an app started in Shanghai and resumed in %s reloads %i times", (timeZone, expectedCount) => {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: "Asia/Shanghai" }]);
  createClockAdapter();
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  getCalendars.mockReturnValue([{ timeZone }]);
  notifyAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
