import { fillField, getControl, tapButton, tapControl } from "./actions";

export function configureModel(page, changes) {
  return page.evaluate((changes) => void Object.assign(window.standIns.model, changes), changes);
}

/** From the unconfigured chat, saves a model and returns to the chat. */
export async function saveModel(page, t) {
  await tapButton(page, t("common.openSettings"));
  await tapControl(page, "radio", "Ollama");
  await fillField(page, t("assistant.settings.endpoint"), "studio.local");
  await fillField(page, t("assistant.settings.model"), "qwen3");
  await tapButton(page, t("common.save"));
  await getControl(page, "textbox", t("assistant.composer.label")).waitFor();
}

export async function askQuestion(page, t, question) {
  await fillField(page, t("assistant.composer.label"), question);
  await tapButton(page, t("assistant.composer.send"));
  await page.getByText(question, { exact: true }).first().waitFor();
}

export function waitForReply(page, t) {
  return getControl(page, "button", t("assistant.composer.send")).waitFor();
}
