import { DEMO_PASSWORD } from "../../dev/demo/logins";
import { fillField, getControl, getRow, tapButton, tapControl, tapRow } from "./support/actions";
import { expect, test } from "./support/test";

/** Returns to the app at the local time `now`. */
async function resumeAt(page, now) {
  await page.evaluate((now) => {
    window.standIns.clock.setNow(now);
    document.dispatchEvent(new Event("visibilitychange"));
  }, now);
}

test("a new user's first week", async ({ page, t, localize, openApp, captureState }) => {
  const expectSection = (sectionId, count) =>
    expect(
      getControl(page, "button", `${t(`tasks.sections.${sectionId}`)}, ${count}`),
    ).toBeVisible();
  const draft = localize("Write the proposal", "写方案");
  const review = localize("Review with Sam", "和小王评审");
  const habit = localize("Practice piano", "练琴");

  await test.step("Monday: create an account and plan the week", async () => {
    await openApp("/create-account", { data: "empty", account: null, now: "2027-01-11T08:00" });
    await fillField(page, t("accounts.username"), localize("Ana", "小安"));
    await fillField(page, t("accounts.password"), DEMO_PASSWORD);
    await fillField(page, t("accounts.passwordConfirmation"), DEMO_PASSWORD);
    await tapButton(page, t("accounts.createAccount"));
    await tapButton(page, t("accounts.saveCode.confirm"));
    for (const line of [
      localize(`${draft} tomorrow !high #client`, `明天${draft} !高 #客户`),
      localize(`${review} Wednesday 2pm`, `周三下午2点${review}`),
      localize(`${habit} every day 7pm`, `每天晚上7点${habit}`),
      localize("Pay rent every month on the 15th", "每月15号交房租"),
    ]) {
      await fillField(page, t("capture.fieldLabel"), line);
      await tapButton(page, t("capture.submit"));
      await expect(getControl(page, "textbox", t("capture.fieldLabel"))).toHaveValue("");
    }
    await tapRow(page, review);
    await tapButton(page, t("common.edit"));
    await tapButton(page, t("editor.links.predecessorIds"));
    await page.getByRole("checkbox", { name: draft }).tap();
    await tapButton(page, t("common.done"));
    await tapButton(page, t("common.save"));
    await captureState("week-1-detail");
    await tapButton(page, t("common.back"));
    await tapControl(page, "checkbox", habit);
    await expectSection("repeating", 2);
    await captureState("week-1-monday");
  });

  await test.step("Tuesday: focus on the proposal", async () => {
    await resumeAt(page, "2027-01-12T10:00");
    await expectSection("today", 2);
    await tapRow(page, draft);
    await tapButton(page, t("focus.controls.start"));
    await getControl(page, "button", t("focus.controls.pause")).waitFor();
    await resumeAt(page, "2027-01-12T10:28");
    await expect(page.getByRole("timer")).toContainText(t("focus.phases.shortBreak"));
    await captureState("week-2-focus");
    await tapControl(page, "tab", t("common.tabs.tasks"));
  });

  await test.step("Wednesday: the proposal slips, and its review moves with it", async () => {
    await resumeAt(page, "2027-01-13T09:00");
    await expectSection("overdue", 1);
    await captureState("week-3-overdue");
    await tapButton(page, t("bulk.reschedule"));
    await captureState("week-3-reschedule");
    await page.getByRole("radio", { name: localize("January 14", "1月14日") }).tap();
    await captureState("week-3-successors");
    await page.getByRole("dialog").getByRole("button", { name: /2/ }).tap();
    await expectSection("tomorrow", 2);
  });

  await test.step("Thursday: finishing the proposal unlocks the review", async () => {
    await resumeAt(page, "2027-01-14T11:00");
    await expectSection("today", 3);
    await tapControl(page, "checkbox", draft);
    await expect(getRow(page, review)).not.toHaveAccessibleName(new RegExp(draft));
    await captureState("week-4-unlocked");
  });

  await test.step("Sunday: look back", async () => {
    await resumeAt(page, "2027-01-17T20:00");
    await expectSection("overdue", 2);
    await captureState("week-7-sunday");
    await tapControl(page, "tab", t("common.tabs.calendar"));
    await captureState("week-7-calendar");
  });
});
