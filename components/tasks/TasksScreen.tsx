import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { useDates } from "../../contexts/DateContext";
import { useTaskSelection } from "../../hooks/bulk/useTaskSelection";
import { openNewTaskEditor } from "../../hooks/navigation";
import { useHasTasks } from "../../hooks/tasks/taskQueries";
import { useSectionedTasks } from "../../hooks/tasks/useSectionedTasks";
import { getFilterDefaults } from "../../lib/capture/captureFields";
import type { TaskFilter } from "../../types/tasks";
import { BulkActionBar } from "../bulk/BulkActionBar";
import { CaptureBar } from "../capture/CaptureBar";
import { QueryContent } from "../shared/QueryContent";
import { ImportButton } from "../spreadsheet/ImportButton";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { StateMessage } from "../ui/StateMessage";
import { layout } from "../ui/layout";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Touchable } from "../ui/Touchable";
import { TaskFilters } from "./TaskFilters";
import { TaskSectionList } from "./TaskSectionList";

export function TasksScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { today, formatDate } = useDates();
  const [filter, setFilter] = useState<TaskFilter>({});
  const { listQuery, toggleSection, loadNextPage } = useSectionedTasks(filter);
  const hasTasks = useHasTasks().data ?? true;
  const selection = useTaskSelection(filter);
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
      {hasTasks ? (
        <View style={layout.fill}>
          <TaskFilters filter={filter} onChange={changeFilter} />
          <QueryContent query={listQuery}>
            {({ sections }) =>
              sections.length > 0 ? (
                <TaskSectionList
                  sections={sections}
                  filter={filter}
                  selection={selection}
                  onToggleSection={toggleSection}
                  onEndReached={loadNextPage}
                />
              ) : (
                <StateMessage
                  icon={SearchX}
                  title={t("tasks.noResults.title")}
                  message={t("tasks.noResults.message")}
                >
                  <Button
                    variant="secondary"
                    label={t("tasks.noResults.action")}
                    onPress={() => changeFilter({})}
                  />
                </StateMessage>
              )
            }
          </QueryContent>
        </View>
      ) : (
        <StateMessage
          icon={CircleCheck}
          title={t("tasks.empty.title")}
          message={t("tasks.empty.message")}
        >
          <Button
            icon={Plus}
            label={t("tasks.addTask")}
            onPress={() => openNewTaskEditor(defaults)}
          />
          <ImportButton />
        </StateMessage>
      )}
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
