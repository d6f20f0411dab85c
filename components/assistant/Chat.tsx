import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { useTurns } from "../../hooks/assistant/assistantQueries";
import { useChat } from "../../hooks/assistant/useChat";
import { useQuestionDraft } from "../../hooks/assistant/useQuestionDraft";
import { useTaskSummaries } from "../../hooks/tasks/taskQueries";
import type { TaskReference } from "../../types/tasks";
import { QueryContent } from "../shared/QueryContent";
import { layout } from "../ui/layout";
import { ChatWelcome, SetupBanner, SetupMessage } from "./ChatStates";
import { Composer } from "./Composer";
import { QuickActions } from "./QuickActions";
import { TurnList } from "./TurnList";

interface ChatProps {
  conversationId: string;
  /** Null while no model is set up. */
  origin: string | null;
  /** A task to split as soon as a model is set up. */
  splitTaskId: string | undefined;
}

export function Chat({ conversationId, origin, splitTaskId }: ChatProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, SPACING.md);
  const turnsQuery = useTurns(conversationId);
  const { pendingTurn, isReplying, sendRequest, stopReply, dismissFailure } =
    useChat(conversationId);
  // A reply that has begun is stored even if the chat is closed.
  const isUnanswered =
    pendingTurn?.request.kind === "question" && !(isReplying && pendingTurn.replyText);
  const draft = useQuestionDraft(isUnanswered ? pendingTurn.request.text : "");

  const askQuestion = (text: string) => void sendRequest({ kind: "question", text });
  const splitTask = ({ id, title }: TaskReference) =>
    void sendRequest({ kind: "split", taskId: id, text: t("assistant.split.request", { title }) });

  const [taskToSplit] = useTaskSummaries(splitTaskId && origin ? [splitTaskId] : []).data ?? [];
  const hasStartedSplitRef = useRef(false);
  const startSplit = useEffectEvent(splitTask);
  useEffect(() => {
    if (!taskToSplit || hasStartedSplitRef.current) return;
    hasStartedSplitRef.current = true;
    startSplit(taskToSplit);
  }, [taskToSplit]);

  function editQuestion(text: string) {
    dismissFailure();
    draft.replaceText([text, draft.text].filter(Boolean).join("\n"));
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Its frame is measured from below the top inset, and the keyboard covers the bottom one.
      keyboardVerticalOffset={insets.top + SPACING.sm - bottomPadding}
      style={layout.fill}
    >
      <View style={layout.fill}>
        <QueryContent query={turnsQuery}>
          {(turns) => {
            if (turns.length === 0 && !pendingTurn) {
              return origin ? (
                <ChatWelcome origin={origin} onAsk={askQuestion} />
              ) : (
                <SetupMessage />
              );
            }
            return (
              <TurnList
                conversationId={conversationId}
                turns={turns}
                pendingTurn={pendingTurn}
                onRetry={(request) => void sendRequest(request)}
                onEdit={editQuestion}
              />
            );
          }}
        </QueryContent>
      </View>
      <View style={{ paddingBottom: bottomPadding }}>
        {origin ? (
          <>
            {!isReplying && (
              <QuickActions
                onSplit={splitTask}
                onAsk={() => draft.inputRef.current?.focus()}
                onRequestReport={(request) => void sendRequest(request)}
              />
            )}
            <Composer
              draft={draft}
              isReplying={isReplying}
              onSend={askQuestion}
              onStop={stopReply}
            />
          </>
        ) : (
          !!turnsQuery.data?.length && <SetupBanner />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
