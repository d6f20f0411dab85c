import Copy from "lucide-react-native/icons/copy";
import ListPlus from "lucide-react-native/icons/list-plus";
import Share from "lucide-react-native/icons/share";
import SquareArrowOutUpRight from "lucide-react-native/icons/square-arrow-out-up-right";
import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useTurnActions } from "../../hooks/assistant/useTurnActions";
import { openTask } from "../../hooks/navigation";
import type { ChatTurn } from "../../types/assistant";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { MessageBubble } from "./MessageBubble";
import { PayloadLink } from "./PayloadLink";
import { ReplyText } from "./ReplyText";
import { SplitReply } from "./SplitReply";

interface TurnProps {
  conversationId: string;
  turn: ChatTurn;
}

function ReplyActions({ conversationId, turn }: TurnProps) {
  const { t } = useTranslation();
  const actions = useTurnActions(conversationId, turn);
  const [savedTask] = turn.createdTasks;
  const iconProps = { variant: "plain", color: "hint" } as const;

  return (
    <View style={styles.actions}>
      <IconButton
        {...iconProps}
        icon={Copy}
        label={t("assistant.reply.copy")}
        onPress={actions.copyReply}
      />
      <IconButton
        {...iconProps}
        icon={Share}
        label={t("assistant.reply.share")}
        onPress={actions.shareReply}
      />
      <IconButton
        {...iconProps}
        icon={Trash}
        label={t("assistant.reply.delete")}
        onPress={actions.confirmAndDeleteTurn}
      />
      <View style={layout.grow} />
      {turn.kind !== "split" &&
        (savedTask ? (
          <Chip
            icon={SquareArrowOutUpRight}
            label={t("assistant.reply.openTask")}
            onPress={() => openTask(savedTask.id)}
          />
        ) : (
          <Chip
            icon={ListPlus}
            label={t("assistant.reply.saveAsTask")}
            onPress={actions.saveAsTask}
          />
        ))}
    </View>
  );
}

export const TurnView = memo(function TurnView({ conversationId, turn }: TurnProps) {
  const { t } = useTranslation();
  return (
    <>
      <MessageBubble text={turn.text} />
      <PayloadLink turn={turn} />
      {turn.kind === "split" ? (
        <SplitReply turn={turn} />
      ) : (
        <ReplyText text={turn.replyText} isIncomplete={turn.isStopped} />
      )}
      {turn.isStopped && (
        <Text variant="caption" color="hint" style={styles.stoppedNote}>
          {t("assistant.reply.stopped")}
        </Text>
      )}
      <ReplyActions conversationId={conversationId} turn={turn} />
    </>
  );
});

const styles = StyleSheet.create({
  // The margin lines the first icon up with the text, inside the padding of the row.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginTop: SPACING.xs,
    marginLeft: -SPACING.md,
  },
  stoppedNote: { marginTop: SPACING.sm },
});
