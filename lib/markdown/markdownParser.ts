import MarkdownIt, { type StateCore, type StateInline } from "markdown-it";
import cjkFriendly from "markdown-it-cjk-friendly";
import { matchNoteToken } from "./tokenSyntax";

/** The characters at which markdown-it's own inline rules start, and the full-width triggers. */
const TERMINATOR_PATTERN = /[\n!#&*<@[\\\]_`~＃＠【「［]/g;
const TRIGGER_CHARACTERS = "[#@＃＠【「［";
const CHECKBOX_PATTERN = /^\[[ xX]\](?:[ \t]+|$|(?=\n))/;

/** Replaces the `text` rule, which would run past full-width triggers. */
function readPlainText(state: StateInline, isSilent: boolean): boolean {
  TERMINATOR_PATTERN.lastIndex = state.pos;
  const end = Math.min(TERMINATOR_PATTERN.exec(state.src)?.index ?? Infinity, state.posMax);
  if (end === state.pos) return false;
  if (!isSilent) state.pending += state.src.slice(state.pos, end);
  state.pos = end;
  return true;
}

/** Extends backslash escapes to the full-width triggers. */
function readEscapedTrigger(state: StateInline, isSilent: boolean): boolean {
  const character = state.src[state.pos] === "\\" && state.src[state.pos + 1];
  if (!character || !TRIGGER_CHARACTERS.includes(character)) return false;
  if (!isSilent) state.pending += character;
  state.pos += 2;
  return true;
}

/** Emits a `note_token` whose `meta` is a `NoteToken` with offsets into its block's content. */
function readNoteToken(state: StateInline, isSilent: boolean): boolean {
  if (!TRIGGER_CHARACTERS.includes(state.src.charAt(state.pos))) return false;
  const noteToken = matchNoteToken(state.src, { start: state.pos, end: state.posMax });
  if (!noteToken) return false;
  if (!isSilent) {
    const token = state.push("note_token", "", 0);
    token.content = state.src.slice(noteToken.start, noteToken.end);
    token.meta = noteToken;
    token.attrSet("kind", noteToken.kind);
    token.attrSet("value", noteToken.value);
  }
  state.pos = noteToken.end;
  return true;
}

/** Moves a leading `[ ]` from the `content` of a list item's text to its `markup`. */
function markChecklistItems({ tokens }: StateCore): boolean {
  let itemIndex = 0;
  tokens.forEach((token, index) => {
    const listItem = tokens[index - 2];
    if (listItem?.type !== "list_item_open" || tokens[index - 1]?.type !== "paragraph_open") return;
    const checkbox = CHECKBOX_PATTERN.exec(token.content)?.[0];
    if (!checkbox) return;
    token.markup = checkbox;
    token.content = token.content.slice(checkbox.length);
    listItem.attrSet("checklistIndex", String(itemIndex++));
    listItem.attrSet("checklistState", checkbox.startsWith("[ ]") ? "unchecked" : "checked");
  });
  return true;
}

/** Numbers the note tokens. One in the label of a web link becomes text. */
function indexNoteTokens({ tokens }: StateCore): boolean {
  let tokenIndex = 0;
  let linkDepth = 0;
  for (const token of tokens.flatMap((block) => block.children ?? [])) {
    if (token.tag === "a") linkDepth += token.nesting;
    if (token.type !== "note_token") continue;
    if (linkDepth > 0) token.type = "text";
    else token.attrSet("tokenIndex", String(tokenIndex++));
  }
  return true;
}

/**
 * The renderer ends a run of text at a hard break or an image, which would cut through an open
 * link or emphasis. So every break becomes a soft one, and a nested image becomes its description.
 */
function flattenInlineBlocks({ tokens }: StateCore): boolean {
  let depth = 0;
  for (const token of tokens.flatMap((block) => block.children ?? [])) {
    depth += token.nesting;
    if (token.type === "hardbreak") token.type = "softbreak";
    if (token.type === "image" && depth > 0) Object.assign(token, { type: "text", children: null });
    // The renderer has no rules for the markup inside a description.
    if (token.children) token.children = token.children.filter((child) => child.type === "text");
  }
  return true;
}

/** Returns the one tokenizer of notes, which serves both rendering and relations. */
export function createMarkdownParser({ shouldLinkUrls }: { shouldLinkUrls: boolean }): MarkdownIt {
  const parser = new MarkdownIt({ linkify: shouldLinkUrls });
  // CommonMark does not close emphasis between Chinese punctuation and a Chinese character.
  parser.use(cjkFriendly);
  // Without this, a file name such as `notes.md` would be a link.
  parser.linkify.set({ fuzzyLink: false });
  parser.inline.ruler.at("text", readPlainText);
  parser.inline.ruler.after("text", "escaped_trigger", readEscapedTrigger);
  parser.inline.ruler.after("text", "note_token", readNoteToken);
  parser.core.ruler.before("inline", "checklist", markChecklistItems);
  parser.core.ruler.after("inline", "note_token_index", indexNoteTokens);
  parser.core.ruler.after("inline", "inline_blocks", flattenInlineBlocks);
  return parser;
}
