import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import type { SqliteAdapter } from "../types/adapters";
import { DATA_DIRECTORY_NAME } from "./fileSystem";
import { openSqliteConnection } from "./sqliteConnection";

/** expo-sqlite's directory in the app's documents. */
const SQLITE_DIRECTORY_NAME = "SQLite";

/** Implemented in `modules/backup-exclusion`. Android's backups are turned off in its manifest. */
interface BackupExclusionModule {
  excludeDocumentDirectories(directoryNames: string[]): Promise<void>;
}

export const sqliteAdapter: SqliteAdapter = {
  async openConnection() {
    if (Platform.OS === "ios") {
      const backupExclusion = requireNativeModule<BackupExclusionModule>("BackupExclusion");
      await backupExclusion.excludeDocumentDirectories([
        SQLITE_DIRECTORY_NAME,
        DATA_DIRECTORY_NAME,
      ]);
    }
    return openSqliteConnection("daylace.db");
  },
};
