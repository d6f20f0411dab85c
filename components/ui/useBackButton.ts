import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while the component is mounted and its screen is focused. */
export function useBackButton(onBack: () => void): void {
  const callOnBack = useEffectEvent(onBack);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
