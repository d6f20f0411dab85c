import { useState } from "react";

/** `fraction` is null while no work is running. */
export function useProgress() {
  const [fraction, setFraction] = useState<number | null>(null);

  /** Resolves in a later task of the event loop, so that the new value can be drawn. */
  function reportProgress(nextFraction: number): Promise<void> {
    setFraction(nextFraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  return { fraction, reportProgress, clearProgress: () => setFraction(null) };
}
