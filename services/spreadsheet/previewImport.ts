import { sql } from "kysely";
import type { ImportTask } from "../../lib/spreadsheet/importTask";
import {
  parseImportFile,
  type DateQuestion,
  type ParsedImport,
} from "../../lib/spreadsheet/parseImportFile";
import { assertImportSize, readImportFile } from "../../lib/spreadsheet/readImportFile";
import type { DateOrder, ImportFile } from "../../types/spreadsheet";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";

// Load this module with `import()`, which keeps SheetJS and chrono-node out of the app's startup.

export interface ImportPreview extends ParsedImport {
  /** The existing task with the same title and due date, by index in `tasks`. */
  duplicateIdByIndex: Map<number, string>;
}

/** Reads the picker's copy of a file, and deletes that copy whatever the outcome. */
export async function readPickedFile(
  { adapters }: ServiceContext,
  uri: string,
): Promise<ImportFile> {
  const { fileSystem } = adapters;
  try {
    assertImportSize((await fileSystem.getFileSize(uri)) ?? 0);
    return readImportFile(await fileSystem.readBytes(uri));
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

async function findDuplicates(
  { database, accountId }: ServiceContext,
  tasks: readonly ImportTask[],
) {
  const titles = [...new Set(tasks.map((task) => task.input.title))];
  const { rows } = await sql<{ id: string; title: string; dueDate: string | null }>`
    select tasks.id, requested.value as title, tasks.dueDate
    from ${toSqlList(titles)} as requested cross join tasks indexed by tasks_title
    where tasks.title = requested.value collate nocase and tasks.accountId = ${accountId}
      and tasks.deletedAt is null
  `.execute(database);
  const idByKey = new Map(rows.map((row) => [`${row.dueDate} ${row.title}`, row.id]));

  const duplicateIdByIndex = new Map<number, string>();
  tasks.forEach(({ input }, index) => {
    const taskId = idByKey.get(`${input.dueDate} ${input.title}`);
    if (taskId) duplicateIdByIndex.set(index, taskId);
  });
  return duplicateIdByIndex;
}

/** Returns what an import would create, or the question that `dateOrder` must answer first. */
export async function previewImport(
  context: ServiceContext,
  file: ImportFile,
  dateOrder?: DateOrder,
): Promise<ImportPreview | { dateQuestion: DateQuestion }> {
  const parsed = parseImportFile(file, context.adapters.clock.getNow(), dateOrder);
  if ("dateQuestion" in parsed) return parsed;
  return { ...parsed, duplicateIdByIndex: await findDuplicates(context, parsed.tasks) };
}
