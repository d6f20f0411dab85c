import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { FieldError } from "../ui/FieldError";
import { Input, type InputProps } from "../ui/Input";

/** Wraps over several lines, but Return submits it. */
export function TitleField(
  inputProps: Pick<InputProps, "autoFocus" | "onFocus" | "onSubmitEditing">,
) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<TaskInput, "title">({ name: "title" });
  const [initialValue] = useState(value);
  return (
    <>
      <Input
        {...inputProps}
        ref={ref}
        multiline
        scrollEnabled={false}
        variant="heading"
        label={t("editor.titleLabel")}
        placeholder={t("editor.titlePlaceholder")}
        enterKeyHint="next"
        submitBehavior="submit"
        defaultValue={initialValue}
        onChangeText={onChange}
        style={styles.title}
      />
      <FieldError message={getFieldErrorMessage(fieldState.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm, fontSize: 22, lineHeight: 28 },
});
