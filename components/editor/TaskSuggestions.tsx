import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useTaskSearch } from "../../hooks/tasks/taskQueries";
import { useRunAction } from "../../hooks/useRunAction";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { formatTaskLink } from "../../lib/markdown/tokenSyntax";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { taskInputSchema } from "../../lib/tasks/taskInput";
import { createTask } from "../../services/tasks/saveTask";
import type { LinkBinding } from "../../types/notes";
import { CompactTaskRow } from "../shared/CompactTaskRow";
import { getCategoryBadge } from "../shared/taskBadges";
import { Badge } from "../ui/Badge";
import { ListRow } from "../ui/ListRow";
import { SUGGESTION_ROW_LIMIT, SuggestionCard, type SuggestionProps } from "./SuggestionCard";

export function TaskSuggestions({ noteInput, trigger }: SuggestionProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { runAction } = useRunAction();
  const {
    data: tasks = [],
    error,
    isSuccess,
  } = useTaskSearch({
    searchText: trigger.query,
    excludedTaskIds: noteInput.taskId ? [noteInput.taskId] : [],
    rowLimit: SUGGESTION_ROW_LIMIT,
  });
  const newTitle = taskInputSchema.shape.title.safeParse(trigger.query).data;
  const countTitle = (title: string) => tasks.filter((task) => task.title === title).length;

  function insertLink(link: LinkBinding) {
    noteInput.applyEdit({ ...trigger, text: formatTaskLink(link.title) }, link);
  }

  function createAndLink(title: string) {
    return runAction((context) => createTask(context, { title, scheduleKind: null }), {
      onSuccess: ({ taskId }) => insertLink({ title, taskId }),
    });
  }

  return (
    <SuggestionCard>
      {error && (
        <ListRow titleColor="danger" title={getErrorMessage(error, "common.errors.loadFailed")} />
      )}
      {tasks.map((task) => (
        <CompactTaskRow
          key={task.id}
          task={task}
          searchText={trigger.query}
          subtitle={countTitle(task.title) > 1 ? describeSchedule(task, t, dates) : undefined}
          trailing={<Badge {...getCategoryBadge(task.category, t)} />}
          onPress={() => insertLink({ title: task.title, taskId: task.id })}
        />
      ))}
      {newTitle !== undefined && countTitle(newTitle) === 0 && (
        <ListRow
          icon={Plus}
          titleColor="accent"
          title={t("editor.newLinkedTask", { title: newTitle })}
          onPress={() => createAndLink(newTitle)}
        />
      )}
      {isSuccess && !newTitle && tasks.length === 0 && (
        <ListRow titleColor="hint" title={t("editor.linkHint")} />
      )}
    </SuggestionCard>
  );
}
