import { MAX_TAG_PATH_LENGTH } from "../../constants/limits";
import type { TextRange } from "../../types/notes";
import { fromDayNumber, toDayNumber } from "../dates/calendarDate";
import { normalizeTagPath } from "../tags/tagPath";
import { countCharacters } from "../text";

export interface NoteToken extends TextRange {
  kind: "taskLink" | "tag" | "date" | "relativeDate";
  /** A title, a tag path, a `CalendarDate`, or a count of days from today. */
  value: string;
}

/** Any character but white space and punctuation, except that `_`, `-` and `/` are included. */
export const TAG_CHARACTER = String.raw`[^\s!-,.:-@\[-^\x60{-~\u2010-\u2027\u3001-\u3003\u3008-\u301f\uff01-\uff0c\uff0e\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]`;

const RELATIVE_DAY_OFFSETS: Record<string, number> = {
  yesterday: -1,
  today: 0,
  tomorrow: 1,
  昨天: -1,
  今天: 0,
  明天: 1,
  后天: 2,
};

/** Covers the longest title with every character escaped, and bounds the cost of a failed match. */
const MAX_TOKEN_LENGTH = 410;
const LINK_PATTERN = /^\[\[((?:\\.|\[[^[\]\\\n]*\]|[^[\]\\\n])+)\]\]/;
const FULL_WIDTH_LINK_PATTERN =
  /^(?:【【|「「|［［)((?:(?!【【|\[\[).)+?)(?:】】(?!】)|」」(?!」)|］］|\]\])/;
const TAG_PATTERN = new RegExp(`^[#＃](${TAG_CHARACTER}+)`);
const DATE_PATTERN = /^[@＠](\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})(?!\d)/;
const RELATIVE_DATE_PATTERN = /^[@＠]((?:yesterday|today|tomorrow)\b|[昨今明后]天)/i;
const WORD_CHARACTER_PATTERN = /[a-z\d&/#]/i;
const URL_END_PATTERN = /(?::\/\/|www\.|mailto:)[^\s，。；：！？、（）]*$/i;

type TokenMatch = Pick<NoteToken, "kind" | "value"> & { length: number };

function matchLink(text: string): TokenMatch | null {
  const match = LINK_PATTERN.exec(text) ?? FULL_WIDTH_LINK_PATTERN.exec(text);
  const value = match?.[1]
    ?.replace(/\\([\\[\]|`])/g, "$1")
    .replace(/\s+/g, " ")
    .trim();
  return match && value ? { kind: "taskLink", value, length: match[0].length } : null;
}

function matchTag(text: string): TokenMatch | null {
  const source = TAG_PATTERN.exec(text)?.[0].replace(/[-_/／]+$/, "") ?? "";
  const value = normalizeTagPath(source);
  const isValid = /[^\d/-]/.test(value) && countCharacters(value) <= MAX_TAG_PATH_LENGTH;
  return isValid ? { kind: "tag", value, length: source.length } : null;
}

function matchDate(text: string): TokenMatch | null {
  const word = RELATIVE_DATE_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (word) {
    return {
      kind: "relativeDate",
      value: String(RELATIVE_DAY_OFFSETS[word]),
      length: word.length + 1,
    };
  }

  const [source, year, month = "", day = ""] = DATE_PATTERN.exec(text) ?? [];
  if (!source) return null;
  const value = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const dayNumber = toDayNumber(value);
  if (Number.isNaN(dayNumber) || fromDayNumber(dayNumber) !== value) return null;
  const hasDaySuffix = source.includes("月") && /[日号]/.test(text.charAt(source.length));
  return { kind: "date", value, length: source.length + (hasDaySuffix ? 1 : 0) };
}

/** Whether a `#` or `@` after `character` is part of a word, as in `C#` or an email address. */
export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER_PATTERN.test(character);
}

function isInsideUrl(source: string, offset: number): boolean {
  const textBefore = source.slice(Math.max(0, offset - 2048), offset);
  return URL_END_PATTERN.test(textBefore.slice(textBefore.lastIndexOf(" ") + 1));
}

/** Returns the token that begins at `start` and ends before `end`, if there is one. */
export function matchNoteToken(source: string, { start, end }: TextRange): NoteToken | null {
  const text = source.slice(start, Math.min(end, start + MAX_TOKEN_LENGTH));
  const match =
    matchLink(text) ??
    (isWordCharacter(source.charAt(start - 1)) ? null : (matchTag(text) ?? matchDate(text)));
  if (!match || isInsideUrl(source, start)) return null;
  return { kind: match.kind, value: match.value, start, end: start + match.length };
}

export function formatTaskLink(title: string): string {
  return `[[${title.replace(/[\\[\]|`]/g, "\\$&")}]]`;
}

/** Whether `#path` reads back as `path`. A path with a space, for example, does not. */
export function isWritableInText(path: string): boolean {
  return matchTag(`#${path}`)?.value === path;
}

/** Returns inline Markdown that renders as `text` and holds no token. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\[\]#@*_`|~<＃＠]|([【「［])(?=\1)/g, "\\$&");
}
