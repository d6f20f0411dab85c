import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { goBack } from "../../hooks/navigation";
import { useTaskDetail } from "../../hooks/tasks/taskQueries";
import type { TaskDetail } from "../../services/tasks/getTask";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { StateMessage } from "../ui/StateMessage";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Text } from "../ui/Text";
import { OccurrenceHistory } from "./OccurrenceHistory";
import { RelationSections } from "./RelationSections";
import { SubtaskSection } from "./SubtaskSection";
import { TaskFooter } from "./TaskFooter";
import { TaskHeaderActions } from "./TaskHeaderActions";
import { TaskHeading } from "./TaskHeading";

function TaskDetailContent({ detail }: { detail: TaskDetail }) {
  const { task, subtasks } = detail;
  return (
    <>
      <ScreenScrollView>
        <TaskHeading task={task} />
        {task.body.trim() !== "" && (
          <Card>
            <Text selectable>{task.body}</Text>
          </Card>
        )}
        <SubtaskSection task={task} subtasks={subtasks} />
        <RelationSections detail={detail} />
        <OccurrenceHistory taskId={task.id} />
      </ScreenScrollView>
      <TaskFooter task={task} />
    </>
  );
}

export function TaskDetailScreen() {
  const { t } = useTranslation();
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const detailQuery = useTaskDetail(taskId);

  return (
    <Screen>
      <ScreenHeader onBack={goBack}>
        {detailQuery.data && <TaskHeaderActions task={detailQuery.data.task} />}
      </ScreenHeader>
      <QueryContent query={detailQuery}>
        {(detail) =>
          detail ? (
            <TaskDetailContent detail={detail} />
          ) : (
            <StateMessage
              icon={SearchX}
              title={t("tasks.errors.notFound")}
              message={t("detail.notFoundMessage")}
            >
              <Button
                variant="secondary"
                label={t("recycleBin.title")}
                onPress={() => router.navigate("/recycle-bin")}
              />
            </StateMessage>
          )
        }
      </QueryContent>
    </Screen>
  );
}
