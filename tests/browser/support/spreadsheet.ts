import { Buffer } from "node:buffer";
import { tapButton } from "./actions";

/** Picks the sample `fileName`, or `content` under that name. */
export async function chooseImportFile(page, t, fileName, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, t("spreadsheet.import.chooseFile")),
  ]);
  await chooser.setFiles(
    content
      ? { name: fileName, mimeType: "application/octet-stream", buffer: Buffer.from(content) }
      : `tests/fixtures/import/${fileName}`,
  );
  // The first pick also waits for the preview server to bundle the importer.
  await page.getByRole("dialog").waitFor({ timeout: 120_000 });
}
