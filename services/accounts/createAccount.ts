import { createAccountSchema, type CreateAccountInput } from "../../lib/accounts/accountInput";
import { AppError } from "../../lib/AppError";
import { normalizeText } from "../../lib/text";
import { parseInput } from "../../lib/validation";
import { getCurrentInstant, type DeviceContext } from "../context";
import { createPasswordColumns, createRecoveryCode } from "./secretHash";

/** The returned `recoveryCode` is not stored and cannot be read again. */
export async function createAccount(context: DeviceContext, input: CreateAccountInput) {
  const { crypto } = context.adapters;
  const { username, password } = parseInput(createAccountSchema, input);
  const [passwordColumns, { recoveryCode, recoveryColumns }] = await Promise.all([
    createPasswordColumns(crypto, password),
    createRecoveryCode(crypto),
  ]);

  const now = getCurrentInstant(context);
  const insertedRow = await context.database
    .insertInto("accounts")
    .values({
      id: crypto.createId(),
      username,
      usernameKey: normalizeText(username),
      ...passwordColumns,
      ...recoveryColumns,
      lastOpenedAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column("usernameKey").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!insertedRow) {
    throw new AppError("accounts.errors.usernameTaken", `username "${username}" already exists`, {
      field: "username",
    });
  }
  return { accountId: insertedRow.id, recoveryCode };
}
