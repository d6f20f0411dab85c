/** Counts code points, so that an emoji or a rare Chinese character counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Folds letter case and full-width forms, for search and uniqueness. */
export function normalizeText(text: string): string {
  return text.normalize("NFKC").toLowerCase();
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/).filter(Boolean);
}
