const CHINESE_CHARACTER_PATTERN = /[\u3000-\u9FFF\uFF00-\uFFEF]/;

/** Joins two pieces of text with a space, unless both sides of the joint are Chinese. */
export function joinTranscripts(firstText: string, secondText: string): string {
  const [first, second] = [firstText.trim(), secondText.trim()];
  const isChinese = [first.slice(-1), second.charAt(0)].every((character) =>
    CHINESE_CHARACTER_PATTERN.test(character),
  );
  return [first, second].filter(Boolean).join(isChinese ? "" : " ");
}
