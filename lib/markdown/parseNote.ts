import type { Token } from "markdown-it";
import { createMarkdownParser } from "./markdownParser";
import type { NoteToken } from "./tokenSyntax";

interface ChecklistItem {
  /** The offset of the character between the brackets. */
  markOffset: number;
  isChecked: boolean;
  label: string;
}

/** Offsets refer to the note's source text. */
export interface ParsedNote {
  tokens: NoteToken[];
  checklistItems: ChecklistItem[];
  imageUrls: string[];
}

const SYNTAX_MARKERS = ["[", "#", "@", "＃", "＠", "【【", "「「", "［［"];
const EMPTY_NOTE: ParsedNote = { tokens: [], checklistItems: [], imageUrls: [] };

const parser = createMarkdownParser({ shouldLinkUrls: false });
const blockParser = createMarkdownParser({ shouldLinkUrls: false }).disable("inline");
let cache = { text: "", note: EMPTY_NOTE };

function listLineOffsets(text: string): number[] {
  return [0, ...Array.from(text.matchAll(/\r\n?|\n/g), (match) => match.index + match[0].length)];
}

function isCheckedItem(block: Token): boolean {
  return block.markup[1] !== " ";
}

function getPlainText(block: Token): string {
  const getText = (token: Token) =>
    token.type === "note_token" ? (token.meta as NoteToken).value : token.content;
  return (block.children ?? []).map(getText).join("");
}

/**
 * markdown-it gives no source offsets, and strips indentation and markers from each line of a
 * block. So each line is located in `source`, from `searchOffset` on. Returns the block's end.
 */
function collectBlock(
  note: ParsedNote,
  block: Token,
  source: string,
  searchOffset: number,
): number {
  const tokens = (block.children ?? [])
    .filter((child) => child.type === "note_token")
    .map((child) => child.meta as NoteToken);
  let sourceOffset = searchOffset;
  let contentOffset = -block.markup.length;
  let tokenIndex = 0;

  for (const line of (block.markup + block.content).split("\n")) {
    const lineText = line.trimStart();
    const lineStart = source.indexOf(lineText, sourceOffset);
    if (contentOffset < 0) {
      note.checklistItems.push({
        markOffset: lineStart + 1,
        isChecked: isCheckedItem(block),
        label: getPlainText(block),
      });
    }
    sourceOffset = lineStart + lineText.length;
    contentOffset += line.length;
    const shift = sourceOffset - contentOffset;
    for (
      let token = tokens[tokenIndex];
      token && token.start < contentOffset;
      token = tokens[++tokenIndex]
    ) {
      note.tokens.push({ ...token, start: token.start + shift, end: token.end + shift });
    }
    contentOffset += 1;
  }
  return sourceOffset;
}

/** Finds a note's tokens and checklist items. Text with no trigger character is not parsed. */
export function parseNote(text: string): ParsedNote {
  if (!SYNTAX_MARKERS.some((marker) => text.includes(marker))) return EMPTY_NOTE;
  if (text === cache.text) return cache.note;

  // markdown-it makes the same replacement, which keeps every offset.
  const source = text.replaceAll("\0", "\uFFFD");
  const lineOffsets = listLineOffsets(source);
  const note: ParsedNote = { tokens: [], checklistItems: [], imageUrls: [] };
  let offset = 0;
  for (const block of parser.parse(source, {})) {
    if (block.type !== "inline") continue;
    const blockOffset = lineOffsets[block.map?.[0] ?? 0] ?? 0;
    offset = collectBlock(note, block, source, Math.max(offset, blockOffset));
    for (const child of block.children ?? []) {
      if (child.type === "image") note.imageUrls.push(child.attrGet("src") ?? "");
    }
  }
  cache = { text, note };
  return note;
}

/** Returns whether each checklist item is checked. It skips inline parsing, which costs the most. */
export function listChecklistStates(text: string): boolean[] {
  if (!text.includes("[") || !/\[[ xX]\]/.test(text)) return [];
  return blockParser
    .parse(text, {})
    .filter((block) => block.type === "inline" && block.markup !== "")
    .map(isCheckedItem);
}
