import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../constants/design/tokens";
import { useAccount } from "../../contexts/AccountContext";
import { useDates } from "../../contexts/DateContext";
import { openNewTaskEditor } from "../../hooks/navigation";
import { useHasTasks } from "../../hooks/tasks/taskQueries";
import { useSectionedTasks } from "../../hooks/tasks/useSectionedTasks";
import type { TaskFilter } from "../../types/tasks";
import { QueryContent } from "../shared/QueryContent";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";
import { IconButton } from "../ui/IconButton";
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

  function addTask() {
    const { category, priority, tagPath } = filter;
    openNewTaskEditor({ category, priority, tags: tagPath ? [tagPath] : undefined });
  }

  return (
    <Screen>
      <ScreenHeader title={t("tasks.title")} subtitle={formatDate(today, "weekdayMonthDay")}>
        <Touchable
          aria-label={t("settings.title")}
          onPress={() => router.navigate("/settings")}
          style={styles.avatarButton}
        >
          <Avatar name={account.username} />
        </Touchable>
      </ScreenHeader>
      {hasTasks ? (
        <>
          <TaskFilters filter={filter} onChange={setFilter} />
          <QueryContent query={listQuery}>
            {({ sections }) =>
              sections.length > 0 ? (
                <TaskSectionList
                  sections={sections}
                  filter={filter}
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
                    onPress={() => setFilter({})}
                  />
                </StateMessage>
              )
            }
          </QueryContent>
        </>
      ) : (
        <StateMessage
          icon={CircleCheck}
          title={t("tasks.empty.title")}
          message={t("tasks.empty.message")}
        >
          <Button icon={Plus} label={t("tasks.addTask")} onPress={addTask} />
        </StateMessage>
      )}
      <View style={styles.addButton}>
        <IconButton variant="filled" icon={Plus} label={t("tasks.newTask")} onPress={addTask} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatarButton: { padding: 2 },
  addButton: { position: "absolute", right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
});
