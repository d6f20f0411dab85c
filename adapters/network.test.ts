import NativeNetInfo from "@react-native-community/netinfo/lib/commonjs/internal/nativeInterface";
import { Platform } from "react-native";
import { createNetworkAdapter } from "./network";

const mockDisableHttpCache = jest.fn();

jest.mock("expo", () => ({
  requireNativeModule: () => ({ disableHttpCache: mockDisableHttpCache }),
}));

// Only the native module is replaced, so the library's own reachability code runs.
jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeInterface", () => ({
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  eventEmitter: { addListener: () => ({ remove: jest.fn() }) },
}));

beforeEach(() => {
  mockDisableHttpCache.mockClear();
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test.each([
  [{ type: "none", isConnected: false }, true],
  [{ type: "wifi", isConnected: true, isInternetReachable: false }, false],
  [{ type: "unknown", isConnected: false }, false],
])("for the state %j, isOffline is %s", async (state, expected) => {
  NativeNetInfo.getCurrentState.mockResolvedValue(state);

  expect(await createNetworkAdapter().isOffline()).toBe(expected);
});

test("disables the HTTP cache on iOS only", () => {
  createNetworkAdapter();

  expect(mockDisableHttpCache).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

test("sends no reachability probe", async () => {
  NativeNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });

  await createNetworkAdapter().isOffline();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
