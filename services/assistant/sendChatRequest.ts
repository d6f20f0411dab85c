import { MAX_QUESTION_LENGTH } from "../../constants/assistant";
import { AppError } from "../../lib/AppError";
import { buildInstructions } from "../../lib/assistant/buildInstructions";
import { countCharacters } from "../../lib/text";
import type { Language } from "../../locales/types";
import type { ModelMessage, ModelPrompt } from "../../types/adapters/assistant";
import type { ChatRequest } from "../../types/assistant";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { toSqlBoolean } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { loadSavedModel } from "./config";
import { listHistoryTurns, listMentionedTaskIds } from "./history";
import { assertOnline, generateReply, type ReplyOptions } from "./modelRequests";
import { buildSummary } from "./summary/buildSummary";

interface TurnInput {
  /** The conversation is created with its first reply. */
  conversationId: string;
  turnId: string;
  request: ChatRequest;
  language: Language;
}

async function preparePrompt(context: ServiceContext, input: TurnInput) {
  const { conversationId, request, language } = input;
  const history =
    request.kind === "question" ? await listHistoryTurns(context, conversationId) : [];
  const summary = await buildSummary(context, request, history);
  const historyMessages = [...history].reverse().flatMap((turn): ModelMessage[] => [
    { role: "user", text: turn.text },
    { role: "assistant", text: turn.replyText },
  ]);
  const prompt: ModelPrompt = {
    instructions: buildInstructions(request.kind, language, summary.json),
    messages: [...historyMessages, { role: "user", text: request.text }],
  };
  const sourceTaskIds = new Set([
    ...summary.taskIds,
    ...(await listMentionedTaskIds(context, summary.taskIds)),
    ...history.flatMap((turn) => turn.sourceTaskIds),
  ]);
  return { prompt, sharedTaskCount: summary.taskIds.length, sourceTaskIds: [...sourceTaskIds] };
}

/** Asks the saved model, and stores the message with its reply. A failure stores nothing. */
export async function sendChatRequest(
  context: ServiceContext,
  input: TurnInput,
  options?: ReplyOptions,
): Promise<void> {
  const { conversationId, turnId, request } = input;
  if (countCharacters(request.text) > MAX_QUESTION_LENGTH) {
    const message = `request.text exceeds ${MAX_QUESTION_LENGTH} characters`;
    throw new AppError("assistant.errors.questionTooLong", message);
  }
  const { client, connection } = await loadSavedModel(context);
  await assertOnline(context);

  const sentAt = getCurrentInstant(context);
  const { prompt, sharedTaskCount, sourceTaskIds } = await preparePrompt(context, input);
  const { url, body } = client.buildRequest(connection, prompt);
  const { replyText, isStopped } = await generateReply(client, connection, prompt, options);

  await runTransaction(context, async ({ database, accountId }) => {
    const updatedAt = getCurrentInstant(context);
    await database
      .insertInto("conversations")
      .values({ accountId, id: conversationId, title: request.text, updatedAt })
      .onConflict((conflict) => conflict.columns(["accountId", "id"]).doUpdateSet({ updatedAt }))
      .execute();
    await database
      .insertInto("chatMessages")
      .values({
        ...request,
        accountId,
        id: turnId,
        conversationId,
        role: "user",
        at: sentAt,
        requestUrl: url,
        requestBody: body,
        sharedTaskCount,
        sourceTaskIds: JSON.stringify(sourceTaskIds),
      })
      .execute();
    await database
      .insertInto("chatMessages")
      .values({
        ...createRowKey(context),
        conversationId,
        role: "assistant",
        at: updatedAt,
        text: replyText,
        replyToId: turnId,
        isStopped: toSqlBoolean(isStopped),
      })
      .execute();
  });
}
