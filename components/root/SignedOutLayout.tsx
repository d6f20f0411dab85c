import { Stack } from "expo-router";
import { QueryProvider } from "../../contexts/QueryProvider";
import { useNotificationResponse } from "../../hooks/notifications/useNotificationResponse";
import { FeedbackProvider } from "./FeedbackProvider";

function SignedOutNavigator() {
  useNotificationResponse();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function SignedOutLayout() {
  return (
    <QueryProvider>
      <FeedbackProvider>
        <SignedOutNavigator />
      </FeedbackProvider>
    </QueryProvider>
  );
}
