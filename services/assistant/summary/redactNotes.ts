import { sql } from "kysely";
import { truncateText } from "../../../lib/assistant/textSize";
import { replaceTokens } from "../../../lib/markdown/rewriteNote";
import { normalizeText } from "../../../lib/text";
import type { ServiceContext } from "../../context";
import { toSqlList } from "../../database/statements";

const ATTACHMENT_REFERENCE_PATTERN = /!?\[(?:\\.|[^\\\]\n]){0,500}\]\(attachment:[^)\n]+\)/g;

/**
 * Returns a function that prepares a body or log entry of one of `taskIds` for sending. It removes
 * references to attachments and links to deleted tasks, and then shortens the text.
 */
export async function createNoteRedactor(
  { database, accountId }: ServiceContext,
  taskIds: readonly string[],
) {
  const { rows } = await sql<{ title: string }>`
    select distinct tasks.title from ${toSqlList(taskIds)} as source
    cross join relations on relations.accountId = ${accountId} and fromTaskId = source.value
    cross join tasks on tasks.accountId = ${accountId} and tasks.id = relations.toTaskId
    where +tasks.deletedAt is not null
  `.execute(database);
  const deletedTitles = new Set(rows.map((row) => normalizeText(row.title)));

  function removeDeletedLinks(text: string): string {
    if (deletedTitles.size === 0) return text;
    return replaceTokens(text, ({ kind, value }) =>
      kind === "taskLink" && deletedTitles.has(normalizeText(value)) ? "…" : undefined,
    );
  }

  return function redactNote(text: string, maxLength: number): string {
    const redactedText = removeDeletedLinks(text).replace(ATTACHMENT_REFERENCE_PATTERN, "");
    return truncateText(redactedText.trim(), maxLength);
  };
}
