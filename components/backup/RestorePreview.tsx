import MessageSquare from "lucide-react-native/icons/message-square";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Paperclip from "lucide-react-native/icons/paperclip";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import type { BackupSummary } from "../../types/backup";
import { DividedList } from "../ui/Card";
import { CountTile } from "../ui/CountTile";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

const COUNT_ROWS = [
  { countName: "logEntryCount", icon: NotebookPen },
  { countName: "attachmentCount", icon: Paperclip },
  { countName: "focusSessionCount", icon: Timer },
  { countName: "conversationCount", icon: MessageSquare },
  { countName: "deletedTaskCount", icon: Trash },
] as const;

interface RestorePreviewProps {
  summary: BackupSummary;
  currentTaskCount: number | undefined;
}

export function RestorePreview({ summary, currentTaskCount }: RestorePreviewProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.tiles}>
        <CountTile
          tone="done"
          count={summary.taskCount}
          label={t("backup.restore.backupTasks", { count: summary.taskCount })}
        />
        {!!currentTaskCount && (
          <CountTile
            tone="urgent"
            count={currentTaskCount}
            label={t("backup.restore.replacedTasks", { count: currentTaskCount })}
          />
        )}
      </View>
      <Text variant="caption" color="secondary" style={styles.note}>
        {t("backup.restore.consequences")}
      </Text>
      <DividedList>
        {COUNT_ROWS.filter(({ countName }) => summary[countName] > 0).map(({ countName, icon }) => (
          <ListRow
            key={countName}
            icon={icon}
            title={t(`backup.restore.counts.${countName}`)}
            trailing={<Text color="hint">{t("common.number", { value: summary[countName] })}</Text>}
          />
        ))}
      </DividedList>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.xs },
  note: { paddingTop: SPACING.xs },
});
