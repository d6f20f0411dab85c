import Ellipsis from "lucide-react-native/icons/ellipsis";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useRunAction } from "../../hooks/useRunAction";
import type { FocusActivity, LogEntry } from "../../services/editor/activity";
import type { DetailContent } from "../../services/editor/getDetailContent";
import { setLogChecklistItem } from "../../services/editor/logEntries";
import { MarkdownView } from "../shared/MarkdownView";
import { ListCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { LogEntrySheet } from "./LogEntrySheet";
import { LOG_ENTRY_STYLES } from "./logEntryStyles";

function FocusRow({ session }: { session: FocusActivity }) {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  const minutes = Math.floor(session.durationSeconds / 60) || "<1";
  return (
    <ListRow
      icon={Timer}
      iconColor={session.isCompleted ? "accent" : "hint"}
      title={t(session.isCompleted ? "detail.focused" : "detail.focusStopped", { minutes })}
      subtitle={formatInstant(session.at)}
    />
  );
}

function LogEntryRow({ entry, onEdit }: { entry: LogEntry; onEdit: () => void }) {
  const { t } = useTranslation();
  const { formatInstant } = useDates();
  const { runAction } = useRunAction();
  const caption = `${t(`detail.log.types.${entry.type}`)} · ${formatInstant(entry.at)}`;

  function setChecklistItem(itemIndex: number, isChecked: boolean) {
    return runAction((context) => setLogChecklistItem(context, entry.id, itemIndex, isChecked));
  }

  return (
    <View style={styles.entry}>
      <Icon {...LOG_ENTRY_STYLES[entry.type]} />
      <View style={styles.entryTexts}>
        <MarkdownView text={entry.text} links={entry.links} onSetChecklistItem={setChecklistItem} />
        <Text variant="caption" color="hint">
          {caption}
        </Text>
      </View>
      <IconButton
        variant="plain"
        color="hint"
        icon={Ellipsis}
        label={`${t("detail.log.edit")}: ${caption}`}
        onPress={onEdit}
      />
    </View>
  );
}

interface ActivitySectionProps {
  taskId: string;
  page: DetailContent["activity"];
  onShowMore: () => void;
}

/** One timeline of the task's log entries and focus sessions. */
export function ActivitySection({ taskId, page, onShowMore }: ActivitySectionProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entry?: LogEntry } | null>(null);

  return (
    <View>
      <SectionTitle
        title={t("detail.activity")}
        action={{ label: t("detail.log.add"), onPress: () => setSheet({}) }}
      />
      <ListCard>
        {page.rows.length === 0 && (
          <Text variant="caption" color="hint" style={styles.emptyMessage}>
            {t("detail.noActivity")}
          </Text>
        )}
        {page.rows.map((item) =>
          item.type === "focus" ? (
            <FocusRow key={item.id} session={item} />
          ) : (
            <LogEntryRow key={item.id} entry={item} onEdit={() => setSheet({ entry: item })} />
          ),
        )}
        {page.hasMoreRows && <TextButton label={t("common.showMore")} onPress={onShowMore} />}
      </ListCard>
      {sheet && (
        <LogEntrySheet taskId={taskId} entry={sheet.entry} onClose={() => setSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  entryTexts: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
  emptyMessage: { paddingVertical: SPACING.md },
});
