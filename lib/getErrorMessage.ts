import { i18n } from "../locales/i18n";
import type { MessageKey } from "../locales/types";
import { AppError } from "./AppError";

/** Returns the user's message for `error`. An unexpected error reads as `fallbackKey`. */
export function getErrorMessage(
  error: unknown,
  fallbackKey: MessageKey = "common.errors.writeFailed",
): string {
  return error instanceof AppError
    ? i18n.t(error.messageKey, { ...error.values })
    : i18n.t(fallbackKey);
}
