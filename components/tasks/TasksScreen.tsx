import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { useDates } from "../../contexts/DateContext";
import { useTaskSelection } from "../../hooks/bulk/useTaskSelection";
import { openNewTaskEditor } from "../../hooks/navigation";
import { getFilterDefaults } from "../../lib/capture/captureFields";
import type { TaskFilter } from "../../types/tasks";
import { BulkActionBar } from "../bulk/BulkActionBar";
import { CaptureBar } from "../capture/CaptureBar";
import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Touchable } from "../ui/Touchable";
import { TaskFilters } from "./TaskFilters";
import { TaskListContent } from "./TaskListContent";

export function TasksScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { today, formatDate } = useDates();
  const [filter, setFilter] = useState<TaskFilter>({});
  const selection = useTaskSelection();
  const defaults = getFilterDefaults(filter);

  /** A bulk action must not reach tasks that the new filter hides. */
  function changeFilter(nextFilter: TaskFilter) {
    selection.clearSelection();
    setFilter(nextFilter);
  }

  return (
    <Screen>
      <View style={styles.header}>
        {selection.isSelecting ? (
          <ScreenHeader
            title={t("bulk.selectedCount", { count: selection.selectedIds.size })}
            onClose={selection.clearSelection}
          />
        ) : (
          <ScreenHeader title={t("tasks.title")} subtitle={formatDate(today, "weekdayMonthDay")}>
            <IconButton
              icon={Sparkles}
              label={t("assistant.title")}
              onPress={() => router.navigate("/assistant")}
            />
            <Touchable
              aria-label={t("settings.title")}
              onPress={() => router.navigate("/settings")}
              style={styles.avatarButton}
            >
              <Avatar name={account.username} />
            </Touchable>
          </ScreenHeader>
        )}
      </View>
      <TaskListContent
        filter={filter}
        selection={selection}
        filterControls={<TaskFilters filter={filter} onChange={changeFilter} />}
        onAddTask={() => openNewTaskEditor(defaults)}
        onClearFilter={() => changeFilter({})}
      />
      <CaptureBar defaults={defaults} isHidden={selection.isSelecting} />
      {selection.isSelecting && <BulkActionBar selection={selection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatarButton: { padding: 2 },
  // Both headers have this height, so the list does not move when a selection starts.
  header: { minHeight: 64, justifyContent: "center" },
});
