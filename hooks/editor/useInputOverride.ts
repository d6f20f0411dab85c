import { useEffect, useState } from "react";
import type { TextRange } from "../../types/notes";

/**
 * Lets code set the text and selection of an input that is otherwise uncontrolled. `value` and
 * `selection` are passed for one frame only, because they would interrupt an input method.
 */
export function useInputOverride(initialText: string) {
  const [{ text, selection }, setOverride] = useState<{ text: string; selection?: TextRange }>({
    text: initialText,
  });

  useEffect(() => {
    if (!selection) return;
    const frameId = requestAnimationFrame(() => setOverride({ text }));
    return () => cancelAnimationFrame(frameId);
  }, [text, selection]);

  return {
    // Both props set the same native property, so `defaultValue` must keep the last `value`.
    textProps: selection ? { value: text, selection } : { defaultValue: text },
    isOverriding: selection !== undefined,
    overrideInput: (text: string, selection: TextRange) => setOverride({ text, selection }),
    releaseInput: () => selection && setOverride({ text }),
  };
}
