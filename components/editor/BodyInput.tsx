import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { NoteInput } from "../../hooks/editor/useNoteInput";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { FieldError } from "../ui/FieldError";
import { Input } from "../ui/Input";

/** In full screen the input scrolls its own text. In the form it grows, and the form scrolls. */
export function BodyInput({
  noteInput,
  isFullScreen = false,
}: {
  noteInput: NoteInput;
  isFullScreen?: boolean;
}) {
  const { t } = useTranslation();
  const { errors } = useFormState<TaskInput>({ name: "body" });
  return (
    <>
      <FieldError message={getFieldErrorMessage(errors.body)} />
      <Input
        {...noteInput.inputProps}
        label={t("editor.bodyLabel")}
        placeholder={t("editor.bodyPlaceholder")}
        autoFocus={isFullScreen}
        scrollEnabled={isFullScreen}
        style={isFullScreen ? styles.fullScreen : styles.inForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inForm: { flexGrow: 1, minHeight: 120, verticalAlign: "top" },
  fullScreen: { flex: 1, verticalAlign: "top" },
});
