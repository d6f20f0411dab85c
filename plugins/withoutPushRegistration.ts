import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";
import { withoutAndroidServices } from "./withoutAndroidServices";

/** Removes what expo-notifications adds for remote notifications. The app's are all local. */
export const withoutPushRegistration: ConfigPlugin = (config) => {
  const configWithoutEntitlement = withEntitlementsPlist(config, (config) => {
    delete config.modResults["aps-environment"];
    return config;
  });
  return withoutAndroidServices(configWithoutEntitlement, [
    "expo.modules.notifications.service.ExpoFirebaseMessagingService",
  ]);
};
