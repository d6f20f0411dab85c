import { HEADER_SEARCH_ROW_COUNT } from "../../constants/spreadsheet";
import type { ImportSource } from "../../types/spreadsheet";
import { COLUMN_WORDS, toKeyword } from "./vocabulary";

const MAX_HEADER_LENGTH = 60;
const COLUMN_KEYWORDS = [...COLUMN_WORDS.keys()];
/** The headers that identify another app's export. */
const SOURCE_SIGNATURES = [
  { source: "todoist", keywords: ["type", "content", "priority", "indent"] },
  { source: "tickTick", keywords: ["title", "listname", "ischecklist"] },
] as const;

export interface Header {
  rowIndex: number;
  source: ImportSource;
  /** By column index. Undefined for a column that is not recognized. */
  columnKeys: (string | undefined)[];
  recognizedCount: number;
  titleKeyword: string;
}

/** Ignores a hint in parentheses, as in "Due date (optional)". */
function toHeaderKeyword(text: string): string {
  return toKeyword(text.slice(0, MAX_HEADER_LENGTH).replace(/[(（].*/s, ""));
}

function matchColumnNames(keywords: readonly string[]) {
  const columnNames: (string | undefined)[] = keywords.map(() => undefined);
  for (const [keyword, columnName] of COLUMN_WORDS) {
    const columnIndex = keywords.indexOf(keyword);
    if (columnIndex >= 0 && !columnNames.includes(columnName))
      columnNames[columnIndex] = columnName;
  }
  return columnNames;
}

function matchHeader(cells: readonly string[], rowIndex: number): Header | null {
  const keywords = cells.map(toHeaderKeyword);
  const signature = SOURCE_SIGNATURES.find((candidate) =>
    candidate.keywords.every((keyword) => keywords.includes(keyword)),
  );
  const columnKeys = signature
    ? keywords.map((keyword) => keyword || undefined)
    : matchColumnNames(keywords);
  if (!signature && !columnKeys.includes("title")) return null;
  return {
    rowIndex,
    source: signature?.source ?? "spreadsheet",
    columnKeys,
    recognizedCount: columnKeys.filter(Boolean).length,
    titleKeyword: keywords[columnKeys.indexOf("title")] ?? "",
  };
}

export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((text) => text.trim() === "");
}

function getTitleRank(header: Header): number {
  return COLUMN_KEYWORDS.indexOf(header.titleKeyword);
}

/** Returns the row near the top that names a title column and the most other columns. */
export function findHeader(rows: readonly string[][]): Header | null {
  let bestHeader: Header | null = null;
  let previousHeader: Header | null = null;
  let searchedCount = 0;
  for (const [rowIndex, cells] of rows.entries()) {
    if (isBlankRow(cells)) continue;
    if (++searchedCount > HEADER_SEARCH_ROW_COUNT) break;

    const header = matchHeader(cells, rowIndex);
    if (header) {
      const gain: number = header.recognizedCount - (bestHeader?.recognizedCount ?? 0);
      // A caption such as "Tasks" can stand directly above the header "Title".
      const isBelowCaption = previousHeader && getTitleRank(header) < getTitleRank(previousHeader);
      if (gain > 0 || (gain === 0 && previousHeader === bestHeader && isBelowCaption)) {
        bestHeader = header;
      }
    }
    previousHeader = header;
  }
  return bestHeader;
}

/** Whether the header's only sign of a task list is a "Name" column, which any list can have. */
export function isGenericHeader({ recognizedCount, titleKeyword }: Header): boolean {
  return recognizedCount === 1 && ["name", "名称"].includes(titleKeyword);
}
