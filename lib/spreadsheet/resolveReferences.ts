import { groupBy } from "../collections";
import { normalizeText } from "../text";
import { keepValue, type ImportTask } from "./importTask";
import { parseListCell } from "./listCell";
import { readCell } from "./readCell";

/**
 * `edges[index]` lists the targets of node `index`. Returns the lists without the back edges of a
 * depth-first search, which leaves no cycle. It is iterative, because a chain can span the file.
 */
function removeCycles(edges: readonly number[][]): number[][] {
  const keptEdges = edges.map((): number[] => []);
  const states = edges.map((): "unvisited" | "active" | "finished" => "unvisited");
  edges.forEach((targets, rootIndex) => {
    if (targets.length === 0 || states[rootIndex] !== "unvisited") return;
    const stack = [{ nodeIndex: rootIndex, edgeIndex: 0 }];
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      states[frame.nodeIndex] = "active";
      const targetIndex = edges[frame.nodeIndex]?.[frame.edgeIndex++];
      if (targetIndex === undefined) {
        states[frame.nodeIndex] = "finished";
        stack.pop();
      } else if (states[targetIndex] !== "active") {
        keptEdges[frame.nodeIndex]?.push(targetIndex);
        if (states[targetIndex] === "unvisited")
          stack.push({ nodeIndex: targetIndex, edgeIndex: 0 });
      }
    }
  });
  return keptEdges;
}

/** `2.0` is how some programs write the id 2 in a column that has blank cells. */
function toReferenceKey(text = ""): string {
  return normalizeText(text)
    .replace(/\s+/g, " ")
    .replace(/^(\d+)\.0$/, "$1");
}

/** Returns a function that lists those of `indexes` with an id or, if there is none, a title. */
function createSheetLookup(tasks: readonly ImportTask[], indexes: readonly number[]) {
  // Each map is built on first use, because most files refer to tasks in one way or in none.
  let indexesById: Map<string, number[]> | undefined;
  let indexesByTitle: Map<string, number[]> | undefined;

  return function listIndexes(key: string): number[] | undefined {
    indexesById ??= groupBy(indexes, (index) => toReferenceKey(tasks[index]?.references.id));
    if (indexesById.has(key)) return indexesById.get(key);
    indexesByTitle ??= groupBy(indexes, (index) => toReferenceKey(tasks[index]?.input.title));
    return indexesByTitle.get(key);
  };
}

/** Returns a function that finds the one task with an id or title, first in a given sheet. */
function createTaskFinder(tasks: readonly ImportTask[]) {
  const sheets = groupBy([...tasks.keys()], (index) => tasks[index]?.sheetName);
  const lookupBySheet = new Map(
    Array.from(sheets, ([sheetName, indexes]) => [sheetName, createSheetLookup(tasks, indexes)]),
  );

  return function findTaskIndex(reference: string, sheetName: string): number | undefined {
    const key = toReferenceKey(reference);
    if (key === "") return undefined;
    const candidates =
      lookupBySheet.get(sheetName)?.(key) ??
      [...lookupBySheet.values()].flatMap((listIndexes) => listIndexes(key) ?? []);
    return candidates.length === 1 ? candidates[0] : undefined;
  };
}

/**
 * Sets the indexes of each task's parent, predecessors and linked tasks. A parent or predecessor
 * that is missing, ambiguous or closes a cycle becomes a kept value.
 */
export function resolveReferences(tasks: readonly ImportTask[]): void {
  const findTaskIndex = createTaskFinder(tasks);

  function findTargets(task: ImportTask, field: "parent" | "predecessors"): number[] {
    const text = readCell(task.references[field], "value", (reference) => reference);
    if (!text) return [];
    // A title can hold a comma, so the whole cell is tried before its items.
    const isOneItem =
      field === "parent" ||
      (/[^\d\s,]/.test(text) && findTaskIndex(text, task.sheetName) !== undefined);
    const indexes = (isOneItem ? [text] : parseListCell(text)).flatMap((reference) => {
      const index = findTaskIndex(reference, task.sheetName);
      if (index === undefined) keepValue(task, field, reference);
      return index ?? [];
    });
    return [...new Set(indexes)];
  }

  function resolveField(field: "parent" | "predecessors"): number[][] {
    const edges = tasks.map((task) => findTargets(task, field));
    const keptEdges = removeCycles(edges);
    tasks.forEach((task, index) => {
      for (const targetIndex of edges[index] ?? []) {
        if (keptEdges[index]?.includes(targetIndex)) continue;
        keepValue(task, field, tasks[targetIndex]?.input.title);
      }
    });
    return keptEdges;
  }

  const parentEdges = resolveField("parent");
  const predecessorEdges = resolveField("predecessors");
  tasks.forEach((task, index) => {
    task.parentIndex = parentEdges[index]?.[0] ?? null;
    task.predecessorIndexes = predecessorEdges[index] ?? [];
    task.linkedIndexes = parseListCell(task.references.linkedTasks).flatMap(
      (reference) => findTaskIndex(reference, task.sheetName) ?? [],
    );
  });
}
