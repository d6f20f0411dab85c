import Info from "lucide-react-native/icons/info";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ImportResult } from "../../hooks/spreadsheet/useImportFlow";
import type { ImportPreview } from "../../services/spreadsheet/previewImport";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { CountTile } from "../ui/CountTile";
import { ImportFindings } from "./ImportFindings";

interface ImportSummarySheetProps {
  fileName: string;
  preview: ImportPreview;
  result: ImportResult;
  onUndo: () => unknown;
  onClose: () => void;
}

export function ImportSummarySheet(props: ImportSummarySheetProps) {
  const { fileName, preview, result, onUndo, onClose } = props;
  const { t } = useTranslation();
  const { createdCount, duplicateCount } = result;
  const skippedCount = preview.skippedRows.length + duplicateCount;

  return (
    <Sheet
      title={t("spreadsheet.summary.title")}
      subtitle={t("spreadsheet.import.fileSummary", { fileName, count: preview.rowCount })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={Undo2}
            label={t("common.undo")}
            onPress={onUndo}
            style={layout.grow}
          />
          <Button label={t("common.done")} onPress={onClose} style={layout.grow} />
        </>
      }
    >
      <View style={layout.row}>
        <CountTile
          count={createdCount}
          label={t("spreadsheet.summary.created", { count: createdCount })}
          tone="done"
        />
        <CountTile
          count={skippedCount}
          label={t("spreadsheet.summary.skipped", { count: skippedCount })}
          tone="urgent"
        />
      </View>
      {duplicateCount > 0 && (
        <Banner
          icon={Info}
          message={t("spreadsheet.summary.duplicates", { count: duplicateCount })}
        />
      )}
      <ImportFindings preview={preview} />
    </Sheet>
  );
}
