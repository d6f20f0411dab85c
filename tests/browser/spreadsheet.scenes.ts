import { getControl, tapButton, tapRow } from "./support/actions";
import { chooseImportFile } from "./support/spreadsheet";
import { test } from "./support/test";

const ENGLISH_PLAN = `Title,Due date,Priority,Status,Tags,Owner
Book the venue,2027-03-02,high,open,launch,Mei
,2027-03-03,low,open,,
Order the flowers,2027-03-09,medium,done,,Jun
Renew passport,Feb 30,high,open,,`;
const CHINESE_PLAN = `标题,截止日期,优先级,状态,标签,负责人
预订场地,2027-03-02,高,未完成,发布会,小梅
,2027-03-03,低,未完成,,
订购鲜花,2027-03-09,中,已完成,,小军
换发护照,2月30日,高,未完成,,`;

async function closeSheet(page, t) {
  await tapButton(page, t("common.cancel"));
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

test("import", async ({ page, t, localize, openApp, captureState }) => {
  const plan = localize(ENGLISH_PLAN, CHINESE_PLAN);
  await openApp("/settings");
  await tapRow(page, t("spreadsheet.import.row"));
  await captureState("import-start");
  await chooseImportFile(page, t, "no-title-column.xlsx");
  await captureState("import-refusal");
  await closeSheet(page, t);
  await chooseImportFile(page, t, "ambiguous-dates.xlsx");
  await captureState("import-date-order");
  await page.getByRole("dialog").getByRole("button").first().tap();
  await closeSheet(page, t);
  await chooseImportFile(page, t, "spring-plan.csv", plan);
  await captureState("import-preview");
  await tapButton(page, t("spreadsheet.import.confirm", { count: 2 }));
  await getControl(page, "button", t("common.undo")).waitFor();
  await captureState("import-summary");
  await tapButton(page, t("common.done"));
  await tapRow(page, t("spreadsheet.import.row"));
  await chooseImportFile(
    page,
    t,
    "spring-plan.csv",
    `${plan}\n${"Long title ".repeat(18)}${"\nTask".repeat(4000)}`,
  );
  await captureState("import-duplicates");
});

test("export with no tasks", async ({ page, t, openApp, captureState }) => {
  await openApp("/settings", { data: "generated", taskCount: 0 });
  await tapRow(page, t("spreadsheet.export.title"));
  await captureState("export-empty");
});

test("export", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/settings");
  await tapRow(page, t("spreadsheet.import.row"));
  const titles = Array.from({ length: 5000 }, (_, index) => `Task ${index}`);
  await chooseImportFile(page, t, "archive.csv", ["title", ...titles].join("\n"));
  await tapButton(page, t("spreadsheet.import.confirm", { count: titles.length }));
  await getControl(page, "button", t("common.done")).tap({ timeout: 120_000 });
  await tapRow(page, t("spreadsheet.export.title"));
  const exportButton = getControl(page, "button", localize(/^Export \d/, /^导出 \d/));
  await exportButton.waitFor();
  await captureState("export-start");
  await exportButton.tap();
  await page.getByText(t("spreadsheet.export.ready")).waitFor({ timeout: 120_000 });
  await captureState("export-files");
});
