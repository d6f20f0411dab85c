import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { AppError } from "../../lib/AppError";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { parseImportFile } from "../../lib/spreadsheet/parseImportFile";
import { assertImportSize, readImportFile } from "../../lib/spreadsheet/readImportFile";
import { i18n } from "../../locales/i18n";
import { DATE_ORDERS } from "../../types/spreadsheet";
import { describeImport } from "./describeImport";

const DATE_ORDER_USAGE = `--date-order ${DATE_ORDERS.join("|")}`;

/** Prints the app's parse of a file as JSON, and the causes and notices on standard error. */
function printImport(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "date-order": { type: "string" } },
  });
  const [fileName] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === values["date-order"]);
  if (!fileName || positionals.length > 1 || dateOrder !== values["date-order"]) {
    throw new Error(`Usage: npm run -s preview-import -- FILE [${DATE_ORDER_USAGE}]`);
  }

  // npm runs scripts in the project root, and gives the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName);
  assertImportSize(statSync(filePath).size);
  const parsed = parseImportFile(readImportFile(readFileSync(filePath)), new Date(), dateOrder);
  if ("dateQuestion" in parsed) {
    const question = i18n.t("spreadsheet.dateOrder.question", { text: parsed.dateQuestion.text });
    throw new Error(`${question} Pass ${DATE_ORDER_USAGE}.`);
  }

  console.log(JSON.stringify(describeImport(parsed), null, 2));
  for (const { rowNumber, cause } of parsed.skippedRows)
    console.error(`Row ${rowNumber}: ${cause}`);
  for (const notice of parsed.notices) console.error(notice);
}

try {
  printImport();
} catch (error) {
  console.error(error instanceof AppError ? getErrorMessage(error) : (error as Error).message);
  process.exitCode = 1;
}
