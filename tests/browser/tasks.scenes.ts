import {
  getRow,
  setFailingNames,
  swipeHorizontally,
  tapButton,
  tapControl,
} from "./support/actions";
import { test } from "./support/test";

test("task list", async ({ page, t, localize, openApp, captureState }) => {
  await openApp();
  await captureState("tasks-list");
  await swipeHorizontally(page, getRow(page, localize("Send Q4", "提交第四季度")), -120);
  await captureState("tasks-swipe-delete");
  await tapButton(page, t("common.delete"));
  await captureState("tasks-undo-toast");

  await page.getByRole("searchbox").fill(localize("rehearse", "排练"));
  await tapControl(page, "checkbox", localize("Rehearse the talk", "排练演讲"));
  await captureState("tasks-override-dialog");
  await tapButton(page, t("common.cancel"));
  await page.getByRole("searchbox").fill("zzz");
  await captureState("tasks-no-results");
  await setFailingNames(page, ["sqlite.read"]);
  await page.getByRole("searchbox").fill("a");
  await captureState("tasks-load-error");
});

test("failed refresh", async ({ page, t, openApp, captureState }) => {
  await openApp();
  await page.getByText(t("tasks.progress.title")).waitFor();
  await setFailingNames(page, ["sqlite.read"]);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await captureState("tasks-refresh-error");
});

test("recycle bin", async ({ page, t, openApp, captureState }) => {
  await openApp("/recycle-bin");
  await captureState("bin-list");
  await tapButton(page, t("recycleBin.emptyBin.action"));
  await captureState("bin-confirm");
  await tapButton(page, t("recycleBin.emptyBin.confirm"));
  await captureState("bin-empty");
});
