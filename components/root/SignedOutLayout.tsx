import { Stack } from "expo-router";
import { QueryProvider } from "../../contexts/QueryProvider";
import { FeedbackProvider } from "./FeedbackProvider";

export function SignedOutLayout() {
  return (
    <QueryProvider>
      <FeedbackProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </FeedbackProvider>
    </QueryProvider>
  );
}
