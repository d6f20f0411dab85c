import type { ProviderType } from "../assistant";

export interface ModelEndpoint {
  /** From `normalizeEndpoint`. */
  baseUrl: string;
  apiKey: string | null;
}

export interface ModelConnection extends ModelEndpoint {
  model: string;
}

export interface ModelMessage {
  role: "user" | "assistant";
  text: string;
}

export interface ModelPrompt {
  /** The system message, which ends with the JSON summary of the tasks. */
  instructions?: string;
  messages: ModelMessage[];
}

/** Everything that is sent, apart from the header that holds the key. */
export interface ModelRequest {
  url: string;
  body: string;
}

export interface StreamOptions {
  signal: AbortSignal;
  /** Receives each piece of model output. `text` is empty for a piece of reasoning. */
  onOutput: (text: string) => void;
}

/** A failure rejects with a `ModelError`. No call is retried and no redirect is followed. */
export interface ModelClient {
  /** Returns the request that `streamReply` sends for the same arguments. */
  buildRequest(connection: ModelConnection, prompt: ModelPrompt): ModelRequest;
  streamReply(
    connection: ModelConnection,
    prompt: ModelPrompt,
    options: StreamOptions,
  ): Promise<void>;
  listModels(endpoint: ModelEndpoint, signal: AbortSignal): Promise<string[]>;
}

export type ModelClients = Record<ProviderType, ModelClient>;

export interface NetworkAdapter {
  /** A local network without internet access is not offline. */
  isOffline(): Promise<boolean>;
}
