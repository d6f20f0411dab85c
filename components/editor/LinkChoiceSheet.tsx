import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useTaskSummaries } from "../../hooks/tasks/taskQueries";
import { useRowLimit } from "../../hooks/useRowLimit";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import type { LinkBinding } from "../../types/notes";
import { CompactTaskRow } from "../shared/CompactTaskRow";
import { QueryContent } from "../shared/QueryContent";
import { getCategoryBadge } from "../shared/taskBadges";
import { Badge } from "../ui/Badge";
import { DividedList } from "../ui/Card";
import { Sheet } from "../ui/Sheet";
import { TextButton } from "../ui/TextButton";

interface LinkChoiceSheetProps {
  /** The tasks that one title names. */
  candidates: LinkBinding[];
  /** Called with no link if the user closes the sheet. */
  onChoose: (link?: LinkBinding) => unknown;
}

export function LinkChoiceSheet({ candidates, onChoose }: LinkChoiceSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const title = candidates[0]?.title ?? "";
  const { rowLimit, loadNextPage } = useRowLimit(title);
  const tasksQuery = useTaskSummaries(candidates.slice(0, rowLimit).map((link) => link.taskId));

  return (
    <Sheet
      title={t("editor.linkChoice.title", { title })}
      subtitle={t("editor.linkChoice.message")}
      onClose={() => onChoose()}
    >
      <QueryContent query={tasksQuery}>
        {(tasks) => (
          <DividedList>
            {tasks.map((task) => (
              <CompactTaskRow
                key={task.id}
                task={task}
                subtitle={[describeSchedule(task, t, dates), task.parentTitle]
                  .filter(Boolean)
                  .join(" · ")}
                trailing={<Badge {...getCategoryBadge(task.category, t)} />}
                onPress={() => onChoose({ title, taskId: task.id })}
              />
            ))}
            {candidates.length > rowLimit && (
              <TextButton label={t("common.showMore")} onPress={loadNextPage} />
            )}
          </DividedList>
        )}
      </QueryContent>
    </Sheet>
  );
}
