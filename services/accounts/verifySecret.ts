import { normalizeRecoveryCode } from "../../lib/accounts/recoveryCode";
import { getRemainingDelaySeconds } from "../../lib/accounts/signInDelay";
import { AppError } from "../../lib/AppError";
import { getCurrentInstant, type ServiceContext } from "../context";
import { getAccountRow, updateAccountRow } from "./accountRows";
import { isMatchingSecret } from "./secretHash";

const SECRET_FIELDS = {
  currentPassword: {
    hashColumn: "passwordHash",
    saltColumn: "salt",
    messageKey: "accounts.errors.wrongPassword",
  },
  recoveryCode: {
    hashColumn: "recoveryHash",
    saltColumn: "recoverySalt",
    messageKey: "accounts.errors.wrongRecoveryCode",
  },
} as const;

function createDelayError(delaySeconds: number, field: string): AppError {
  const isUnderOneMinute = delaySeconds < 60;
  return new AppError(
    isUnderOneMinute ? "accounts.errors.retryInSeconds" : "accounts.errors.retryInMinutes",
    `The next attempt is allowed in ${delaySeconds} s`,
    { field, values: { count: isUnderOneMinute ? delaySeconds : Math.ceil(delaySeconds / 60) } },
  );
}

async function verifySecret(
  context: ServiceContext,
  field: keyof typeof SECRET_FIELDS,
  secret: string,
): Promise<void> {
  const { adapters, accountId } = context;
  const { hashColumn, saltColumn, messageKey } = SECRET_FIELDS[field];
  const account = await getAccountRow(context);

  const delaySeconds = getRemainingDelaySeconds(account, adapters.clock.getNow());
  if (delaySeconds > 0) throw createDelayError(delaySeconds, field);

  // The attempt is counted before it is checked, so that killing the app cannot erase it.
  await updateAccountRow(context, {
    failedAttemptCount: account.failedAttemptCount + 1,
    lastFailedAt: getCurrentInstant(context),
  });
  const stored = { hash: account[hashColumn], salt: account[saltColumn] };
  if (!(await isMatchingSecret(adapters.crypto, secret, stored))) {
    throw new AppError(messageKey, `${field} does not match account ${accountId}`, { field });
  }
  await updateAccountRow(context, { failedAttemptCount: 0, lastFailedAt: null });
}

/** Throws an `AppError` for the field `currentPassword`. Call it outside any transaction. */
export function verifyPassword(context: ServiceContext, password: string): Promise<void> {
  return verifySecret(context, "currentPassword", password);
}

export function verifyRecoveryCode(context: ServiceContext, typedCode: string): Promise<void> {
  return verifySecret(context, "recoveryCode", normalizeRecoveryCode(typedCode));
}
