import type { z } from "zod";
import type { MessageKey } from "../locales/types";
import { AppError } from "./AppError";

/** Returns Zod check parameters whose message is a translation key. */
export function withMessage(messageKey: MessageKey, field?: string) {
  return { error: messageKey, path: field ? [field] : undefined };
}

/** Returns the parsed `input`, or throws an `AppError` for its first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: (): MessageKey => "common.errors.invalidInput" });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = String(issue?.path[0] ?? "input");
  throw new AppError(issue?.message as MessageKey, `Invalid ${field}: ${issue?.message}`, {
    field,
  });
}
