import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PAGE_SIZE } from "../../constants/limits";
import { useDates } from "../../contexts/DateContext";
import { useOccurrences } from "../../hooks/tasks/taskQueries";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";

const INITIAL_ROW_COUNT = 7;
const STATUS_TONES = { done: "done", skipped: "neutral", missed: "danger" } as const;

export function OccurrenceHistory({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row tells whether there are more.
  const occurrences = useOccurrences(taskId, rowCount + 1).data ?? [];
  if (occurrences.length === 0) return null;

  return (
    <View>
      <SectionTitle title={t("detail.history")} />
      <ListCard>
        {occurrences.slice(0, rowCount).map(({ date, status }) => (
          <ListRow
            key={date}
            title={formatDate(date, "weekdayMonthDay")}
            trailing={
              <Badge tone={STATUS_TONES[status]} label={t(`detail.occurrenceStatuses.${status}`)} />
            }
          />
        ))}
        {occurrences.length > rowCount && (
          <TextButton
            label={t("common.showMore")}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </View>
  );
}
