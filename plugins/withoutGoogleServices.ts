import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";
import { withoutAndroidServices } from "./withoutAndroidServices";

/** Has Google Play services download the barcode scanner when the app is installed. */
const BARCODE_META_DATA_NAME = "com.google.mlkit.vision.DEPENDENCIES";

const SERVICE_NAMES = [
  // Names the upload backend of ML Kit's usage metrics. Events that have no backend are discarded.
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
  "com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
  // Has Google Play services download the photo picker's backport.
  "com.google.android.gms.metadata.ModuleDependencies",
];

/** Removes the manifest entries through which ML Kit, the camera and the picker reach Google. */
export const withoutGoogleServices: ConfigPlugin = (config) =>
  withAndroidManifest(withoutAndroidServices(config, SERVICE_NAMES), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      BARCODE_META_DATA_NAME,
    );
    const attributes = { "android:name": BARCODE_META_DATA_NAME, "tools:node": "remove" };
    application["meta-data"] = [...(application["meta-data"] ?? []), { $: attributes }];
    return config;
  });
