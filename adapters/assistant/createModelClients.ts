import { ModelError } from "../../lib/assistant/ModelError";
import type { ModelClient, ModelClients, ModelEndpoint } from "../../types/adapters/assistant";
import { geminiProtocol } from "./gemini";
import { ollamaProtocol } from "./ollama";
import { openaiCompatibleProtocol } from "./openaiCompatible";
import type { Protocol, ReplyChunk } from "./protocol";
import { assertNoProviderError } from "./providerErrors";
import { readPayloads } from "./readPayloads";

interface HttpRequest {
  url: string;
  body?: string;
  signal: AbortSignal;
}

type HttpResponse = Pick<Response, "ok" | "status" | "headers" | "body" | "text">;

type FetchFunction = (
  url: string,
  options: Pick<RequestInit, "method" | "headers" | "redirect" | "credentials"> &
    Omit<HttpRequest, "url">,
) => Promise<HttpResponse>;

const END_OF_STREAM_PAYLOAD = "[DONE]";

/** Returns undefined for text that is not JSON, such as a proxy's error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parsePayload<Result>(
  payload: string,
  { apiKey }: ModelEndpoint,
  parseValue: (value: unknown) => Result,
): Result {
  const value = parseJson(payload);
  assertNoProviderError(200, value, apiKey);
  try {
    return parseValue(value);
  } catch (cause) {
    throw new ModelError("wrongEndpoint", "The payload is not in the provider's format", { cause });
  }
}

function throwUnreachableError(url: string, cause: unknown): never {
  throw new ModelError("unreachable", `The request to ${url} failed`, { cause });
}

function createModelClient(protocol: Protocol, fetch: FetchFunction): ModelClient {
  async function sendRequest({ apiKey }: ModelEndpoint, { url, body, signal }: HttpRequest) {
    const response = await fetch(url, {
      method: body ? "POST" : "GET",
      headers: {
        ...(body && { "Content-Type": "application/json" }),
        ...(apiKey && protocol.buildKeyHeaders(apiKey)),
      },
      body,
      signal,
      // Following a redirect would hand the tasks and the key to another host.
      redirect: "manual",
      credentials: "omit",
    }).catch((cause: unknown) => throwUnreachableError(url, cause));
    if (!response.ok) {
      const errorText = await response.text().catch(() => "");
      assertNoProviderError(response.status, parseJson(errorText), apiKey);
    }
    return response;
  }

  async function* readChunks(endpoint: ModelEndpoint, response: HttpResponse) {
    const contentType = response.headers.get("content-type") ?? "";
    // A server that does not stream events answers with one JSON value.
    const isSingleValue = protocol.streamFormat === "sse" && contentType.includes("json");
    let hasChunks = false;
    try {
      const payloads =
        isSingleValue || !response.body
          ? [await response.text()]
          : readPayloads(response.body, protocol.streamFormat);
      for await (const payload of payloads) {
        yield payload === END_OF_STREAM_PAYLOAD
          ? ({ text: "", hasReasoning: false, outcome: "complete" } satisfies ReplyChunk)
          : parsePayload(payload, endpoint, protocol.parseChunk);
        hasChunks = true;
      }
    } catch (cause) {
      // After a valid chunk, a malformed payload is a truncated one.
      const isTruncated =
        hasChunks && cause instanceof ModelError && cause.kind === "wrongEndpoint";
      if (cause instanceof ModelError && !isTruncated) throw cause;
      throw new ModelError("cutOff", "Reading the response body failed", { cause });
    }
    if (!hasChunks && !/event-stream|ndjson/.test(contentType)) {
      throw new ModelError("wrongEndpoint", `The response of type "${contentType}" has no chunk`);
    }
  }

  const buildRequest: ModelClient["buildRequest"] = ({ baseUrl, model }, prompt) => ({
    url: baseUrl + protocol.getChatPath(model),
    body: JSON.stringify(protocol.buildChatBody(model, prompt)),
  });

  return {
    buildRequest,
    async streamReply(connection, prompt, { signal, onOutput }) {
      const response = await sendRequest(connection, {
        ...buildRequest(connection, prompt),
        signal,
      });
      for await (const { text, hasReasoning, outcome } of readChunks(connection, response)) {
        if (text || hasReasoning) onOutput(text);
        if (outcome === "complete") return;
        if (outcome) throw new ModelError(outcome, `The reply ended with outcome ${outcome}`);
      }
      throw new ModelError("cutOff", "The stream ended before its final chunk");
    },
    async listModels(endpoint, signal) {
      const url = endpoint.baseUrl + protocol.modelListPath;
      const response = await sendRequest(endpoint, { url, signal });
      const text = await response
        .text()
        .catch((cause: unknown) => throwUnreachableError(url, cause));
      return parsePayload(text, endpoint, protocol.parseModelList);
    },
  };
}

export function createModelClients(fetch: FetchFunction): ModelClients {
  return {
    gemini: createModelClient(geminiProtocol, fetch),
    openaiCompatible: createModelClient(openaiCompatibleProtocol, fetch),
    ollama: createModelClient(ollamaProtocol, fetch),
  };
}
