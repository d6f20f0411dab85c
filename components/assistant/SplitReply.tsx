import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openTask } from "../../hooks/navigation";
import { parseSteps } from "../../lib/assistant/parseSteps";
import type { ChatTurn } from "../../types/assistant";
import { MarkdownView } from "../shared/MarkdownView";
import { Banner } from "../ui/Banner";
import { ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { SplitCard, type SplitDraft } from "./SplitCard";

interface SplitReplyProps {
  turn: ChatTurn;
  /** Undefined until the user changes something. */
  draft: SplitDraft | undefined;
  onChange: (draft: SplitDraft) => void;
}

function createDraft(replyText: string): SplitDraft {
  const steps = parseSteps(replyText).map((step) => ({ ...step, isChosen: true }));
  return { steps, isSequential: false };
}

export function SplitReply({
  turn,
  draft = createDraft(turn.replyText),
  onChange,
}: SplitReplyProps) {
  const { t } = useTranslation();
  const { taskId, createdTasks } = turn;

  if (!taskId || draft.steps.length === 0) {
    return (
      <View style={layout.stack}>
        <MarkdownView text={turn.replyText} isNavigationDisabled />
        <Banner
          tone="neutral"
          icon={CircleAlert}
          message={t(taskId ? "assistant.split.noSteps" : "assistant.split.taskDeleted")}
        />
      </View>
    );
  }

  if (createdTasks.length > 0) {
    return (
      <ListCard>
        <ListRow
          icon={CircleCheck}
          title={t("assistant.split.added", { count: createdTasks.length })}
          titleColor="done"
          trailing={
            <TextButton label={t("assistant.reply.openTask")} onPress={() => openTask(taskId)} />
          }
        />
        {createdTasks.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={CornerDownRight}
            iconColor="hint"
            title={title}
            hasChevron
            onPress={() => openTask(id)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <View style={layout.stack}>
      <Text>{t("assistant.split.introduction", { count: draft.steps.length })}</Text>
      <SplitCard turnId={turn.id} parentId={taskId} draft={draft} onChange={onChange} />
    </View>
  );
}
