import { fetch } from "expo/fetch";
import type { AppPlatform } from "../types/adapters";
import { createModelClients } from "./assistant/createModelClients";
import { cameraAdapter } from "./camera";
import { CameraPreview } from "./CameraPreview";
import { createClockAdapter } from "./clock";
import { cryptoAdapter } from "./crypto";
import { fileExchangeAdapter } from "./fileExchange";
import { createFileSystemAdapter } from "./fileSystem";
import { createNetworkAdapter } from "./network";
import { createNotificationAdapter } from "./notifications";
import { speechAdapter } from "./speech";
import { secureStoreAdapter } from "./secureStore";
import { sqliteAdapter } from "./sqlite";
import { systemAdapter } from "./system";
import { SystemTimePicker } from "./SystemTimePicker";
import { textRecognitionAdapter } from "./textRecognition";

export function createNativePlatform(): AppPlatform {
  return {
    adapters: {
      sqlite: sqliteAdapter,
      clock: createClockAdapter(),
      crypto: cryptoAdapter,
      secureStore: secureStoreAdapter,
      system: systemAdapter,
      fileSystem: createFileSystemAdapter(),
      fileExchange: fileExchangeAdapter,
      notifications: createNotificationAdapter(),
      speech: speechAdapter,
      camera: cameraAdapter,
      textRecognition: textRecognitionAdapter,
      network: createNetworkAdapter(),
      modelClients: createModelClients(fetch),
    },
    views: { SystemTimePicker, CameraPreview },
  };
}
