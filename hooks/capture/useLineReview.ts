import { useCallback, useState } from "react";
import { useConfirmDiscard } from "../editor/useConfirmDiscard";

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
  const confirmDiscard = useConfirmDiscard();
  const [lines, setLines] = useState(() => createLines(initialTexts));
  const updateLine = useCallback((lineIndex: number, changes: Partial<ReviewedLine>) => {
    setLines((lines) =>
      lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line)),
    );
  }, []);

  /** Drops the lines and calls `onDiscarded`, after a question if any was corrected. */
  async function discardLines(onDiscarded: () => void) {
    const hasCorrections = lines.some((line) => line.text !== line.initialText);
    if (hasCorrections && !(await confirmDiscard())) return;
    setLines([]);
    onDiscarded();
  }

  return {
    lines,
    chosenTexts: lines
      .filter((line) => line.isChosen)
      .map((line) => line.text.trim())
      .filter(Boolean),
    discardLines,
    updateLine,
    resetLines: (texts: readonly string[]) => setLines(createLines(texts)),
    setAllChosen: (isChosen: boolean) => setLines(lines.map((line) => ({ ...line, isChosen }))),
  };
}

export type LineReview = ReturnType<typeof useLineReview>;
