import type { CalendarDate } from "../../types/dates";
import { addDays } from "../dates/calendarDate";
import { parseNote } from "./parseNote";
import { escapeMarkdown, isWordCharacter, type NoteToken } from "./tokenSyntax";

/** Replaces each token for which `getReplacement` returns a string. */
export function replaceTokens(
  text: string,
  getReplacement: (token: NoteToken, tokenIndex: number) => string | undefined,
): string {
  const { tokens } = parseNote(text);
  let result = "";
  let offset = 0;
  tokens.forEach((token, tokenIndex) => {
    const replacement = getReplacement(token, tokenIndex);
    if (replacement === undefined) return;
    result += text.slice(offset, token.start) + replacement;
    offset = token.end;
    // A token that follows directly must not become part of a word.
    if (tokens[tokenIndex + 1]?.start === offset && isWordCharacter(result.slice(-1)))
      result += " ";
  });
  return result + text.slice(offset);
}

/** Turns the matching tokens into the plain text that they show. */
export function unlinkTokens(
  text: string,
  isMatch: (token: NoteToken, tokenIndex: number) => boolean,
): string {
  return replaceTokens(text, (token, tokenIndex) =>
    isMatch(token, tokenIndex) ? escapeMarkdown(token.value) : undefined,
  );
}

/** Turns `@tomorrow` and the like into absolute dates. */
export function resolveRelativeDates(text: string, today: CalendarDate): string {
  return replaceTokens(text, ({ kind, value, end }) => {
    if (kind !== "relativeDate") return undefined;
    return `@${addDays(today, Number(value))}${/\d/.test(text.charAt(end)) ? " " : ""}`;
  });
}

export function setChecklistMark(text: string, itemIndex: number, isChecked: boolean): string {
  const markOffset = parseNote(text).checklistMarkOffsets[itemIndex];
  if (markOffset === undefined) return text;
  return text.slice(0, markOffset) + (isChecked ? "x" : " ") + text.slice(markOffset + 1);
}
