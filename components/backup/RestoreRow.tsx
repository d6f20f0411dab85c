import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useAccountUsage } from "../../hooks/accounts/useAccountUsage";
import { useRestoreCopy } from "../../hooks/backup/backupQueries";
import { useRestoreFlow } from "../../hooks/backup/useRestoreFlow";
import type { BackupSummary } from "../../types/backup";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ErrorNotice } from "./ErrorNotice";
import { OperationProgress } from "./OperationProgress";
import { RestoreCopyCard } from "./RestoreCopyCard";
import { RestorePreview } from "./RestorePreview";

/** The row owns the flow, so that the toast's Undo can show its progress after the sheet closed. */
export function RestoreRow() {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  const [isOpen, setIsOpen] = useState(false);
  const flow = useRestoreFlow(() => setIsOpen(false));
  const { fraction, errorKey, cancelOperation, clearError } = flow.fileCheck;
  const restoreCopy = useRestoreCopy().data;
  const currentTaskCount = useAccountUsage().data?.taskCount;
  const title = t("backup.restore.title");

  function openSheet() {
    clearError();
    setIsOpen(true);
  }

  function renderProgress() {
    return (
      <Sheet title={title} onClose={() => undefined}>
        {fraction === null ? (
          <OperationProgress label={t("backup.restore.replacing")} />
        ) : (
          <OperationProgress
            label={t("backup.restore.checking")}
            fraction={fraction}
            onCancel={cancelOperation}
          />
        )}
      </Sheet>
    );
  }

  function renderPreview(summary: BackupSummary) {
    return (
      <Sheet
        title={t("backup.restore.confirmTitle")}
        subtitle={`${summary.username} · ${formatInstant(summary.createdAt)}`}
        onClose={flow.cancelRestore}
        footer={
          <>
            <Button
              label={t("common.cancel")}
              variant="secondary"
              style={layout.grow}
              onPress={flow.cancelRestore}
            />
            <Button
              label={t("backup.restore.confirm")}
              variant="destructive"
              style={layout.grow}
              onPress={flow.commitRestore}
            />
          </>
        }
      >
        <RestorePreview summary={summary} currentTaskCount={currentTaskCount} />
      </Sheet>
    );
  }

  function renderFileChoice() {
    const label = t(errorKey ? "backup.restore.chooseAnother" : "backup.restore.choose");
    return (
      <Sheet
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <Button label={label} icon={FolderOpen} style={layout.grow} onPress={flow.pickFile} />
        }
      >
        {errorKey ? (
          <ErrorNotice errorKey={errorKey} />
        ) : (
          <Text color="secondary">{t("backup.restore.introduction")}</Text>
        )}
        {restoreCopy && (
          <RestoreCopyCard
            {...restoreCopy}
            onUndo={flow.confirmUndo}
            onDelete={flow.confirmCopyDeletion}
          />
        )}
      </Sheet>
    );
  }

  // Every step renders a `Sheet` at the same position, so it stays open from one step to the next.
  function renderSheet() {
    if (flow.isReplacing || fraction !== null) return renderProgress();
    if (flow.prepared) return renderPreview(flow.prepared.summary);
    return isOpen && renderFileChoice();
  }

  return (
    <>
      <ListRow icon={ArchiveRestore} title={title} hasChevron onPress={openSheet} />
      {renderSheet()}
    </>
  );
}
