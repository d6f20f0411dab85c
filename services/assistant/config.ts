import { z } from "zod";
import {
  configInputSchema,
  endpointInputSchema,
  type ConfigInput,
  type EndpointInput,
} from "../../lib/assistant/configInput";
import { findEndpointOrigin, normalizeEndpoint } from "../../lib/assistant/endpoint";
import { getKeyRef } from "../../lib/assistant/getKeyRef";
import { ModelError } from "../../lib/assistant/ModelError";
import { parseInput } from "../../lib/validation";
import type { ModelConnection, ModelEndpoint } from "../../types/adapters/assistant";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";

/** The account's one secure store entry: the origin that was saved on this device, and its key. */
const credentialSchema = z.object({ origin: z.string(), apiKey: z.string().nullable() });

export interface AssistantConfig extends Omit<ConfigInput, "apiKey"> {
  /** Null until the endpoint is saved on this device, as after a restore. It gets no request. */
  confirmedOrigin: string | null;
  hasKey: boolean;
}

/** Returns the stored entry only if it was saved for `origin`. A row's `keyRef` is never trusted. */
async function findCredential({ adapters, accountId }: ServiceContext, origin: string | null) {
  const entry = await adapters.secureStore.getSecret(getKeyRef(accountId));
  const credential = credentialSchema.safeParse(JSON.parse(entry ?? "null")).data;
  return credential?.origin === origin ? credential : null;
}

export async function getAssistantConfig(context: ServiceContext): Promise<AssistantConfig | null> {
  const row = await context.database
    .selectFrom("assistantConfigs")
    .select(["providerType", "endpoint", "model"])
    .where("accountId", "=", context.accountId)
    .executeTakeFirst();
  if (!row) return null;

  const origin = findEndpointOrigin(row.providerType, row.endpoint);
  const credential = await findCredential(context, origin);
  return { ...row, confirmedOrigin: credential?.origin ?? null, hasKey: !!credential?.apiKey };
}

/** Validates `input`. Without a typed key, it takes the one that is stored for the same origin. */
export async function resolveEndpoint(
  context: ServiceContext,
  input: EndpointInput,
): Promise<ModelEndpoint> {
  const { providerType, endpoint, apiKey } = parseInput(endpointInputSchema, input);
  const baseUrl = normalizeEndpoint(providerType, endpoint);
  if (apiKey) return { baseUrl, apiKey };
  const credential = await findCredential(context, new URL(baseUrl).origin);
  return { baseUrl, apiKey: credential?.apiKey ?? null };
}

export async function resolveConnection(
  context: ServiceContext,
  input: ConfigInput,
): Promise<ModelConnection> {
  const endpoint = await resolveEndpoint(context, input);
  return { ...endpoint, model: parseInput(configInputSchema, input).model };
}

export async function loadSavedModel(context: ServiceContext) {
  const config = await getAssistantConfig(context);
  if (!config?.confirmedOrigin) {
    throw new ModelError("notConfigured", `accountId ${context.accountId} has no saved endpoint`);
  }
  return {
    client: context.adapters.modelClients[config.providerType],
    connection: await resolveConnection(context, { ...config, apiKey: "" }),
  };
}

/** Saving another origin without a key drops the key of the previous one. */
export async function saveAssistantConfig(context: ServiceContext, input: ConfigInput) {
  const { baseUrl, model, apiKey } = await resolveConnection(context, input);
  const keyRef = getKeyRef(context.accountId);
  const columns = { providerType: input.providerType, endpoint: baseUrl, model, keyRef };
  const credential: z.infer<typeof credentialSchema> = { origin: new URL(baseUrl).origin, apiKey };

  // The secure store comes last, so that its failure rolls the row back.
  await runTransaction(context, async ({ database, adapters, accountId }) => {
    await database
      .insertInto("assistantConfigs")
      .values({ accountId, ...columns })
      .onConflict((conflict) => conflict.column("accountId").doUpdateSet(columns))
      .execute();
    await adapters.secureStore.setSecret(keyRef, JSON.stringify(credential));
  });
}

/** Removes the settings and the key. Conversations stay. */
export function deleteAssistantConfig(context: ServiceContext): Promise<void> {
  return runTransaction(context, async ({ database, adapters, accountId }) => {
    await database.deleteFrom("assistantConfigs").where("accountId", "=", accountId).execute();
    await adapters.secureStore.deleteSecret(getKeyRef(accountId));
  });
}
