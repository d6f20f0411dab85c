import { getRow, setFailingNames, tapButton, tapControl, tapRow } from "./support/actions";
import { dragBar, selectZoom } from "./support/calendar";
import { test } from "./support/test";

test("month view", async ({ page, t, openApp, captureState }) => {
  await openApp("/calendar?date=2027-01-13");
  await page.getByRole("checkbox").first().waitFor();
  await captureState("calendar-month");
  await tapButton(page, t("dates.previousMonth"));
  await tapButton(page, t("dates.previousMonth"));
  await page.getByText(t("calendar.month.emptyTitle")).waitFor();
  await captureState("calendar-empty-day");
  await setFailingNames(page, ["sqlite.read"]);
  await tapButton(page, t("dates.previousMonth"));
  await page.getByText(t("common.errors.loadFailedTitle")).waitFor();
  await captureState("calendar-load-error");
});

test("Gantt chart", async ({ page, t, localize, openApp, captureState }) => {
  const title = localize("Draft slides", "制作汇报幻灯片");
  await openApp("/calendar");
  await tapControl(page, "radio", t("calendar.views.gantt"));
  await getRow(page, title).waitFor();
  for (const zoom of ["week", "month", "quarter", "year", "day"]) {
    await selectZoom(page, t(`calendar.gantt.zoomLevels.${zoom}`));
    await captureState(`gantt-${zoom}`);
  }

  await tapRow(page, title);
  await captureState("gantt-bar-sheet");
  await tapButton(page, t("calendar.gantt.openTask"));
  await tapButton(page, t("common.back"));
  await dragBar(page, title, 3, { beforeRelease: () => captureState("gantt-drag") });
  await page.getByRole("dialog").waitFor();
  await captureState("gantt-reschedule");
  await tapButton(page, t("calendar.reschedule.onlyChanged", { count: 1 }));
  await page.getByText(t("common.undo")).waitFor();
  await captureState("gantt-conflict");
  await tapButton(page, t("calendar.criticalPath.show"));
  await captureState("gantt-critical-path");
});

test("empty Gantt chart", async ({ page, t, openApp, captureState }) => {
  await openApp("/calendar", { data: "generated", taskCount: 0 });
  await tapControl(page, "radio", t("calendar.views.gantt"));
  await page.getByText(t("calendar.gantt.emptyTitle")).waitFor();
  await captureState("gantt-empty");
});
