import type { Generated } from "kysely";
import type { Instant } from "../dates";
import type { AccountRowKey, SqlBoolean } from "./columns";

export interface AccountTables {
  accounts: {
    id: string;
    username: string;
    /** `username` after `normalizeText`. */
    usernameKey: string;
    passwordHash: string;
    salt: string;
    recoveryHash: string;
    recoverySalt: string;
    shouldStaySignedIn: Generated<SqlBoolean>;
    failedAttemptCount: Generated<number>;
    lastFailedAt: Instant | null;
    lastOpenedAt: Instant;
    /** The last verified save. */
    lastBackupAt: Instant | null;
    /** The first change since `lastBackupAt`. Dismissing the backup suggestion moves it forward. */
    firstUnsavedChangeAt: Instant | null;
    createdAt: Instant;
  };
  /** `id` is the setting's key and `value` is JSON. */
  deviceSettings: { id: string; value: string };
  /** `id` is the setting's key and `value` is JSON. */
  accountSettings: AccountRowKey & { value: string };
  /** Accounts whose rows are deleted, and whose files and secret may still exist. */
  pendingAccountDeletions: { id: string };
  /** Describes the data that the account's last restore replaced. */
  restoreCopies: {
    accountId: string;
    /** The backup version of its records. */
    version: number;
    createdAt: Instant;
    taskCount: number;
    recordCount: number;
    fileSizeBytes: number;
    /** A JSON array with the `relativePath` of each of its files. */
    filePaths: string;
  };
  /** `content` is the JSON of a backup's table record. */
  restoreCopyRecords: { accountId: string; recordIndex: number; content: string };
}
