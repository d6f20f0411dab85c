import { MAX_TITLE_LENGTH } from "../../constants/limits";
import type { TextRange } from "../../types/notes";
import { parseNote } from "../markdown/parseNote";
import { matchNoteToken, TAG_CHARACTER } from "../markdown/tokenSyntax";

export const TRIGGER_KINDS = ["taskLink", "tag", "date", "format"] as const;

export type TriggerKind = (typeof TRIGGER_KINDS)[number];

/** The range is the text that a picked suggestion replaces. */
export interface Trigger extends TextRange {
  kind: TriggerKind;
  query: string;
  /** The range is the selection, to which a format from the toolbar applies. */
  isSelection?: boolean;
}

export const LINK_END_PATTERN = /\]\]|】】|」」|］］/;

const TRIGGER_TEXTS = { taskLink: "[[", tag: "#", date: "@", format: "/" };

/** Each matches the end of a line, and captures the trigger and then the query. */
const TRIGGER_PATTERNS = {
  taskLink: /(\[\[|【【|「「|［［)((?:(?!\[\[|\]\]|【【|】】|」」|］］).)*)$/,
  tag: new RegExp(`([#＃])(${TAG_CHARACTER}*)$`),
  date: /([@＠])([^\s@＠]*)$/,
  // Chinese keyboards type `、` for `/`. Inside a line it is ordinary punctuation.
  format: /(?:^|\s(?!、))([/／、])([^\s/]*)$/,
};

/** Asks the tokenizer whether a token could stand in `range`, which rules out code and URLs. */
function canHoldToken(text: string, { start, end }: TextRange, kind: TriggerKind): boolean {
  const probe = kind === "taskLink" ? "[[a]]" : "#a ";
  const { tokens } = parseNote(text.slice(0, start) + probe + text.slice(end));
  return tokens.some((token) => token.start === start);
}

/** Extends `typedRange` over the rest of a complete token, or over brackets that a keyboard paired. */
function findTriggerEnd(text: string, typedRange: TextRange, kind: TriggerKind): number {
  // A tag has no end mark, and in Chinese the text after the cursor would count as part of it.
  if (kind === "tag") return typedRange.end;
  const token = matchNoteToken(text, { start: typedRange.start, end: text.length });
  if (token) return Math.max(token.end, typedRange.end);
  const pairEnd = typedRange.end + 2;
  return kind === "taskLink" && LINK_END_PATTERN.test(text.slice(typedRange.end, pairEnd))
    ? pairEnd
    : typedRange.end;
}

/** Returns the trigger that is being typed at `cursor`. */
export function findTrigger(text: string, cursor: number): Trigger | null {
  const textBefore = text.slice(Math.max(0, cursor - MAX_TITLE_LENGTH), cursor);
  const line = textBefore.slice(textBefore.lastIndexOf("\n") + 1);
  for (const kind of TRIGGER_KINDS) {
    const [, marker, query = ""] = TRIGGER_PATTERNS[kind].exec(line) ?? [];
    if (!marker) continue;
    const start = cursor - query.length - marker.length;
    const range = { start, end: findTriggerEnd(text, { start, end: cursor }, kind) };
    if (canHoldToken(text, range, kind)) return { kind, query, ...range };
  }
  return null;
}

/** Returns what a toolbar button types at `cursor`: the trigger, after a space if it needs one. */
export function getTriggerText(kind: TriggerKind, text: string, cursor: number): string {
  return (/\S/.test(text.charAt(cursor - 1)) ? " " : "") + TRIGGER_TEXTS[kind];
}
