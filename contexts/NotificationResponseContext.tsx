import { useEffect, useMemo, useState, type ReactNode } from "react";
import type { NotificationResponse } from "../types/adapters/notifications";
import { createRequiredContext } from "./createRequiredContext";
import { usePlatform } from "./PlatformContext";

export interface PendingResponse extends NotificationResponse {
  receivedMs: number;
}

const [NotificationResponseContext, usePendingResponse] = createRequiredContext<{
  response: PendingResponse | null;
  clearResponse: () => void;
}>("NotificationResponseContext");

export { usePendingResponse };

/** Holds the latest tap on a notification until it is handled, which may be after a sign-in. */
export function NotificationResponseProvider({ children }: { children: ReactNode }) {
  const { notifications, clock } = usePlatform().adapters;
  const [response, setResponse] = useState<PendingResponse | null>(null);

  useEffect(() => {
    try {
      return notifications.subscribeToResponses((response) =>
        setResponse({ ...response, receivedMs: clock.getNow().getTime() }),
      );
    } catch (error) {
      // The app works without notifications.
      console.warn(error);
      return undefined;
    }
  }, [notifications, clock]);

  const value = useMemo(() => ({ response, clearResponse: () => setResponse(null) }), [response]);
  return <NotificationResponseContext value={value}>{children}</NotificationResponseContext>;
}
