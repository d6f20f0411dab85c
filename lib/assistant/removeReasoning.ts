const TAG_NAMES = ["think", "thinking", "thought"];
const CLOSING_TAG_PATTERN = new RegExp(`</(${TAG_NAMES.join("|")})>`);

/**
 * Removes the reasoning that some models write in tags before their reply. `output` may be
 * incomplete, and may lack the opening tag, which some chat templates put in the prompt.
 */
export function removeReasoning(output: string): string {
  const closingTag = CLOSING_TAG_PATTERN.exec(output);
  if (closingTag) return output.slice(closingTag.index + closingTag[0].length).trim();

  const text = output.trim();
  const isReasoning = TAG_NAMES.some(
    (name) => text.startsWith(`<${name}>`) || `<${name}>`.startsWith(text),
  );
  return isReasoning ? "" : text;
}
