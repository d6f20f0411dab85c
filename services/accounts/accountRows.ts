import type { Updateable } from "kysely";
import type { Account } from "../../types/accounts";
import type { Tables } from "../../types/tables";
import type { DeviceContext, ServiceContext } from "../context";

/** Returns the device's accounts, the most recently opened first. */
export async function listAccounts({ database }: DeviceContext): Promise<Account[]> {
  const rows = await database
    .selectFrom("accounts")
    .select(["id", "username", "shouldStaySignedIn", "lastOpenedAt"])
    .orderBy("lastOpenedAt", "desc")
    .execute();
  return rows.map((row) => ({ ...row, shouldStaySignedIn: row.shouldStaySignedIn === 1 }));
}

export function getAccountRow({ database, accountId }: ServiceContext) {
  return database
    .selectFrom("accounts")
    .selectAll()
    .where("id", "=", accountId)
    .executeTakeFirstOrThrow();
}

export async function updateAccountRow(
  { database, accountId }: ServiceContext,
  columns: Updateable<Tables["accounts"]>,
): Promise<void> {
  await database.updateTable("accounts").set(columns).where("id", "=", accountId).execute();
}
