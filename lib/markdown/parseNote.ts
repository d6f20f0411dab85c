import type { Token } from "markdown-it";
import { createMarkdownParser } from "./markdownParser";
import type { NoteToken } from "./tokenSyntax";

/** Offsets refer to the note's source text. */
interface ParsedNote {
  tokens: NoteToken[];
  /** For each checklist item, the offset of the character between its brackets. */
  checklistMarkOffsets: number[];
  imageUrls: string[];
}

const SYNTAX_MARKERS = ["[", "#", "@", "＃", "＠", "【【", "「「", "［［"];
/**
 * A part of a block's content that is unchanged from the source. markdown-it strips indentation and
 * markers from each line, and the backslash from each `\|` in a table cell.
 */
const SEGMENT_PATTERN = /[^\s|][^\n|]*/g;
const EMPTY_NOTE: ParsedNote = { tokens: [], checklistMarkOffsets: [], imageUrls: [] };

const parser = createMarkdownParser({ shouldLinkUrls: false });
const blockParser = createMarkdownParser({ shouldLinkUrls: false }).disable("inline");
let cache = { text: "", note: EMPTY_NOTE };

function listLineOffsets(text: string): number[] {
  return [0, ...Array.from(text.matchAll(/\r\n?|\n/g), (match) => match.index + match[0].length)];
}

/** markdown-it gives no source offsets, so this finds the block in `source` after `searchOffset`. */
function locateBlock({ markup, content }: Token, source: string, searchOffset: number) {
  const shifts = new Int32Array(markup.length + content.length);
  let sourceEnd = searchOffset;
  for (const { 0: segment, index } of (markup + content).matchAll(SEGMENT_PATTERN)) {
    const sourceStart = source.indexOf(segment, sourceEnd);
    shifts.fill(sourceStart - index, index, index + segment.length);
    sourceEnd = sourceStart + segment.length;
  }

  /** A negative `contentOffset` is in `markup`, which holds a checklist item's brackets. */
  function toSourceOffset(contentOffset: number): number {
    const index = markup.length + contentOffset;
    return index + (shifts[index] ?? 0);
  }

  return { toSourceOffset, sourceEnd };
}

function collectBlock(note: ParsedNote, block: Token, toSourceOffset: (offset: number) => number) {
  if (block.markup) note.checklistMarkOffsets.push(toSourceOffset(-block.markup.length) + 1);
  for (const child of block.children ?? []) {
    if (child.type === "image") note.imageUrls.push(child.attrGet("src") ?? "");
    if (child.type !== "note_token") continue;
    const { start, end, ...token } = child.meta as NoteToken;
    note.tokens.push({ ...token, start: toSourceOffset(start), end: toSourceOffset(end - 1) + 1 });
  }
}

/** Finds a note's tokens and checklist items. Text with no trigger character is not parsed. */
export function parseNote(text: string): ParsedNote {
  if (!SYNTAX_MARKERS.some((marker) => text.includes(marker))) return EMPTY_NOTE;
  if (text === cache.text) return cache.note;

  // markdown-it makes the same replacement, which keeps every offset.
  const source = text.replaceAll("\0", "\uFFFD");
  const lineOffsets = listLineOffsets(source);
  const note: ParsedNote = { tokens: [], checklistMarkOffsets: [], imageUrls: [] };
  let searchOffset = 0;
  for (const block of parser.parse(source, {})) {
    // A table cell has no `map`, so its search continues in its row.
    if (block.map) searchOffset = lineOffsets[block.map[0]] ?? 0;
    if (block.type !== "inline") continue;
    const { toSourceOffset, sourceEnd } = locateBlock(block, source, searchOffset);
    collectBlock(note, block, toSourceOffset);
    searchOffset = sourceEnd;
  }
  cache = { text, note };
  return note;
}

/** Returns whether each checklist item is checked. It skips inline parsing, which costs the most. */
export function listChecklistStates(text: string): boolean[] {
  if (!text.includes("[") || !/\[[ xX]\]/.test(text)) return [];
  return blockParser
    .parse(text, {})
    .flatMap((block) => block.attrGet("checklistState") ?? [])
    .map((state) => state === "checked");
}
