import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import { Platform } from "react-native";
import type { NetworkAdapter } from "../types/adapters/assistant";
import { getStoragePrivacyModule } from "./storagePrivacy";

export function createNetworkAdapter(): NetworkAdapter {
  // By default, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // By default, iOS writes requests to a cache file, with the header that holds the API key.
  if (Platform.OS === "ios") getStoragePrivacyModule().disableHttpCache();
  return {
    // `isConnected` is also false for an unknown type, and `fetch` can return a stale state.
    isOffline: async () => (await NetInfo.refresh()).type === NetInfoStateType.none,
  };
}
