import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import type { ModelRequest } from "../../types/adapters/assistant";
import type { ChatTurn } from "../../types/assistant";
import type { Instant } from "../../types/dates";
import type { SqlBoolean } from "../../types/tables/columns";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";

export interface Conversation {
  id: string;
  title: string;
  updatedAt: Instant;
}

interface TurnRow extends Omit<ChatTurn, "isStopped" | "createdTasks"> {
  isStopped: SqlBoolean;
  /** A JSON array. */
  createdTasks: string;
}

/** The `from` and `where` clauses that pair each `message` of a conversation with its `reply`. */
export function buildTurnsSql({ accountId }: ServiceContext, conversationId: string) {
  return sql`from chatMessages as message cross join chatMessages as reply
      on reply.accountId = message.accountId and reply.replyToId = message.id
    where message.accountId = ${accountId} and message.conversationId = ${conversationId}`;
}

export function listConversations(
  { database, accountId }: ServiceContext,
  rowLimit = PAGE_SIZE,
): Promise<Conversation[]> {
  return database
    .selectFrom("conversations")
    .select(["id", "title", "updatedAt"])
    .where("accountId", "=", accountId)
    .orderBy("updatedAt", "desc")
    .limit(rowLimit)
    .execute();
}

/** Returns the oldest turn first. A conversation that does not exist yet has none. */
export async function listTurns(
  context: ServiceContext,
  conversationId: string,
): Promise<ChatTurn[]> {
  const isActiveTask = sql`tasks.accountId = message.accountId and tasks.deletedAt is null`;
  const { rows } = await sql<TurnRow>`
    select message.id, message.kind, message.text, message.sharedTaskCount,
      reply.text as replyText, reply.isStopped,
      (select id from tasks where ${isActiveTask} and tasks.id = message.taskId) as taskId,
      (select json_group_array(json_object('id', tasks.id, 'title', tasks.title))
        from json_each(reply.createdTaskIds) as created cross join tasks
        where ${isActiveTask} and tasks.id = created.value) as createdTasks
    ${buildTurnsSql(context, conversationId)}
    order by message.at, message.rowid
  `.execute(context.database);
  return rows.map((row) => ({
    ...row,
    isStopped: row.isStopped === 1,
    createdTasks: JSON.parse(row.createdTasks) as ChatTurn["createdTasks"],
  }));
}

export function getSentRequest(context: ServiceContext, turnId: string): Promise<ModelRequest> {
  return context.database
    .selectFrom("chatMessages")
    .select(["requestUrl as url", "requestBody as body"])
    .where("accountId", "=", context.accountId)
    .where("id", "=", turnId)
    .executeTakeFirstOrThrow();
}

export async function deleteConversation(context: ServiceContext, conversationId: string) {
  await context.database
    .deleteFrom("conversations")
    .where("accountId", "=", context.accountId)
    .where("id", "=", conversationId)
    .execute();
}

export async function deleteAllConversations({ database, accountId }: ServiceContext) {
  await database.deleteFrom("conversations").where("accountId", "=", accountId).execute();
}

/** Deletes a message and its reply. The conversation takes its title from the first that remains. */
export function deleteTurn(context: ServiceContext, conversationId: string, turnId: string) {
  return runTransaction(context, async (context) => {
    const { database, accountId } = context;
    await database
      .deleteFrom("chatMessages")
      .where("accountId", "=", accountId)
      .where("id", "=", turnId)
      .execute();

    const [firstTurn] = await listTurns(context, conversationId);
    if (!firstTurn) return deleteConversation(context, conversationId);
    await database
      .updateTable("conversations")
      .set({ title: firstTurn.text })
      .where("accountId", "=", accountId)
      .where("id", "=", conversationId)
      .execute();
  });
}
