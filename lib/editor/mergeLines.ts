import { diffArrays } from "diff";

/** Returns the indexes in `baseLines` that `lines` drops, and what it inserts before each index. */
function listLineEdits(baseLines: string[], lines: string[]) {
  const removedIndexes = new Set<number>();
  const insertedLinesByIndex = new Map<number, string[]>();
  let baseIndex = 0;
  for (const { added, removed, value } of diffArrays(baseLines, lines)) {
    if (removed) value.forEach((_, offset) => removedIndexes.add(baseIndex + offset));
    if (added) insertedLinesByIndex.set(baseIndex, value);
    else baseIndex += value.length;
  }
  return { removedIndexes, insertedLinesByIndex };
}

/** A three-way merge. Of a line that both sides changed, it keeps both versions, the stored first. */
export function mergeLines(baseText: string, storedText: string, draftText: string): string {
  if (storedText === baseText) return draftText;
  const baseLines = baseText.split("\n");
  const stored = listLineEdits(baseLines, storedText.split("\n"));
  const draft = listLineEdits(baseLines, draftText.split("\n"));

  function listInsertedLines(baseIndex: number): string[] {
    const storedLines = stored.insertedLinesByIndex.get(baseIndex) ?? [];
    const draftLines = draft.insertedLinesByIndex.get(baseIndex) ?? [];
    return [...storedLines.filter((line) => !draftLines.includes(line)), ...draftLines];
  }

  const mergedLines = baseLines.flatMap((line, baseIndex) => {
    const isRemoved = stored.removedIndexes.has(baseIndex) || draft.removedIndexes.has(baseIndex);
    return isRemoved ? listInsertedLines(baseIndex) : [...listInsertedLines(baseIndex), line];
  });
  return [...mergedLines, ...listInsertedLines(baseLines.length)].join("\n");
}
