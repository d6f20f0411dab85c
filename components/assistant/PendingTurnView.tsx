import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { openAssistantSettings } from "../../hooks/assistant/assistantNavigation";
import type { PendingTurn } from "../../hooks/assistant/useChat";
import { ModelError, type ModelErrorKind } from "../../lib/assistant/ModelError";
import type { ChatRequest } from "../../types/assistant";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { FailureCard } from "./FailureCard";
import { MessageBubble } from "./MessageBubble";
import { ReplyText } from "./ReplyText";

const SETTINGS_ERROR_KINDS: ModelErrorKind[] = [
  "notConfigured",
  "keyRejected",
  "unreachable",
  "wrongEndpoint",
  "redirected",
  "modelMissing",
  "refused",
];

export interface PendingTurnActions {
  onRetry: (request: ChatRequest) => void;
  /** Moves the text of a failed question back to the composer. */
  onEdit: (text: string) => void;
}

export function PendingTurnView({
  turn,
  onRetry,
  onEdit,
}: PendingTurnActions & { turn: PendingTurn }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { request, replyText, error } = turn;
  const buttonProps = { isCompact: true, style: layout.grow };

  return (
    <View style={!!error && layout.stack}>
      <MessageBubble text={request.text} />
      {!error && (
        <View role="status" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" color="hint">
            {t(replyText ? "assistant.reply.writing" : "assistant.reply.waiting")}
          </Text>
        </View>
      )}
      {replyText !== "" && <ReplyText text={replyText} isIncomplete />}
      {!!error && (
        <FailureCard error={error}>
          {request.kind === "question" && (
            <Button
              {...buttonProps}
              variant="secondary"
              label={t("common.edit")}
              onPress={() => onEdit(request.text)}
            />
          )}
          {error instanceof ModelError && SETTINGS_ERROR_KINDS.includes(error.kind) && (
            <Button
              {...buttonProps}
              variant="secondary"
              label={t("settings.title")}
              onPress={openAssistantSettings}
            />
          )}
          <Button
            {...buttonProps}
            icon={RotateCw}
            label={t("assistant.retry")}
            onPress={() => onRetry(request)}
          />
        </FailureCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the line that replaces it in a stored turn, so the reply does not move.
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
