import type { ServiceContext } from "../context";

/** Holds the account's exports and other temporary files. */
export function getAccountCacheUri({ adapters, accountId }: ServiceContext): string {
  return `${adapters.fileSystem.cacheDirectoryUri}/accounts/${accountId}`;
}
