import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { getFieldErrorMessage, setServiceError } from "./formErrors";

/** A form that validates with `schema`, calls `submitValues`, and shows the errors of both. */
export function useServiceForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  submitValues: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit((values) =>
      submitValues(values).catch((error: unknown) => setServiceError(form, error)),
    )();
    isSubmittingRef.current = false;
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    formErrorMessage: getFieldErrorMessage(form.formState.errors.root),
  };
}
