import { router, useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform } from "../../contexts/PlatformContext";
import { useAssistantConfig } from "../../hooks/assistant/assistantQueries";
import { goBack } from "../../hooks/navigation";
import type { AssistantConfig } from "../../services/assistant/config";
import { QueryContent } from "../shared/QueryContent";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Chat } from "./Chat";

export function AssistantScreen() {
  const { t } = useTranslation();
  const { crypto } = usePlatform().adapters;
  const [initialConversationId] = useState(() => crypto.createId());
  const { conversationId = initialConversationId, splitTaskId } = useLocalSearchParams<{
    conversationId?: string;
    splitTaskId?: string;
  }>();
  const configQuery = useAssistantConfig();
  const config = configQuery.data?.confirmedOrigin ? configQuery.data : undefined;

  /** "OpenAI-compatible" names no provider, and would leave no room for the model. */
  function describeModel({ providerType, model }: AssistantConfig): string {
    if (providerType === "openaiCompatible") return model;
    return `${t(`assistant.providers.${providerType}`)} · ${model}`;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("assistant.title")}
        subtitle={config && describeModel(config)}
        onBack={goBack}
      >
        <IconButton
          icon={History}
          label={t("assistant.history.title")}
          onPress={() => router.navigate("/assistant/history")}
        />
        {config && (
          <IconButton
            icon={SquarePen}
            label={t("assistant.newChat")}
            onPress={() => router.setParams({ conversationId: crypto.createId() })}
          />
        )}
      </ScreenHeader>
      <QueryContent query={configQuery}>
        {() => (
          <Chat
            key={conversationId}
            conversationId={conversationId}
            origin={config?.confirmedOrigin ?? null}
            splitTaskId={conversationId === initialConversationId ? splitTaskId : undefined}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
