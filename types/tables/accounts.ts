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
    createdAt: Instant;
  };
  /** `id` is the setting's key and `value` is JSON. */
  deviceSettings: { id: string; value: string };
  /** `id` is the setting's key and `value` is JSON. */
  accountSettings: AccountRowKey & { value: string };
}
