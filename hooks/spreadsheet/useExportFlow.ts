import { useState } from "react";
import { useTranslation } from "react-i18next";
import { XLSX_MIME } from "../../constants/spreadsheet";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import type { ExportResult } from "../../services/spreadsheet/exportSpreadsheet";
import type { ExportedFile } from "../../types/spreadsheet";
import { useProgress } from "./useProgress";

const loadExporter = () => import("../../services/spreadsheet/exportSpreadsheet");

/** Writes workbooks and hands them to the share sheet. Failures are shown as toasts. */
export function useExportFlow() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { showToast } = useFeedback();
  const { fraction, reportProgress, clearProgress } = useProgress();
  const [result, setResult] = useState<ExportResult | null>(null);
  const [openedUris, setOpenedUris] = useState<string[]>([]);

  function showFailure(errorName: "exportFailed" | "shareFailed") {
    showToast({ message: t(`spreadsheet.errors.${errorName}`), isError: true });
  }

  async function shareFile({ uri }: ExportedFile) {
    try {
      await serviceContext.adapters.fileExchange.shareFile(uri, XLSX_MIME);
      setOpenedUris((uris) => [...uris, uri]);
    } catch {
      showFailure("shareFailed");
    }
  }

  async function exportTasks() {
    try {
      await reportProgress(0);
      const { exportSpreadsheet } = await loadExporter();
      const exportResult = await exportSpreadsheet(serviceContext, reportProgress);
      setResult(exportResult);
      const [firstFile, secondFile] = exportResult.files;
      if (firstFile && !secondFile) await shareFile(firstFile);
    } catch {
      showFailure("exportFailed");
    }
    clearProgress();
  }

  async function shareExampleFile() {
    try {
      const { writeExampleFile } = await loadExporter();
      await shareFile(await writeExampleFile(serviceContext));
    } catch {
      showFailure("exportFailed");
    }
  }

  return {
    result,
    openedUris,
    progressFraction: fraction,
    exportTasks,
    shareFile,
    shareExampleFile,
  };
}
