import { zodResolver } from "@hookform/resolvers/zod";
import Eye from "lucide-react-native/icons/eye";
import FileClock from "lucide-react-native/icons/file-clock";
import { memo, useState } from "react";
import { FormProvider, useForm, useFormState, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useBodyEditor } from "../../hooks/editor/useBodyEditor";
import { useTaskEditor } from "../../hooks/editor/useTaskEditor";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import { taskInputSchema, type TaskInput } from "../../lib/tasks/taskInput";
import type { EditorState } from "../../services/editor/drafts";
import { RescheduleSheet } from "../shared/RescheduleSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { ScreenHeader } from "../ui/ScreenHeader";
import { BodyInput } from "./BodyInput";
import { BodyAttachments, BodyPreview } from "./BodyPreview";
import { EditorToolbar } from "./EditorToolbar";
import { FullScreenEditor } from "./FullScreenEditor";
import { TaskOptionChips } from "./TaskOptionChips";
import { TitleField } from "./TitleField";
import { ToolbarScrollView } from "./ToolbarScrollView";

const INITIAL_MODE = { isFullScreen: false, isPreviewShown: false };

interface TaskFormProps {
  editorState: EditorState;
  /** Loads the editor again, after its restored draft was discarded. */
  onReload: () => void;
}

/** The error of a save that concerns no one field. */
function FormError() {
  const { errors } = useFormState<TaskInput>();
  return <FieldError message={getFieldErrorMessage(errors.root)} />;
}

/** Memoized, because `useForm` renders its component again as soon as that mounts. */
const TaskFormContent = memo(function TaskFormContent({
  form,
  editorState,
  onReload,
}: TaskFormProps & { form: UseFormReturn<TaskInput> }) {
  const { t } = useTranslation();
  const { saveTask, discardChanges, closeEditor, reschedulePrompt } = useTaskEditor(
    form,
    editorState,
  );
  const bodyEditor = useBodyEditor(form, editorState);
  const [mode, setMode] = useState(INITIAL_MODE);
  const { isFullScreen, isPreviewShown } = mode;
  const { noteInput } = bodyEditor;
  const { taskId } = editorState.draft;
  const formTitle = t(taskId ? "editor.editTask" : "tasks.newTask");

  function changeMode(nextMode: typeof mode) {
    noteInput.closeTrigger();
    const hasBodyInput = nextMode.isFullScreen || !nextMode.isPreviewShown;
    if (hasBodyInput) noteInput.refreshInput();
    else Keyboard.dismiss();
    setMode(nextMode);
  }

  function toggleFullScreen() {
    changeMode({ isFullScreen: !isFullScreen, isPreviewShown: !isFullScreen });
  }

  /** The other modes hide fields, so a refused save returns to the form, which shows the error. */
  async function saveOrShowErrors() {
    const isSaved = await saveTask();
    if (!isSaved && (isFullScreen || isPreviewShown))
      changeMode({ isFullScreen: false, isPreviewShown: false });
  }

  return (
    <>
      <ScreenHeader
        {...(isFullScreen
          ? { title: t("editor.bodyLabel"), onBack: toggleFullScreen }
          : { title: formTitle, onClose: closeEditor })}
      >
        <IconButton
          icon={Eye}
          variant={isPreviewShown ? "active" : "outlined"}
          label={t(isPreviewShown ? "editor.hidePreview" : "editor.showPreview")}
          onPress={() => changeMode({ isFullScreen, isPreviewShown: !isPreviewShown })}
        />
        <Button isCompact label={t("common.save")} onPress={saveOrShowErrors} />
      </ScreenHeader>
      {isFullScreen ? (
        <FullScreenEditor
          bodyEditor={bodyEditor}
          isPreviewShown={isPreviewShown}
          onExit={toggleFullScreen}
        />
      ) : (
        <ToolbarScrollView
          toolbar={
            !isPreviewShown && (
              <EditorToolbar bodyEditor={bodyEditor} onToggleFullScreen={toggleFullScreen} />
            )
          }
        >
          {editorState.isRestored && (
            <Banner
              icon={FileClock}
              message={t("editor.draftRestored")}
              action={{
                label: t("editor.discard.confirm"),
                onPress: () => discardChanges(onReload),
              }}
            />
          )}
          <FormError />
          <TitleField
            key={bodyEditor.titleRevision}
            // The field mounts again after full screen, and must not take the focus then.
            autoFocus={!taskId && mode === INITIAL_MODE}
            onFocus={noteInput.closeTrigger}
            onSubmitEditing={noteInput.focusInput}
          />
          <TaskOptionChips taskId={taskId} />
          <Divider />
          {isPreviewShown ? (
            <BodyPreview bodyEditor={bodyEditor} />
          ) : (
            <>
              <BodyInput noteInput={noteInput} />
              <BodyAttachments bodyEditor={bodyEditor} />
            </>
          )}
        </ToolbarScrollView>
      )}
      {reschedulePrompt && <RescheduleSheet {...reschedulePrompt} />}
    </>
  );
});

export function TaskForm(props: TaskFormProps) {
  const { baseInput, draft } = props.editorState;
  const form = useForm<TaskInput>({
    resolver: zodResolver(taskInputSchema),
    defaultValues: { ...baseInput, ...draft.changes },
  });
  return (
    <FormProvider {...form}>
      <TaskFormContent form={form} {...props} />
    </FormProvider>
  );
}
