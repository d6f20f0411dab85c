import type { Messages } from "../../locales/types";
import { AppError } from "../AppError";

export type ModelErrorKind = keyof Messages["assistant"]["failures"];

interface ModelErrorOptions extends ErrorOptions {
  providerMessage?: string;
}

/** A request to the model that gave no usable reply. */
export class ModelError extends AppError {
  readonly kind: ModelErrorKind;
  /** The endpoint's own explanation, which the user may need in order to act. */
  readonly providerMessage: string | undefined;

  constructor(kind: ModelErrorKind, technicalMessage: string, options: ModelErrorOptions = {}) {
    super(`assistant.failures.${kind}.title`, technicalMessage, options);
    this.kind = kind;
    this.providerMessage = options.providerMessage;
  }
}
