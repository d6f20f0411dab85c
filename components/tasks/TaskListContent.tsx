import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TaskSelection } from "../../hooks/bulk/useTaskSelection";
import { useSectionedTasks } from "../../hooks/tasks/useSectionedTasks";
import type { TaskFilter } from "../../types/tasks";
import { NoResultsMessage } from "../shared/NoResultsMessage";
import { QueryContent } from "../shared/QueryContent";
import { ImportButton } from "../spreadsheet/ImportButton";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { StateMessage } from "../ui/StateMessage";
import { TaskSectionList } from "./TaskSectionList";

interface TaskListContentProps {
  filter: TaskFilter;
  selection: TaskSelection;
  /** Shown above the list, unless the account has no task. */
  filterControls: ReactNode;
  onAddTask: () => void;
  onClearFilter: () => void;
}

/** The list in each of its states. A reload renders this again, and not the screen around it. */
export function TaskListContent({ filter, selection, ...props }: TaskListContentProps) {
  const { t } = useTranslation();
  const { overviewQuery, toggleSection, loadNextPage } = useSectionedTasks(filter);

  if (overviewQuery.data?.hasTasks === false) {
    return (
      <StateMessage
        icon={CircleCheck}
        title={t("tasks.empty.title")}
        message={t("tasks.empty.message")}
      >
        <Button icon={Plus} label={t("tasks.addTask")} onPress={props.onAddTask} />
        <ImportButton />
      </StateMessage>
    );
  }

  return (
    <View style={layout.fill}>
      {props.filterControls}
      <QueryContent query={overviewQuery}>
        {(overview) =>
          overview.sections.length > 0 ? (
            <TaskSectionList
              overview={overview}
              selection={selection}
              onToggleSection={toggleSection}
              onEndReached={loadNextPage}
            />
          ) : (
            <NoResultsMessage
              message={t("tasks.noResults.message")}
              onClearFilter={props.onClearFilter}
            />
          )
        }
      </QueryContent>
    </View>
  );
}
