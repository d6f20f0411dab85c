import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSplitDraft } from "../../hooks/assistant/useSplitDraft";
import { openTask } from "../../hooks/navigation";
import type { ChatTurn } from "../../types/assistant";
import { Banner } from "../ui/Banner";
import { ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { ReplyText } from "./ReplyText";
import { SplitCard } from "./SplitCard";

export function SplitReply({ turn }: { turn: ChatTurn }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSplitDraft(turn);
  const { taskId, createdTasks } = turn;

  if (!taskId || draft.steps.length === 0) {
    return (
      <View style={layout.stack}>
        <ReplyText text={turn.replyText} isIncomplete={turn.isStopped} />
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
      <SplitCard turnId={turn.id} parentId={taskId} draft={draft} onChange={updateDraft} />
    </View>
  );
}
