// Lets this file import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { COLORS, FONT_FAMILY, FONT_FILES } from "./constants/design/tokens";
import { version } from "./package.json";
import { withoutAndroidBackup } from "./plugins/withoutAndroidBackup";
import { withoutPushRegistration } from "./plugins/withoutPushRegistration";

const APPLICATION_ID = "app.daylace";

const fontDefinitions = Object.entries(FONT_FILES).map(([weight, modulePath]) => ({
  path: `./node_modules/${modulePath}`,
  weight: Number(weight),
}));

const config: ExpoConfig = {
  name: "Daylace",
  slug: "daylace",
  scheme: "daylace",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: COLORS.light.primary,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-font",
      {
        ios: { fonts: fontDefinitions.map((font) => font.path) },
        android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions }] },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: COLORS.light.background,
        dark: { image: "./assets/splash-icon.png", backgroundColor: COLORS.dark.background },
      },
    ],
    [
      "expo-localization",
      { supportedLocales: { ios: ["en", "zh-Hans"], android: ["en", "zh-CN"] } },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: COLORS.light.primary }],
    "react-native-quick-crypto",
  ],
};

// Mods run in the reverse order of their registration, so these two see what the plugins above add.
export default withoutPushRegistration(withoutAndroidBackup(config));
