import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import type { DetailContent } from "../../services/editor/getDetailContent";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";

const STATUS_TONES = { done: "done", skipped: "neutral", missed: "danger" } as const;

interface OccurrenceHistoryProps {
  page: DetailContent["occurrences"];
  onShowMore: () => void;
}

export function OccurrenceHistory({ page, onShowMore }: OccurrenceHistoryProps) {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  if (page.rows.length === 0) return null;

  return (
    <View>
      <SectionTitle title={t("detail.history")} />
      <ListCard>
        {page.rows.map(({ date, status }) => (
          <ListRow
            key={date}
            title={formatDate(date, "weekdayMonthDay")}
            trailing={
              <Badge tone={STATUS_TONES[status]} label={t(`detail.occurrenceStatuses.${status}`)} />
            }
          />
        ))}
        {page.hasMoreRows && <TextButton label={t("common.showMore")} onPress={onShowMore} />}
      </ListCard>
    </View>
  );
}
