import { z } from "zod";
import { MAX_API_KEY_LENGTH } from "../../constants/assistant";
import { PROVIDER_TYPES } from "../../types/assistant";
import { withMessage } from "../validation";

/** What listing an endpoint's models needs. `normalizeEndpoint` has the rules of the address. */
export const endpointInputSchema = z.object({
  providerType: z.enum(PROVIDER_TYPES),
  endpoint: z.string().trim().min(1, withMessage("assistant.errors.endpointRequired")),
  /** Empty keeps the key that is stored for the endpoint's origin. */
  apiKey: z
    .string()
    .overwrite((apiKey) => apiKey.trim().replace(/^Bearer\s+/i, ""))
    .max(MAX_API_KEY_LENGTH, withMessage("assistant.errors.keyInvalid"))
    .regex(/^[!-~]*$/, withMessage("assistant.errors.keyInvalid")),
});

export const configInputSchema = endpointInputSchema.extend({
  model: z.string().trim().min(1, withMessage("assistant.errors.modelRequired")),
});

export type EndpointInput = z.infer<typeof endpointInputSchema>;
export type ConfigInput = z.infer<typeof configInputSchema>;
