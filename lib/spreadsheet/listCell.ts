/** A quoted item, or text up to a separator or up to the `#` that starts the next tag. */
const ITEM_PATTERN =
  /"((?:[^"]|"")*)"(?=\s*(?:[,;，；、\n]|$))|[^\s,;，；、](?:(?!\s[#＃])[^,;，；、\n])*/g;

/** Reads `a, "b, c"` as the two items `a` and `b, c`. */
export function parseListCell(text = ""): string[] {
  if (text === "") return [];
  return Array.from(text.matchAll(ITEM_PATTERN), ([item, quotedItem]) =>
    (quotedItem?.replaceAll('""', '"') ?? item).trim(),
  );
}

export function formatListCell(items: readonly string[]): string {
  return items
    .map((item) => (/[,;，；、"#＃]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join(", ");
}
