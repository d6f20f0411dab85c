import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";

export interface ReviewedLine {
  initialText: string;
  text: string;
  isChosen: boolean;
}

function createLines(texts: readonly string[]): ReviewedLine[] {
  return texts.map((text) => ({ initialText: text, text, isChosen: true }));
}

/** Lines of text that the user chooses from and corrects. */
export function useLineReview(initialTexts: readonly string[] = []) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const [lines, setLines] = useState(() => createLines(initialTexts));
  const updateLine = useCallback((lineIndex: number, changes: Partial<ReviewedLine>) => {
    setLines((lines) =>
      lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line)),
    );
  }, []);

  /** Drops the lines and calls `onDiscarded`, after a question if any was corrected. */
  async function confirmDiscard(onDiscarded: () => void) {
    const isConfirmed =
      lines.every((line) => line.text === line.initialText) ||
      (await requestConfirmation({
        title: t("editor.discard.title"),
        message: t("editor.discard.message"),
        confirmLabel: t("editor.discard.confirm"),
        cancelLabel: t("editor.discard.cancel"),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setLines([]);
    onDiscarded();
  }

  return {
    lines,
    chosenTexts: lines
      .filter((line) => line.isChosen)
      .map((line) => line.text.trim())
      .filter(Boolean),
    confirmDiscard,
    updateLine,
    resetLines: (texts: readonly string[]) => setLines(createLines(texts)),
    setAllChosen: (isChosen: boolean) => setLines(lines.map((line) => ({ ...line, isChosen }))),
  };
}

export type LineReview = ReturnType<typeof useLineReview>;
