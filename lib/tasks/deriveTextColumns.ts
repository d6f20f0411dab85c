import { listChecklistStates } from "../markdown/parseNote";
import { normalizeText } from "../text";

/** Returns the columns that every write of a task's `title` or `body` must set. */
export function deriveTextColumns(title: string, body: string) {
  const checklistStates = listChecklistStates(body);
  return {
    title,
    body,
    searchText: normalizeText(`${title}\n${body}`),
    checklistCount: checklistStates.length,
    checklistDoneCount: checklistStates.filter(Boolean).length,
  };
}
