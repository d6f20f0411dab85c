import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useTaskSearch, useTaskSummaries } from "../../hooks/tasks/taskQueries";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import type { TaskSummary } from "../../types/tasks";
import { Button } from "../ui/Button";
import { DividedList } from "../ui/Card";
import { CheckMark } from "../ui/Checkbox";
import { layout } from "../ui/layout";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { SheetMessage } from "../ui/SheetMessage";
import { CompactTaskRow } from "./CompactTaskRow";
import { QueryContent } from "./QueryContent";
import { CATEGORY_ICONS } from "./taskBadges";

/** Beside a checkbox, the circle of a ready task would look like a second control. */
function getIconOverride({ isDone, isBlocked, category }: TaskSummary) {
  return isDone || isBlocked ? {} : { icon: CATEGORY_ICONS[category], iconColor: category };
}

interface TaskPickerSheetProps {
  title: string;
  subtitle?: string;
  selectedTaskIds: readonly string[];
  excludedTaskIds?: readonly string[];
  /** For a single choice, close the sheet in this handler. */
  onToggleTask: (task: TaskSummary) => unknown;
  onClose: () => void;
}

export function TaskPickerSheet(props: TaskPickerSheetProps) {
  const { selectedTaskIds, excludedTaskIds = [], onToggleTask, ...sheetProps } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const [searchText, setSearchText] = useState("");
  // The tasks that were selected on opening come first, and no row moves when it is toggled.
  const [initialTaskIds] = useState(selectedTaskIds);
  const leadingTaskIds = searchText ? [] : initialTaskIds;
  const leadingTasks = useTaskSummaries(leadingTaskIds).data ?? [];
  const searchQuery = useTaskSearch({ searchText, excludedTaskIds });

  function renderTasks(foundTasks: TaskSummary[]) {
    const isLeading = (task: TaskSummary) => leadingTasks.some(({ id }) => id === task.id);
    const tasks = [...leadingTasks, ...foundTasks.filter((task) => !isLeading(task))];
    if (tasks.length === 0) {
      return (
        <SheetMessage>
          {t(searchText ? "tasks.picker.noResults" : "tasks.picker.empty")}
        </SheetMessage>
      );
    }
    return (
      <DividedList>
        {tasks.map((task) => (
          <CompactTaskRow
            key={task.id}
            task={task}
            {...getIconOverride(task)}
            searchText={searchText}
            subtitle={`${describeSchedule(task, t, dates)} · ${t(`tasks.categories.${task.category}`)}`}
            role="checkbox"
            aria-checked={selectedTaskIds.includes(task.id)}
            trailing={<CheckMark shape="square" isChecked={selectedTaskIds.includes(task.id)} />}
            onPress={() => onToggleTask(task)}
          />
        ))}
      </DividedList>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      header={
        <SearchField
          label={t("tasks.picker.searchPlaceholder")}
          searchText={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={<Button label={t("common.done")} onPress={props.onClose} style={layout.grow} />}
    >
      <QueryContent query={searchQuery}>{renderTasks}</QueryContent>
    </Sheet>
  );
}
