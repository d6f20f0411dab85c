import { MAX_SUMMARY_BYTES } from "../../constants/assistant";
import { countBytes } from "./textSize";

export interface SummaryList {
  /** Tells the model what the items are. */
  name: string;
  /** The count in the database, which may exceed the length of `items`. */
  totalCount: number;
  /** Most relevant first. Only `fields` is sent. */
  items: { taskId: string; fields: object }[];
}

export interface Summary {
  json: string;
  /** The tasks that have an item in `json`. */
  taskIds: string[];
}

/** Writes one item a line, which people can read and which costs the model few tokens. */
function serializeSummary(facts: object, lists: SummaryList[]): string {
  const isPartial = (list: SummaryList) => list.items.length < list.totalCount;
  const factLines = Object.entries({ ...facts, isTaskListPartial: lists.some(isPartial) }).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );
  const listTexts = lists.map((list) => {
    const itemLines = list.items.map((item) => `\n${JSON.stringify(item.fields)}`);
    const header = `"name":${JSON.stringify(list.name)},"totalCount":${list.totalCount}`;
    return `\n{${header},"isPartial":${isPartial(list)},"items":[${itemLines.join()}]}`;
  });
  return `{${factLines.join(",\n")},\n"lists":[${listTexts.join()}]}`;
}

/** Keeps all `facts`, and takes one item from each list in turn until `MAX_SUMMARY_BYTES`. */
export function formatSummary(facts: object, lists: SummaryList[]): Summary {
  const sourceLists = lists.filter((list) => list.totalCount > 0);
  const keptLists = sourceLists.map((list): SummaryList => ({ ...list, items: [] }));
  // Each partial flag grows by one byte if it turns from `true` to `false`.
  let byteCount = countBytes(serializeSummary(facts, keptLists)) + keptLists.length + 1;

  const roundCount = Math.max(0, ...sourceLists.map((list) => list.items.length));
  for (let itemIndex = 0; itemIndex < roundCount; itemIndex++) {
    for (const [listIndex, keptList] of keptLists.entries()) {
      const item = sourceLists[listIndex]?.items[itemIndex];
      if (!item || keptList.items.length < itemIndex) continue;
      const itemByteCount = countBytes(`,\n${JSON.stringify(item.fields)}`);
      if (byteCount + itemByteCount > MAX_SUMMARY_BYTES) continue;
      keptList.items.push(item);
      byteCount += itemByteCount;
    }
  }

  const taskIds = keptLists.flatMap((list) => list.items.map((item) => item.taskId));
  return { json: serializeSummary(facts, keptLists), taskIds: [...new Set(taskIds)] };
}
