import { useRef, useState } from "react";

/** While a promise that `onPress` returned is pending, further presses are ignored. */
export function usePendingPress(onPress: (() => unknown) | undefined) {
  const [isPending, setIsPending] = useState(false);
  // The ref also stops a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function runPress() {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, runPress };
}
