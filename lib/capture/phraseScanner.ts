/** Replaces each character of a recognized phrase, so that no later pattern matches it. */
export const RECOGNIZED_MASK = "\uE000";
/** Replaces each character of text that must stay in the title. */
const LITERAL_MASK = "\uE001";
/** Replaces each character of a phrase that matched a pattern and is still in the title. */
const UNUSED_MASK = "\uE002";
const AFTER_UNUSED_PATTERN = new RegExp(String.raw`${UNUSED_MASK}[\s,]*$`);

/** URLs, email addresses, task links, code and quoted text. */
const LITERAL_PATTERN =
  /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.[\w.]+|\[\[.*?\]\]|`.*?`|".*?"|“.*?”|《.*?》|「.*?」/g;
const GAP_PATTERN = new RegExp(
  String.raw`\(${RECOGNIZED_MASK}[\s,${RECOGNIZED_MASK}]*\)|[\s,、]*${RECOGNIZED_MASK}[\s,、:${RECOGNIZED_MASK}]*(?:[.。]$)?`,
  "g",
);

export interface Phrase<Value> {
  text: string;
  index: number;
  value: Value;
  /** Whether it directly follows a match that stayed in the title. */
  isAfterUnusedPhrase: boolean;
}

/** Finds phrases in `sourceText`, each character at most once, and returns the rest as the title. */
export function createPhraseScanner(sourceText: string, dismissedPhrases: readonly string[]) {
  let maskedText = sourceText
    .replaceAll(RECOGNIZED_MASK, LITERAL_MASK)
    // Each full-width form has a half-width one of the same length, so indexes stay valid.
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize("NFKC"))
    .replace(LITERAL_PATTERN, (literal) => LITERAL_MASK.repeat(literal.length));

  function maskRange(index: number, length: number, mask: string) {
    maskedText =
      maskedText.slice(0, index) + mask.repeat(length) + maskedText.slice(index + length);
  }

  /** Returns the matches that have a value. They stay in the title until `removePhrase`. */
  function findPhrases<Value>(
    pattern: RegExp,
    resolveValue: (groups: string[], precedingText: string, followingText: string) => Value | null,
  ): Phrase<Value>[] {
    const searchedText = maskedText;
    return Array.from(searchedText.matchAll(pattern)).flatMap((match) => {
      const { 0: text, index } = match;
      const isDismissed = dismissedPhrases.includes(text);
      maskRange(index, text.length, isDismissed ? LITERAL_MASK : UNUSED_MASK);
      if (isDismissed) return [];

      const precedingText = maskedText.slice(0, index);
      const value = resolveValue(match, precedingText, searchedText.slice(index + text.length));
      const isAfterUnusedPhrase = AFTER_UNUSED_PATTERN.test(precedingText);
      return value === null ? [] : [{ text, index, value, isAfterUnusedPhrase }];
    });
  }

  function removePhrase({ text, index }: Phrase<unknown>) {
    maskRange(index, text.length, RECOGNIZED_MASK);
  }

  function getTitle(): string {
    let title = "";
    let offset = 0;
    for (const { 0: gap, index } of maskedText.matchAll(GAP_PATTERN)) {
      title += sourceText.slice(offset, index);
      offset = index + gap.length;
      const isBeforePunctuation = /^[.!?;)]+(?:\s|$)/.test(maskedText.slice(offset));
      if (/[\s,]/.test(gap) && !isBeforePunctuation) title += " ";
    }
    return (title + sourceText.slice(offset)).replace(/\s+/g, " ").trim();
  }

  return { findPhrases, removePhrase, getTitle };
}

export type PhraseScanner = ReturnType<typeof createPhraseScanner>;
