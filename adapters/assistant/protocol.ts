import type { ModelPrompt } from "../../types/adapters/assistant";

/** What one JSON value of a response stream says. */
export interface ReplyChunk {
  text: string;
  hasReasoning: boolean;
  /** Set on the chunk that ends the reply. */
  outcome?: "complete" | "cutOff" | "blocked";
}

/** What differs between providers. The `parse` functions throw on a value of another shape. */
export interface Protocol {
  streamFormat: "sse" | "ndjson";
  modelListPath: string;
  getChatPath(model: string): string;
  buildKeyHeaders(apiKey: string): Record<string, string>;
  buildChatBody(model: string, prompt: ModelPrompt): object;
  parseChunk(value: unknown): ReplyChunk;
  parseModelList(value: unknown): string[];
}

export function buildBearerHeaders(apiKey: string) {
  return { Authorization: `Bearer ${apiKey}` };
}

/** Returns `messages` in the form that OpenAI and Ollama share. */
export function buildChatMessages({ instructions, messages }: ModelPrompt) {
  return [
    ...(instructions ? [{ role: "system", content: instructions }] : []),
    ...messages.map(({ role, text }) => ({ role, content: text })),
  ];
}
