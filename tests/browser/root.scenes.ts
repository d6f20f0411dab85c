import { tapRow } from "./support/actions";
import { test } from "./support/test";

test("settings", async ({ page, t, openApp, captureState }) => {
  await openApp("/settings");
  await captureState("settings");
  await tapRow(page, t("settings.appearance"));
  await captureState("settings-appearance");
});

test("unknown route", async ({ openApp, captureState }) => {
  await openApp("/no-such-page");
  await captureState("root-not-found");
});

test("database that cannot be opened", async ({ openApp, captureState }) => {
  await openApp("/", { fail: "sqlite" });
  await captureState("root-database-error");
});
