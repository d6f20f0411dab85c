import * as SecureStore from "expo-secure-store";
import type { SecureStoreAdapter } from "../types/adapters";

/** Keeps an entry from moving to another phone through a Keychain backup. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStoreAdapter: SecureStoreAdapter = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
