import { DEMO_PASSWORD } from "../../dev/demo/logins";
import { fillField, getControl, setFailingNames, tapButton, tapRow } from "./support/actions";
import { test } from "./support/test";

async function chooseFile(page, buttonName, file) {
  const chooserPromise = page.waitForEvent("filechooser");
  await tapButton(page, buttonName);
  await (await chooserPromise).setFiles(file);
}

test("backing up and restoring", async ({ page, t, openApp, captureState }) => {
  await openApp("/settings");
  await tapRow(page, t("backup.title"));
  await captureState("backup-options");
  await setFailingNames(page, ["fileExchange.saveFile"]);
  await tapRow(page, t("backup.save"));
  await page.getByText(t("backup.errors.saveFailed")).waitFor();
  await captureState("backup-failed");
  await setFailingNames(page, []);
  const downloadPromise = page.waitForEvent("download");
  await tapRow(page, t("backup.save"));
  const backupPath = await (await downloadPromise).path();
  await captureState("backup-saved");
  await page.getByText(t("backup.saved")).waitFor({ state: "hidden" });

  await tapRow(page, t("backup.restore.title"));
  await chooseFile(page, t("backup.restore.choose"), {
    name: "notes.txt",
    mimeType: "text/plain",
    buffer: Buffer.from("notes"),
  });
  await page.getByText(t("backup.errors.notRecognised")).waitFor();
  await captureState("restore-not-recognised");
  await chooseFile(page, t("backup.restore.chooseAnother"), backupPath);
  await getControl(page, "button", t("backup.restore.confirm")).waitFor();
  await captureState("restore-preview");
  await tapButton(page, t("backup.restore.confirm"));
  await page.getByText(t("backup.restore.done")).waitFor();
  await tapRow(page, t("backup.restore.title"));
  await tapRow(page, t("backup.copy.undo"));
  await captureState("restore-undo-question");
  await tapButton(page, t("common.cancel"));
  await captureState("restore-copy");
});

test("backup suggestion and progress", async ({ page, t, openApp, captureState }) => {
  await openApp("/");
  await openApp("/", { now: "2027-02-12T09:41" });
  await page.getByText(t("backup.suggestion.title")).waitFor();
  await captureState("backup-suggestion");
  await page.evaluate(() => {
    window.standIns.fileExchange.saveFile = () => new Promise(() => {});
  });
  await tapRow(page, t("backup.suggestion.title"));
  await tapRow(page, t("backup.save"));
  await captureState("backup-progress");
});

test("deleting the account", async ({ page, t, openApp, captureState }) => {
  await openApp("/settings/delete-account");
  await captureState("accounts-delete");
  await fillField(page, t("accounts.password"), DEMO_PASSWORD);
  await tapButton(page, t("accounts.deletion.title"));
  await getControl(page, "button", t("accounts.deletion.confirm")).waitFor();
  await captureState("accounts-delete-question");
  await tapButton(page, t("accounts.deletion.confirm"));
  await page.getByText(t("accounts.chooseAccount")).waitFor();
});
