import type { ExportTask } from "../../types/spreadsheet";
import { groupConnectedTasks } from "../calendar/dependencyGraph";

type IdPair = readonly [string, string];

function listPairs(tasks: readonly ExportTask[], listTargetIds: (task: ExportTask) => string[]) {
  return tasks.flatMap((task) =>
    listTargetIds(task).map((targetId): IdPair => [task.id, targetId]),
  );
}

/** Pairs tasks of equal title and due date, which a later file's import would take for duplicates. */
function listDuplicatePairs(tasks: readonly ExportTask[]): IdPair[] {
  const previousIdByKey = new Map<string, string>();
  return listPairs(tasks, (task) => {
    const key = `${task.dueDate} ${task.title.toLowerCase()}`;
    const previousId = previousIdByKey.get(key);
    previousIdByKey.set(key, task.id);
    return previousId ? [previousId] : [];
  });
}

/** Returns, in ascending order, each index before which `taskIds` can be cut without splitting a pair. */
function listCutIndexes(taskIds: readonly string[], pairs: readonly IdPair[]): number[] {
  const indexById = new Map(taskIds.map((taskId, index) => [taskId, index]));
  const lastPartnerIndexes = taskIds.map((_, index) => index);
  for (const [firstId, secondId] of pairs) {
    const indexes = [indexById.get(firstId) ?? 0, indexById.get(secondId) ?? 0];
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

  const parentPairs = listPairs(tasks, (task) => (task.parentId ? [task.parentId] : []));
  const structurePairs = parentPairs.concat(listPairs(tasks, (task) => task.predecessorIds));
  const linkPairs = structurePairs.concat(listPairs(tasks, (task) => task.linkedIds));
  const pairLevels = [
    parentPairs,
    structurePairs,
    linkPairs,
    linkPairs.concat(listDuplicatePairs(tasks)),
  ];
  // Grouping is stable, so each level's groups stay contiguous inside those of the next.
  const taskIds = pairLevels.reduce(
    groupConnectedTasks,
    tasks.map((task) => task.id),
  );
  const cutLevels = pairLevels.map((pairs) => listCutIndexes(taskIds, pairs));

  const taskById = new Map(tasks.map((task) => [task.id, task]));
  const partIndexById = new Map<string, number>();
  const parts: ExportTask[][] = [];
  for (let startIndex = 0; startIndex < taskIds.length;) {
    const limitIndex = startIndex + maxTaskCount;
    const endIndex = cutLevels.reduce(
      (fallbackIndex, cutIndexes) =>
        cutIndexes.findLast((index) => index > startIndex && index <= limitIndex) ?? fallbackIndex,
      limitIndex,
    );
    const partIds = taskIds.slice(startIndex, endIndex);
    partIds.forEach((taskId) => partIndexById.set(taskId, parts.length));
    parts.push(partIds.flatMap((taskId) => taskById.get(taskId) ?? []));
    startIndex = endIndex;
  }
  const brokenPairs = linkPairs.filter(
    ([firstId, secondId]) => partIndexById.get(firstId) !== partIndexById.get(secondId),
  );
  return { parts, brokenLinkCount: brokenPairs.length };
}
