import { sql } from "kysely";
import { MAX_HISTORY_BYTES } from "../../constants/assistant";
import { countBytes, truncateText } from "../../lib/assistant/textSize";
import type { ChatTurn } from "../../types/assistant";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { buildTurnsSql } from "./conversations";

const MAX_HISTORY_TURN_COUNT = 4;
// One turn of these lengths fits `MAX_HISTORY_BYTES` in Chinese too.
const MAX_HISTORY_QUESTION_LENGTH = 200;
const MAX_HISTORY_REPLY_LENGTH = 800;

interface HistoryTurn extends Pick<ChatTurn, "kind" | "text" | "replyText"> {
  sourceTaskIds: string[];
}

/**
 * Returns the earlier turns to send with a question, the latest first. A turn that saw a task which
 * has since been deleted is left out, because its text may quote that task.
 */
export async function listHistoryTurns(
  context: ServiceContext,
  conversationId: string,
): Promise<HistoryTurn[]> {
  const { rows } = await sql<Omit<HistoryTurn, "sourceTaskIds"> & { sourceTaskIds: string }>`
    select message.kind, message.text, message.sourceTaskIds, reply.text as replyText
    ${buildTurnsSql(context, conversationId)}
      and not exists (select 1 from json_each(message.sourceTaskIds) as source
        where not exists (select 1 from tasks where tasks.accountId = message.accountId
          and tasks.id = source.value and tasks.deletedAt is null))
    order by message.at desc, message.rowid desc limit ${MAX_HISTORY_TURN_COUNT}
  `.execute(context.database);

  const turns: HistoryTurn[] = [];
  let byteCount = 0;
  for (const row of rows) {
    const text = truncateText(row.text, MAX_HISTORY_QUESTION_LENGTH);
    const replyText = truncateText(row.replyText, MAX_HISTORY_REPLY_LENGTH);
    byteCount += countBytes(text + replyText);
    if (byteCount > MAX_HISTORY_BYTES) break;
    const sourceTaskIds = JSON.parse(row.sourceTaskIds) as string[];
    turns.push({ kind: row.kind, text, replyText, sourceTaskIds });
  }
  return turns;
}

/** Lists the tasks whose titles a summary of `taskIds` can name: parents, predecessors and links. */
export async function listMentionedTaskIds(
  { database, accountId }: ServiceContext,
  taskIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with shared as ${toSqlList(taskIds)}, mentioned (id) as (
      select parentId from shared cross join tasks on accountId = ${accountId} and id = value
      union select fromTaskId from shared cross join relations
        on accountId = ${accountId} and toTaskId = value and kind = 'dependency'
      union select toTaskId from shared cross join relations
        on accountId = ${accountId} and fromTaskId = value and kind in ('reference', 'log'))
    select tasks.id from mentioned
    cross join tasks on tasks.accountId = ${accountId} and tasks.id = mentioned.id
    where tasks.deletedAt is null
  `.execute(database);
  return rows.map((row) => row.id);
}
