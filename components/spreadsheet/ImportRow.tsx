import { router } from "expo-router";
import FileInput from "lucide-react-native/icons/file-input";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";

export function ImportRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={FileInput}
      title={t("spreadsheet.import.row")}
      hasChevron
      onPress={() => router.navigate("/import")}
    />
  );
}
