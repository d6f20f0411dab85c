import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import type { NetworkAdapter } from "../types/adapters/assistant";

export function createNetworkAdapter(): NetworkAdapter {
  // By default, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is also false for an unknown type, and `fetch` can return a stale state.
    isOffline: async () => (await NetInfo.refresh()).type === NetInfoStateType.none,
  };
}
