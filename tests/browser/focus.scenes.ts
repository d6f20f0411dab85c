import { DEMO_PASSWORD } from "../../dev/demo/logins";
import {
  fillField,
  getControl,
  setFailingNames,
  tapButton,
  tapControl,
  tapRow,
} from "./support/actions";
import { test } from "./support/test";

function advanceClock(page, minuteCount) {
  return page.evaluate((count) => window.standIns.clock.advanceMinutes(count), minuteCount);
}

function setNotificationState(page, state) {
  return page.evaluate((state) => void Object.assign(window.standIns.notifications, state), state);
}

test("focus timer", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/focus");
  await captureState("focus-idle");
  await tapButton(page, t("focus.link.action"));
  await captureState("focus-task-picker");
  await page.getByRole("checkbox", { name: localize("Draft slides", "制作汇报幻灯片") }).tap();
  await tapButton(page, t("focus.controls.start"));
  await getControl(page, "button", t("focus.controls.pause")).waitFor();
  await advanceClock(page, 7);
  await page.getByText(/^17:/).waitFor();
  await captureState("focus-running");

  await tapButton(page, t("focus.controls.pause"));
  await page.getByRole("slider").tap();
  await captureState("focus-paused-day-selected");
  await tapButton(page, t("focus.controls.stop"));
  await captureState("focus-stop-dialog");
  await tapButton(page, t("focus.endEarly.cancel"));
  await tapButton(page, t("focus.controls.resume"));
  await getControl(page, "button", t("focus.controls.pause")).waitFor();
  await advanceClock(page, 19);
  await page.getByText(t("focus.finished.title")).waitFor();
  await captureState("focus-break");

  await tapButton(page, t("focus.history.title"));
  await captureState("focus-history");
  await tapButton(page, t("common.back"));
  await tapControl(page, "tab", t("common.tabs.tasks"));
  await captureState("focus-other-tab");
});

test("focus and notification settings", async ({ page, t, openApp, captureState }) => {
  const toggleReadySwitch = () => page.getByRole("switch").last().tap();
  await openApp("/settings");
  await tapRow(page, t("focus.settings.title"));
  await tapButton(page, t("common.increase", { label: t("focus.phases.focus") }));
  await captureState("focus-settings");
  await tapButton(page, t("common.back"));

  await tapRow(page, t("notifications.title"));
  await captureState("notifications-granted");
  await setFailingNames(page, ["notifications"]);
  await toggleReadySwitch();
  await page.getByText(t("notifications.permission.failed.title")).waitFor();
  await captureState("notifications-failed");
  await setFailingNames(page, []);
  await setNotificationState(page, { isPromptAvailable: true, isPermissionGranted: false });
  await tapButton(page, t("notifications.permission.failed.action"));
  await page.getByText(t("notifications.permission.blocked.title")).waitFor();
  await captureState("notifications-blocked");

  await tapButton(page, t("common.back"));
  await tapButton(page, t("common.back"));
  await tapControl(page, "tab", t("common.tabs.focus"));
  await tapButton(page, t("focus.controls.start"));
  await page.getByText(t("focus.alertsOff.message")).waitFor();
  await captureState("focus-notifications-blocked");
});

test("focus in a new account", async ({ page, t, openApp, captureState }) => {
  await openApp("/create-account", { data: "empty", account: null });
  await setNotificationState(page, { isPromptAvailable: true });
  await fillField(page, t("accounts.username"), "Mei");
  await fillField(page, t("accounts.password"), DEMO_PASSWORD);
  await fillField(page, t("accounts.passwordConfirmation"), DEMO_PASSWORD);
  await tapButton(page, t("accounts.createAccount"));
  await tapButton(page, t("accounts.saveCode.confirm"));
  await tapButton(page, t("settings.title"));
  await tapRow(page, t("notifications.title"));
  await captureState("notifications-requestable");
  await tapButton(page, t("common.back"));
  await tapButton(page, t("common.back"));

  await tapControl(page, "tab", t("common.tabs.focus"));
  await captureState("focus-empty");
  await tapButton(page, t("focus.history.title"));
  await captureState("focus-history-empty");
  await tapButton(page, t("focus.openTimer"));
  await setFailingNames(page, ["sqlite.write"]);
  await tapButton(page, t("focus.controls.start"));
  await captureState("focus-write-error");
});
