import { Keyboard } from "react-native";
import { fitEditorFields } from "../../lib/capture/captureFields";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { openNewTaskEditor } from "../navigation";

/** Throws an `AppError` for invalid `fields`, all of which the editor's route would drop. */
export function openFilledEditor(fields: Partial<TaskInput>): void {
  openNewTaskEditor(fitEditorFields(fields));
  Keyboard.dismiss();
}
