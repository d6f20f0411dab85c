import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { goBack } from "../../hooks/navigation";
import { useDeletedTaskCount, useDeletedTasks } from "../../hooks/tasks/taskQueries";
import { useRecycleBinActions } from "../../hooks/tasks/useRecycleBinActions";
import { useRowLimit } from "../../hooks/useRowLimit";
import { toCalendarDate } from "../../lib/dates/localTime";
import type { DeletedTask } from "../../services/tasks/recycleBin";
import { QueryContent } from "../shared/QueryContent";
import { AnimatedList } from "../ui/AnimatedList";
import { ListCard } from "../ui/Card";
import { StateMessage } from "../ui/StateMessage";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { TextButton } from "../ui/TextButton";

export function RecycleBinScreen() {
  const { t } = useTranslation();
  const { formatShortDate } = useDates();
  const { bottom } = useSafeAreaInsets();
  const { rowLimit, loadNextPage } = useRowLimit();
  const tasksQuery = useDeletedTasks(rowLimit);
  const taskCount = useDeletedTaskCount().data ?? 0;
  const { restoreDeletedTask, confirmAndPurgeTask, confirmAndEmptyBin } = useRecycleBinActions();

  function renderTask({ item: task }: { item: DeletedTask }) {
    const { title, deletedAt } = task;
    return (
      <View style={layout.listCard}>
        <ListCard>
          <ListRow
            title={title}
            subtitle={t("recycleBin.deletedOn", {
              date: formatShortDate(toCalendarDate(deletedAt)),
            })}
            trailing={
              <View style={styles.actions}>
                <IconButton
                  icon={Undo}
                  color="accent"
                  label={t("recycleBin.restore", { title })}
                  onPress={() => restoreDeletedTask(task)}
                />
                <IconButton
                  icon={Trash}
                  color="danger"
                  label={t("recycleBin.purge.action", { title })}
                  onPress={() => confirmAndPurgeTask(task)}
                />
              </View>
            }
          />
        </ListCard>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("recycleBin.title")}
        subtitle={taskCount > 0 ? t("recycleBin.retentionShort") : undefined}
        onBack={goBack}
      >
        {taskCount > 0 && (
          <TextButton
            label={t("recycleBin.emptyBin.action")}
            onPress={() => void confirmAndEmptyBin(taskCount)}
          />
        )}
      </ScreenHeader>
      <QueryContent query={tasksQuery}>
        {(tasks) =>
          tasks.length > 0 ? (
            <AnimatedList
              data={tasks}
              renderItem={renderTask}
              onEndReached={tasks.length === rowLimit ? loadNextPage : undefined}
              contentContainerStyle={{ paddingBottom: bottom }}
            />
          ) : (
            <StateMessage
              icon={Trash}
              title={t("recycleBin.emptyTitle")}
              message={t("recycleBin.retention")}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.xs, marginRight: -SPACING.xs },
});
