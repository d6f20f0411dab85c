import { createRequiredContext } from "./createRequiredContext";

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: "primary" | "secondary" | "destructive";
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  cancelLabel?: string;
}

interface ConfirmRequest extends Omit<DialogRequest<boolean>, "choices"> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  /** Replaces the toast that is showing. */
  showToast(request: ToastRequest): void;
  /** Resolves to the chosen value, or to null if the user cancels. */
  showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null>;
  requestConfirmation(request: ConfirmRequest): Promise<boolean>;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>("FeedbackContext");
