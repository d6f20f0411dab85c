import { useEffect, useRef } from "react";

/** Allows one request at a time. Starting another, or unmounting, aborts the current one. */
export function useRequestSignal() {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortRequest() {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    abortRequest();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abortRequest };
}
