import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDeletedTaskCount } from "../../hooks/tasks/taskQueries";
import { ListRow } from "../ui/ListRow";

export function RecycleBinRow() {
  const { t } = useTranslation();
  const deletedCount = useDeletedTaskCount().data;
  return (
    <ListRow
      icon={Trash}
      title={t("recycleBin.title")}
      value={deletedCount ? String(deletedCount) : undefined}
      hasChevron
      onPress={() => router.navigate("/recycle-bin")}
    />
  );
}
