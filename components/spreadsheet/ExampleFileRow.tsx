import FileDown from "lucide-react-native/icons/file-down";
import { useTranslation } from "react-i18next";
import { useExportFlow } from "../../hooks/spreadsheet/useExportFlow";
import { ListRow } from "../ui/ListRow";

export function ExampleFileRow() {
  const { t } = useTranslation();
  const { shareExampleFile } = useExportFlow();
  return (
    <ListRow
      icon={FileDown}
      title={t("spreadsheet.example.title")}
      subtitle={t("spreadsheet.example.hint")}
      titleColor="accent"
      onPress={shareExampleFile}
    />
  );
}
