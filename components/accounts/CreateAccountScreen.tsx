import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useSession } from "../../contexts/SessionContext";
import { useServiceForm } from "../../hooks/useServiceForm";
import { createAccountSchema } from "../../lib/accounts/accountInput";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { createAccount } from "../../services/accounts/createAccount";
import { startSession } from "../../services/accounts/session";
import { FormField } from "../shared/FormField";
import { FormScreen } from "../shared/FormScreen";
import { NewPasswordFields } from "./NewPasswordFields";
import { RecoveryCodeView } from "./RecoveryCodeView";

export function CreateAccountScreen() {
  const { t } = useTranslation();
  const { deviceContext, setAccount } = useSession();
  const { showToast } = useFeedback();
  const [newAccount, setNewAccount] = useState<{ accountId: string; recoveryCode: string } | null>(
    null,
  );
  const form = useServiceForm(
    createAccountSchema,
    { username: "", password: "", passwordConfirmation: "" },
    async (input) => setNewAccount(await createAccount(deviceContext, input)),
  );

  function openAccount(accountId: string) {
    return startSession({ ...deviceContext, accountId }).then(setAccount, (error: unknown) =>
      showToast({ message: getErrorMessage(error), isError: true }),
    );
  }

  if (newAccount) {
    return (
      <RecoveryCodeView
        recoveryCode={newAccount.recoveryCode}
        onConfirm={() => openAccount(newAccount.accountId)}
      />
    );
  }
  return (
    <FormScreen
      title={t("accounts.createAccount")}
      introduction={t("accounts.createAccountIntro")}
      form={form}
    >
      <FormField
        control={form.control}
        name="username"
        label={t("accounts.username")}
        autoFocus
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField("password")}
      />
      <NewPasswordFields label={t("accounts.password")} form={form} />
    </FormScreen>
  );
}
