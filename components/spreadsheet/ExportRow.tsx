import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";
import { ExportSheet } from "./ExportSheet";

export function ExportRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={FileSpreadsheet}
        title={t("spreadsheet.export.title")}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
