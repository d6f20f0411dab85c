import { subDays } from "date-fns/subDays";
import { BACKUP_SUGGESTION_DAY_COUNT } from "../../constants/backup";
import { getAccountRow, updateAccountRow } from "../accounts/accountRows";
import { getCurrentInstant, type ServiceContext } from "../context";

export async function getBackupStatus(context: ServiceContext) {
  const { lastBackupAt, firstUnsavedChangeAt } = await getAccountRow(context);
  const cutoff = subDays(
    context.adapters.clock.getNow(),
    BACKUP_SUGGESTION_DAY_COUNT,
  ).toISOString();
  return {
    lastBackupAt,
    isBackupSuggested: firstUnsavedChangeAt !== null && firstUnsavedChangeAt <= cutoff,
  };
}

/** Starts the period after which a backup is suggested, unless it has already started. */
export async function recordUnsavedChange(context: ServiceContext): Promise<void> {
  await context.database
    .updateTable("accounts")
    .set({ firstUnsavedChangeAt: getCurrentInstant(context) })
    .where("id", "=", context.accountId)
    .where("firstUnsavedChangeAt", "is", null)
    .execute();
}

export function recordBackup(context: ServiceContext): Promise<void> {
  const lastBackupAt = getCurrentInstant(context);
  return updateAccountRow(context, { lastBackupAt, firstUnsavedChangeAt: null });
}

/** Restarts the period after which a backup is suggested. */
export function dismissBackupSuggestion(context: ServiceContext): Promise<void> {
  return updateAccountRow(context, { firstUnsavedChangeAt: getCurrentInstant(context) });
}
