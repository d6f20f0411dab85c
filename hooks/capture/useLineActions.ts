import { useTranslation } from "react-i18next";
import { usePlatform } from "../../contexts/PlatformContext";
import { fitEditorFields, mergeLines, type CaptureDefaults } from "../../lib/capture/captureFields";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { createTasksFromLines } from "../../services/capture/createTasksFromLines";
import { createTasksWithPhoto } from "../../services/capture/createTasksWithPhoto";
import { createTask } from "../../services/tasks/saveTask";
import type { PickedFile } from "../../types/adapters/files";
import { openTaskEditor } from "../navigation";
import { useRunAction } from "../useRunAction";
import { openFilledEditor } from "./openFilledEditor";

export interface CapturedLines {
  lines: string[];
  /** The photo to attach. It is deleted after the handler settles, so an attachment copies it. */
  photo?: PickedFile;
}

/** Resolving to false keeps the lines open for another attempt. */
export type CapturedLinesHandler = (result: CapturedLines) => Promise<boolean>;

/** Turns pasted or photographed lines into one task, or into one task each. */
export function useLineActions(defaults: CaptureDefaults) {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const { runAction, showErrorToast } = useRunAction();

  /** An attachment needs a stored task, so this one is saved before the editor opens. */
  function createTaskWithPhoto(fields: Partial<TaskInput>, photo: PickedFile) {
    return runAction(
      (context) =>
        createTasksWithPhoto(context, photo, async (context) => {
          const { taskId } = await createTask(context, fitEditorFields(fields));
          return { taskIds: [taskId] };
        }),
      { onSuccess: ({ taskIds: [taskId] }) => taskId && openTaskEditor(taskId) },
    );
  }

  async function fillTask({ lines, photo }: CapturedLines) {
    try {
      const fields = await mergeLines(lines, clock.getNow(), defaults);
      if (photo) return await createTaskWithPhoto(fields, photo);
      openFilledEditor(fields);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function createTasks({ lines, photo }: CapturedLines) {
    return runAction(
      (context) =>
        createTasksWithPhoto(context, photo, (context) =>
          createTasksFromLines(context, lines, defaults),
        ),
      { successMessage: t("capture.lines.created", { count: lines.length }) },
    );
  }

  return { fillTask, createTasks };
}
