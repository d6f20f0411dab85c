import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/** Has the manifest merger drop services that libraries declare. */
export const withoutAndroidServices: ConfigPlugin<string[]> = (config, serviceNames) =>
  withAndroidManifest(config, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(
        (service) => !serviceNames.includes(service.$["android:name"]),
      ),
      ...serviceNames.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
    ];
    return config;
  });
