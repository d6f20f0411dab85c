import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { useAreSectionsPending } from "../../hooks/editor/noteQueries";
import { goBack } from "../../hooks/navigation";
import { useTaskDetail } from "../../hooks/tasks/taskQueries";
import type { TaskDetail } from "../../services/tasks/getTask";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Skeleton } from "../ui/Skeleton";
import { ActivitySection } from "./ActivitySection";
import { OccurrenceHistory } from "./OccurrenceHistory";
import { RelationSections } from "./RelationSections";
import { SubtaskSection } from "./SubtaskSection";
import { TaskBody } from "./TaskBody";
import { TaskFooter } from "./TaskFooter";
import { TaskHeaderActions } from "./TaskHeaderActions";
import { TaskHeading } from "./TaskHeading";

function TaskDetailContent({ detail }: { detail: TaskDetail }) {
  const { task, subtasks } = detail;
  return (
    <>
      <ScreenScrollView>
        <TaskHeading task={task} />
        <TaskBody detail={detail} />
        <SubtaskSection task={task} subtasks={subtasks} />
        <RelationSections taskId={task.id} />
        <ActivitySection taskId={task.id} />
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
  const areSectionsPending = useAreSectionsPending(taskId);

  return (
    <Screen>
      <ScreenHeader onBack={goBack}>
        {detailQuery.data && <TaskHeaderActions task={detailQuery.data.task} />}
      </ScreenHeader>
      <QueryContent query={detailQuery}>
        {(detail) => {
          if (areSectionsPending) return <Skeleton />;
          return detail ? (
            <TaskDetailContent key={taskId} detail={detail} />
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
          );
        }}
      </QueryContent>
    </Screen>
  );
}
