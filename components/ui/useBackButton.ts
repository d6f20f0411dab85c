import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while the component is mounted. */
export function useBackButton(onBack: () => void): void {
  const callOnBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
