import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { createCoalescingQueue } from "../lib/createCoalescingQueue";
import { reconcileNotifications } from "../services/notifications/reconcileNotifications";
import { createRequiredContext } from "./createRequiredContext";
import { useDates } from "./DateContext";
import { useSession } from "./SessionContext";

const [ReconciliationContext, useRequestReconciliation] =
  createRequiredContext<() => void>("ReconciliationContext");

/** Returns a stable function that updates the scheduled notifications in the background. */
export { useRequestReconciliation };

type ReconciliationOutcome = Awaited<ReturnType<typeof reconcileNotifications>> | "failed";

/** How the latest reconciliation ended. */
export const ReconciliationOutcomeContext = createContext<ReconciliationOutcome>("scheduled");

/** Keeps the scheduled notifications true, whether or not an account is signed in. */
export function NotificationProvider({ children }: { children: ReactNode }) {
  const { deviceContext, account } = useSession();
  const dates = useDates();
  const datesRef = useRef(dates);
  const [enqueueJob] = useState(createCoalescingQueue);
  const [outcome, setOutcome] = useState<ReconciliationOutcome>("scheduled");

  const requestReconciliation = useCallback(() => {
    enqueueJob(() =>
      reconcileNotifications(deviceContext, datesRef.current).then(setOutcome, () =>
        setOutcome("failed"),
      ),
    );
  }, [enqueueJob, deviceContext]);

  // `dates` changes with the language, the clock style, the time zone and the day.
  useEffect(() => {
    datesRef.current = dates;
    requestReconciliation();
  }, [requestReconciliation, dates, account]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      // Leaving the app counts too: a write may still be waiting for its screen to reload.
      if (status !== "inactive") requestReconciliation();
    });
    return () => subscription.remove();
  }, [requestReconciliation]);

  return (
    <ReconciliationContext value={requestReconciliation}>
      <ReconciliationOutcomeContext value={outcome}>{children}</ReconciliationOutcomeContext>
    </ReconciliationContext>
  );
}
