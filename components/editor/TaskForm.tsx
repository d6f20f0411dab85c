import FileClock from "lucide-react-native/icons/file-clock";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTaskEditor } from "../../hooks/editor/useTaskEditor";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import type { EditorState } from "../../services/editor/drafts";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { TaskOptionChips } from "./TaskOptionChips";
import { TaskTextField } from "./TaskTextField";

interface TaskFormProps {
  editorState: EditorState;
  /** Loads the editor again, after its restored draft was discarded. */
  onReload: () => void;
}

export function TaskForm({ editorState, onReload }: TaskFormProps) {
  const { t } = useTranslation();
  const { form, saveTask, discardDraft, closeEditor } = useTaskEditor(editorState);
  const { taskId } = editorState.draft;

  return (
    <FormProvider {...form}>
      <ScreenHeader title={t(taskId ? "editor.editTask" : "tasks.newTask")} onClose={closeEditor}>
        <Button isCompact label={t("common.save")} onPress={saveTask} />
      </ScreenHeader>
      <ScreenScrollView>
        {editorState.isRestored && (
          <Banner
            icon={FileClock}
            message={t("editor.draftRestored")}
            action={{ label: t("editor.discard.confirm"), onPress: () => discardDraft(onReload) }}
          />
        )}
        <FieldError message={getFieldErrorMessage(form.formState.errors.root)} />
        <TaskTextField
          name="title"
          variant="heading"
          label={t("editor.titleLabel")}
          placeholder={t("editor.titlePlaceholder")}
          autoFocus={!taskId}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("body")}
          style={styles.title}
        />
        <TaskOptionChips taskId={taskId} />
        <Divider />
        <TaskTextField
          name="body"
          multiline
          label={t("editor.bodyLabel")}
          placeholder={t("editor.bodyPlaceholder")}
          style={styles.body}
        />
      </ScreenScrollView>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 44, fontSize: 22 },
  body: { flexGrow: 1, minHeight: 160, verticalAlign: "top" },
});
