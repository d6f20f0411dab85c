import { useState } from "react";
import { yieldToEventLoop } from "../../lib/yieldToEventLoop";

/** `fraction` is null while no work is running. */
export function useProgress() {
  const [fraction, setFraction] = useState<number | null>(null);

  function reportProgress(nextFraction: number): Promise<void> {
    setFraction(nextFraction);
    return yieldToEventLoop();
  }

  return { fraction, reportProgress, clearProgress: () => setFraction(null) };
}
