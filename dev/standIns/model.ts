import { createModelClients } from "../../adapters/assistant/createModelClients";
import { ModelError, type ModelErrorKind } from "../../lib/assistant/ModelError";
import type {
  ModelClient,
  ModelClients,
  ModelRequest,
  NetworkAdapter,
} from "../../types/adapters/assistant";
import type { ProviderType } from "../../types/assistant";
import { writeCannedReply } from "./cannedReplies";

/** `timeout` never answers, `stall` stops half way, and `keyRejected` is an HTTP 401. */
type ModelBehavior = "reply" | "stall" | ModelErrorKind;

const MODEL_NAMES: Record<ProviderType, string[]> = {
  openaiCompatible: ["deepseek-flash", "deepseek-v4-pro"],
  ollama: ["gemma3:4b", "llama3.2", "qwen3"],
  gemini: ["gemini-flash-latest", "gemini-pro-latest"],
};

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error("signal was aborted"));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener("abort", rejectAsAborted);
  });
}

/** Model clients and a network that contact nothing. `model` controls and records them. */
export function createFakeModel(chunkDelayMs: number) {
  const realClients = createModelClients(() => Promise.reject(new Error("Unexpected fetch")));
  const model = {
    behavior: "reply" as ModelBehavior,
    /** Replaces the canned reply. */
    replyText: null as string | null,
    requests: [] as (ModelRequest & { apiKey: string | null })[],
  };

  async function failOnDemand(signal: AbortSignal) {
    const { behavior } = model;
    if (behavior === "reply") return;
    if (behavior === "timeout" || behavior === "stall") return waitForAbort(signal);
    throw new ModelError(behavior, `The stand-in's behavior is ${behavior}`);
  }

  function createClient(providerType: ProviderType): ModelClient {
    const { buildRequest } = realClients[providerType];
    return {
      buildRequest,
      async streamReply(connection, prompt, { signal, onOutput }) {
        model.requests.push({ ...buildRequest(connection, prompt), apiKey: connection.apiKey });
        const chunks = (model.replyText ?? writeCannedReply(prompt)).match(/[^]{1,8}/gu) ?? [];
        const isInterrupted = model.behavior === "stall" || model.behavior === "cutOff";
        if (!isInterrupted) await failOnDemand(signal);

        for (const chunk of isInterrupted ? chunks.slice(0, chunks.length / 2) : chunks) {
          if (chunkDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
          if (signal.aborted) return waitForAbort(signal);
          onOutput(chunk);
        }
        if (isInterrupted) await failOnDemand(signal);
      },
      async listModels({ baseUrl, apiKey }, signal) {
        model.requests.push({ url: baseUrl, body: "", apiKey });
        await failOnDemand(signal);
        return MODEL_NAMES[providerType];
      },
    };
  }

  const network: NetworkAdapter = { isOffline: async () => model.behavior === "offline" };
  const modelClients: ModelClients = {
    openaiCompatible: createClient("openaiCompatible"),
    ollama: createClient("ollama"),
    gemini: createClient("gemini"),
  };
  return { model, modelClients, network };
}
