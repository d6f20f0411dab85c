import { router } from "expo-router";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { openConversation } from "../../hooks/assistant/assistantNavigation";
import { useConversations } from "../../hooks/assistant/assistantQueries";
import { goBack } from "../../hooks/navigation";
import { useRowLimit } from "../../hooks/useRowLimit";
import { useRunAction } from "../../hooks/useRunAction";
import {
  deleteAllConversations,
  deleteConversation,
  type Conversation,
} from "../../services/assistant/conversations";
import type { ServiceContext } from "../../services/context";
import { QueryContent } from "../shared/QueryContent";
import { AnimatedList } from "../ui/AnimatedList";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { StateMessage } from "../ui/StateMessage";
import { TextButton } from "../ui/TextButton";

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  const { bottom } = useSafeAreaInsets();
  const { requestConfirmation } = useFeedback();
  const { runAction } = useRunAction();
  const { rowLimit, loadNextPage } = useRowLimit();
  const conversationsQuery = useConversations(rowLimit);

  async function confirmAndDeleteConversations(
    title: string,
    write: (context: ServiceContext) => Promise<void>,
  ) {
    const isConfirmed = await requestConfirmation({
      title,
      message: t("assistant.history.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(write);
  }

  function renderConversation({ item: { id, title, updatedAt } }: { item: Conversation }) {
    return (
      <Card isPadded={false} style={styles.card}>
        <View style={layout.fill}>
          <ListRow
            title={title}
            subtitle={formatInstant(updatedAt)}
            onPress={() => openConversation(id)}
          />
        </View>
        <IconButton
          variant="plain"
          color="hint"
          icon={Trash}
          label={t("assistant.history.delete", { title })}
          onPress={() =>
            confirmAndDeleteConversations(t("assistant.history.deleteTitle"), (context) =>
              deleteConversation(context, id),
            )
          }
        />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("assistant.history.title")} onBack={goBack}>
        {!!conversationsQuery.data?.length && (
          <TextButton
            label={t("assistant.history.deleteAll")}
            onPress={() =>
              void confirmAndDeleteConversations(
                t("assistant.history.deleteAllTitle"),
                deleteAllConversations,
              )
            }
          />
        )}
      </ScreenHeader>
      <QueryContent query={conversationsQuery}>
        {(conversations) =>
          conversations.length > 0 ? (
            <AnimatedList
              data={conversations}
              renderItem={renderConversation}
              onEndReached={conversations.length === rowLimit ? loadNextPage : undefined}
              contentContainerStyle={{ paddingBottom: bottom }}
            />
          ) : (
            <StateMessage
              icon={MessagesSquare}
              title={t("assistant.history.emptyTitle")}
              message={t("assistant.history.emptyMessage")}
            >
              <Button
                label={t("assistant.newChat")}
                onPress={() => router.dismissTo("/assistant")}
              />
            </StateMessage>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    paddingVertical: 2,
    paddingLeft: SPACING.md,
  },
});
