import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_CAPTURE_LINE_COUNT } from "../../constants/capture";
import type { LineReview } from "../../hooks/capture/useLineReview";
import { useRowLimit } from "../../hooks/useRowLimit";
import { Banner } from "../ui/Banner";
import { Card, DividedList } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";
import { LineRow } from "./LineRow";

export function LineList({ review }: { review: LineReview }) {
  const { t } = useTranslation();
  const { rowLimit, loadNextPage } = useRowLimit();
  const { lines, selectedTexts, updateLine, setAllSelected } = review;
  const isEveryLineSelected = lines.every((line) => line.isSelected);

  return (
    <View>
      {selectedTexts.length > MAX_CAPTURE_LINE_COUNT && (
        <Banner tone="urgent" icon={CircleAlert} message={t("capture.lines.tooMany")} />
      )}
      <SectionTitle
        title={t("capture.lines.title", { count: lines.length })}
        action={{
          label: t(isEveryLineSelected ? "bulk.deselectAll" : "bulk.selectAll"),
          onPress: () => setAllSelected(!isEveryLineSelected),
        }}
      />
      <Card isPadded={false}>
        <DividedList>
          {lines.slice(0, rowLimit).map((line, index) => (
            <LineRow key={index} index={index} line={line} onChange={updateLine} />
          ))}
          {lines.length > rowLimit && (
            <TextButton label={t("common.showMore")} onPress={loadNextPage} />
          )}
        </DividedList>
      </Card>
    </View>
  );
}
