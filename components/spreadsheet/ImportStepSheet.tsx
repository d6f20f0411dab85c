import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { goBack } from "../../hooks/navigation";
import type { useImportFlow } from "../../hooks/spreadsheet/useImportFlow";
import { DATE_ORDERS } from "../../types/spreadsheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { ImportPreviewSheet } from "./ImportPreviewSheet";
import { ImportSummarySheet } from "./ImportSummarySheet";

/** Shows the sheet of the flow's current step. */
export function ImportStepSheet({ flow }: { flow: ReturnType<typeof useImportFlow> }) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const { step, closeStep } = flow;

  function finishImport() {
    closeStep();
    goBack();
  }

  switch (step?.name) {
    case "refusal":
      return (
        <Sheet
          title={t("spreadsheet.import.refusedTitle")}
          subtitle={step.fileName}
          onClose={closeStep}
          footer={
            <>
              <Button
                variant="secondary"
                label={t("common.cancel")}
                onPress={closeStep}
                style={layout.grow}
              />
              <Button
                label={t("spreadsheet.import.chooseAnother")}
                onPress={flow.chooseFile}
                style={layout.grow}
              />
            </>
          }
        >
          <Banner icon={CircleAlert} tone="danger" message={step.message} />
        </Sheet>
      );
    case "dateOrder":
      return (
        <Sheet
          title={t("spreadsheet.dateOrder.title")}
          subtitle={step.fileName}
          onClose={closeStep}
        >
          <Text color="secondary">
            {t("spreadsheet.dateOrder.question", { text: step.dateQuestion.text })}
          </Text>
          <ListCard>
            {DATE_ORDERS.map((dateOrder) => (
              <ListRow
                key={dateOrder}
                icon={Calendar}
                title={formatDate(step.dateQuestion[dateOrder], "fullDate")}
                subtitle={t(`spreadsheet.dateOrder.${dateOrder}`)}
                hasChevron
                onPress={() => flow.showPreview(step.fileName, step.file, dateOrder)}
              />
            ))}
          </ListCard>
        </Sheet>
      );
    case "preview":
      return (
        <ImportPreviewSheet
          fileName={step.fileName}
          preview={step.preview}
          progressFraction={flow.progressFraction}
          onConfirm={flow.confirmImport}
          onClose={closeStep}
        />
      );
    case "summary":
      return (
        <ImportSummarySheet
          fileName={step.fileName}
          preview={step.preview}
          result={step.result}
          onUndo={() => flow.undoImport(step.result)}
          onClose={finishImport}
        />
      );
    default:
      return null;
  }
}
