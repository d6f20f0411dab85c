import { useEffect, useRef, useState } from "react";
import { AppError } from "../../lib/AppError";
import { yieldToEventLoop } from "../../lib/yieldToEventLoop";
import type { MessageKey } from "../../locales/types";
import type { ServiceContext } from "../../services/context";
import type { ProgressListener } from "../../types/backup";
import { useRunAction } from "../useRunAction";

const PROGRESS_INTERVAL_MS = 100;

type Operation<Result> = (context: ServiceContext, onProgress: ProgressListener) => Promise<Result>;

interface OperationOptions<Result> {
  /** The message for a failure that is not an `AppError`. */
  failureKey: MessageKey;
  onSuccess: (result: Result) => unknown;
}

/** Runs one long operation at a time, with its progress and its error. Unmounting cancels it. */
export function useFileOperation() {
  const { runAction } = useRunAction();
  /** Null while no operation runs. */
  const [fraction, setFraction] = useState<number | null>(null);
  const [errorKey, setErrorKey] = useState<MessageKey | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createProgressListener(signal: AbortSignal): ProgressListener {
    let lastReportMs = performance.now();
    return async (nextFraction) => {
      if (nextFraction === 1 || performance.now() - lastReportMs >= PROGRESS_INTERVAL_MS) {
        setFraction(nextFraction);
        // File calls are synchronous on the phone, so only a timer lets it draw and handle a tap.
        await yieldToEventLoop();
        lastReportMs = performance.now();
      }
      if (signal.aborted) throw new Error("The file operation was cancelled");
    };
  }

  async function runOperation<Result>(
    operation: Operation<Result>,
    { failureKey, onSuccess }: OperationOptions<Result>,
  ) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorKey(null);
    setFraction(0);

    function finishOperation() {
      controllerRef.current = null;
      setFraction(null);
    }

    await runAction((context) => operation(context, createProgressListener(signal)), {
      onSuccess(result) {
        finishOperation();
        return onSuccess(result);
      },
      onError(error) {
        finishOperation();
        if (!signal.aborted) setErrorKey(error instanceof AppError ? error.messageKey : failureKey);
      },
    });
  }

  return {
    fraction,
    errorKey,
    runOperation,
    clearError: () => setErrorKey(null),
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
