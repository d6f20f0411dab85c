import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { goBack } from "../../hooks/navigation";
import { useServiceForm } from "../../hooks/useServiceForm";
import { changePasswordSchema } from "../../lib/accounts/accountInput";
import { changePassword } from "../../services/accounts/credentials";
import { PasswordField } from "../shared/FormField";
import { FormScreen } from "../shared/FormScreen";
import { NewPasswordFields } from "./NewPasswordFields";

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { showToast } = useFeedback();
  const form = useServiceForm(
    changePasswordSchema,
    { currentPassword: "", password: "", passwordConfirmation: "" },
    async (input) => {
      await changePassword(serviceContext, input);
      showToast({ message: t("accounts.passwordChanged") });
      goBack();
    },
  );

  return (
    <FormScreen
      title={t("accounts.changePassword")}
      introduction={t("accounts.changePasswordIntro")}
      form={form}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("accounts.currentPassword")}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField("password")}
      />
      <NewPasswordFields label={t("accounts.newPassword")} form={form} />
    </FormScreen>
  );
}
