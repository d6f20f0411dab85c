import type { Account } from "../types/accounts";
import type { Adapters } from "../types/adapters";
import { finishAccountDeletions } from "./accounts/deleteAccount";
import { resumeSession } from "./accounts/session";
import { sweepAllAccounts } from "./attachments/attachmentFiles";
import { clearTemporaryFiles } from "./attachments/cacheDirectory";
import { purgeExpiredRestoreCopies } from "./backup/restoreCopy";
import type { DeviceContext } from "./context";
import { openDatabase } from "./database/openDatabase";
import { PREFERENCES_SETTING, type Preferences } from "./settings/preferences";
import { getDeviceSetting } from "./settings/settings";
import { purgeExpiredTasks } from "./tasks/recycleBin";

export interface StartupState {
  deviceContext: DeviceContext;
  preferences: Preferences;
  /** The account that stayed signed in. */
  account: Account | null;
}

/**
 * These delete files, so they end before a screen can create one. A step that fails, for example on
 * a full disk, does not stop the app, and runs again at the next start.
 */
const MAINTENANCE_STEPS = [
  clearTemporaryFiles,
  finishAccountDeletions,
  purgeExpiredRestoreCopies,
  purgeExpiredTasks,
  sweepAllAccounts,
];

export async function startApp(adapters: Adapters): Promise<StartupState> {
  const deviceContext = { adapters, database: await openDatabase(adapters.sqlite) };
  for (const runStep of MAINTENANCE_STEPS) await runStep(deviceContext).catch(console.warn);
  return {
    deviceContext,
    preferences: await getDeviceSetting(deviceContext, PREFERENCES_SETTING),
    account: await resumeSession(deviceContext),
  };
}
