import { z } from "zod";
import { buildBearerHeaders, buildChatMessages, type Protocol, type ReplyChunk } from "./protocol";

const OUTCOMES: Record<string, ReplyChunk["outcome"]> = {
  length: "cutOff",
  insufficient_system_resource: "cutOff",
  content_filter: "blocked",
};

const messageSchema = z.object({
  content: z.string().nullish(),
  reasoning_content: z.string().nullish(),
  reasoning: z.string().nullish(),
});

const chunkSchema = z.object({
  choices: z.array(
    z.object({
      delta: messageSchema.nullish(),
      /** From a server that ignores `stream`. */
      message: messageSchema.nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

export const openaiCompatibleProtocol: Protocol = {
  streamFormat: "sse",
  modelListPath: "/models",
  getChatPath: () => "/chat/completions",
  buildKeyHeaders: buildBearerHeaders,
  // Reasoning models reject `max_tokens` and `temperature`.
  buildChatBody: (model, prompt) => ({ model, stream: true, messages: buildChatMessages(prompt) }),
  parseChunk(value) {
    const [choice] = chunkSchema.parse(value).choices;
    const message = choice?.delta ?? choice?.message;
    return {
      text: message?.content ?? "",
      hasReasoning: Boolean(message?.reasoning_content || message?.reasoning),
      outcome: choice?.finish_reason ? (OUTCOMES[choice.finish_reason] ?? "complete") : undefined,
    };
  },
  parseModelList: (value) => modelListSchema.parse(value).data.map((model) => model.id),
};
