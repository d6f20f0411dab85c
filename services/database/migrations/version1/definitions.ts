/** Returns the statement for a table with the key `(accountId, id)`, followed by `definitions`. */
export function defineAccountTable(tableName: string, definitions: string): string {
  return `create table ${tableName} (
    accountId text not null references accounts (id) on delete cascade,
    id text not null,
    ${definitions},
    primary key (accountId, id)
  ) strict`;
}

/** Returns a foreign key that stays inside the account and is checked at commit. */
export function defineForeignKey(
  columnName: string,
  tableName: string,
  onDelete: "cascade" | "no action" = "cascade",
): string {
  return `foreign key (accountId, ${columnName}) references ${tableName} (accountId, id)
    on delete ${onDelete} deferrable initially deferred`;
}

/**
 * Returns a trigger that clears `columnName` when its task is deleted.
 * `on delete set null` would clear `accountId` too.
 */
export function defineDetachTrigger(tableName: string, columnName: string): string {
  return `create trigger ${tableName}_${columnName}_detach after delete on tasks begin
    update ${tableName} set ${columnName} = null
    where accountId = old.accountId and ${columnName} = old.id;
  end`;
}
