import { useTranslation } from "react-i18next";
import { MAX_CAPTURE_LINE_COUNT } from "../../constants/capture";
import type { CapturedLines, CapturedLinesHandler } from "../../hooks/capture/useLineActions";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";

export interface LineHandlers {
  onFillTask: CapturedLinesHandler;
  onCreateTasks: CapturedLinesHandler;
}

interface LineButtonsProps extends LineHandlers {
  result: CapturedLines;
  onSuccess: () => void;
}

export function LineButtons({ result, onFillTask, onCreateTasks, onSuccess }: LineButtonsProps) {
  const { t } = useTranslation();
  const count = result.lines.length;

  async function submitLines(handleLines: CapturedLinesHandler) {
    if (await handleLines(result)) onSuccess();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t("capture.lines.fillTask")}
        isDisabled={count === 0}
        onPress={() => submitLines(onFillTask)}
        style={layout.grow}
      />
      <Button
        label={t("capture.lines.createTasks", { count })}
        isDisabled={count === 0 || count > MAX_CAPTURE_LINE_COUNT}
        onPress={() => submitLines(onCreateTasks)}
        style={layout.grow}
      />
    </>
  );
}
