import { useLocalSearchParams } from "expo-router";
import { useId, useState } from "react";
import { useEditorState } from "../../hooks/editor/useTaskEditor";
import { goBack } from "../../hooks/navigation";
import { taskInputSchema, type TaskInput } from "../../lib/tasks/taskInput";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { TaskForm } from "./TaskForm";

/** Any app can send a link to this route, so invalid `fields` are ignored. */
function parseInitialFields(fields = "{}"): Partial<TaskInput> {
  try {
    return taskInputSchema.omit({ attachments: true }).partial().parse(JSON.parse(fields));
  } catch {
    return {};
  }
}

export function TaskEditorScreen() {
  const { taskId = null, fields } = useLocalSearchParams<{ taskId?: string; fields?: string }>();
  const [reloadCount, setReloadCount] = useState(0);
  const loadKey = `${useId()}:${reloadCount}`;
  const editorQuery = useEditorState(loadKey, taskId, parseInitialFields(fields));

  return (
    <Screen>
      {!editorQuery.isSuccess && <ScreenHeader onClose={goBack} />}
      <QueryContent query={editorQuery}>
        {(editorState) => (
          <TaskForm
            key={editorState.draft.id}
            editorState={editorState}
            onReload={() => setReloadCount(reloadCount + 1)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
