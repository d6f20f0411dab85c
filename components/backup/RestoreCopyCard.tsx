import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import type { Instant } from "../../types/dates";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";

interface RestoreCopyCardProps {
  createdAt: Instant;
  taskCount: number;
  onUndo: () => unknown;
  onDelete: () => unknown;
}

export function RestoreCopyCard({ createdAt, taskCount, onUndo, onDelete }: RestoreCopyCardProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  return (
    <View style={styles.section}>
      <SectionTitle title={t("backup.copy.title")} />
      <ListCard>
        <ListRow
          icon={Undo2}
          title={t("backup.copy.undo")}
          subtitle={t("backup.copy.summary", { count: taskCount, date: formatInstant(createdAt) })}
          onPress={onUndo}
        />
        <ListRow
          icon={Trash}
          title={t("backup.copy.delete")}
          titleColor="danger"
          onPress={onDelete}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.sm } });
