import { fillField, tapButton, tapControl, tapRow } from "./support/actions";
import { test } from "./support/test";

test("task editor", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/task/edit");
  await tapButton(page, t("common.save"));
  await captureState("editor-title-required");
  await fillField(page, t("editor.titleLabel"), localize("Print the handouts", "打印讲义"));
  await tapRow(page, t("tasks.schedule.title"));
  await captureState("editor-schedule-once");
  await tapControl(page, "radio", t("tasks.schedule.repeat"));
  await tapControl(page, "radio", t("tasks.scheduleKinds.weekly"));
  await captureState("editor-schedule-repeat");
  await tapButton(page, t("common.done"));
  await tapButton(page, t("editor.links.predecessorIds"));
  await page.getByRole("checkbox").nth(1).tap();
  await captureState("editor-task-picker");
  await tapButton(page, t("common.done"));
  await page.reload();
  await page.getByText(t("editor.draftRestored")).waitFor();
  await captureState("editor-draft-restored");
});

test("task detail", async ({ page, t, localize, openApp, captureState }) => {
  await openApp();
  await tapRow(page, localize("Draft slides", "制作汇报幻灯片"));
  await captureState("detail");
  await tapButton(page, t("common.more"));
  await captureState("detail-menu");
});
