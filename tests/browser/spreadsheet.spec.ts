import { readFileSync } from "node:fs";
import { getRow, tapButton, tapRow } from "./support/actions";
import { chooseImportFile } from "./support/spreadsheet";
import { expect, test } from "./support/test";

// Like Hermes, the browser has no `Buffer`, so SheetJS runs other code here than under Jest.

for (const fileName of ["clean.xlsx", "clean.xls", "utf8.csv"]) {
  test(`imports ${fileName} from the empty list`, async ({ page, t, openApp }) => {
    await openApp("/", { data: "generated", taskCount: 0 });
    await tapButton(page, t("spreadsheet.import.button"));
    await chooseImportFile(page, t, fileName);

    await tapButton(page, "Import 3 tasks");
    await tapButton(page, "Done");

    await expect(getRow(page, "Café visit")).toBeVisible();
  });
}

test("every task of an exported file is recognized as existing", async ({ page, t, openApp }) => {
  await openApp("/settings");
  await tapRow(page, t("spreadsheet.import.row"));
  await chooseImportFile(page, t, "unicode.csv", "title\n写周报 😀 𠮷 Café");
  await tapButton(page, "Import 1 task");
  await tapButton(page, "Done");
  await tapRow(page, t("spreadsheet.export.title"));
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 120_000 }),
    tapButton(page, /^Export \d+ tasks$/),
  ]);
  await tapButton(page, "Done");

  await tapRow(page, t("spreadsheet.import.row"));
  await chooseImportFile(
    page,
    t,
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );

  await expect(page.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
  await expect(page.getByText("Skipped rows")).toBeHidden();
});
