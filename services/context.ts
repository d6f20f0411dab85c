import type { Kysely } from "kysely";
import type { Adapters } from "../types/adapters";
import type { Instant } from "../types/dates";
import type { Tables } from "../types/tables";

export type Database = Kysely<Tables>;

/** The first parameter of services that run with no account signed in. */
export interface DeviceContext {
  database: Database;
  adapters: Adapters;
}

/** The first parameter of services that read or write one account's data. */
export interface ServiceContext extends DeviceContext {
  accountId: string;
}

export function getCurrentInstant({ adapters }: DeviceContext): Instant {
  return adapters.clock.getNow().toISOString();
}

/** Returns the primary key of a new row. */
export function createRowKey({ accountId, adapters }: ServiceContext) {
  return { accountId, id: adapters.crypto.createId() };
}
