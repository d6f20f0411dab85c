import * as SecureStore from "expo-secure-store";
import { secureStoreAdapter } from "./secureStore";

jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(async () => "secret"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: "thisDeviceOnly" };

test("stores a secret for this device only", async () => {
  await secureStoreAdapter.setSecret("name", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("name", "secret", EXPECTED_OPTIONS);
});

test("reads a secret with the options that stored it", async () => {
  expect(await secureStoreAdapter.getSecret("name")).toBe("secret");
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("name", EXPECTED_OPTIONS);
});

test("deletes a secret with the options that stored it", async () => {
  await secureStoreAdapter.deleteSecret("name");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("name", EXPECTED_OPTIONS);
});
