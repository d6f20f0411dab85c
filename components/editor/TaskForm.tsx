import Eye from "lucide-react-native/icons/eye";
import FileClock from "lucide-react-native/icons/file-clock";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { useBodyEditor } from "../../hooks/editor/useBodyEditor";
import { useTaskEditor } from "../../hooks/editor/useTaskEditor";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import type { EditorState } from "../../services/editor/drafts";
import { RescheduleSheet } from "../shared/RescheduleSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Divider } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { BodyInput } from "./BodyInput";
import { BodyAttachments, BodyPreview } from "./BodyPreview";
import { EditorToolbar } from "./EditorToolbar";
import { FullScreenEditor } from "./FullScreenEditor";
import { TaskOptionChips } from "./TaskOptionChips";
import { TitleField } from "./TitleField";

const INITIAL_MODE = { isFullScreen: false, isPreviewShown: false };

interface TaskFormProps {
  editorState: EditorState;
  /** Loads the editor again, after its restored draft was discarded. */
  onReload: () => void;
}

export function TaskForm({ editorState, onReload }: TaskFormProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { form, saveTask, discardChanges, closeEditor, reschedulePrompt } =
    useTaskEditor(editorState);
  const bodyEditor = useBodyEditor(form, editorState);
  const [mode, setMode] = useState(INITIAL_MODE);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const { isFullScreen, isPreviewShown } = mode;
  const { noteInput } = bodyEditor;
  const { taskId } = editorState.draft;
  const formTitle = t(taskId ? "editor.editTask" : "tasks.newTask");

  function changeMode(nextMode: typeof mode) {
    noteInput.closeTrigger();
    noteInput.refreshInput();
    if (nextMode.isPreviewShown && !nextMode.isFullScreen) Keyboard.dismiss();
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
    <FormProvider {...form}>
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
        <>
          <ScreenScrollView keyboardClearance={toolbarHeight - bottom + SPACING.xl}>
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
            <FieldError message={getFieldErrorMessage(form.formState.errors.root)} />
            <TitleField
              key={bodyEditor.titleRevision}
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
          </ScreenScrollView>
          {!isPreviewShown && (
            <KeyboardStickyView
              offset={{ opened: bottom }}
              onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
            >
              <EditorToolbar bodyEditor={bodyEditor} onToggleFullScreen={toggleFullScreen} />
            </KeyboardStickyView>
          )}
        </>
      )}
      {reschedulePrompt && <RescheduleSheet {...reschedulePrompt} />}
    </FormProvider>
  );
}
