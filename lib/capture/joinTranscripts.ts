const CHINESE_PAIR_PATTERN = /^[\u3000-\u9FFF\uFF00-\uFFEF]{2}$/;

/** Returns the space that separates two texts, if their adjacent characters need one. */
export function getWordSeparator(firstText: string, secondText: string): string {
  const characterPair = firstText.slice(-1) + secondText.charAt(0);
  return /^\S{2}$/.test(characterPair) && !CHINESE_PAIR_PATTERN.test(characterPair) ? " " : "";
}

export function joinTranscripts(firstText: string, secondText: string): string {
  const [first, second] = [firstText.trim(), secondText.trim()];
  return first + getWordSeparator(first, second) + second;
}
