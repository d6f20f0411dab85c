import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { goBack } from "../../hooks/navigation";
import { useServiceForm } from "../../hooks/useServiceForm";
import { currentPasswordSchema } from "../../lib/accounts/accountInput";
import { replaceRecoveryCode } from "../../services/accounts/credentials";
import { PasswordField } from "../shared/FormField";
import { FormScreen } from "../shared/FormScreen";
import { RecoveryCodeView } from "./RecoveryCodeView";

export function ReplaceRecoveryCodeScreen() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const form = useServiceForm(currentPasswordSchema, { currentPassword: "" }, async (input) =>
    setRecoveryCode(await replaceRecoveryCode(serviceContext, input.currentPassword)),
  );

  if (recoveryCode) return <RecoveryCodeView recoveryCode={recoveryCode} onConfirm={goBack} />;
  return (
    <FormScreen
      title={t("accounts.replaceRecoveryCode")}
      introduction={t("accounts.replaceRecoveryCodeIntro")}
      form={form}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("accounts.password")}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
