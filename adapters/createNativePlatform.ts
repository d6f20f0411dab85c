import type { AppPlatform } from "../types/adapters";
import { cryptoAdapter } from "./crypto";
import { fileExchangeAdapter } from "./fileExchange";
import { createFileSystemAdapter } from "./fileSystem";
import { createNotificationAdapter } from "./notifications";
import { sqliteAdapter } from "./sqlite";
import { systemAdapter } from "./system";
import { SystemTimePicker } from "./SystemTimePicker";

export function createNativePlatform(): AppPlatform {
  return {
    adapters: {
      sqlite: sqliteAdapter,
      clock: { getNow: () => new Date() },
      crypto: cryptoAdapter,
      system: systemAdapter,
      fileSystem: createFileSystemAdapter(),
      fileExchange: fileExchangeAdapter,
      notifications: createNotificationAdapter(),
    },
    views: { SystemTimePicker },
  };
}
