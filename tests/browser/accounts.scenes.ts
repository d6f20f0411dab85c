import { DEMO_PASSWORD } from "../../dev/demo/logins";
import { fillField, tapButton, tapRow } from "./support/actions";
import { test } from "./support/test";

test("first run", async ({ page, t, openApp, captureState }) => {
  await openApp("/", { data: "empty", account: null });
  await captureState("accounts-welcome");
  await tapButton(page, t("accounts.createAccount"));
  await fillField(page, t("accounts.password"), "abc");
  await tapButton(page, t("accounts.createAccount"));
  await captureState("accounts-create-errors");

  await fillField(page, t("accounts.username"), "Mei");
  await fillField(page, t("accounts.password"), DEMO_PASSWORD);
  await fillField(page, t("accounts.passwordConfirmation"), DEMO_PASSWORD);
  await tapButton(page, t("accounts.createAccount"));
  await captureState("accounts-recovery-code");
  await tapButton(page, t("accounts.saveCode.confirm"));
  await captureState("tasks-empty");
});

test("signing in", async ({ page, t, openApp, captureState }) => {
  await openApp("/", { account: null });
  await tapRow(page, "Mei");
  await fillField(page, t("accounts.password"), "incorrect");
  await captureState("accounts-picker");
  await tapButton(page, t("accounts.signIn"));
  await captureState("accounts-wrong-password");
  await tapButton(page, t("accounts.forgotPassword"));
  await captureState("accounts-reset-password");
});

test("account settings", async ({ page, t, openApp, captureState }) => {
  await openApp("/settings/account");
  await captureState("accounts-settings");
  await tapRow(page, t("accounts.changePassword"));
  await captureState("accounts-change-password");
  await tapButton(page, t("common.back"));
  await tapRow(page, t("accounts.replaceRecoveryCode"));
  await captureState("accounts-replace-code");
});
