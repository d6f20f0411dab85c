/**
 * Turns a version 4 UUID into a version 7 one, which starts with `timestampMs`. Rows that are
 * created together are then neighbors in every index, so writes and joins touch fewer pages.
 */
export function toTimeOrderedUuid(randomUuid: string, timestampMs: number): string {
  const timestamp = timestampMs.toString(16).padStart(12, "0");
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomUuid.slice(15)}`;
}
