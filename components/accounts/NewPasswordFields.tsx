import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasswordField } from "../shared/FormField";

interface NewPasswordValues {
  password: string;
  passwordConfirmation: string;
}

interface NewPasswordFieldsProps<Values extends NewPasswordValues> {
  label: string;
  form: {
    control: Control<Values>;
    focusField: (name: Path<Values>) => void;
    submitForm: () => unknown;
  };
}

export function NewPasswordFields<Values extends NewPasswordValues>({
  label,
  form,
}: NewPasswordFieldsProps<Values>) {
  const { t } = useTranslation();
  const confirmationName = "passwordConfirmation" as Path<Values>;
  return (
    <>
      <PasswordField
        control={form.control}
        name={"password" as Path<Values>}
        label={label}
        hint={t("accounts.passwordHint")}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField(confirmationName)}
      />
      <PasswordField
        control={form.control}
        name={confirmationName}
        label={t("accounts.passwordConfirmation")}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
