import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useSession } from "../../contexts/SessionContext";
import { useServiceForm } from "../../hooks/useServiceForm";
import { currentPasswordSchema } from "../../lib/accounts/accountInput";
import { deleteAccount } from "../../services/accounts/deleteAccount";
import { verifyPassword } from "../../services/accounts/verifySecret";
import { BackupRow } from "../backup/BackupRow";
import { PasswordField } from "../shared/FormField";
import { FormScreen } from "../shared/FormScreen";
import { ListCard } from "../ui/Card";
import { AccountUsageCard } from "./AccountUsageCard";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { account, serviceContext } = useAccount();
  const { setAccount } = useSession();
  const { requestConfirmation } = useFeedback();

  async function confirmDeletion({ currentPassword }: { currentPassword: string }) {
    // A wrong password is reported before the confirmation, not after it.
    await verifyPassword(serviceContext, currentPassword);
    const isConfirmed = await requestConfirmation({
      title: t("accounts.deletion.confirmTitle", { username: account.username }),
      message: t("accounts.deletion.confirmMessage"),
      confirmLabel: t("accounts.deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(serviceContext, currentPassword);
    setAccount(null);
  }

  const form = useServiceForm(currentPasswordSchema, { currentPassword: "" }, confirmDeletion);

  return (
    <FormScreen
      title={t("accounts.deletion.title")}
      introduction={t("accounts.deletion.introduction")}
      form={form}
      submitVariant="destructive"
    >
      <AccountUsageCard />
      <ListCard>
        <BackupRow />
      </ListCard>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("accounts.password")}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
