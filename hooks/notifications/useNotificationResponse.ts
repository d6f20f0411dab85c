import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useRequestReconciliation } from "../../contexts/NotificationContext";
import {
  usePendingResponse,
  type PendingResponse,
} from "../../contexts/NotificationResponseContext";
import { useSession } from "../../contexts/SessionContext";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { getReminderDueDate } from "../../lib/notifications/getReminderDueDate";
import { listAccounts } from "../../services/accounts/accountRows";
import { snoozeReminder } from "../../services/notifications/reminderActions";
import type { NotificationResponse, ReminderTarget } from "../../types/adapters/notifications";
import type { Instant } from "../../types/dates";

/** A response is dropped if its account does not sign in within this time. */
const SIGN_IN_TIMEOUT_MS = 10 * 60_000;

/**
 * Handles taps on notifications. Snooze works for any account. Other responses wait until their
 * account is signed in, and then go to `openResponse`.
 */
export function useNotificationResponse(
  openResponse?: (response: NotificationResponse) => Promise<void>,
): void {
  const { t } = useTranslation();
  const { deviceContext, account } = useSession();
  const { response, clearResponse } = usePendingResponse();
  const { showToast } = useFeedback();
  const requestReconciliation = useRequestReconciliation();

  async function snoozeTarget(target: ReminderTarget, deliveredAt: Instant) {
    const context = { ...deviceContext, accountId: target.accountId };
    await snoozeReminder(context, target.taskId, getReminderDueDate(target, deliveredAt));
    requestReconciliation();
    showToast({ message: t("notifications.responses.snoozed") });
  }

  async function askForSignIn(accountId: string) {
    const owner = (await listAccounts(deviceContext)).find(({ id }) => id === accountId);
    if (!owner) return clearResponse();
    showToast({ message: t("notifications.responses.signIn", { username: owner.username }) });
  }

  async function dispatchResponse(response: PendingResponse) {
    const { action, target, deliveredAt, receivedMs } = response;
    const ageMs = deviceContext.adapters.clock.getNow().getTime() - receivedMs;
    if (ageMs > SIGN_IN_TIMEOUT_MS) return clearResponse();

    if (target.type === "app") {
      clearResponse();
      requestReconciliation();
    } else if (target.type === "reminder" && action === "snooze") {
      clearResponse();
      await snoozeTarget(target, deliveredAt);
    } else if (target.accountId !== account?.id) {
      await askForSignIn(target.accountId);
    } else if (openResponse) {
      clearResponse();
      await openResponse(response);
    }
  }

  const startDispatch = useEffectEvent((response: PendingResponse) => {
    dispatchResponse(response).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), isError: true }),
    );
  });
  useEffect(() => {
    if (response) startDispatch(response);
  }, [response]);
}
