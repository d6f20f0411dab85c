import { useTranslation } from "react-i18next";
import { useLineReview } from "../../hooks/capture/useLineReview";
import { Sheet } from "../ui/Sheet";
import { LineButtons, type LineHandlers } from "./LineButtons";
import { LineList } from "./LineList";

interface PastedLinesSheetProps extends LineHandlers {
  lines: string[];
  onSuccess: () => void;
  onClose: () => void;
}

export function PastedLinesSheet({
  lines,
  onSuccess,
  onClose,
  ...handlers
}: PastedLinesSheetProps) {
  const { t } = useTranslation();
  const review = useLineReview(lines);

  function finishReview() {
    onSuccess();
    onClose();
  }

  return (
    <Sheet
      title={t("capture.lines.pastedTitle")}
      subtitle={t("capture.lines.hint")}
      onClose={() => void review.discardLines(onClose)}
      footer={
        <LineButtons
          result={{ lines: review.selectedTexts }}
          onSuccess={finishReview}
          {...handlers}
        />
      }
    >
      <LineList review={review} />
    </Sheet>
  );
}
