import { router } from "expo-router";

export function openAssistantSettings(): void {
  router.navigate("/settings/assistant");
}

/** Starts a new conversation that asks for the task's steps. */
export function openTaskSplit(splitTaskId: string): void {
  router.push({ pathname: "/assistant", params: { splitTaskId } });
}

/** Returns from the history list to the chat. */
export function openConversation(conversationId: string): void {
  router.dismissTo({ pathname: "/assistant", params: { conversationId } });
}
