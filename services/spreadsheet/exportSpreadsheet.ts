import { MAX_IMPORT_ROW_COUNT } from "../../constants/spreadsheet";
import { toCalendarDate } from "../../lib/dates/localTime";
import { buildExampleTasks } from "../../lib/spreadsheet/buildExampleTasks";
import { splitExport } from "../../lib/spreadsheet/splitExport";
import { writeWorkbook } from "../../lib/spreadsheet/writeWorkbook";
import type { ExportedFile, ExportTask } from "../../types/spreadsheet";
import { getAccountCacheUri } from "../attachments/cacheDirectory";
import type { ServiceContext } from "../context";
import { listExportTasks } from "./listExportTasks";

// Load this module with `import()`, which keeps SheetJS out of the app's startup.

/** Compression doubles the time of an export, so a file that fits in an email goes without it. */
const MAX_UNCOMPRESSED_BYTES = 10 * 1024 * 1024;

export interface ExportResult {
  files: ExportedFile[];
  /** Counts the links that are lost because their two tasks are in different files. */
  brokenLinkCount: number;
}

function getExportDirectoryUri(context: ServiceContext): string {
  return `${getAccountCacheUri(context)}/spreadsheets`;
}

async function writeExportFile(
  context: ServiceContext,
  fileName: string,
  tasks: readonly ExportTask[],
): Promise<ExportedFile> {
  const uri = `${getExportDirectoryUri(context)}/${fileName}`;
  let bytes = writeWorkbook(tasks, { shouldCompress: false });
  if (bytes.length > MAX_UNCOMPRESSED_BYTES) bytes = writeWorkbook(tasks, { shouldCompress: true });
  await context.adapters.fileSystem.writeFile(uri, bytes);
  return { uri, fileName, taskCount: tasks.length };
}

/** Writes the account's tasks to the cache, in place of the previous export. */
export async function exportSpreadsheet(
  context: ServiceContext,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<ExportResult> {
  const { fileSystem, clock } = context.adapters;
  const { parts, brokenLinkCount } = splitExport(
    await listExportTasks(context),
    MAX_IMPORT_ROW_COUNT,
  );
  await fileSystem.deleteDirectory(getExportDirectoryUri(context));

  const baseName = `daylace-${toCalendarDate(clock.getNow())}`;
  const files: ExportedFile[] = [];
  for (const [index, tasks] of parts.entries()) {
    await onProgress?.((index + 1) / (parts.length + 1));
    const suffix = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : "";
    files.push(await writeExportFile(context, `${baseName}${suffix}.xlsx`, tasks));
  }
  return { files, brokenLinkCount };
}

export function writeExampleFile(context: ServiceContext): Promise<ExportedFile> {
  const today = toCalendarDate(context.adapters.clock.getNow());
  return writeExportFile(context, "daylace-example.xlsx", buildExampleTasks(today));
}
