/** A request fails after this long without model output. */
export const MODEL_TIMEOUT_MS = 60_000;

/** Ollama's default of 4,096 tokens would silently drop the start of a prompt. */
export const OLLAMA_CONTEXT_TOKEN_COUNT = 8192;

// A token is about three UTF-8 bytes of JSON or Chinese, so these leave room for the reply.
export const MAX_SUMMARY_BYTES = 10_000;
export const MAX_HISTORY_BYTES = 3000;
export const MAX_QUESTION_LENGTH = 1000;

/** In UTF-16 code units. It ends a model that repeats itself forever. */
export const MAX_REPLY_LENGTH = 30_000;
export const MAX_SPLIT_STEP_COUNT = 30;
/** Some iOS versions reject a Keychain value above about 2 KB. */
export const MAX_API_KEY_LENGTH = 1500;
