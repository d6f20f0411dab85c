import {
  changePasswordSchema,
  resetPasswordSchema,
  type ChangePasswordInput,
  type ResetPasswordInput,
} from "../../lib/accounts/accountInput";
import { parseInput } from "../../lib/validation";
import type { ServiceContext } from "../context";
import { updateAccountRow } from "./accountRows";
import { createPasswordColumns, createRecoveryCode } from "./secretHash";
import { verifyPassword, verifyRecoveryCode } from "./verifySecret";

async function setPassword(context: ServiceContext, password: string): Promise<void> {
  await updateAccountRow(context, await createPasswordColumns(context.adapters.crypto, password));
}

export async function changePassword(context: ServiceContext, input: ChangePasswordInput) {
  const { currentPassword, password } = parseInput(changePasswordSchema, input);
  await verifyPassword(context, currentPassword);
  await setPassword(context, password);
}

/** The recovery code stays valid until `replaceRecoveryCode` is called. */
export async function resetPassword(context: ServiceContext, input: ResetPasswordInput) {
  const { recoveryCode, password } = parseInput(resetPasswordSchema, input);
  await verifyRecoveryCode(context, recoveryCode);
  await setPassword(context, password);
}

/** Returns the new recovery code. */
export async function replaceRecoveryCode(context: ServiceContext, currentPassword: string) {
  await verifyPassword(context, currentPassword);
  const { recoveryCode, recoveryColumns } = await createRecoveryCode(context.adapters.crypto);
  await updateAccountRow(context, recoveryColumns);
  return recoveryCode;
}
