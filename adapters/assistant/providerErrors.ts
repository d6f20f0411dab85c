import { z } from "zod";
import { ModelError, type ModelErrorKind } from "../../lib/assistant/ModelError";
import { truncateText } from "../../lib/assistant/textSize";

const MAX_PROVIDER_MESSAGE_LENGTH = 240;

const errorBodySchema = z.object({
  error: z.union([
    z.string().transform((message) => ({ message, code: undefined })),
    z.looseObject({ message: z.string().optional(), code: z.unknown().optional() }),
  ]),
});

/** `description` is the JSON of the error, in which providers name the cause in different fields. */
function classifyError(status: number, description: string): ModelErrorKind {
  if (status === 401 || status === 403 || description.includes("API_KEY_INVALID")) {
    return "keyRejected";
  }
  if (status === 402 || /insufficient_quota|Arrearage/.test(description)) return "noCredit";
  if (status === 429) return "rateLimited";
  if (/data_?inspection_?failed|content_filter|Content Exists Risk/i.test(description)) {
    return "blocked";
  }
  if (/model.{0,200}not[ _](found|exist)|invalid model/i.test(description)) return "modelMissing";
  if (status >= 300 && status < 400) return "redirected";
  if (status === 404 || status === 405 || description.includes("Unexpected endpoint")) {
    return "wrongEndpoint";
  }
  return status >= 400 && status < 500 ? "refused" : "serverError";
}

/** Throws if `status` or `body` reports an error, which can also arrive inside an HTTP 200 stream. */
export function assertNoProviderError(status: number, body: unknown, apiKey: string | null): void {
  // Gemini wraps the error of a streaming call in an array.
  const value: unknown = Array.isArray(body) ? body[0] : body;
  const hasError = typeof value === "object" && value !== null && "error" in value && !!value.error;
  if (status < 300 && !hasError) return;

  const { code, message = "" } = errorBodySchema.safeParse(value).data?.error ?? {};
  const errorStatus = status < 300 && typeof code === "number" ? code : status;
  const kind = classifyError(errorStatus, JSON.stringify(value ?? null));
  const redactedMessage = apiKey ? message.replaceAll(apiKey, "•••") : message;
  throw new ModelError(kind, `The endpoint reported ${kind} with status ${errorStatus}`, {
    providerMessage: truncateText(redactedMessage, MAX_PROVIDER_MESSAGE_LENGTH),
  });
}
