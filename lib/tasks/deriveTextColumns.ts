import { parseNote } from "../markdown/parseNote";
import { normalizeText } from "../text";

/** Returns the columns that every write of a task's `title` or `body` must set. */
export function deriveTextColumns(title: string, body: string) {
  const hasCheckbox = body.includes("[") && /\[[ xX]\]/.test(body);
  const checklistItems = hasCheckbox ? parseNote(body).checklistItems : [];
  return {
    title,
    body,
    searchText: normalizeText(`${title}\n${body}`),
    checklistCount: checklistItems.length,
    checklistDoneCount: checklistItems.filter((item) => item.isChecked).length,
  };
}
