import { Platform } from "react-native";
import type { SqliteAdapter } from "../types/adapters";
import { DATA_DIRECTORY_NAME } from "./fileSystem";
import { openSqliteConnection } from "./sqliteConnection";
import { getStoragePrivacyModule } from "./storagePrivacy";

/** expo-sqlite's directory in the app's documents. */
const SQLITE_DIRECTORY_NAME = "SQLite";

export const sqliteAdapter: SqliteAdapter = {
  async openConnection() {
    // Android's backups are turned off in its manifest.
    if (Platform.OS === "ios") {
      await getStoragePrivacyModule().excludeDirectoriesFromBackup([
        SQLITE_DIRECTORY_NAME,
        DATA_DIRECTORY_NAME,
      ]);
    }
    return openSqliteConnection("daylace.db");
  },
};
