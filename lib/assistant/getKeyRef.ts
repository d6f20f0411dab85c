/** Returns the secure store key of the account's API key, which is its only stored secret. */
export function getKeyRef(accountId: string): string {
  return `assistant.${accountId}`;
}
