import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import type { ImportPreview } from "../../services/spreadsheet/previewImport";
import type { SkippedRow } from "../../types/spreadsheet";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { PagedRows } from "./PagedRows";

/** Lists what does not arrive as it is in the file: the notices and the skipped rows. */
export function ImportFindings({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();

  function describeRow({ sheetName, rowNumber, title }: SkippedRow): string {
    const rowText = t("spreadsheet.import.rowNumber", { rowNumber });
    return [preview.hasSeveralSheets && sheetName, rowText, title].filter(Boolean).join(" · ");
  }

  return (
    <>
      {preview.notices.map((notice) => (
        <Banner key={notice} icon={Info} message={notice} />
      ))}
      <PagedRows
        title={t("spreadsheet.import.skippedRows")}
        items={preview.skippedRows}
        renderRow={(row, index) => (
          <ListRow
            key={index}
            icon={CircleAlert}
            iconColor="urgent"
            title={describeRow(row)}
            subtitle={row.cause}
          />
        )}
      />
    </>
  );
}
