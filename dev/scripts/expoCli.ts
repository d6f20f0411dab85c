/** Keeps the Expo CLI from contacting its own services. */
export const OFFLINE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
