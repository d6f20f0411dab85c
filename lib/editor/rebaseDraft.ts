import { z } from "zod";
import type { TaskInput } from "../tasks/taskInput";
import { mergeLines } from "./mergeLines";

/** The lists that the graph, the detail and bulk edit can change while a draft is stored. */
const LIST_FIELDS = ["tags", "subtaskIds", "predecessorIds", "successorIds"] as const;

export const draftBaseSchema = z.object({
  body: z.string(),
  tags: z.array(z.string()),
  subtaskIds: z.array(z.string()),
  predecessorIds: z.array(z.string()),
  successorIds: z.array(z.string()),
  attachments: z.array(z.object({ id: z.string() })),
});

/** The task as it was when its draft was edited. */
export type DraftBase = z.infer<typeof draftBaseSchema>;

function mergeItems(baseItems: string[], storedItems: string[], draftItems: string[]): string[] {
  const isRemoved = (item: string) => baseItems.includes(item) && !draftItems.includes(item);
  const keptItems = storedItems.filter((item) => !isRemoved(item));
  const addedItems = draftItems.filter((item) => !baseItems.includes(item));
  return [...new Set([...keptItems, ...addedItems])];
}

function listIds(attachments: DraftBase["attachments"]): string[] {
  return attachments.map(({ id }) => id);
}

/** Applies to `changes` what the task has gained and lost since `base`. */
export function rebaseDraft(
  changes: Partial<TaskInput>,
  base: DraftBase,
  storedInput: TaskInput,
): Partial<TaskInput> {
  const { body, links, attachments } = changes;
  const rebasedChanges = { ...changes };
  for (const field of LIST_FIELDS) {
    const draftItems = changes[field];
    if (draftItems) rebasedChanges[field] = mergeItems(base[field], storedInput[field], draftItems);
  }
  if (body !== undefined) rebasedChanges.body = mergeLines(base.body, storedInput.body, body);
  if (links) {
    const boundTitles = new Set(links.map((link) => link.title));
    const gainedLinks = storedInput.links.filter((link) => !boundTitles.has(link.title));
    rebasedChanges.links = [...links, ...gainedLinks];
  }
  if (attachments) {
    const candidates = [...storedInput.attachments, ...attachments];
    rebasedChanges.attachments = mergeItems(
      listIds(base.attachments),
      listIds(storedInput.attachments),
      listIds(attachments),
    ).flatMap((id) => candidates.find((attachment) => attachment.id === id) ?? []);
  }
  return rebasedChanges;
}
