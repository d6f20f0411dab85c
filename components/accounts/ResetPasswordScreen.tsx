import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSession } from "../../contexts/SessionContext";
import { useServiceForm } from "../../hooks/useServiceForm";
import { resetPasswordSchema } from "../../lib/accounts/accountInput";
import { resetPassword } from "../../services/accounts/credentials";
import { startSession } from "../../services/accounts/session";
import { FormField } from "../shared/FormField";
import { FormScreen } from "../shared/FormScreen";
import { NewPasswordFields } from "./NewPasswordFields";

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const { deviceContext, setAccount } = useSession();
  const form = useServiceForm(
    resetPasswordSchema,
    { recoveryCode: "", password: "", passwordConfirmation: "" },
    async (input) => {
      const context = { ...deviceContext, accountId };
      await resetPassword(context, input);
      setAccount(await startSession(context));
    },
  );

  return (
    <FormScreen
      title={t("accounts.resetPassword")}
      introduction={t("accounts.resetPasswordIntro")}
      form={form}
    >
      <FormField
        control={form.control}
        name="recoveryCode"
        label={t("accounts.recoveryCode")}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        hint={t("accounts.recoveryCodeHint")}
        autoFocus
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField("password")}
      />
      <NewPasswordFields label={t("accounts.newPassword")} form={form} />
    </FormScreen>
  );
}
