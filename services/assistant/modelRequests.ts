import { MAX_REPLY_LENGTH, MODEL_TIMEOUT_MS } from "../../constants/assistant";
import { ModelError } from "../../lib/assistant/ModelError";
import { removeReasoning } from "../../lib/assistant/removeReasoning";
import type { ModelClient, ModelConnection, ModelPrompt } from "../../types/adapters/assistant";
import type { DeviceContext } from "../context";

export interface RequestOptions {
  /** Aborted when the user stops the request. */
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ReplyOptions extends RequestOptions {
  /** Receives the whole reply so far. */
  onProgress?: (replyText: string) => void;
}

export async function assertOnline({ adapters }: DeviceContext): Promise<void> {
  if (await adapters.network.isOffline()) throw new ModelError("offline", "The device is offline");
}

/** Aborts `sendRequest` when `timeoutMs` pass without a call to `resetTimeout`. */
export async function runWithTimeout<Result>(
  { signal, timeoutMs = MODEL_TIMEOUT_MS }: RequestOptions,
  sendRequest: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new ModelError("stopped", "signal was aborted before the request");

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId = setTimeout(abortRequest, timeoutMs);
  function resetTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, timeoutMs);
  }

  // A native read of the response body need not settle when its request is cancelled.
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });

  signal?.addEventListener("abort", abortRequest);
  try {
    return await Promise.race([sendRequest(controller.signal, resetTimeout), abortPromise]);
  } catch (cause) {
    if (signal?.aborted) throw new ModelError("stopped", "signal was aborted", { cause });
    if (!controller.signal.aborted) throw cause;
    throw new ModelError("timeout", `No model output for ${timeoutMs} ms`, { cause });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener("abort", abortRequest);
    // Closes a response that was not read to its end.
    abortRequest();
  }
}

/** Streams a reply without its reasoning. A reply that is stopped keeps the text that it has. */
export async function generateReply(
  client: ModelClient,
  connection: ModelConnection,
  prompt: ModelPrompt,
  options: ReplyOptions = {},
): Promise<{ replyText: string; isStopped: boolean }> {
  let output = "";
  let replyText = "";

  function appendOutput(text: string) {
    output += text;
    replyText = removeReasoning(output);
    if (replyText.length > MAX_REPLY_LENGTH) {
      throw new ModelError("cutOff", `The reply exceeds ${MAX_REPLY_LENGTH} code units`);
    }
    if (replyText) options.onProgress?.(replyText);
  }

  try {
    await runWithTimeout(options, (signal, resetTimeout) =>
      client.streamReply(connection, prompt, {
        signal,
        onOutput(text) {
          resetTimeout();
          appendOutput(text);
        },
      }),
    );
  } catch (error) {
    if (options.signal?.aborted && replyText) return { replyText, isStopped: true };
    throw error;
  }
  if (!replyText) throw new ModelError("empty", "The reply has no text");
  return { replyText, isStopped: false };
}
