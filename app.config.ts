// Lets this file import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { COLORS, FONT_FAMILY, FONT_FILES } from "./constants/design/tokens";
import { version } from "./package.json";
import {
  BLOCKED_ANDROID_PERMISSIONS,
  CHINESE_USAGE_TEXTS,
  ENGLISH_USAGE_TEXTS,
} from "./plugins/permissions";
import { withAndroidAccentColor } from "./plugins/withAndroidAccentColor";
import { withExactAlarms } from "./plugins/withExactAlarms";
import { withoutAndroidBackup } from "./plugins/withoutAndroidBackup";
import { withoutGoogleServices } from "./plugins/withoutGoogleServices";
import { withoutPushRegistration } from "./plugins/withoutPushRegistration";

const APPLICATION_ID = "app.daylace";

const HTTP_EXCEPTION = { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true };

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
  locales: { en: { ios: ENGLISH_USAGE_TEXTS }, "zh-Hans": { ios: CHINESE_USAGE_TEXTS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      ...ENGLISH_USAGE_TEXTS,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        // The local domains that `isLocalHost` accepts and `NSAllowsLocalNetworking` omits.
        NSExceptionDomains: { lan: HTTP_EXCEPTION, "home.arpa": HTTP_EXCEPTION },
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: COLORS.light.primary,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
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
    ["expo-camera", { barcodeScannerEnabled: false }],
    "expo-speech-recognition",
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    // For an assistant endpoint on the local network. Android cannot limit it to private addresses.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    "react-native-quick-crypto",
  ],
};

// Mods run in the reverse order of their registration, so these see what the plugins above add.
const LOCAL_PLUGINS = [
  withoutAndroidBackup,
  withoutPushRegistration,
  withoutGoogleServices,
  withExactAlarms,
  withAndroidAccentColor,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
