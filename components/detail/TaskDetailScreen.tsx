import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { useDetailContent, type LoadNextPage } from "../../hooks/editor/useDetailContent";
import { goBack } from "../../hooks/navigation";
import type { DetailContent } from "../../services/editor/getDetailContent";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { StateMessage } from "../ui/StateMessage";
import { ActivitySection } from "./ActivitySection";
import { OccurrenceHistory } from "./OccurrenceHistory";
import { RelationSections } from "./RelationSections";
import { SubtaskSection } from "./SubtaskSection";
import { TaskBody } from "./TaskBody";
import { TaskFooter } from "./TaskFooter";
import { TaskHeaderActions } from "./TaskHeaderActions";
import { TaskHeading } from "./TaskHeading";

interface TaskSectionsProps {
  content: DetailContent;
  onShowMore: LoadNextPage;
}

function TaskSections({ content, onShowMore }: TaskSectionsProps) {
  const { task, subtasks, activity, occurrences } = content;
  return (
    <>
      <ScreenScrollView>
        <TaskHeading task={task} />
        <TaskBody detail={content} />
        <SubtaskSection task={task} subtasks={subtasks} />
        <RelationSections content={content} onShowMore={onShowMore} />
        <ActivitySection
          taskId={task.id}
          page={activity}
          onShowMore={() => onShowMore("activity")}
        />
        <OccurrenceHistory page={occurrences} onShowMore={() => onShowMore("occurrences")} />
      </ScreenScrollView>
      <TaskFooter task={task} />
    </>
  );
}

function TaskNotFound() {
  const { t } = useTranslation();
  return (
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
}

export function TaskDetailScreen() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const { contentQuery, loadNextPage } = useDetailContent(taskId);

  return (
    <Screen>
      <ScreenHeader onBack={goBack}>
        {contentQuery.data && <TaskHeaderActions task={contentQuery.data.task} />}
      </ScreenHeader>
      <QueryContent query={contentQuery}>
        {(content) =>
          content ? (
            <TaskSections key={content.task.id} content={content} onShowMore={loadNextPage} />
          ) : (
            <TaskNotFound />
          )
        }
      </QueryContent>
    </Screen>
  );
}
