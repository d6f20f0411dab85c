import { setStringAsync } from "expo-clipboard";
import { Appearance, Linking, Share } from "react-native";
import type { SystemAdapter } from "../types/adapters";

export const systemAdapter: SystemAdapter = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
