import FolderDown from "lucide-react-native/icons/folder-down";
import LockOpen from "lucide-react-native/icons/lock-open";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useBackupStatus } from "../../hooks/backup/backupQueries";
import { useFileOperation } from "../../hooks/backup/useFileOperation";
import { saveBackup, shareBackup } from "../../services/backup/exportBackup";
import { Banner } from "../ui/Banner";
import { DividedList } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ErrorNotice } from "./ErrorNotice";
import { OperationProgress } from "./OperationProgress";

export function BackupSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  const { showToast } = useFeedback();
  const { fraction, errorKey, runOperation, cancelOperation } = useFileOperation();
  const lastBackupAt = useBackupStatus().data?.lastBackupAt;
  const titles = {
    title: t("backup.title"),
    subtitle: lastBackupAt
      ? t("backup.lastSaved", { date: formatInstant(lastBackupAt) })
      : t("backup.neverSaved"),
  };

  function reportMissingFiles(count: number) {
    if (count > 0) showToast({ message: t("backup.missingFiles", { count }), isError: true });
  }

  function saveFile() {
    return runOperation(saveBackup, {
      failureKey: "backup.errors.saveFailed",
      onSuccess(result) {
        if (!result) return;
        onClose();
        showToast({ message: t("backup.saved") });
        reportMissingFiles(result.missingFileCount);
      },
    });
  }

  function shareFile() {
    return runOperation(shareBackup, {
      failureKey: "backup.errors.shareFailed",
      onSuccess: (result) => reportMissingFiles(result.missingFileCount),
    });
  }

  if (fraction !== null) {
    return (
      <Sheet {...titles} onClose={() => undefined}>
        <OperationProgress
          label={t("backup.creating")}
          fraction={fraction}
          onCancel={cancelOperation}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...titles} onClose={onClose}>
      {errorKey ? (
        <ErrorNotice errorKey={errorKey} />
      ) : (
        <Text color="secondary">{t("backup.introduction")}</Text>
      )}
      <DividedList>
        <ListRow
          icon={FolderDown}
          iconColor="accent"
          title={t("backup.save")}
          subtitle={t("backup.saveHint")}
          hasChevron
          onPress={saveFile}
        />
        <ListRow
          icon={Share2}
          iconColor="accent"
          title={t("backup.share")}
          subtitle={t("backup.shareHint")}
          hasChevron
          onPress={shareFile}
        />
      </DividedList>
      <Banner icon={LockOpen} tone="neutral" message={t("backup.privacyNote")} />
    </Sheet>
  );
}
