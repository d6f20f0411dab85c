/** Keeps at most `maxLength` code points, the last of which is an ellipsis if any were cut. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : text;
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
