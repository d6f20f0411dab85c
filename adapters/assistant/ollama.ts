import { z } from "zod";
import { OLLAMA_CONTEXT_TOKEN_COUNT } from "../../constants/assistant";
import { buildBearerHeaders, buildChatMessages, type Protocol } from "./protocol";

const chunkSchema = z.object({
  message: z.object({ content: z.string().nullish(), thinking: z.string().nullish() }).nullish(),
  done: z.boolean(),
  done_reason: z.string().nullish(),
});

const modelListSchema = z.object({ models: z.array(z.object({ name: z.string() })) });

export const ollamaProtocol: Protocol = {
  streamFormat: "ndjson",
  modelListPath: "/api/tags",
  getChatPath: () => "/api/chat",
  buildKeyHeaders: buildBearerHeaders,
  buildChatBody: (model, prompt) => ({
    model,
    stream: true,
    think: false,
    options: { num_ctx: OLLAMA_CONTEXT_TOKEN_COUNT },
    messages: buildChatMessages(prompt),
  }),
  parseChunk(value) {
    const { message, done, done_reason } = chunkSchema.parse(value);
    const outcome = done_reason === "length" ? "cutOff" : "complete";
    return {
      text: message?.content ?? "",
      hasReasoning: Boolean(message?.thinking),
      outcome: done ? outcome : undefined,
    };
  },
  parseModelList: (value) => modelListSchema.parse(value).models.map((model) => model.name),
};
