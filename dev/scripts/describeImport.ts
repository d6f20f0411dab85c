import type { ParsedImport } from "../../lib/spreadsheet/parseImportFile";
import { pickSchedule } from "../../lib/tasks/schedule";

/** Returns the parse as plain data, with titles in place of indexes. */
export function describeImport({ tasks, skippedRows }: ParsedImport) {
  const getTitle = (index: number) => tasks[index]?.input.title;
  return {
    tasks: tasks.map(({ input, status, parentIndex, predecessorIndexes, logEntries }) => ({
      title: input.title,
      body: input.body,
      ...pickSchedule(input),
      reminderLeadMinutes: input.reminderLeadMinutes,
      priority: input.priority,
      category: input.category,
      status,
      tags: input.tags,
      parentTitle: parentIndex === null ? null : getTitle(parentIndex),
      predecessorTitles: predecessorIndexes.map(getTitle),
      logTexts: logEntries.map((entry) => entry.text),
    })),
    skippedRowNumbers: skippedRows.map((row) => row.rowNumber),
  };
}
