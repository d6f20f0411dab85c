import { z } from "zod";
import type { TaskInput } from "../tasks/taskInput";

/** The lists that the graph, the detail and bulk edit can change while a draft is stored. */
const LIST_FIELDS = ["tags", "subtaskIds", "predecessorIds", "successorIds"] as const;

export const baseListsSchema = z.partialRecord(z.enum(LIST_FIELDS), z.array(z.string())).catch({});

/** The task's lists as they were when its draft was edited. */
export type BaseLists = z.infer<typeof baseListsSchema>;

export function pickBaseLists(input: TaskInput): BaseLists {
  return Object.fromEntries(LIST_FIELDS.map((field) => [field, input[field]]));
}

/** Adds to the lists in `changes` what the task has gained since `baseLists`, and drops what it lost. */
export function rebaseDraft(
  changes: Partial<TaskInput>,
  baseLists: BaseLists,
  storedInput: TaskInput,
): Partial<TaskInput> {
  const rebasedChanges = { ...changes };
  for (const field of LIST_FIELDS) {
    const draftItems = changes[field];
    const baseItems = baseLists[field];
    if (!draftItems || !baseItems) continue;
    const isRemoved = (item: string) => baseItems.includes(item) && !draftItems.includes(item);
    const keptItems = storedInput[field].filter((item) => !isRemoved(item));
    const addedItems = draftItems.filter((item) => !baseItems.includes(item));
    rebasedChanges[field] = [...new Set([...keptItems, ...addedItems])];
  }
  return rebasedChanges;
}
