import type { FieldError, FieldValues, GlobalError, Path, UseFormReturn } from "react-hook-form";
import { AppError } from "../lib/AppError";
import { getErrorMessage } from "../lib/getErrorMessage";
import { i18n } from "../locales/i18n";
import type { MessageKey } from "../locales/types";

const SERVICE_ERROR_TYPE = "service";

/** Shows a service's error at the field that it names, or else as the form's `root` error. */
export function setServiceError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  error: unknown,
): void {
  const field = error instanceof AppError ? error.field : undefined;
  const name = field && field in form.getValues() ? (field as Path<Values>) : "root";
  form.setError(name, { type: SERVICE_ERROR_TYPE, message: getErrorMessage(error) });
}

/** A schema's error holds a translation key, and a service's holds the translated message. */
export function getFieldErrorMessage(error: FieldError | GlobalError | undefined) {
  if (!error?.message) return undefined;
  return error.type === SERVICE_ERROR_TYPE ? error.message : i18n.t(error.message as MessageKey);
}
