import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useAccountUsage } from "../../hooks/accounts/useAccountUsage";
import { formatFileSize } from "../../lib/attachments/attachment";
import { AccountRow } from "../shared/AccountRow";
import { Card } from "../ui/Card";

export function AccountUsageCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const usage = useAccountUsage().data;
  const subtitle = usage?.sizeBytes
    ? t("settings.accountUsage", { count: usage.taskCount, size: formatFileSize(usage.sizeBytes) })
    : t("accounts.privacyNote");
  return (
    <Card>
      <AccountRow username={account.username} subtitle={subtitle} onPress={onPress} />
    </Card>
  );
}
