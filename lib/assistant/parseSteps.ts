import { MAX_SPLIT_STEP_COUNT } from "../../constants/assistant";
import { MAX_TITLE_LENGTH } from "../../constants/limits";
import { truncateText } from "./textSize";

export interface Step {
  title: string;
  /** Markdown for the subtask's body. */
  notes: string;
}

const MAX_NOTE_PREVIEW_LENGTH = 90;

const NUMBER = "[0-9０-９一二三四五六七八九十]{1,3}";
const MARKERS = [
  String.raw`(?:step\s*|步骤\s*)${NUMBER}\s*[.:：、)–—-]?`,
  String.raw`第\s*${NUMBER}\s*步\s*[.:：、，]?`,
  String.raw`[(（]?${NUMBER}[)）]`,
  String.raw`${NUMBER}(?:\\?[.．](?!\d{1,2}(?:[\s.]|$))|、|[:：](?!\d))`,
  String.raw`[①-⑳]|\d\uFE0F?\u20E3`,
];

// Both patterns capture the indentation with any heading mark, an opening `**`, and the content.
const NUMBERED_PATTERN = new RegExp(
  String.raw`^(\s*(?:#{1,6}\s*)?)(\*\*)?(?:${MARKERS.join("|")})(.*)$`,
  "i",
);
const BULLET_PATTERN = /^(\s*)()[-*+•]\s+(.*)$/;
const SEPARATOR_PATTERN = /^\s*(```.*|[-*_]{3,}\s*)$/;

/** Headings rank above every list. One space of indentation only aligns `9.` with `10.`. */
function getNestingLevel(prefix: string): number {
  if (prefix.includes("#")) return prefix.trim().length - 7;
  return Math.floor(prefix.replace(/[\t\u3000]/g, "    ").length / 2);
}

function removeInlineMarkup(text: string): string {
  return text
    .replace(/^\s*\[[ xX]\]/, "")
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, "$1")
    .replace(/\*\*|`/g, "")
    .trim()
    .replace(/^(__|[*_])(.+)\1$/, "$2")
    .replace(/[.。:：;；]$/, "");
}

/** Returns the start of `notes` as one line of plain text. */
export function previewNotes(notes: string): string {
  const lines = notes
    .split("\n")
    .map((line) => removeInlineMarkup(line.replace(BULLET_PATTERN, "$3")));
  return truncateText(lines.filter(Boolean).join(" · "), MAX_NOTE_PREVIEW_LENGTH);
}

/** `**Title**: explanation` and `**Title:** explanation` put the explanation in the notes. */
function buildStep(lines: string[]): Step {
  const [content = "", ...noteLines] = lines.filter((line) => removeInlineMarkup(line) !== "");
  const [, heading = content, explanation = ""] =
    /^\*\*([^*]+?)(?:[:：.。]\*\*|\*\*\s*[:：–—-]+)\s*(.*)$/.exec(content) ?? [];
  const fullTitle = removeInlineMarkup(heading);
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const notes = [title === fullTitle ? "" : fullTitle, explanation, ...noteLines];
  return { title, notes: notes.filter(Boolean).join("\n") };
}

/** Reads the outermost numbered list of a reply, or its bullets if nothing is numbered. */
export function parseSteps(replyText: string): Step[] {
  const lines = replyText.split(/\r?\n/).map((line) => line.replace(SEPARATOR_PATTERN, ""));
  const isNumbered = lines.some((line) => NUMBERED_PATTERN.test(line));
  const matches = lines.map((line) => (isNumbered ? NUMBERED_PATTERN : BULLET_PATTERN).exec(line));
  const levels = matches.map((match) => (match ? getNestingLevel(match[1] ?? "") : Infinity));
  const outerLevel = Math.min(...levels);

  const items: string[][] = [];
  let openItem: string[] | null = null;
  for (const [index, line] of lines.entries()) {
    const match = matches[index];
    const isNewParagraph = /^[^\s*+•-]/.test(line) && !match && lines[index - 1]?.trim() === "";
    if (match && levels[index] === outerLevel) {
      const [, , boldMark = "", content = ""] = match;
      openItem = [(boldMark + content.trim()).replace(/^\*{4}[:：]?\s*/, "")];
      items.push(openItem);
    } else if (isNewParagraph && outerLevel >= 0) {
      openItem = null;
    } else {
      openItem?.push(line.trim());
    }
  }
  return items
    .slice(0, MAX_SPLIT_STEP_COUNT)
    .map(buildStep)
    .filter((step) => step.title !== "");
}
