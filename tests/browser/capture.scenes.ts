import { fillField, getControl, tapButton, tapControl } from "./support/actions";
import { longPressRow } from "./support/selection";
import { test } from "./support/test";

test("one-line entry", async ({ page, t, localize, openApp, captureState }) => {
  await openApp();
  await getControl(page, "textbox", t("capture.fieldLabel")).tap();
  await captureState("capture-focused");
  await fillField(
    page,
    t("capture.fieldLabel"),
    localize("Pay rent Friday 9am #home !high", "周五下午3点 提交周报 #工作/报告"),
  );
  await page.getByRole("button", { name: localize("Tag: home", "标签: 工作/报告") }).waitFor();
  await captureState("capture-parsed");
  await tapButton(page, t("capture.submit"));
  await getControl(page, "button", t("common.undo")).waitFor();
  await captureState("capture-added");
  await tapButton(page, t("common.undo"));

  await fillField(
    page,
    t("capture.fieldLabel"),
    localize("Long title ", "很长的任务标题，").repeat(30),
  );
  await tapButton(page, t("capture.submit"));
  await captureState("capture-error");

  await fillField(
    page,
    t("capture.fieldLabel"),
    localize(
      "- Buy milk\n- Call Sam tomorrow 5pm\n- Gym every Monday #health",
      "1. 买牛奶\n2. 明天下午5点给小李打电话\n3. 每周一健身 #健康",
    ),
  );
  await captureState("capture-pasted");
  await tapButton(page, t("capture.submit"));
  await captureState("capture-pasted-review");
});

test("voice and camera", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/", { data: "generated", taskCount: "0" });
  await captureState("capture-empty");
  await tapButton(page, t("capture.voice.title"));
  await page.getByText(localize("at 3pm", "打电话")).waitFor();
  await captureState("voice-listening");
  await page.evaluate(() => window.standIns.speech.endRecording("interrupted"));
  await captureState("voice-interrupted");
  await tapButton(page, t("common.cancel"));
  for (const refusal of ["denied", "unavailable"]) {
    await page.evaluate((refusal) => (window.standIns.speech.refusal = refusal), refusal);
    await tapButton(page, t("capture.voice.title"));
    await captureState(`voice-${refusal}`);
    await tapButton(page, t("common.cancel"));
  }

  await tapButton(page, t("capture.camera.title"));
  await captureState("camera-viewfinder");
  await tapButton(page, t("capture.camera.takePhoto"));
  await tapControl(page, "checkbox", t("capture.lines.keepLine", { number: 4 }));
  await captureState("camera-review");
  await page.evaluate(() => (window.standIns.textRecognition.lines = []));
  await tapButton(page, t("capture.camera.retake"));
  await tapButton(page, t("capture.camera.takePhoto"));
  await captureState("camera-no-text");
  await page.evaluate(() => (window.standIns.camera.isAllowed = false));
  await tapButton(page, t("common.retry"));
  await captureState("camera-denied");
});

test("bulk edit", async ({ page, t, localize, openApp, captureState }) => {
  await openApp();
  await longPressRow(page, localize("Send Q4", "提交第四季度"));
  for (const selectedCount of [3, 5]) {
    await getControl(page, "button", t("bulk.selectAll")).first().tap();
    await getControl(page, "heading", t("bulk.selectedCount", { count: selectedCount })).waitFor();
  }
  await captureState("bulk-selection");
  await tapButton(page, t("tasks.actions.complete"));
  await captureState("bulk-complete");
  await tapButton(page, t("common.undo"));

  await longPressRow(page, localize("Send Q4", "提交第四季度"));
  await tapButton(page, t("bulk.tag.action"));
  await page.getByRole("dialog").getByRole("searchbox").fill(localize("re", "报"));
  await captureState("bulk-tag");
  await tapButton(page, t("tags.newTag", { path: localize("re", "报") }));
  await tapButton(page, t("common.undo"));
  await tapButton(page, t("bulk.reschedule"));
  await captureState("bulk-reschedule");
});
