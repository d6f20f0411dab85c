import type { TextRange } from "../../types/notes";

export const FORMATS = ["heading", "list", "checklist", "bold", "code"] as const;

type Format = (typeof FORMATS)[number];

/** Replaces the range with `text`. */
export interface TextEdit extends TextRange {
  text: string;
  /** The cursor's offset from `start` after the edit. The default is the end of `text`. */
  cursorOffset?: number;
}

const FORMAT_MARKERS = { heading: "## ", list: "- ", checklist: "- [ ] ", bold: "**", code: "`" };
const LINE_PREFIX_PATTERN = /^(\s*)(?:#{1,6} |(?:[-*+]|\d+[.)]) (?:\[[ xX]\] )?)?/;
const LIST_ITEM_PATTERN = /^(\s*)(?:([-*+])|(\d{1,8})([.)])) +(\[[ xX]\] )?/;

function getLineStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf("\n", offset - 1) + 1;
}

/** Replaces `range` with `content` in `format`. A line format applies to the line where it starts. */
export function buildFormatEdit(
  text: string,
  range: TextRange,
  format: Format,
  content = "",
): TextEdit {
  const marker = FORMAT_MARKERS[format];
  if (format === "bold" || format === "code") {
    if (!content.trim())
      return { ...range, text: marker + marker + content, cursorOffset: marker.length };
    // Emphasis cannot start or end at white space, or span paragraphs.
    return { ...range, text: content.replace(/\S(?:.*\S)?/g, (words) => marker + words + marker) };
  }
  const start = getLineStart(text, range.start);
  const lines = (text.slice(start, range.start) + content).split("\n");
  const formattedLines = lines.map((line) => line.replace(LINE_PREFIX_PATTERN, `$1${marker}`));
  return { start, end: range.end, text: formattedLines.join("\n") };
}

/**
 * Returns the edit that follows a Return typed just before `cursor`: the next list marker or,
 * after an empty item, the end of the list.
 */
export function buildListContinuation(text: string, cursor: number): TextEdit | null {
  const lineStart = getLineStart(text, cursor - 1);
  const line = text.slice(lineStart, cursor - 1);
  const [prefix, indent, bullet, number, delimiter, checkbox] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (!prefix) return null;

  const isEmptyItem = line.trimEnd() === prefix.trimEnd() && !/[^\n]/.test(text.charAt(cursor));
  // The blank line keeps the next text out of the last item.
  if (isEmptyItem) return { start: lineStart, end: cursor, text: lineStart > 0 ? "\n" : "" };
  const marker = bullet ?? `${Number(number) + 1}${delimiter}`;
  return { start: cursor, end: cursor, text: `${indent}${marker} ${checkbox ? "[ ] " : ""}` };
}

/** Inserts `lines` at `offset`, on lines of their own. */
export function buildLineInsertion(text: string, offset: number, lines: string): TextEdit {
  const lineBreak = getLineStart(text, offset) === offset ? "" : "\n";
  return { start: offset, end: offset, text: `${lineBreak}${lines}\n` };
}

/** Returns the range of `text` that was replaced. `selection` decides between equal candidates. */
export function findChangedRange(text: string, nextText: string, selection: TextRange): TextRange {
  const shift = nextText.length - text.length;
  let end = text.length;
  while (end > Math.max(selection.end, -shift) && text[end - 1] === nextText[end - 1 + shift])
    end--;
  let start = 0;
  while (start < Math.min(end, end + shift) && text[start] === nextText[start]) start++;
  return { start, end };
}

/** Returns the edit from `text` to `nextText` that leaves `cursor` beside the same characters. */
export function buildRewrite(text: string, nextText: string, cursor: number): TextEdit {
  const { start, end } = findChangedRange(text, nextText, { start: 0, end: 0 });
  const shift = nextText.length - text.length;
  const nextCursor = cursor < end ? Math.min(cursor, start) : cursor + shift;
  return { start, end, text: nextText.slice(start, end + shift), cursorOffset: nextCursor - start };
}
