import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useBackupStatus } from "../../hooks/backup/backupQueries";
import { countDaysBetween } from "../../lib/dates/calendarDate";
import { toCalendarDate } from "../../lib/dates/localTime";
import type { Instant } from "../../types/dates";
import { ListRow } from "../ui/ListRow";
import { BackupSheet } from "./BackupSheet";

const MAX_RELATIVE_DAY_COUNT = 30;

/** Shows the date of the last backup, and opens the sheet that makes one. */
export function BackupRow() {
  const { t } = useTranslation();
  const { today, formatRelativeDate } = useDates();
  const status = useBackupStatus().data;
  const [isOpen, setIsOpen] = useState(false);

  function formatLastBackup(instant: Instant | null): string {
    if (!instant) return t("backup.never");
    const date = toCalendarDate(instant);
    const count = countDaysBetween(date, today);
    return count > 1 && count <= MAX_RELATIVE_DAY_COUNT
      ? t("backup.daysAgo", { count })
      : formatRelativeDate(date);
  }

  return (
    <>
      <ListRow
        icon={HardDriveDownload}
        title={t("backup.title")}
        value={status && formatLastBackup(status.lastBackupAt)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <BackupSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
