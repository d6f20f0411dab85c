import { Stack } from "expo-router";
import { useMemo } from "react";
import { AccountContext } from "../../contexts/AccountContext";
import { QueryProvider } from "../../contexts/QueryProvider";
import { useSession } from "../../contexts/SessionContext";
import { useNotificationResponse } from "../../hooks/notifications/useNotificationResponse";
import { useOpenResponse } from "../../hooks/notifications/useOpenResponse";
import { useRefreshOnTimeChange } from "../../hooks/useRefreshOnTimeChange";
import { TimerObserver } from "../focus/TimerObserver";
import { FeedbackProvider } from "./FeedbackProvider";

function AccountNavigator() {
  useRefreshOnTimeChange();
  useNotificationResponse(useOpenResponse());
  return <Stack screenOptions={{ headerShown: false }} />;
}

/** Signing out unmounts all of this: the screens, the query cache, and any sheet or toast. */
export function SignedInLayout() {
  const { deviceContext, account } = useSession();
  const value = useMemo(
    () => account && { account, serviceContext: { ...deviceContext, accountId: account.id } },
    [deviceContext, account],
  );
  if (!value) return null;

  return (
    <AccountContext key={value.account.id} value={value}>
      <QueryProvider>
        <FeedbackProvider>
          <AccountNavigator />
          <TimerObserver />
        </FeedbackProvider>
      </QueryProvider>
    </AccountContext>
  );
}
