import { normalizeText } from "../text";

/** Returns the columns that every write of a task's `title` or `body` must set. */
export function deriveTextColumns(title: string, body: string) {
  return { title, body, searchText: normalizeText(`${title}\n${body}`) };
}
