import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useColors } from "../../contexts/ThemeContext";
import { toCalendarDate } from "../../lib/dates/localTime";
import type { Account } from "../../types/accounts";
import { AccountRow } from "../shared/AccountRow";
import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { SignInForm } from "./SignInForm";

interface AccountCardProps {
  account: Account;
  isSelected: boolean;
  onSelect: () => void;
}

export function AccountCard({ account, isSelected, onSelect }: AccountCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { today, formatShortDate } = useDates();
  const lastOpenedDate = toCalendarDate(account.lastOpenedAt);
  const subtitle =
    lastOpenedDate === today
      ? t("accounts.lastOpenedToday")
      : t("accounts.lastOpened", { date: formatShortDate(lastOpenedDate) });

  return (
    <Card style={[layout.stack, isSelected && { borderColor: colors.accent }]}>
      <AccountRow
        username={account.username}
        subtitle={subtitle}
        onPress={isSelected ? undefined : onSelect}
      />
      {isSelected && <SignInForm account={account} />}
    </Card>
  );
}
