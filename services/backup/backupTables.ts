import { isBackedUpColumn } from "../../lib/backup/tableRules";
import type { Database, ServiceContext } from "../context";
import { listColumns } from "../database/listColumns";

/** Each table follows those that it refers to. Its columns are read from the schema. */
export const BACKUP_TABLE_NAMES = [
  "accountSettings",
  "tasks",
  "occurrences",
  "drafts",
  "tags",
  "logEntries",
  "relations",
  "attachments",
  "graphPositions",
  "focusSessions",
  "assistantConfigs",
  "conversations",
  "chatMessages",
] as const;

/** State that belongs to one phone at one time. A backup leaves it out and a restore clears it. */
export const TRANSIENT_TABLE_NAMES = ["focusTimers", "reminderSnoozes"] as const;

/** A backup leaves these out and a restore fills them. */
export const RESTORE_COPY_TABLE_NAMES = ["restoreCopies", "restoreCopyRecords"] as const;

export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

export async function listBackupColumns(database: Database, tableName: BackupTableName) {
  const columns = await listColumns(database, tableName);
  return columns.filter((column) => isBackedUpColumn(tableName, column.name));
}

/** Deletes referring tables first, which is faster than a cascade from each row. */
export async function deleteAccountContent({ database, accountId }: ServiceContext): Promise<void> {
  for (const tableName of [...BACKUP_TABLE_NAMES, ...TRANSIENT_TABLE_NAMES].reverse()) {
    await database.deleteFrom(tableName).where("accountId", "=", accountId).execute();
  }
}
