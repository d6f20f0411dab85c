export type SqlBoolean = 0 | 1;

/** The primary key of every table that belongs to an account. */
export interface AccountRowKey {
  accountId: string;
  id: string;
}
