import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import {
  discardPreparedRestore,
  pickBackup,
  type PreparedRestore,
} from "../../services/backup/prepareRestore";
import { restoreBackup, undoRestore } from "../../services/backup/restoreBackup";
import { deleteRestoreCopy } from "../../services/backup/restoreCopy";
import type { ServiceContext } from "../../services/context";
import { useRunAction } from "../useRunAction";
import { useFileOperation } from "./useFileOperation";

/** The steps of a restore: pick and check a file, replace the data, and undo that. */
export function useRestoreFlow(onFinish: () => void) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { showToast, requestConfirmation } = useFeedback();
  const { runAction } = useRunAction();
  const { runOperation, ...fileCheck } = useFileOperation();
  const [prepared, setPrepared] = useState<PreparedRestore | null>(null);
  const [isReplacing, setIsReplacing] = useState(false);

  // Covers Cancel, and a sign-out or a notification that closes the screen during the preview.
  useEffect(() => {
    if (prepared) return () => void discardPreparedRestore(serviceContext);
  }, [prepared, serviceContext]);

  async function replaceData(write: (context: ServiceContext) => Promise<void>) {
    setIsReplacing(true);
    const isCommitted = await runAction(write);
    setIsReplacing(false);
    if (isCommitted) {
      setPrepared(null);
      onFinish();
    }
    return isCommitted;
  }

  async function runUndo() {
    if (await replaceData(undoRestore)) showToast({ message: t("backup.copy.undone") });
  }

  return {
    fileCheck,
    prepared,
    isReplacing,

    pickFile: () =>
      runOperation(pickBackup, { failureKey: "backup.errors.readFailed", onSuccess: setPrepared }),

    async commitRestore() {
      if (!prepared || !(await replaceData((context) => restoreBackup(context, prepared)))) return;
      const action = { label: t("common.undo"), onPress: runUndo };
      showToast({ message: t("backup.restore.done"), action });
    },

    cancelRestore() {
      setPrepared(null);
      onFinish();
    },

    async confirmUndo() {
      const isConfirmed = await requestConfirmation({
        title: t("backup.copy.undoTitle"),
        message: t("backup.copy.undoMessage"),
        confirmLabel: t("backup.copy.undo"),
      });
      if (isConfirmed) await runUndo();
    },

    async confirmCopyDeletion() {
      const isConfirmed = await requestConfirmation({
        title: t("backup.copy.deleteTitle"),
        message: t("backup.copy.deleteMessage"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isConfirmed) await runAction(deleteRestoreCopy);
    },
  };
}
