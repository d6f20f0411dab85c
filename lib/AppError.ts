import type { MessageKey } from "../locales/types";

interface AppErrorOptions extends ErrorOptions {
  /** Values for the placeholders of the user's message. */
  values?: Record<string, string | number>;
  /** The form field at which the message is shown. */
  field?: string;
}

/** A failure that the user can understand and act on. `messageKey` selects what they read. */
export class AppError extends Error {
  override readonly name = "AppError";
  readonly messageKey: MessageKey;
  readonly values: AppErrorOptions["values"];
  readonly field: AppErrorOptions["field"];

  constructor(messageKey: MessageKey, technicalMessage: string, options: AppErrorOptions = {}) {
    super(technicalMessage, options);
    this.messageKey = messageKey;
    this.values = options.values;
    this.field = options.field;
  }
}
