import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Android 14 denies `SCHEDULE_EXACT_ALARM` by default, and grants its replacement on install. */
const PERMISSIONS = [
  { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
  { "android:name": "android.permission.USE_EXACT_ALARM" },
];

/** Without these permissions, Android 12 and later can deliver a reminder an hour late. */
export const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (config) => {
    const { manifest } = config.modResults;
    const names = PERMISSIONS.map((attributes) => attributes["android:name"]);
    manifest["uses-permission"] = [
      ...(manifest["uses-permission"] ?? []).filter(({ $ }) => !names.includes($["android:name"])),
      ...PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return config;
  });
