import { z } from "zod";
import type { SignInInput } from "../../lib/accounts/accountInput";
import type { Account } from "../../types/accounts";
import type { SqlBoolean } from "../../types/tables/columns";
import { getCurrentInstant, type DeviceContext, type ServiceContext } from "../context";
import { toSqlBoolean } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { discardUndoStep } from "../database/undo";
import { getDeviceSetting, setDeviceSetting, type Setting } from "../settings/settings";
import { listAccounts, updateAccountRow } from "./accountRows";
import { verifyPassword } from "./verifySecret";

/** The account that signed in last. Closing the app keeps it and signing out clears it. */
export const ACTIVE_ACCOUNT_SETTING: Setting<string | null> = {
  key: "activeAccountId",
  schema: z.string().nullable().catch(null),
};

async function findAccount(context: DeviceContext, accountId: string | null) {
  return (await listAccounts(context)).find((account) => account.id === accountId) ?? null;
}

/** The session has already changed, so a notification failure must not be reported as its failure. */
function dismissNotifications({ adapters }: DeviceContext): Promise<void> {
  return adapters.notifications.dismissDeliveredNotifications().catch(console.warn);
}

/** Starts a session for an account whose password the caller has just set or verified. */
export async function startSession(
  context: ServiceContext,
  columns: { shouldStaySignedIn?: SqlBoolean } = {},
): Promise<Account> {
  const previousAccountId = await getDeviceSetting(context, ACTIVE_ACCOUNT_SETTING);
  const account = await runTransaction(context, async (context) => {
    await updateAccountRow(context, { ...columns, lastOpenedAt: getCurrentInstant(context) });
    await setDeviceSetting(context, ACTIVE_ACCOUNT_SETTING, context.accountId);
    const account = await findAccount(context, context.accountId);
    if (!account) throw new Error(`accountId ${context.accountId} does not exist`);
    return account;
  });
  // An account that closed the app without signing out may have left task text on display.
  if (previousAccountId && previousAccountId !== account.id) await dismissNotifications(context);
  return account;
}

export async function signIn(context: ServiceContext, input: SignInInput): Promise<Account> {
  await verifyPassword(context, input.currentPassword);
  return startSession(context, { shouldStaySignedIn: toSqlBoolean(input.shouldStaySignedIn) });
}

/** Returns the account that chose to stay signed in, or null if a password is needed. */
export async function resumeSession(context: DeviceContext): Promise<Account | null> {
  const accountId = await getDeviceSetting(context, ACTIVE_ACCOUNT_SETTING);
  const account = await findAccount(context, accountId);
  return account?.shouldStaySignedIn ? account : null;
}

export async function signOut(context: ServiceContext): Promise<void> {
  await runTransaction(context, async (context) => {
    await updateAccountRow(context, { lastOpenedAt: getCurrentInstant(context) });
    await setDeviceSetting(context, ACTIVE_ACCOUNT_SETTING, null);
    await discardUndoStep(context);
  });
  await dismissNotifications(context);
}

/** Does what signing out would have done, if the account that signed in last has been deleted. */
export async function endOrphanedSession(context: DeviceContext): Promise<void> {
  const accountId = await getDeviceSetting(context, ACTIVE_ACCOUNT_SETTING);
  if (!accountId || (await findAccount(context, accountId))) return;
  await setDeviceSetting(context, ACTIVE_ACCOUNT_SETTING, null);
  await dismissNotifications(context);
}
