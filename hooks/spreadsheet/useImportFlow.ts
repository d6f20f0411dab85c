import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { getErrorMessage } from "../../lib/getErrorMessage";
import type { DateQuestion } from "../../lib/spreadsheet/parseImportFile";
import { undoAction } from "../../services/database/undo";
import { importTasks } from "../../services/spreadsheet/importTasks";
import type { ImportPreview } from "../../services/spreadsheet/previewImport";
import type { DateOrder, ImportFile } from "../../types/spreadsheet";
import { useRunAction } from "../useRunAction";
import { useProgress } from "./useProgress";

export type ImportResult = Awaited<ReturnType<typeof importTasks>>;

type ImportStep = { fileName: string } & (
  | { name: "refusal"; message: string }
  | { name: "dateOrder"; file: ImportFile; dateQuestion: DateQuestion }
  | { name: "preview"; preview: ImportPreview }
  | { name: "summary"; preview: ImportPreview; result: ImportResult }
);

const loadImporter = () => import("../../services/spreadsheet/previewImport");

/** The steps from picking a file to the summary. `step` is null until a file is picked. */
export function useImportFlow() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { runAction } = useRunAction();
  const { fraction, reportProgress, clearProgress } = useProgress();
  const [step, setStep] = useState<ImportStep | null>(null);
  const closeStep = () => setStep(null);

  function showRefusal(fileName: string, error: unknown) {
    const message = getErrorMessage(error, "spreadsheet.errors.openFailed");
    setStep({ name: "refusal", fileName, message });
  }

  async function showPreview(fileName: string, file: ImportFile, dateOrder?: DateOrder) {
    try {
      const { previewImport } = await loadImporter();
      const preview = await previewImport(serviceContext, file, dateOrder);
      if ("dateQuestion" in preview) setStep({ name: "dateOrder", fileName, file, ...preview });
      else setStep({ name: "preview", fileName, preview });
    } catch (error) {
      showRefusal(fileName, error);
    }
  }

  async function chooseFile() {
    let fileName = "";
    try {
      const pickedFile = await serviceContext.adapters.fileExchange.pickFile();
      if (!pickedFile) return;
      fileName = pickedFile.fileName;
      const { readPickedFile } = await loadImporter();
      await showPreview(fileName, await readPickedFile(serviceContext, pickedFile.uri));
    } catch (error) {
      showRefusal(fileName, error);
    }
  }

  async function confirmImport(shouldSkipDuplicates: boolean) {
    if (step?.name !== "preview") return;
    await reportProgress(0);
    const options = { shouldSkipDuplicates, onProgress: reportProgress };
    await runAction((context) => importTasks(context, step.preview, options), {
      onSuccess: (result) => setStep({ ...step, name: "summary", result }),
    });
    clearProgress();
  }

  function undoImport({ undoStepId }: ImportResult) {
    return runAction((context) => undoAction(context, undoStepId), {
      successMessage: t("spreadsheet.summary.undone"),
      onSuccess: closeStep,
    });
  }

  return {
    step,
    progressFraction: fraction,
    chooseFile,
    showPreview,
    confirmImport,
    undoImport,
    closeStep,
  };
}
