import type { ExportTask } from "../../types/spreadsheet";
import { createIndexFinder, groupConnectedIds, type IdPair } from "../integerIds";

// A task's number is its index in `tasks`. Each pair holds the numbers of two tasks.

/** Lists the pairs by level. Each level adds a weaker kind of connection to the one before it. */
function listPairLevels(tasks: readonly ExportTask[]) {
  const numberById = new Map(tasks.map((task, taskNumber) => [task.id, taskNumber]));
  const listPairs = (listTargetIds: (task: ExportTask) => string[]) =>
    tasks.flatMap((task, taskNumber) =>
      listTargetIds(task).map((id): IdPair => [taskNumber, numberById.get(id) ?? taskNumber]),
    );

  const parentPairs = listPairs((task) => (task.parentId ? [task.parentId] : []));
  const structurePairs = parentPairs.concat(listPairs((task) => task.predecessorIds));
  const linkPairs = structurePairs.concat(listPairs((task) => task.linkedIds));
  const allPairs = linkPairs.concat(listDuplicatePairs(tasks));
  return { linkPairs, pairLevels: [parentPairs, structurePairs, linkPairs, allPairs] };
}

/** Pairs tasks of equal title and due date, which a later file's import would take for duplicates. */
function listDuplicatePairs(tasks: readonly ExportTask[]): IdPair[] {
  const previousNumberByKey = new Map<string, number>();
  return tasks.flatMap((task, taskNumber): IdPair[] => {
    const key = `${task.dueDate} ${task.title.toLowerCase()}`;
    const previousNumber = previousNumberByKey.get(key);
    previousNumberByKey.set(key, taskNumber);
    return previousNumber === undefined ? [] : [[taskNumber, previousNumber]];
  });
}

/** Returns, in ascending order, each index before which a cut of `taskNumbers` splits no pair. */
function listCutIndexes(taskNumbers: readonly number[], pairs: readonly IdPair[]): number[] {
  const findIndex = createIndexFinder(taskNumbers);
  const lastPartnerIndexes = taskNumbers.map((_, index) => index);
  for (const pair of pairs) {
    const indexes = pair.map(findIndex);
    const lowIndex = Math.min(...indexes);
    lastPartnerIndexes[lowIndex] = Math.max(lastPartnerIndexes[lowIndex] ?? 0, ...indexes);
  }
  let groupEndIndex = 0;
  return lastPartnerIndexes.flatMap((partnerIndex, index) => {
    groupEndIndex = Math.max(groupEndIndex, partnerIndex);
    return groupEndIndex === index ? index + 1 : [];
  });
}

/**
 * Splits `tasks`, which refer only to each other, into parts of at most `maxTaskCount`, and keeps
 * connected tasks in one part. A larger group is split at its weakest kind of connection.
 */
export function splitExport(tasks: readonly ExportTask[], maxTaskCount: number) {
  if (tasks.length <= maxTaskCount) return { parts: [tasks], brokenLinkCount: 0 };

  const { linkPairs, pairLevels } = listPairLevels(tasks);
  // Grouping is stable, so each level's groups stay contiguous inside those of the next.
  const taskNumbers = pairLevels.reduce(groupConnectedIds, [...tasks.keys()]);
  const cutLevels = pairLevels.map((pairs) => listCutIndexes(taskNumbers, pairs));

  const partIndexByNumber = new Map<number, number>();
  const parts: ExportTask[][] = [];
  for (let startIndex = 0; startIndex < taskNumbers.length;) {
    const limitIndex = startIndex + maxTaskCount;
    const endIndex = cutLevels.reduce(
      (fallbackIndex, cutIndexes) =>
        cutIndexes.findLast((index) => index > startIndex && index <= limitIndex) ?? fallbackIndex,
      limitIndex,
    );
    const partNumbers = taskNumbers.slice(startIndex, endIndex);
    partNumbers.forEach((taskNumber) => partIndexByNumber.set(taskNumber, parts.length));
    parts.push(partNumbers.flatMap((taskNumber) => tasks[taskNumber] ?? []));
    startIndex = endIndex;
  }
  const brokenPairs = linkPairs.filter(
    ([first, second]) => partIndexByNumber.get(first) !== partIndexByNumber.get(second),
  );
  return { parts, brokenLinkCount: brokenPairs.length };
}
