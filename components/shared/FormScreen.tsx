import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { goBack } from "../../hooks/navigation";
import { Button, type ButtonProps } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Text } from "../ui/Text";
import { useBackButton } from "../ui/useBackButton";

interface FormScreenProps {
  /** The heading, and the label of the submit button. */
  title: string;
  introduction: string;
  form: { submitForm: () => unknown; isSubmitting: boolean; formErrorMessage?: string };
  submitVariant?: ButtonProps["variant"];
  children: ReactNode;
}

/**
 * A screen for the fields of one `useServiceForm`. It cannot be left while it submits, because the
 * write would still commit and its result, such as a recovery code, would never be shown.
 */
export function FormScreen({
  title,
  introduction,
  form,
  submitVariant,
  children,
}: FormScreenProps) {
  function closeScreen() {
    if (!form.isSubmitting) goBack();
  }
  useBackButton(closeScreen);

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !form.isSubmitting }} />
      <ScreenHeader title={title} onBack={closeScreen} />
      <ScreenScrollView>
        <Text color="secondary">{introduction}</Text>
        {children}
        <FieldError message={form.formErrorMessage} />
        <Button
          label={title}
          variant={submitVariant}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenScrollView>
    </Screen>
  );
}
