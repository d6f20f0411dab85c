import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../locales/i18n";
import { createNotificationAdapter } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date", DAILY: "daily", WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { type: "reminder", accountId: "account", taskId: "task", dueDate: "2027-01-12" };
const content = { kind: "reminder", title: "Dentist", target };
const request = {
  id: "request",
  content,
  trigger: { type: "date", at: "2027-01-12T15:00:00.250Z" },
};

const getNativeRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

afterEach(async () => {
  jest.clearAllMocks();
  await i18n.changeLanguage("en");
});

test("shows notifications while the app is in the foreground", async () => {
  createNotificationAdapter();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("rounds a date trigger up to a whole second", async () => {
  await createNotificationAdapter().scheduleNotification(request);
  expect(getNativeRequest().trigger).toEqual({
    type: "date",
    channelId: "reminder",
    date: Date.parse("2027-01-12T15:00:01Z"),
  });
});

test("passes Sunday as weekday 1", async () => {
  const trigger = { type: "weekly", weekday: 0, hour: 8, minute: 30, timeZoneOffset: 0 };
  await createNotificationAdapter().scheduleNotification({ ...request, trigger });
  expect(getNativeRequest().trigger).toEqual({
    type: "weekly",
    channelId: "reminder",
    weekday: 1,
    hour: 8,
    minute: 30,
  });
});

test("gives a reminder Complete and Snooze buttons that open the app", async () => {
  await createNotificationAdapter().scheduleNotification(request);
  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    getNativeRequest().content.categoryIdentifier,
    [
      { identifier: "complete", buttonTitle: "Complete", options },
      { identifier: "snooze", buttonTitle: "Snooze 10 min", options },
    ],
  );
});

test("registers the buttons again after a language change", async () => {
  const adapter = createNotificationAdapter();
  await adapter.scheduleNotification(request);
  await i18n.changeLanguage("zh-CN");
  await adapter.scheduleNotification(request);
  expect(Notifications.setNotificationCategoryAsync.mock.lastCall[1][0].buttonTitle).toBe("完成");
});

test("creates Android's channels before the permission prompt", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: "granted" };
  });
  await createNotificationAdapter().requestPermission();
  expect(channelIds).toEqual(Platform.OS === "android" ? ["reminder", "timer", "ready"] : []);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
])("maps the permission %j to %s", async (nativePermission, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);
  expect(await createNotificationAdapter().getPermission()).toBe(expectedPermission);
});

test("reports only this process's requests as intact", async () => {
  const adapter = createNotificationAdapter();
  await adapter.scheduleNotification(request);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "request" },
    { identifier: "earlier" },
  ]);
  expect(await adapter.listScheduledNotifications()).toEqual([
    { id: "request", request },
    { id: "earlier", request: null },
  ]);
});

test("reports the response that started the app, with the platform's time unit converted", () => {
  const deliveredAt = "2027-01-12T15:00:00.000Z";
  const date = Date.parse(deliveredAt) / (Platform.OS === "ios" ? 1000 : 1);
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "snooze",
    notification: { date, request: { identifier: "request", content: { data: target } } },
  });
  const listener = jest.fn();
  createNotificationAdapter().subscribeToResponses(listener);
  expect(listener.mock.calls).toEqual([[{ action: "snooze", target, deliveredAt }]]);
});
