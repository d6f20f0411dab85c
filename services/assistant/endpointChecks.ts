import type { ConfigInput, EndpointInput } from "../../lib/assistant/configInput";
import type { ModelPrompt } from "../../types/adapters/assistant";
import type { ServiceContext } from "../context";
import { resolveConnection, resolveEndpoint } from "./config";
import { assertOnline, generateReply, runWithTimeout, type RequestOptions } from "./modelRequests";

const TEST_PROMPT: ModelPrompt = { messages: [{ role: "user", text: "Hi" }] };

/** Sends a one-word prompt with settings that need not be saved. Rejects unless the model replies. */
export async function testConnection(
  context: ServiceContext,
  input: ConfigInput,
  options: RequestOptions = {},
): Promise<void> {
  const connection = await resolveConnection(context, input);
  await assertOnline(context);
  const client = context.adapters.modelClients[input.providerType];
  await generateReply(client, connection, TEST_PROMPT, options);
}

export async function listModels(
  context: ServiceContext,
  input: EndpointInput,
  options: RequestOptions = {},
): Promise<string[]> {
  const endpoint = await resolveEndpoint(context, input);
  await assertOnline(context);
  const client = context.adapters.modelClients[input.providerType];
  const models = await runWithTimeout(options, (signal) => client.listModels(endpoint, signal));
  return [...new Set(models)].sort();
}
