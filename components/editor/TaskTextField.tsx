import { useState } from "react";
import { useController } from "react-hook-form";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { FieldError } from "../ui/FieldError";
import { Input, type InputProps } from "../ui/Input";

export function TaskTextField({ name, ...inputProps }: InputProps & { name: "title" | "body" }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<TaskInput, typeof name>({ name });
  const [initialValue] = useState(value);
  return (
    <>
      <Input {...inputProps} ref={ref} defaultValue={initialValue} onChangeText={onChange} />
      <FieldError message={getFieldErrorMessage(fieldState.error)} />
    </>
  );
}
