import { fillField, getControl, tapButton, tapControl, tapRow } from "./support/actions";
import { askQuestion, configureModel, saveModel, waitForReply } from "./support/assistant";
import { test } from "./support/test";

test("assistant settings", async ({ page, t, openApp, captureState }) => {
  await openApp();
  await tapButton(page, t("assistant.title"));
  await captureState("assistant-not-configured");
  await tapButton(page, t("assistant.history.title"));
  await captureState("assistant-history-empty");
  await tapButton(page, t("assistant.newChat"));
  await tapButton(page, t("common.openSettings"));
  await captureState("assistant-settings-empty");

  await fillField(page, t("assistant.settings.endpoint"), "http://models.example");
  await tapButton(page, t("assistant.settings.chooseModel"));
  await captureState("assistant-settings-invalid");

  await fillField(page, t("assistant.settings.endpoint"), "https://models.example");
  await page.getByLabel(t("assistant.settings.key")).fill("test-key");
  await tapButton(page, t("assistant.settings.chooseModel"));
  await captureState("assistant-settings-models");
  await tapControl(page, "radio", "deepseek-flash");
  await configureModel(page, { behavior: "keyRejected" });
  await tapButton(page, t("assistant.settings.test"));
  await captureState("assistant-settings-rejected");

  await tapButton(page, t("common.save"));
  await tapRow(page, t("assistant.welcome.examples.next"));
  await page.getByText(t("assistant.settings.saved")).waitFor({ state: "hidden" });
  await captureState("assistant-key-rejected");
  await tapButton(page, t("settings.title"));
  await configureModel(page, { behavior: "reply" });
  await tapButton(page, t("assistant.settings.test"));
  await page.getByText(t("assistant.settings.testPassed")).waitFor();
  await captureState("assistant-settings-saved");
});

test("assistant chat", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/assistant");
  await saveModel(page, t);
  await page.getByText(t("assistant.settings.saved")).waitFor({ state: "hidden" });
  await captureState("assistant-welcome");

  await tapButton(page, t("assistant.actions.split"));
  await page.getByRole("checkbox", { name: localize("Draft slides", "制作汇报幻灯片") }).tap();
  await tapControl(page, "checkbox", localize("Ask someone to check it", "请人帮忙检查"));
  await tapControl(page, "switch", t("assistant.split.isSequential"));
  await captureState("assistant-split");
  await tapButton(page, t("assistant.split.editStep", { number: 2 }));
  await captureState("assistant-split-edit");
  await tapButton(page, t("common.done"));
  await tapButton(page, t("assistant.split.add", { count: 4 }));
  await getControl(page, "button", t("assistant.reply.openTask")).waitFor();
  await captureState("assistant-split-added");
  await getControl(page, "button", t("common.undo")).waitFor({ state: "hidden" });

  await tapButton(page, t("assistant.newChat"));
  await configureModel(page, { behavior: "offline" });
  await tapButton(page, t("assistant.actions.weeklyReport"));
  await captureState("assistant-offline");
  await configureModel(page, { behavior: "reply" });
  await tapButton(page, t("assistant.retry"));
  await page.getByText(t("assistant.payload.action")).waitFor();
  await captureState("assistant-report");
  await page.getByText(t("assistant.payload.action")).tap();
  await captureState("assistant-payload");
  await tapButton(page, t("common.done"));

  await tapButton(page, t("assistant.newChat"));
  await configureModel(page, { behavior: "stall" });
  await askQuestion(
    page,
    t,
    localize("How is the quarterly review going?", "季度复盘进展怎么样？"),
  );
  await page.getByText(t("assistant.reply.writing")).waitFor();
  await captureState("assistant-streaming");
  await tapButton(page, t("assistant.composer.stop"));
  await waitForReply(page, t);
  await configureModel(page, { behavior: "cutOff" });
  await askQuestion(page, t, t("assistant.welcome.examples.finished"));
  await waitForReply(page, t);
  await captureState("assistant-cut-off");
  await tapButton(page, t("assistant.history.title"));
  await captureState("assistant-history");
});
