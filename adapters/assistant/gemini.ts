import { z } from "zod";
import type { Protocol, ReplyChunk } from "./protocol";

/** Every other `finishReason` names a filter, such as `SAFETY` or `RECITATION`. */
const OUTCOMES: Record<string, ReplyChunk["outcome"]> = {
  STOP: "complete",
  MAX_TOKENS: "cutOff",
  OTHER: "cutOff",
};

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });

const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
  finishReason: z.string().optional(),
});

/** Every field is optional, but a value that has none is another service's. */
const chunkSchema = z
  .object({
    candidates: z.array(candidateSchema),
    promptFeedback: z.object({ blockReason: z.string().optional() }),
    usageMetadata: z.object({}),
    modelVersion: z.string(),
  })
  .partial()
  .refine((chunk) => Object.keys(chunk).length > 0);

const modelListSchema = z.object({
  models: z.array(
    z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).nullish() }),
  ),
});

function removeModelPrefix(model: string): string {
  return model.replace(/^models\//, "");
}

export const geminiProtocol: Protocol = {
  streamFormat: "sse",
  modelListPath: "/v1beta/models?pageSize=1000",
  getChatPath: (model) =>
    `/v1beta/models/${encodeURIComponent(removeModelPrefix(model))}:streamGenerateContent?alt=sse`,
  buildKeyHeaders: (apiKey) => ({ "x-goog-api-key": apiKey }),
  buildChatBody: (_model, { instructions, messages }) => ({
    systemInstruction: instructions ? { parts: [{ text: instructions }] } : undefined,
    contents: messages.map(({ role, text }) => ({
      role: role === "assistant" ? "model" : "user",
      parts: [{ text }],
    })),
  }),
  parseChunk(value) {
    const { candidates, promptFeedback } = chunkSchema.parse(value);
    if (promptFeedback?.blockReason) return { text: "", hasReasoning: false, outcome: "blocked" };

    const { content, finishReason } = candidates?.[0] ?? {};
    const parts = content?.parts ?? [];
    return {
      text: parts.map((part) => (part.thought ? "" : (part.text ?? ""))).join(""),
      hasReasoning: parts.some((part) => part.thought),
      outcome: finishReason ? (OUTCOMES[finishReason] ?? "blocked") : undefined,
    };
  },
  parseModelList: (value) =>
    modelListSchema
      .parse(value)
      .models.filter(
        (model) => model.supportedGenerationMethods?.includes("generateContent") ?? true,
      )
      .map((model) => removeModelPrefix(model.name)),
};
