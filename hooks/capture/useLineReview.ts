import { useCallback, useState } from "react";
import { useConfirmDiscard } from "../editor/useConfirmDiscard";

export interface ReviewedLine {
  initialText: string;
  text: string;
  isSelected: boolean;
}

function createLines(texts: readonly string[]): ReviewedLine[] {
  return texts.map((text) => ({ initialText: text, text, isSelected: true }));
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
    selectedTexts: lines
      .filter((line) => line.isSelected)
      .map((line) => line.text.trim())
      .filter(Boolean),
    discardLines,
    updateLine,
    resetLines: (texts: readonly string[]) => setLines(createLines(texts)),
    setAllSelected: (isSelected: boolean) =>
      setLines(lines.map((line) => ({ ...line, isSelected }))),
  };
}

export type LineReview = ReturnType<typeof useLineReview>;
