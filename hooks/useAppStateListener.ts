import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

export function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => callListener(status));
    return () => subscription.remove();
  }, []);
}
