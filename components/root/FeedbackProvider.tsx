import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FeedbackContext,
  type DialogRequest,
  type Feedback,
  type ToastRequest,
} from "../../contexts/FeedbackContext";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { OverlayHost } from "../ui/Overlay";
import { Toast } from "../ui/Toast";

const SHORT_TOAST_MS = 2500;
const LONG_TOAST_MS = 6000;

interface OpenDialog extends DialogRequest<unknown> {
  /** A null `choiceIndex` cancels. */
  resolveChoice: (choiceIndex: number | null) => void;
}

function ChoiceDialog({ dialog, onClose }: { dialog: OpenDialog; onClose: () => void }) {
  const { title, message, choices, cancelLabel, resolveChoice } = dialog;
  const { t } = useTranslation();

  function closeDialog(choiceIndex: number | null) {
    resolveChoice(choiceIndex);
    onClose();
  }

  return (
    <Dialog title={title} message={message} onClose={() => closeDialog(null)}>
      {choices.map(({ label, variant }, index) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(index)} />
      ))}
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="plain"
        onPress={() => closeDialog(null)}
      />
    </Dialog>
  );
}

/** Hosts sheets, and shows the toasts and dialogs that `useFeedback` requests. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? LONG_TOAST_MS : SHORT_TOAST_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // A dialog that another one replaces counts as cancelled, so its caller does not wait forever.
  useEffect(() => () => dialog?.resolveChoice(null), [dialog]);

  const feedback = useMemo((): Feedback => {
    const showDialog: Feedback["showDialog"] = (request) =>
      new Promise((resolve) => {
        function resolveChoice(choiceIndex: number | null) {
          resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
        }
        setToast(null);
        setDialog({ ...request, resolveChoice });
      });

    return {
      showToast: setToast,
      showDialog,
      async requestConfirmation({ confirmLabel: label, isDestructive, ...request }) {
        const variant = isDestructive ? "destructive" : "primary";
        return (
          (await showDialog({ ...request, choices: [{ label, variant, value: true }] })) ?? false
        );
      },
    };
  }, []);

  function runToastAction() {
    setToast(null);
    return toast?.action?.onPress();
  }

  function renderToast(hasOverlay: boolean) {
    if (!toast) return null;
    const action = toast.action && { ...toast.action, onPress: runToastAction };
    return <Toast key={toast.message} {...toast} action={action} isAtTop={hasOverlay} />;
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost renderToast={renderToast}>
        {children}
        {dialog && <ChoiceDialog dialog={dialog} onClose={() => setDialog(null)} />}
      </OverlayHost>
    </FeedbackContext>
  );
}
